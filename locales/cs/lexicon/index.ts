import type { Lexicon } from "@/types/lexicon";

import { clauses, frames, writing } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { hints } from "./hints";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "cs",
  commonFeelings: [
    "Úzkost",
    "Smutek",
    "Vztek",
    "Stud",
    "Vina",
    "Strach",
    "Ublížení",
    "Osamělost",
    "Frustrace",
    "Trapnost",
    "Zahlcení",
    "Beznaděj",
  ],
  laterFeelings: [
    "Úleva",
    "Klid",
    "Naděje",
    "Smíření",
    "Sebedůvěra",
    "Vděčnost",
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
    words: "@negated, ne|nikdy|nikdo|nikoho|nikomu|nic|nikde|ani|bez|žádn*",
    except:
      "nemůžu|nemohu|nemohl|nemohla ~2 přestat|zbavit, nešťastn*|nejist*|neklid*|nedoceněn*|nepochopen*|nechtěn*|nemilovan*",
    reach: { before: 4, after: 0 },
  },
  hints,
  clustering,
};
