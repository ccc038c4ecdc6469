import type { Lexicon } from "@/types/lexicon";

import { clauses, frames, writing } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { hints } from "./hints";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "pl",
  commonFeelings: [
    "Lęk",
    "Smutek",
    "Złość",
    "Wstyd",
    "Poczucie winy",
    "Strach",
    "Zranienie",
    "Samotność",
    "Frustracja",
    "Zażenowanie",
    "Przytłoczenie",
    "Beznadzieja",
  ],
  laterFeelings: [
    "Ulga",
    "Spokój",
    "Nadzieja",
    "Akceptacja",
    "Pewność siebie",
    "Wdzięczność",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords },
  writing,
  clauses,
  frames,
  thoughts,
  events,
  hunches,
  questions,
  feelings,
  negation: {
    words: "nie|nigdy|nikt|nikogo|nikomu|nic|nigdzie|ani|bez|żaden|żadn*",
    except:
      "nie tylko, nie mogę|mogłam|mogłem przestać|opanować|powstrzymać, bez przerwy|końca|powodu",
    reach: { before: 4, after: 0 },
  },
  hints,
  clustering,
};
