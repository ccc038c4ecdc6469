import type { Classes } from "@/types/lexicon";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  // Said of a person, these are labels.
  harsh: `
    dom|domme|stom|stomme|idioot|nutteloos|nutteloze|waardeloos|waardeloze|incompetent*|onbekwaam|zielig*|lelijk*|dik|lui|luie
    zwak|zwakke|saai|saaie|irritant*|vervelend|raar|rare|vreemd|egoïstisch*|onbeleefd|onbeschoft*|gemeen|harteloos|respectloos|gek|gestoord
    onbelangrijk|overbodig|onzichtbaar|onbetrouwbaar|ondankbaar|kinderachtig|arrogant*|giftig|onaantrekkelijk|ongeschikt|mislukt
    onprofessioneel|laf|naïef|onhandig|walgelijk|afstotelijk|belachelijk*|oninteressant|onaardig|onverantwoordelijk|minderwaardig|overgevoelig|sneu|asociaal|ongewenst|vervangbaar|achterlijk
  `,
  insult: `
    mislukkeling*|mislukking|loser*|sukkel*|idioten|kneus|prutser|oplichter|bedrieger|bedriegster|schande|lafaard|leugenaar*|monster|wrak
    klootzak|eikel|trut|lul|egoïst*|narcist*|zwakkeling|watje|buitenbeentje|nietsnut|hypocriet|aansteller*|zeur|faalhaas|domoor|kluns|een_last|tot_last|een_nul|een_grap
  `,
  poor: `
    slecht|slechte|slechtste|vreselijk*|verschrikkelijk*|afschuwelijk*|kut|klote|zinloos|uitzichtloos|hopeloos|hopeloze|onmogelijk|oneerlijk|onrechtvaardig
    ondraaglijk|onacceptabel|onvergeeflijk|verkeerd|fout|ramp|rampzalig|nachtmerrie|puinhoop|tijdverspilling|hel|schandalig|voor_niets|onzin
  `,
  // Ordinary adjectives, which judge only as a predicate.
  graded: `
    goed|goede|beter|erg|erger|ergs|ernstig*|moeilijk|zwaar|makkelijk|eerlijk|normaal|oké|slim|slimmer|intelligent|mooi|knap|aantrekkelijk
    sterk|waard|belangrijk|interessant|leuk|leuke|aardig|perfect|succesvol|gevaarlijk|alleen|anders|traag|langzaam|oud|voorbij
    geschikt|welkom|geliefd|gelukkiger|verder|genoeg|typisch|gênant|pijnlijk
  `,
  verdict: "@harsh, @insult, @poor",
  calamity: `
    falen|mislukken|zakken|verliezen|kwijtraken|kwijt|dood|eindigen|uitlachen|lachen|haten|verlaten|ontslaan|ontslagen|afgaan|mis|fout|misgaan
    verpesten|verknallen|verprutsen|afwijzen|veroordelen|merken|teleurstellen|instorten|denken|vinden|dumpen|dichtklappen|door_de_mand|bij_me_weg
  `,
  spoiled:
    "verpest|verknald|verprutst|verkloot|verknoeid|kapotgemaakt|kapot|verkeerd|fout",
  upset: "boos|kwaad|geïrriteerd|teleurgesteld|beledigd|ontevreden|zat|beu",
  quality:
    "talent|toekomst|kans|zin|nut|waarde|vrienden|respect|geluk|keuze|keus|hoop|idee|discipline|controle|recht|uitweg|interesse|ruggengraat|wilskracht",
  fear: "bang|doodsbang|bezorgd|ongerust|zorgen|angst|paniek",
  assault: `
    geslagen|slaat|sloeg|slaan|geschopt|schopt*|gewurgd|wurg*|geduwd|duwt|duwde|mishandel*|bedreig*|verkracht*|misbruik*|aangerand|randde
    betast*|gedwongen|dwingt|dwong|opgesloten|aangevallen|stalk*|gestalkt|chanteer*|gechanteerd|vastgegrepen
  `,
};
