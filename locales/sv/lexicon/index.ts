import type { Lexicon } from "@/types/lexicon";

import { clauses, frames } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords } from "./grammarWords";
import { hints } from "./hints";
import { judgingWords } from "./judgingWords";

export const lexicon: Lexicon = {
  language: "sv",
  commonFeelings: [
    "Ångest",
    "Ledsen",
    "Arg",
    "Skam",
    "Skuld",
    "Rädd",
    "Orolig",
    "Sårad",
    "Ensam",
    "Frustrerad",
    "Stressad",
    "Hopplöshet",
  ],
  laterFeelings: [
    "Lättad",
    "Lugn",
    "Hoppfull",
    "Acceptans",
    "Trygg",
    "Tacksam",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords },
  writing: {
    abbreviations:
      "t.ex, bl.a, d.v.s, dvs, p.g.a, pga, s.k, ca, kl, dr, nr, ev, ang",
    fillers:
      "eh|ehm|öh|öhm|äh|ähm|öhh|hm|hmm|hmmm|mm, ^ liksom|typ|alltså|du_vet $",
    spellings: {
      dom: "de",
      mej: "mig",
      dej: "dig",
      sej: "sig",
      nån: "någon",
      nåt: "något",
      nånting: "något",
      någonting: "något",
      nånsin: "någonsin",
      sån: "sådan",
      sånt: "sådant",
      sade: "sa",
      skall: "ska",
      e: "är",
      ar: "är",
      asså: "alltså",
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
      "inte|ej|aldrig|ingen|inget|inga|ingenting|ingenstans|varken|knappast",
    except: "inte bara, aldrig varit|känt mig? så, inte låta bli",
    // A negation after a verb of feeling is in `feelings.except`.
    reach: { before: 3, after: 0 },
  },
  hints,
  clustering,
};
