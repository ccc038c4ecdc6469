import { stemmer } from "@orama/stemmers/portuguese";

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
  language: "pt",
  commonFeelings: [
    "Ansiedade",
    "Tristeza",
    "Raiva",
    "Vergonha",
    "Culpa",
    "Medo",
    "Mágoa",
    "Solidão",
    "Frustração",
    "Angústia",
    "Sobrecarga",
    "Desesperança",
  ],
  laterFeelings: [
    "Alívio",
    "Calma",
    "Esperança",
    "Aceitação",
    "Confiança",
    "Gratidão",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords, ...harmWords },
  writing: {
    abbreviations: "sr, sra, srta, dr, dra, prof, profa, ex, p.ex, aprox, av",
    fillers: `
      ahn|hã|hum|humm|hmm|ahm|éé|ééé|né, tipo assim, ^ então tipo assim?, ^ tipo $, ^ sabe $, ^ bom $, ^ então $, ^ é $, ^ sei lá $
      <e|aí|ahn|hum|então|mas|fiquei|pensei|senti tipo >!de, <!o|um|esse|que|do tipo >eu|ele|ela|meu|minha|ninguém|muito
    `,
    spellings: {
      nao: "não",
      ñ: "não",
      to: "estou",
      tô: "estou",
      ta: "está",
      tá: "está",
      tava: "estava",
      pra: "para",
      vc: "você",
      q: "que",
      pq: "porque",
      td: "tudo",
      tb: "também",
      tbm: "também",
      mt: "muito",
      mto: "muito",
      hj: "hoje",
      cmg: "comigo",
      ngm: "ninguém",
      eh: "é",
      ja: "já",
      so: "só",
      ai: "aí",
      ate: "até",
      mae: "mãe",
      sao: "são",
      vao: "vão",
      tao: "tão",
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
    words: "não|nunca|jamais|ninguém|nada|nem|nenhum|nenhuma|sem|incapaz",
    except: `
      não só, não consigo|conseguia|consegui evitar|parar, não paro|parava de, nunca me? senti|fiquei|estive tão|tanta|tanto, do nada
    `,
    reach: { before: 4, after: 0 },
  },
  hints,
  clustering: {
    stopWords: `
      eu|o|a|os|as|um|uma|uns|umas|sou|é|são|estou|está|estão|era|fui|foi|ser|serei|será|de|do|da|em|no|na|ao|e|que
      @going >@infinitive|me|se, muito|tão|realmente|totalmente|completamente|absolutamente|simplesmente|de_verdade|mesmo|mesma|já
      com_certeza|provavelmente|talvez, completo|completa|total|baita|verdadeir*
      ^ eu? acho|penso|sinto|sei que, me sinto como?, ^ mas
    `,
    synonyms: {
      todos: "todo mundo, todas",
      nunca: "jamais, nunca mais",
      "não consigo": "sou incapaz de, não sou capaz de",
      consigo: "conseguir|conseguirei",
      faço: "fazer|farei",
      mim: "me",
      burro: "estúpid*|idiota",
      fracasso: "fracassad*",
      estrago: "estrag*|arruin*",
      suficiente: "suficientemente|bastante",
      direito: "certo",
      // The stemmer does not join these genders.
      bom: "boa",
      ruim: "mau|má",
    },
    stem,
  },
};
