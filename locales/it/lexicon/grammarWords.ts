import type { Classes } from "@/types/lexicon";

// Joins every stem to every ending.
function inflect(stems: string, endings: string): string {
  return stems
    .split(" ")
    .flatMap((stem) => endings.split(" ").map((ending) => stem + ending))
    .join("|");
}

/** The small words of Italian, and its verb forms. */
export const grammarWords: Classes = {
  any: "*",
  // After these, "perché" means "why" and not "because".
  asked: "capita|capitano|succede|sempre|proprio|a_me|devo|mi_tratta*",
  subject: "lui|lei|loro|tu|noi",
  everyone:
    "nessuno|tutti|tutte|qualcuno|la_gente|gli_altri|le_altre|le_persone",
  thing: "tutto|niente|nulla|questo|qualcosa|tutto_questo",
  pronoun: "mi|ti|si|ci",
  clitic:
    "@pronoun, lo|la|li|le|gli|ne|ce|glielo|gliene|me_ne|se_ne|me_lo|me_la|se_la",
  determiner:
    "il|lo|la|i|gli|le|un|uno|una|mio|mia|miei|mie|suo|sua|questa|questi|quel|quella|nostro|nostra",
  // "Mia madre" and "la mia amica" are alike.
  determiners: "@determiner, il|la|i|le|un|una mio|mia|miei|mie|suo|sua",
  preposition: `
    a|ad|di|da|in|con|su|per|tra|fra|senza|verso|contro|durante
    ${inflect("a de da ne su", "l llo lla i gli lle")}
  `,
  oblique: "@preposition, @preposition il|la|i|le|un|una",
  questionWord: "come|chi|dove|quanto|cosa|che_cosa",
  // Adverbs that go before the verb.
  opening:
    "forse|magari|ormai|sicuramente|probabilmente|ovviamente|evidentemente|di_sicuro|a_volte|neanche|nemmeno",
  // Adverbs that go after it, or between an auxiliary and its participle.
  adverb: `
    sempre|mai|più|già|ancora|anche|appena|proprio|davvero|veramente|solo|soltanto|neanche|nemmeno|neppure|mica|subito|quasi|pure|di_nuovo|sicuramente
  `,
  degree: `
    molto|molta|così|troppo|troppa|tanto|tanta|tantissim*|abbastanza|super|più|meno|piuttosto|un_po|proprio|davvero|veramente
    totalmente|completamente|profondamente|terribilmente|parecchio
  `,
  // Any word that could be a noun or an adjective.
  word: `
    *, -mi|ti|si|ci|lo|la|le|gli|il|i|un|una|mio|mia|io|lui|lei|non|e|o|che|ma|perché|se|quando|come|ne
    -a|al|di|del|da|in|con|per|senza|mai|sempre|nessuno|niente|tutto|tutti|è|sono|ho|ha|hanno
  `,
  person: `
    capo|capa|colleg*|amic*|ragazz*|fidanzat*|compagn*|marito|moglie|partner|ex|madre|mamma|padre|papà|genitori|miei
    sorell*|fratell*|figli*|famiglia|nonn*|zio|zia|cugin*|suocer*|cognat*|vicin*|prof|professor*|insegnant*|student*
    client*|medico|dottor*|psicolog*|terapeuta|bambin*|squadra|gruppo|responsabile|direttor*|coinquilin*|uomo|donna|signor*|cane|gatto
  `,
  someone: "@subject, @everyone, @determiners migliore|nuovo|nuova? @person",
  be: "sono|sei|è|siamo",
  was: "ero|era|erano|sono_stat*|è_stat*|sembro|sembra|sono_sembrat*",
  have: "ho|hai|ha|abbiamo|hanno|avevo|aveva|avevano",
  infinitive: `
    *are|*ere|*ire|*armi|*ermi|*irmi|*arsi|*ersi|*irsi|*arlo|*erlo|*irlo|*arla|fare|dire|dare|farcela|farlo, -cellulare|carattere|quartiere|bicchiere|cameriere
  `,
  gerund: "*ando|*endo|dando, -quando|prendo|rendo|tremendo|orrendo",
  participle: `
    *ato|*uto|*ito|*ata|*uta|*ita|*ati|*uti|*iti|dato|fatto|fatta|detto|visto|vista|messo|messa|preso|presa|scritto|*scritto|*posto|*messo|*preso|*fatto|*giunto|*vinto|*corso|letto|rotto|rotta|perso|persa
    chiesto|risposto|chiuso|aperto|deciso|speso|pianto|riso|deriso|corretto|interrotto|escluso|esclusa|scoperto|smesso|promesso|discusso|offeso|scelto|tolto|spinto
  `,
  // Participles that make a past tense with "essere", where others would be adjectives.
  happened: `
    ${inflect("andat arrivat uscit tornat venut partit entrat cadut rimast stat success mort passat scoppiat riuscit sparit scappat inciampat arrossit", "o a i e")}
  `,
  past: `
    @have @adverb? @adverb? @participle, @be|ero|era|erano @adverb? @adverb? @happened
    mi|si|ci sono|è|siamo|ero|era @adverb? @participle|accort*
  `,
  imperfect: `
    *avo|*ava|*avano|*avamo|*evo|*eva|*evano|ero|era|erano|eravamo|sentivo|dormivo|riuscivo|capivo|veniva
    -bravo|brava|schiavo|schiava|sollievo|ricevo|ottavo
  `,
  future: `
    *rò|*rà|*ranno|*remo|sarò|sarà|farò|avrò|andrà|riuscirò|troverò|resterò|rimarrò|lascerà|perderò|potrò|vorrà
    -però|estremo|arriverà|arriveranno|arriverò|verrà|verranno|partirà|partirò|inizierà
  `,
  conditional: "*rei|*rebbe|*rebbero|avessi|fossi",
  // Verbs whose present tense tells of things done, which an onlooker could see.
  doing: `
    ${inflect("arriv chiam parl lavor mangi url torn abit inizi", "a ano")}
    vado|prendo|esco|vivo|abito|dormo|piango|vive|viene|vengono|esce|beve|dorme|dice|dicono|scrive|risponde
    arriverà|arriveranno|arriverò|verrà|verranno|partirà|partirò|inizierà
  `,
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    ${inflect("pens odi am rispett apprezz sopport giudic import interess ascolt disprezz fid consider stim calcol", "a ano")}
    crede|credono|vuole|vogliono|capisce|capiscono|preferisce|preferiscono|frega|piaccio|interesso|tiene|tengono|prende_sul_serio|prendono_sul_serio
  `,
  present1: `
    sono|sto|ho|posso|voglio|so|devo|faccio|servo|valgo|merito|sento|credo|penso|odio|riesco|capisco|sopporto|sembro|dico|vedo
    sbaglio|rovino|combino|deludo|temo|scommetto|immagino|piaccio|vado|prendo|esco|continuo|finisco|siamo|stiamo|abbiamo
  `,
  present3: `
    è|sono|sei|sta|stanno|va|vanno|ha|hanno|può|possono|deve|devono|fa|fanno|sa|sanno|sembra|sembrano|succede|capita|serve|vale
    merita|dà|continua|funziona|significa|riesce|riescono|cambia, @minding, @doing
  `,
  verb3: "@present3, @imperfect, @future, @conditional",
  finite: "@present1, @verb3",
  // After "mi" or "si" these endings can only be a verb's.
  thirdEnding: "*a|*ano|*e|*ono, -la|le|ne|sono",
  // A verb with the little words that go before it.
  verbGroup:
    "@opening? non? @clitic? @clitic? @finite, @opening? non? @pronoun @word",
  // "Sono" is also "I am", so it follows only a plural subject.
  third: "@verb3, -sono|*avo|*evo|ero|*rò|*rei|piaccio|sentivo|riuscivo",
  thirdGroup: `
    @opening? non? @clitic? @clitic? @third, @opening? non? @pronoun @thirdEnding
  `,
  // After one of these, a noun is an object and not the next clause's subject.
  governor:
    "@oblique, @finite, @infinitive, @participle, @gerund, @finite @adverb, @participle il|la|i|le|@adverb",
  weekday: "lunedì|martedì|mercoledì|giovedì|venerdì|sabato|domenica",
  timeUnit:
    "minut*|ora|ore|giorno|giorni|settiman*|mese|mesi|anno|anni|notte|notti|sera|sere|mattina|mattine|estate",
  time: `
    ieri|oggi|stamattina|stamani|stasera|stanotte|ultimamente|questa_mattina|questa_settimana|lo_altro_giorno|@weekday
    ieri|oggi|@weekday sera|mattina|pomeriggio|notte|scors*, il|la|lo @timeUnit scors*, la scorsa @timeUnit
  `,
  number: `
    0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|due|tre|quattro|cinque|sette|otto|nove|dieci|quindici|venti|diversi|diverse
  `,
};
