import type { Lexicon } from "@/types/lexicon";

import { clauses, frames } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords } from "./grammarWords";
import { hints } from "./hints";
import { judgingWords } from "./judgingWords";
import { writing } from "./writing";

export const lexicon: Lexicon = {
  language: "de",
  commonFeelings: [
    "Angst",
    "Traurigkeit",
    "Wut",
    "Scham",
    "Schuld",
    "Sorge",
    "Verletztheit",
    "Einsamkeit",
    "Frust",
    "Enttäuschung",
    "Überforderung",
    "Hoffnungslosigkeit",
  ],
  laterFeelings: [
    "Erleichterung",
    "Ruhe",
    "Hoffnung",
    "Akzeptanz",
    "Zuversicht",
    "Dankbarkeit",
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
    words: "nicht|nie|niemals|nichts|niemand*|kein*|nirgend*|weder|ohne|kaum",
    except: "nicht nur, noch nie so, nichts als",
    // A negation after a verb of feeling is in `feelings.except`.
    reach: { before: 3, after: 0 },
  },
  hints,
  clustering,
};
