import { stemmer } from "@orama/stemmers/italian";

import type { Lexicon } from "@/types/lexicon";

import { clauses, frames } from "./clauses";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords } from "./grammarWords";
import { harmWords, hints } from "./hints";
import { judgingWords } from "./judgingWords";

const ACCENTS = /[\u0300-\u036f]/g;

// The second pass gives a word the same stem with or without its accents.
function stem(word: string): string {
  return stemmer(stemmer(word).normalize("NFD").replace(ACCENTS, ""));
}

export const lexicon: Lexicon = {
  language: "it",
  commonFeelings: [
    "Ansia",
    "Tristezza",
    "Rabbia",
    "Vergogna",
    "Senso di colpa",
    "Paura",
    "Dolore",
    "Solitudine",
    "Frustrazione",
    "Imbarazzo",
    "Stress",
    "Sconforto",
  ],
  laterFeelings: [
    "Sollievo",
    "Calma",
    "Speranza",
    "Accettazione",
    "Fiducia",
    "Gratitudine",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords, ...harmWords },
  writing: {
    abbreviations: "sig, sigg, dott, dr, prof, avv, ing, es, p.es, ca",
    fillers: `
      ehm|eh|ehh|uhm|mm|mmm|emm|cioè|boh|beh|vabbè, ^ allora $, ^ allora praticamente|niente, ^ insomma $, ^ tipo $, ^ niente $, ^ ecco $, ^ diciamo $
      <ehm|uhm|cioè|e|allora praticamente|insomma|tipo >!di, <e niente >@have|mi_sono|ora|adesso
    `,
    spellings: {
      // An elision hides the gender, so patterns use the form in -o.
      "l'": "lo",
      "all'": "allo",
      "dell'": "dello",
      "dall'": "dallo",
      "nell'": "nello",
      "sull'": "sullo",
      "quest'": "questa",
      "quell'": "quella",
      "un'": "una",
      "nessun'": "nessuna",
      "c'": "ci",
      "d'": "di",
      "m'": "mi",
      "s'": "si",
      "n'": "ne",
      "cos'": "cosa",
      "com'": "come",
      "anch'": "anche",
      "gliel'": "glielo",
      é: "è",
      piu: "più",
      puo: "può",
      gia: "già",
      giu: "giù",
      pò: "po",
      perchè: "perché",
      xché: "perché",
      xke: "perché",
      nn: "non",
      cmq: "comunque",
    },
  },
  clauses,
  frames,
  thoughts,
  events,
  hunches,
  questions,
  feelings,
  negation: {
    words:
      "non|mai|nessuno|nessun|nessuna|niente|nulla|né|neanche|nemmeno|neppure|senza",
    except: `
      non solo, non riesco|riuscivo a smettere, non mi? sono|ero|ho mai sentit*|stat*|avuto così|tanta, come mai
    `,
    reach: { before: 5, after: 0 },
  },
  hints,
  clustering: {
    stopWords: `
      io|il|lo|la|i|gli|le|un|uno|una|sono|è|ero|era|ho|ha|hanno|essere|sarò|sarà|sto|a|ad|al|allo|di|del|della|in|e|ed|che
      molto|così|proprio|davvero|veramente|totalmente|completamente|assolutamente|semplicemente|ormai|tanto
      sicuramente|probabilmente|forse|di_sicuro, completo|completa|totale|vero|vera, solo >un|uno|una
      ^ credo|penso|sento|so che|di, mi sento come?, ^ ma
    `,
    synonyms: {
      niente: "nulla",
      tutti: "tutte|tutti_quanti",
      me: "mi",
      faccio: "fare|farò",
      riesco: "riuscirò|riuscire",
      stupido: "idiota|scem*|cretin*",
      fallito: "fallimento",
      abbastanza: "sufficientemente",
    },
    stem,
  },
};
