import type { Classes } from "@/types/lexicon";

const SUBJECTS = "ik|je|hij|ze|we|jullie";
const OBJECTS = "me|mezelf|jou|hem|haar|ons|hen|hun|zich";
const THINGS = "het|dat|dit|er|alles|niets|iets";
const INDEFINITES = "iedereen|niemand|iemand";
const DETERMINERS = "de|het|een|mijn|onze|ons|zijn|haar|hun|die|deze";
const PREPOSITIONS =
  "aan|achter|bij|door|in|met|na|naar|naast|om|onder|op|over|sinds|tegen|tijdens|tot|tussen|uit|van|vanwege|voor|zonder";
const QUESTION_WORDS = "waarom|waarvoor|wat|hoe|wie|waar|wanneer|hoezo";
const SUBJUNCTIONS =
  "dat|omdat|als|of|hoewel|toen|nadat|voordat|terwijl|zodra|totdat|alsof";
const TIMES =
  "vandaag|gisteren|gister|gisteravond|eergisteren|vanochtend|vanmorgen|vanmiddag|vanavond|vannacht|laatst|net|daarna|toen|dan|later|nu|ineens|opeens|morgen";
const GUESSES =
  "vast|waarschijnlijk|misschien|blijkbaar|kennelijk|vermoedelijk|ongetwijfeld|straks";
const ADVERBS = `${TIMES}|${GUESSES}|altijd|nooit|steeds|constant|vaak|soms|weer|alweer|al|nog|ook|maar|gewoon|toch|wel|even|eens|eigenlijk|echt|helemaal|meteen|helaas|daarom|daardoor|natuurlijk|daar|hier|zeker|sowieso|duidelijk|eerlijk`;
const PARTICLES =
  "aan af op uit in mee na voor weg terug door over om toe thuis langs vast tegen binnen achter";

// "afgezegd", "opgebeld": the prefix of a participle follows the verb's particle.
const SPLIT_PARTICIPLES = PARTICLES.split(" ")
  .map((particle) => `${particle}ge*d|${particle}ge*t|${particle}ge*en`)
  .join("|");

/** The small words of Dutch, and its verb forms. */
export const grammarWords: Classes = {
  any: "*",
  subject: SUBJECTS,
  anySubject: `${SUBJECTS}|${THINGS}|${INDEFINITES}|mensen|anderen`,
  determiner: DETERMINERS,
  // Determiners that are not also a verb or an object.
  article: "de|het|een|mijn|onze|die|deze|andere|alle",
  preposition: PREPOSITIONS,
  questionWord: QUESTION_WORDS,
  guess: GUESSES,
  adverb: ADVERBS,
  degree: `
    zo|heel|erg|best|nogal|vrij|behoorlijk|ontzettend|enorm|super|totaal|compleet|volledig|vreselijk|verschrikkelijk
    ongelooflijk|hartstikke|diep|intens|beetje|een_beetje|veel|te|extreem|kei|flink
  `,
  shade: "@adverb, @degree",
  // Any word that could be a noun or an adjective.
  word: `
    *, -${SUBJECTS}|${OBJECTS}|${THINGS}|${INDEFINITES}|${DETERMINERS}|${PREPOSITIONS}
    -${QUESTION_WORDS}|${SUBJUNCTIONS}|${ADVERBS}|en|want|dus|niet|zo|te
    -ben|is|was|waren|heb|heeft|hebben|had|zal|zou|werd
  `,
  person: `
    baas|leidinggevende|manager|chef|collega*|team|klant|klanten|leraar|lerares|docent*|trainer|coach|klasgeno*
    vriend|vriendin|vrienden|vriendinnen|vriendje|huisgeno*|buurman|buurvrouw|buren|huisbaas|partner|man|vrouw|ex
    moeder|mama|vader|papa|ouders|zus|zusje|broer|broertje|familie|gezin|zoon|zoontje|dochter*|kind|kinderen|baby
    tante|oom|oma|opa|schoonmoeder|schoonvader|schoonouders|dokter|huisarts|therapeut|mensen|anderen|hond|kat
  `,
  other: `je|hij|ze|die|${INDEFINITES}, @person`,
  be: "ben|bent|is|zijn",
  was: "was|waren",
  will: "zal|zullen|zult",
  // Motion or the future, by the verb that follows.
  going: "ga|gaat|gaan",
  would: "zou|zouden",
  past: `
    kwam|kwamen|ging|gingen|zag|zagen|gaf|gaven|nam|namen|riep|schreef|zat|zaten|stond|stonden|lag|reed|liep|liepen|bleef|bleven
    kreeg|kregen|viel|liet|lieten|sprak|vergat|verloor|verliet|begon|begonnen|sliep|at|dronk|sloeg|trok|las|stierf|overleed|brak|zei|zeiden
    vroeg|vroegen|keek|keken|deed|deden|werd|werden|moest|moesten|kocht|bracht|vertrok|hing
    *elde|*elden|*erde|*erden|*orde|*orden|*urde|*urden|*nkte|*ende|*akte|*akten|*ekte|*rkte|*chtte|*chte|*chten|*uwde|*uwden|*ilde|*aalde|*egde|*oide|*opte|*apte|*atte|*ette|*ordde|*aagde|miste
    -volgende|verschillende|vervelende|komende|voldoende|onvoldoende|bekende|ellende|voelde|voelden|wilde|dezelfde|hetzelfde|derde|vierde|verkeerde|woorden|worden|slechte|echte|gedachte|gedachten|nachten|klachten|wachten|verwachten|berichten|dachten|ziekte|zwakte|zelden|melden
  `,
  participle: `
    ge*d|ge*t|ge*en|${SPLIT_PARTICIPLES}|ver*d|gedaan|gegaan
    -geen|geld|geven|geeft|gezond|gezicht|gewicht|geluid|gelooft|geloven|gebeurt|gebeuren|gedachten|gedacht|gevoeld|geschikt|geniet|genieten|gemeen|geliefd|getrouwd|gestoord|gerust|verkeerd|verband|verstand|vervelend|verdiend
    vergeten|verloren|verlaten|verslapen|overleden|ontslagen|ontvangen|onderbroken|bedrogen|betaald|besteld|bezocht|beantwoord|bekritiseerd|ontdekt|ontmoet|verpest
  `,
  // Verbs whose present tense tells of things done, which an onlooker could see.
  doing: `
    kom|komt|komen|werk|werkt|woon|woont|wonen|rij|rijd|rijdt|fiets|zit|lig|ligt|sta|staat|bel|belt|stuur|stuurt|appt|reageert|antwoordt
    eet|drink|drinkt|slaap|slaapt|wacht|kook|kookt|koop|koopt|huil|huilt|schreeuwt|speelt|verhuist|begint|studeer|trouwt|ruimt|neem|pak
  `,
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    denkt|denken|vindt|vinden|haat|haten|mag_me|mogen_me|begrijpt|begrijpen|snapt|snappen|respecteert|respecteren|waardeert|waarderen
    vertrouwt|vertrouwen|gelooft|geloven|minacht|mist_me|houdt_van|geeft_om|veroordeelt|veroordelen
  `,
  first: `
    ben|was|heb|had|zal|zou|kan|kon|moet|wil|wilde|wou|mag|weet|wist|word|ga|@past
    denk|dacht|geloof|voel|voelde|vind|vond|doe|maak|krijg|haat|hou|houd|snap|begrijp|zie|blijf|verlies|faal|verdien|hoor|deug|stel
    schaam|schaamde|baal|baalde|erger|vrees|vraag|hoop|kom|zit|lig|sta|verpest|verknal|red|haal|raak|durf|laat|zeg|vergeet|geef|neem|schiet
  `,
  third: `
    is|was|heeft|had|zal|zou|kan|kon|moet|wil|wilde|mag|weet|wordt|gaat|@past
    denkt|vindt|vond|haat|houdt|geeft|begrijpt|snapt|neemt|maakt|maakte|komt|blijft|laat|ziet|helpt|zegt|doet|lukt|loopt|ligt|klopt|lijkt|betekent
    gebruikt|praat|lacht|luistert|reageert|antwoordt|belt|stuurt|schreeuwt|negeert|respecteert|waardeert|vertrouwt|liegt|behandelt|verandert|voelt|krijgt|zit|slaat|dreigt|gebeurt|overkomt|boeit|interesseert|mist|verdient|werkt|valt|telt|hoort|past|stelt|raakt|kijkt
  `,
  plural: `
    zijn|waren|hebben|hadden|zullen|zouden|kunnen|konden|moeten|willen|wilden|worden|gaan|@past
    denken|vinden|vonden|haten|mogen|lachen|praten|roddelen|zien|merken|weten|nemen|maken|doen|krijgen|kijken|houden|geven|negeren|luisteren
  `,
  finite: "@first, @third, @plural, bent|hebt|kunt",
  comparative:
    "beter|slechter|meer|minder|anders|liever|slimmer|mooier|knapper|dommer|verder|succesvoller|sneller|belangrijker|erger|gelukkiger|leuker|dunner",
  infinitiveAhead:
    "om ~6 te, te @word, mijn|de|het|niet|nooit|hem|haar|alles|iets|alleen ~4 te",
  weekday: "maandag*|dinsdag*|woensdag*|donderdag*|vrijdag*|zaterdag*|zondag*",
  timeUnit:
    "minuut|minuten|uur|uren|dag|dagen|week|weken|weekend|maand|maanden|jaar|jaren|nacht|avond|ochtend|middag|@weekday",
  number:
    "0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|twee|drie|vier|vijf|zes|zeven|acht|negen|tien|twintig|paar",
};
