import type { Classes } from "@/types/lexicon";

const SUBJECTS = "jag|du|han|hon|hen|vi|ni|de";
const OBJECTS = "mig|dig|honom|henne|oss|dem|sig";
const THINGS = "det|detta|den|sådant|allt|allting|inget|ingenting|något";
const INDEFINITES = "alla|ingen|någon|folk|man";
const DETERMINERS = "min|mitt|mina|vår|vårt|våra|hans|hennes|deras|en|ett";
const PREPOSITIONS =
  "av|bakom|efter|enligt|från|för|före|genom|hos|i|inför|med|mellan|mot|om|på|till|under|utan|vid|åt|över";
const QUESTION_WORDS = "varför|vad|hur|vem|när|vart";
const LINKS = "och|men|eller|så|att|som|eftersom|medan|innan|fast|än";
const TIMES =
  "idag|igår|ikväll|inatt|imorse|imorgon|förrgår|häromdagen|nyss|nyligen|då|sen|sedan|senare|nu|plötsligt|efteråt|snart";
const GUESSES =
  "säkert|nog|kanske|förmodligen|antagligen|troligen|tydligen|garanterat|uppenbarligen";
const ADVERBS = `${TIMES}|${GUESSES}|alltid|aldrig|jämt|ständigt|ofta|ibland|igen|redan|fortfarande|också|bara|ju|väl|ändå|ens|egentligen|verkligen|faktiskt|liksom|typ|direkt|genast|tyvärr|därför|såklart|självklart|här|där|alls`;

/** The small words of Swedish, and its verb forms. */
export const grammarWords: Classes = {
  any: "*",
  subject: SUBJECTS,
  anySubject: `${SUBJECTS}|${THINGS}|${INDEFINITES}, det här|där, alla andra`,
  determiner: DETERMINERS,
  preposition: PREPOSITIONS,
  questionWord: QUESTION_WORDS,
  guess: GUESSES,
  adverb: `${ADVERBS}, i dag|går|kväll|natt|morse|morgon`,
  degree: `
    så|väldigt|mycket|helt|ganska|rätt|riktigt|otroligt|extremt|fruktansvärt|hemskt|jätte|sjukt|jävla|jävligt|totalt|fullständigt|djupt|lite|för|alldeles|himla|oerhört|mer
  `,
  shade: "@adverb, @degree",
  // Any word that could be a noun or an adjective.
  word: `
    *, -${SUBJECTS}|${OBJECTS}|${THINGS}|${INDEFINITES}|${DETERMINERS}|${PREPOSITIONS}
    -${QUESTION_WORDS}|${LINKS}|${ADVERBS}|inte|upp|ut|ner|bort|hem
    -är|var|har|hade|blir|blev|ska|kommer|kan|skulle|vara
  `,
  person: `
    chef|chefen|kolleg*|arbetskamrat*|kund|kunden|lärare|läraren|tränare*|klasskompis*|handledare*
    vän|vännen|vänner*|väninna*|kompis*|granne|grannen|grannar*|hyresvärd*|partner|sambo|make|maken|fru|min_man|pojkvän*|flickvän*|kille|tjej|ex
    mamma|mor|pappa|far|föräldrar*|syster|syrra*|bror|brorsa*|syskon|familj*|son|sonen|dotter*|barn|barnen|bebis*
    moster|faster|mormor|farmor|morfar|farfar|svärmor|svärfar|läkare*|psykolog*|terapeut*|andra|människor|hund|hunden|katt|katten
  `,
  other: `du|han|hon|hen|de|${INDEFINITES}, @person`,
  // The noun with its article as an ending: "bussen", "mötet".
  definite:
    "*en|*et|*an|*arna|*erna|*orna, -ingen|inget|igen|sedan|innan|medan|utan|redan|mycket|vilken|vilket|*ligen|egen|eget|nästan|ledsen|besviken",
  past: `
    *ade|*ades|*gde|*rde|*ngde|*mde|*vde|*jde|*llde|*kte|*pte|*ste|*dde
    -hade|tänkte|tyckte|trodde|borde|måste|senaste|närmaste|*aste|tredje|fjärde|värde|både|mådde|område|stressade|irriterade|misslyckade
    fick|gick|kom|såg|gav|tog|sa|skrev|satt|stod|låg|sprang|föll|lät|skrek|sov|åt_middag|drack|slog|drog|bad|dog|bröt|grät|höll|hann|gjorde|hände|brände|vände|använde|bjöd|försov|avbröt|mötte|bytte|satte|la|försvann|ljög
  `,
  supine: `
    *rat|*kat|*tat|*lat|*nat|*sat|*mat|*gat|*dat|*bbat|*ffat|*ppat|*vit|*git|*mit|*tit|*ckit|*llit|*tats|*kats|*rats|*lats
    -resultat|privat|annat|kamrat|desperat|kandidat|*kamrat
    fått|gått|sett|sagt|gjort|hört|ringt|glömt|ställt|köpt|varit|blivit|hänt|läst|bett|gett|dött
  `,
  // Verbs whose present tense tells of things done, which an onlooker could see.
  doing: `
    går|åker|jobbar|arbetar|bor|sitter|ligger|står|ringer|skriver|svarar|äter|dricker|sover|väntar|lagar|handlar|träffar|gråter
    skriker|bråkar|spelar|flyttar|börjar|pluggar|städar|tar|kör|vaknar|hämtar|gifter
  `,
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    tycker|tror|tänker|gillar|älskar|hatar|förstår|respekterar|uppskattar|litar|bryr|behöver|saknar|föraktar|dömer|ogillar|avskyr|anser|orkar
  `,
  present:
    "*ar|*er, -efter|under|över|eller|mer|fler|ner|heller|kvar|par|svar|klar|dagar|timmar|pengar|tårar|saker|vänner|minuter|gånger|tankar|kompisar",
  auxiliary:
    "är|var|har|hade|blir|blev|ska|skulle|kommer|kan|kunde|måste|borde|bör|vill|ville|får",
  finite: `
    @auxiliary, @past, @doing, @minding
    tänkte|tyckte|trodde|känner|kände|känns|kändes|mår|mådde|vet|visste|gör|ger|ser|säger|verkar|betyder|händer|hjälper|funkar|fungerar|lyssnar
    klarar|duger|förstör|misslyckas|lyckas|förtjänar|passar|skäms|skämdes|oroar|undrar|önskar|hoppas|fattar|pratar|skrattar|ignorerar|undviker|utnyttjar|ljuger|lämnar|sabbar|glömmer|slår|hotar|hör|hinner|vågar|räcker
  `,
  // Comes before the verb only in a subordinate clause, which then needs its "att".
  midAdverb: "inte|aldrig|alltid|bara|nog|kanske|säkert|verkligen|faktiskt",
  comparative:
    "bättre|sämre|mer|mindre|hellre|smartare|snyggare|dummare|längre|duktigare|snabbare|viktigare|värre|lyckligare|roligare|smalare",
  weekday: "måndag*|tisdag*|onsdag*|torsdag*|fredag*|lördag*|söndag*",
  timeUnit:
    "minut*|timme|timmar|dag|dagar|dagen|vecka|veckan|veckor|helg*|månad*|år|året|natt|kväll|morgon|@weekday",
  number:
    "0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|två|tre|fyra|fem|sju|åtta|nio|tio|tjugo|flera",
};
