import type { Classes } from "@/types/lexicon";

const SUBJECTS = "ich|du|er|sie|wir|man";
const OBJECTS = "mich|mir|dich|dir|ihn|ihm|uns|euch|ihnen|sich";
const THINGS = "es|das|dies|alles|nichts|etwas";
const INDEFINITES = "alle|jeder|niemand|keiner|jemand";
const DETERMINERS =
  "der|die|das|den|dem|des|ein|eine|einen|einem|einer|mein|meine|meinen|meinem|meiner|sein|seine|seinen|seinem|seiner|ihr|ihre|ihren|ihrem|ihrer|unser*|diese*";
const PREPOSITIONS =
  "an|am|auf|aus|bei|beim|durch|für|gegen|hinter|in|im|ins|mit|nach|neben|ohne|seit|über|um|unter|von|vom|vor|wegen|zu|zum|zur|zwischen";
const QUESTION_WORDS =
  "warum|wieso|weshalb|wozu|was|wie|wer|wo|wann|womit|wofür";
const SUBJUNCTIONS =
  "dass|weil|wenn|ob|obwohl|falls|als|nachdem|bevor|während|seitdem|sobald|bis";
const TIMES =
  "heute|gestern|vorgestern|vorhin|neulich|damals|danach|dann|später|jetzt|nun|gerade|plötzlich|morgen|abends|morgens|nachts|seither|anschließend";
const GUESSES =
  "bestimmt|sicher|sicherlich|wahrscheinlich|vielleicht|vermutlich|garantiert|offenbar|anscheinend|offensichtlich|scheinbar|womöglich";
const ADVERBS = `${TIMES}|${GUESSES}|immer|nie|niemals|ständig|dauernd|oft|manchmal|wieder|schon|noch|auch|nur|einfach|doch|ja|halt|eben|eh|sowieso|wohl|mal|eigentlich|irgendwie|wirklich|echt|gar|überhaupt|sofort|gleich|bald|leider|trotzdem|deshalb|deswegen|natürlich|da|dabei|hier|ehrlich`;
const PARTICLES =
  "ab an auf aus ein mit nach vor weg zu zurück durch raus rein um hin her los fest zusammen kennen statt runter";

// "abgesagt", "angerufen": the prefix of a participle follows the verb's particle.
const SPLIT_PARTICIPLES = PARTICLES.split(" ")
  .map((particle) => `${particle}ge*t|${particle}ge*en`)
  .join("|");

/** The small words of German, and its verb forms. */
export const grammarWords: Classes = {
  any: "*",
  subject: SUBJECTS,
  object: OBJECTS,
  anySubject: `${SUBJECTS}|${THINGS}|${INDEFINITES}`,
  determiner: DETERMINERS,
  // Determiners that can begin a subject.
  nominative:
    "der|die|das|mein|meine|unser|unsere|seine|ihre|dieser|diese|dieses|ein|eine|alle|andere",
  preposition: PREPOSITIONS,
  questionWord: QUESTION_WORDS,
  subjunction: SUBJUNCTIONS,
  guess: GUESSES,
  adverb: ADVERBS,
  degree: `
    so|sehr|total|völlig|voll|ganz|ziemlich|richtig|extrem|unglaublich|wahnsinnig|furchtbar|schrecklich
    mega|super|absolut|komplett|zutiefst|tief|etwas|bisschen|viel|zu|verdammt|unendlich|unfassbar|tierisch|leicht|recht
  `,
  shade: "@adverb, @degree",
  // Any word that could be a noun or an adjective.
  word: `
    *, -${SUBJECTS}|${OBJECTS}|${THINGS}|${INDEFINITES}|${DETERMINERS}|${PREPOSITIONS}
    -${QUESTION_WORDS}|${SUBJUNCTIONS}|${ADVERBS}|und|aber|oder|denn|also|nicht|so
    -bin|ist|sind|war|waren|habe|hat|haben|hatte|werde|wird|werden
  `,
  person: `
    chef|chefin|vorgesetzte*|kolleg*|team|kunde|kunden|kundin|lehrer*|prof|professor*|dozent*|trainer*
    freund|freundin|freunde|freunden|freundinnen|kumpel|mitbewohner*|nachbar*|vermieter*|mitschüler*
    partner*|mann|frau|ehemann|ehefrau|ex|mutter|mama|vater|papa|eltern|schwester|bruder|geschwister|familie
    sohn|tochter|kind|kinder|baby|tante|onkel|oma|opa|schwieger*|arzt|ärztin|therapeut*|leute|menschen|anderen|andere|hund|katze
  `,
  other: `du|er|sie|die|der|${INDEFINITES}, @person`,
  be: "bin|bist|ist|sind|sei",
  was: "war|warst|waren",
  will: "werde|wirst|wird|werden",
  would: "würde|würden|wäre|wären|hätte|hätten|könnte|könnten|müsste|müssten",
  // Strong verbs are listed. "Wurde" and "konnte" must be, or they would read as "würde" and "könnte".
  past: `
    kam|kamen|ging|gingen|sah|sahen|gab|gaben|nahm|nahmen|rief|riefen|schrieb|schrieben|saß|saßen|stand|standen
    lag|lagen|fuhr|fuhren|lief|liefen|blieb|blieben|bekam|bekamen|fiel|fielen|ließ|ließen|sprach|sprachen|schrie|schrien
    traf|trafen|vergaß|verlor|verließ|fing|begann|schlief|aß|trank|schlug|warf|zog|bat|las|starb|erfuhr|brach|fand|stritten
    wurde|wurden|musste|mussten, *agte|*agten|*chte|*chten|*ckte|*ckten|*erte|*erten|*elte|*elten|*tete|*teten|*dete|*deten
    *hlte|*hrte|*örte|*ärte|*einte|*aute|*ehnte|*ohnte|*igte|*egte|*ellte|*ielte|*tzte|*sste|*ufte|*nnte|*olte
    -möchte|möchten|müsste|müssten|könnte|konnte|dachte|dachten|fühlte|geschichte|nächte|schlechte|schlechten|rechte|rechten|echte|echten
    -fürchte|befürchte|leichte|achte|achten|werte|letzte|bekannte|berichte|nachrichten|wusste|mochte
  `,
  participle: `
    ge*t|ge*en|${SPLIT_PARTICIPLES}|ver*t|*iert|getan|angetan
    -geht|gehen|geben|gegen|gehört|gehören|gefällt|gelingt|gelingen|gewinnen|gewinnt|gerecht|gesicht|gewicht|gehalt|gerät|gedanken|genügt|geschieht|geschichten|genießen|geeignet|gedacht|gefühlt
    -versteht|verliert|verlässt|vergisst|verdient|vertraut|verachtet|vermisst|verrückt|verdammt|verzeiht|verheiratet|interessiert|funktioniert|respektiert|akzeptiert|kompliziert
    bekommen|vergessen|verloren|verlassen|verschlafen|verschoben|gestorben|bestanden|erhalten|erfahren|begonnen|unterbrochen|entlassen|übersehen|betrogen
    besucht|bestellt|bezahlt|bemerkt|beendet|beschwert|beworben|beantwortet|befördert|begrüßt|erzählt|erklärt|erwähnt|erreicht|entdeckt|überzogen
  `,
  // Verbs whose present tense tells of things done, which an onlooker could see.
  doing: `
    gehe|komme|kommt|kommen|arbeite|arbeitet|wohne|wohnt|wohnen|fahre|fährt|fahren|sitze|sitzt|liege|liegt|stehe|steht
    rufe|ruft|schreibe|schreibt|antwortet|meldet|esse|isst|trinke|trinkt|schlafe|schläft|warte|wartet|besuche|besucht
    koche|kocht|kaufe|kauft|treffe|trifft|treffen|weine|weint|schreit|streiten|spielt|zieht|beginnt|fängt|lerne|studiere|heiratet|räumt
  `,
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    denkt|denken|glaubt|glauben|mag|mögen|liebt|lieben|hasst|hassen|versteht|verstehen|respektiert|respektieren
    braucht|brauchen|vertraut|vertrauen|schätzt|schätzen|verachtet|verachten|vermisst|vermissen|interessiert|interessieren|kümmert|kümmern|traut|trauen
  `,
  first: `
    bin|war|habe|hatte|werde|kann|konnte|muss|soll|sollte|will|wollte|darf|durfte|mag|möchte|weiß|wusste|@would|@past
    denke|dachte|glaube|fühle|fühlte|finde|schaffe|mache|kriege|bekomme|brauche|hasse|liebe|verstehe|sehe|bleibe|verliere|versage
    verdiene|gehöre|tauge|halte|schäme|ärgere|freue|fürchte|befürchte|frage|hoffe|wünschte|gehe|komme|arbeite|sitze|liege|stehe|warte
    enttäusche|nerve|blamiere|ruiniere|vermassle|vermassele|versaue|falle|passe|tue|gebe|nehme|lasse|sage|bringe|vergesse|traue|packe|genüge
  `,
  third: `
    ist|war|hat|hatte|wird|kann|konnte|muss|soll|sollte|will|wollte|darf|mag|möchte|weiß|würde|wäre|hätte|könnte|@past
    denkt|glaubt|findet|hält|liebt|hasst|versteht|braucht|nimmt|macht|geht|kommt|gibt|bleibt|lässt|sieht|hilft|sagt|tut|bringt|klappt
    läuft|liegt|stimmt|scheint|zeigt|heißt|bedeutet|nutzt|redet|lacht|hört|meldet|antwortet|ruft|schreibt|schreit|nervt|ärgert|kümmert|traut
    interessiert|respektiert|vertraut|schätzt|verlässt|betrügt|lügt|behandelt|ändert|fühlt|schafft|kriegt|endet|gelingt|lohnt|zählt|schlägt|droht
  `,
  plural: `
    sind|waren|haben|hatten|werden|können|konnten|müssen|sollten|wollen|wollten|würden|wären|hätten|wurden|@past
    denken|glauben|finden|halten|mögen|hassen|lachen|reden|lästern|sehen|merken|wissen|nehmen|machen|kriegen|schaffen|brauchen|streiten|starren
  `,
  finite: "@first, @third, @plural, bist|hast|wirst|kannst|passiert",
  comparative:
    "besser|schlechter|mehr|weniger|anders|lieber|schlauer|klüger|schöner|hübscher|dümmer|weiter|erfolgreicher|schneller|wichtiger|schlimmer|glücklicher|dünner|beliebter|nichts",
  infinitiveAhead:
    "mein*|den|die|das|nicht|nie|es|ihn|sie|mich|alles|etwas|allein*|wieder|kein*|für ~4 zu, zu @word, *zu*en",
  weekday: "montag*|dienstag*|mittwoch*|donnerstag*|freitag*|samstag*|sonntag*",
  timeUnit:
    "minute*|stunde*|tag|tage|tagen|woche*|monat*|jahr|jahre|jahren|nacht|abend|morgen|mittag|nachmittag|vormittag|früh|@weekday",
  number:
    "0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn|zwanzig|paar|zweimal|dreimal",
};
