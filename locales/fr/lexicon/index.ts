import type { Lexicon } from "@/types/lexicon";

import { clauses, frames, writing } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { hints } from "./hints";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "fr",
  commonFeelings: [
    "Anxiété",
    "Tristesse",
    "Colère",
    "Honte",
    "Culpabilité",
    "Peur",
    "Peine",
    "Solitude",
    "Frustration",
    "Gêne",
    "Surmenage",
    "Désespoir",
  ],
  laterFeelings: [
    "Soulagement",
    "Calme",
    "Espoir",
    "Acceptation",
    "Confiance",
    "Gratitude",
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
    // Speech drops "ne", so the second half has to count alone.
    words:
      "ne|pas|jamais|rien|aucun|aucune|sans|ni, <!@determiner|cette|bonne|mauvaise|belle personne, <peux|veux|sais|arrive|aime|supporte plus",
    except:
      "ne? @any pas seulement, ne? arrête|arrêtais|cesse pas, sans cesse|arrêt, ne? @any jamais eu|été aussi|si|autant, ne suis|fais|est que",
    reach: { before: 4, after: 0 },
  },
  hints,
  clustering,
};
