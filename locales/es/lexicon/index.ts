import { stemmer } from "@orama/stemmers/spanish";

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
  language: "es",
  commonFeelings: [
    "Ansiedad",
    "Tristeza",
    "Enojo",
    "Vergüenza",
    "Culpa",
    "Miedo",
    "Dolor",
    "Soledad",
    "Frustración",
    "Decepción",
    "Agobio",
    "Desesperanza",
  ],
  laterFeelings: [
    "Alivio",
    "Calma",
    "Esperanza",
    "Aceptación",
    "Confianza",
    "Gratitud",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords, ...harmWords },
  writing: {
    abbreviations: "sr, sra, srta, dr, dra, prof, ud, uds, p.ej, ej, aprox",
    fillers: `
      eh|ehh|ehm|em|emm|mm|mmm|um, o sea, osea, ^ este $, ^ pues nada que?, ^ bueno pues, ^ bueno $, ^ pues $, ^ a ver $
      <eh|em|ehm|mmm este|pues|bueno >!@person|@timeUnit, <y pues nada, en plan >!de
    `,
    spellings: {
      q: "que",
      xq: "porque",
      pq: "porque",
      tb: "también",
      tmb: "también",
      pa: "para",
      mas: "más",
      dia: "día",
      aun: "aún",
      mia: "mía",
      tia: "tía",
      tio: "tío",
      sos: "eres",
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
      "no|nunca|jamás|nadie|nada|ni|tampoco|ningún|ninguno|ninguna|sin|incapaz",
    except: `
      no solo, no puedo|podía|pude evitar|dejar, no paro|paraba|dejo de, nunca me? había|he sentido|estado tan|tanta|tanto
    `,
    reach: { before: 4, after: 0 },
  },
  hints,
  clustering: {
    stopWords: `
      yo|el|la|los|las|lo|un|una|unos|unas|soy|es|son|estoy|está|están|era|fui|he|ha|han|ser|seré|será|a|al|de|del|en|y|que
      @going a, muy|tan|realmente|totalmente|completamente|absolutamente|simplemente|de_verdad|ya|siquiera
      seguro|seguramente|probablemente|quizá|quizás|tal_vez, completo|completa|total|auténtic*|maldit*|puto|puta
      ^ creo|pienso|siento|sé que, me siento como?, ^ pero
    `,
    synonyms: {
      todos: "todo el mundo, todas",
      nunca: "jamás, nunca más",
      "no puedo": "soy incapaz de, no soy capaz de",
      puedo: "podré|poder",
      hago: "hacer|haré",
      mi: "mía|mío",
      tonto: "estúpid*|idiota",
      fracaso: "fracasad*",
      arruino: "estrope*|arruin*",
      suficiente: "suficientemente",
      bueno: "buen",
      malo: "mal|mala",
      quiere: "querer|querrá|ama",
    },
    stem,
  },
};
