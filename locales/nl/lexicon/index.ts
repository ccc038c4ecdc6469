import type { Lexicon } from "@/types/lexicon";

import { clauses, frames } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords } from "./grammarWords";
import { hints } from "./hints";
import { judgingWords } from "./judgingWords";

export const lexicon: Lexicon = {
  language: "nl",
  commonFeelings: [
    "Bang",
    "Verdrietig",
    "Boos",
    "Beschaamd",
    "Schuldig",
    "Bezorgd",
    "Gekwetst",
    "Eenzaam",
    "Gefrustreerd",
    "Teleurgesteld",
    "Overweldigd",
    "Hopeloos",
  ],
  laterFeelings: [
    "Opgelucht",
    "Rustig",
    "Hoopvol",
    "Berustend",
    "Zelfverzekerd",
    "Dankbaar",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords },
  writing: {
    abbreviations:
      "bijv, bv, o.a, d.w.z, m.b.t, i.p.v, i.v.m, ca, dr, dhr, mevr, mw, nr, evt",
    fillers:
      "eh|ehm|ehh|uh|uhm|um|euh|euhm|hm|hmm|hmmm, ^ nou_ja|tja|weet_je $, <!ik zeg maar >!niets|niks|wat",
    spellings: {
      mij: "me",
      mijzelf: "mezelf",
      "m'n": "mijn",
      mn: "mijn",
      "z'n": "zijn",
      zn: "zijn",
      "d'r": "haar",
      zij: "ze",
      wij: "we",
      jij: "je",
      k: "ik",
      t: "het",
      niks: "niets",
      "zo'n": "zo een",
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
    words: "niet|nooit|niets|niemand|geen|nergens|noch|zonder|nauwelijks",
    except: "nog nooit zo, niets dan",
    // A negation after a verb of feeling is in `feelings.except`.
    reach: { before: 3, after: 0 },
  },
  hints,
  clustering,
};
