import type { ClausePatterns, FramePatterns, Writing } from "@/types/lexicon";

export const writing: Writing = {
  abbreviations: "mme, mlle, dr, pr, ex, p.ex, cf, env",
  fillers:
    "euh|euhh*|heu|heuu*|hum|hmm*|bah|ben|beh, ^ tu vois|sais $, ^ genre $, ^ bref $, ^ bon $, ^ voilà $, <euh|heu|bah|ben bon|genre|enfin|voilà",
  spellings: {
    "j'": "je",
    "c'": "ce",
    "ç'": "ça",
    "m'": "me",
    "t'": "te",
    "s'": "se",
    "n'": "ne",
    "l'": "le",
    "d'": "de",
    "qu'": "que",
    "lorsqu'": "lorsque",
    "puisqu'": "puisque",
    "jusqu'": "jusque",
    "s'il": "si il",
    "s'ils": "si ils",
    // As typed in a hurry.
    ca: "ça",
    cela: "ça",
    ete: "été",
    jai: "je ai",
    cest: "ce est",
    jsuis: "je suis",
    chuis: "je suis",
    jme: "je me",
    jvais: "je vais",
    jsais: "je sais",
    tjrs: "toujours",
    pcq: "parce que",
  },
};

export const clauses: ClausePatterns = {
  starts: `
    // A subject, shown to be one by its form or by the verb after it.
    je|il|ils|on|tu, <!@preposition elle|elles|nous @clitic? @clitic? @finite|*ons
    <!@preposition|@have|@have_@aside ce|ça|tout|rien|@indefinite @clitic? @clitic? @finite, ça me, personne|rien ne
    <!@preposition @determiner @any? @person @clitic? @clitic? @finite
    <!@preposition|@pronoun|ne|me mon|ma|mes|notre|le|la|les|un|une @any @clitic? @clitic? @be|@have|@going|@future|@doing|ne
    <!@preposition|@participle @time >@pronoun|@determiner, demain >@pronoun
    // Questions, guesses and exclamations.
    pourquoi|comment >@pronoun|est|ça|faire|moi, à_quoi_bon|et_si|si_seulement|que_est_ce|peut_être_que, quel|quelle @person? @verdict
    mais|quand|lorsque|parce_que|du_coup|donc
  `,
  dependents: `
    si >@pronoun|ça|ce|@determiner
    même_si|alors_que|bien_que|chaque_fois_que|qui|dont|où|comme_si
    que >@pronoun|ça|ce|@determiner|@indefinite|tout|rien
  `,
  joiners:
    "et|mais|donc|alors|puis|car|parce_que|du_coup|ensuite|en_plus|maintenant, <@fear que",
  keepTogether: `
    // Words that a clause depends on.
    sais|sait|savais|veut_dire|prouve|appris|vu|compris|remarqué|découvert|sûr|sûre|faut|faudrait|veux|veut|pense|pensent|croit|penser|croire que
    quand|lorsque|comme|pourquoi|comment|et_si|si_seulement|peut_être_que|ce_que|quoi_que|est_ce_que|est_ce_qui|ce_qui|de_toute_façon
    que est ce que|qui, pourquoi|comment est ce que, ^ @time|demain, tout le monde, ^ moi >je
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    je ne? pense|crois|trouve|sens|suppose|imagine|parie|doute|espère|croyais|sentais @aside? que, je ai cru|senti que
    ai|avais|eu @adverb? le impression|sentiment|sensation que|de, je suis|étais @degree? sûr|sûre|certain*|persuadé*|convaincu* que|de
    me sens|sentais|suis_senti* @degree? comme|@harsh, je me demande|demandais|suis_demandé* si|pourquoi|ce_que, on dirait que, il me semble que, ce est comme si
  `,
  leadIns: `
    je me suis @adverb|tout_de_suite? dit|dite que?, je me dis|disais|répète|répétais @adverb? que?
    je ai @adverb|tout_de_suite? pensé que? >!à|au|aux, je pensais que, je ne? arrête|arrêtais pas de penser|me_dire que?
    ma première? pensée a_été|était|est|ce_était que?
  `,
  speechOpeners: `
    a|ont|avait @adverb? @said ~3 que|si, je lui|leur ai @said que|si, il|elle|@person me? dit|répète|disait|prétend @adverb? que
    me a|ont traité*|traitée de, me traite|traitent de, me a|ont dit|répondu|écrit|lancé >tu
  `,
};
