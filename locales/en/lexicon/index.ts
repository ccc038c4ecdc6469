import type { Lexicon } from "@/types/lexicon";

import { clauses, frames } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords } from "./grammarWords";
import { harmWords, hints } from "./hints";
import { judgingWords } from "./judgingWords";
import { writing } from "./writing";

export const lexicon: Lexicon = {
  language: "en",
  commonFeelings: [
    "Anxious",
    "Sad",
    "Angry",
    "Ashamed",
    "Guilty",
    "Scared",
    "Hurt",
    "Lonely",
    "Frustrated",
    "Embarrassed",
    "Overwhelmed",
    "Hopeless",
  ],
  laterFeelings: [
    "Relieved",
    "Calm",
    "Hopeful",
    "Accepting",
    "Confident",
    "Grateful",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords, ...harmWords },
  writing,
  clauses,
  frames,
  thoughts,
  events,
  hunches,
  questions,
  feelings,
  negation: {
    words:
      "not|never|no|nobody|nothing|none|nowhere|neither|nor|without|hardly|unable",
    except: `
      not only|just, can|could not help|stop|shake, never been|felt so|this|more, nothing but, no matter
    `,
    reach: { before: 4, after: 0 },
  },
  hints,
  clustering,
};
