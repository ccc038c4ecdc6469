import type { Classes } from "@/types/lexicon";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  // Said of a person, these are labels.
  harsh: `
    dumm*|blöd*|doof*|dämlich*|bescheuert*|nutzlos*|wertlos*|unfähig*|inkompetent*|erbärmlich*|hässlich*|fett|dick|faul*
    schwach|langweilig*|nervig*|komisch|seltsam|egoistisch*|unhöflich*|gemein|herzlos*|rücksichtslos*|respektlos*|verrückt|gestört*
    unwichtig|überflüssig|unsichtbar|unzuverlässig*|undankbar*|kindisch*|arrogant*|toxisch*|unattraktiv*|unbeliebt|ungeeignet|untalentiert
    unprofessionell*|unehrlich*|verlogen*|feige|naiv|ungeschickt|tollpatschig|eklig|ekelhaft*|widerlich*|abstoßend|jämmerlich*|lächerlich*
    uninteressant|unsympathisch|unverschämt*|verantwortungslos*|talentlos|minderwertig|beziehungsunfähig|empfindlich|armselig*|unerwünscht|ersetzbar
  `,
  insult: `
    versager*|verlierer*|loser*|idiot*|trottel|depp|vollidiot*|niete|hochstapler*|betrüger*|belastung|zumutung|schande|witzfigur
    lachnummer|feigling|lügner*|monster|wrack|arsch|arschloch|mistkerl|egoist*|narzisst*|schwächling|weichei|außenseiter*|nichtsnutz
    rabenmutter|rabenvater|heuchler*|abschaum|freak|zicke|nervensäge|eine_last|zur_last|eine_null|ein_nichts|ein_witz
  `,
  poor: `
    schlecht*|schrecklich*|furchtbar*|mies*|scheiße|beschissen*|sinnlos*|zwecklos|aussichtslos|hoffnungslos*|unmöglich|unfair*|ungerecht*
    unerträglich|inakzeptabel|unverzeihlich|falsch|katastrophe|katastrophal|albtraum|alptraum|desaster|zeitverschwendung|frechheit|unverschämtheit|hölle|umsonst|mist
  `,
  // Ordinary adjectives, which judge only as a predicate.
  graded: `
    gut*|besser|schlimm*|schwer|schwierig|einfach|leicht|fair|gerecht|normal|okay|klug|klüger|schlau*|intelligent*|schön*|hübsch*|attraktiv*
    stark|fähig|wert|wichtig*|interessant*|liebenswert|perfekt|erfolgreich*|gefährlich|allein|alleine|anders|langsam|alt|egal|vorbei
    geeignet|gewachsen|willkommen|beliebt*|glücklicher|weiter|anstrengend|ernst*|schlimmes|genug|typisch
  `,
  verdict: "@harsh, @insult, @poor",
  calamity: `
    versagen|scheitern|durchfallen|verlieren|sterben|enden|auslachen|lachen|hassen|verlassen|feuern|kündigen|rauswerfen|rausschmeißen|blamieren
    schiefgehen|schief|vermasseln|versauen|verhauen|ruinieren|bereuen|ablehnen|verurteilen|merken|auffliegen|enttäuschen|zusammenbrechen|denken|halten
  `,
  spoiled:
    "ruiniert|versaut|vermasselt|verbockt|zerstört|verdorben|vergeigt|verkackt|kaputt|kaputtgemacht|falsch",
  upset:
    "sauer|böse|wütend|genervt|enttäuscht|beleidigt|gelangweilt|unzufrieden",
  quality:
    "talent|zukunft|chance|sinn|zweck|wert|freunde|respekt|glück|wahl|hoffnung|ahnung|disziplin|kontrolle|recht|ausweg|interesse|rückgrat|perspektive",
  fear: "angst|sorge|sorgen|panik|befürchtung|besorgt|schiss",
  assault: `
    geschlagen|schlägt|schlug|schlagen|verprügel*|getreten|tritt|trat|gewürgt|würgt*|geohrfeigt|ohrfeigt*|geschubst|schubst*|gestoßen
    bedroh*|vergewaltig*|missbrauch*|misshandel*|belästig*|begrapsch*|gezwungen|zwingt|zwang|eingesperrt|angegriffen|stalkt|gestalkt|erpress*|gepackt|festgehalten
  `,
};
