import type { Lexicon } from "@/types/lexicon";

import { clauses, frames } from "./clauses";
import { clustering } from "./clustering";
import { events, hints, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "tr",
  commonFeelings: [
    "Kaygı",
    "Üzüntü",
    "Öfke",
    "Utanç",
    "Suçluluk",
    "Korku",
    "Kırgınlık",
    "Yalnızlık",
    "Hayal kırıklığı",
    "Bunalmışlık",
    "Çaresizlik",
    "Umutsuzluk",
  ],
  laterFeelings: [
    "Rahatlama",
    "Sakinlik",
    "Umut",
    "Kabullenme",
    "Özgüven",
    "Minnet",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords },
  writing: {
    hasDotlessI: true,
    hasOrdinalDots: true,
    abbreviations: "dr, prof, doç, av, sn, vb, örn, bkz, mah, cad",
    fillers: `
      ıı|ııı|ıııı|ee|eee|eeee|hmm|hım|hımm|mmm|ımm|aaa, yani|hani|ne_bileyim, ^ işte|şey $
      <ıı|ııı|ee|eee|yani|hani şey|işte, ^ şey
    `,
    spellings: {
      bi: "bir",
      herşey: "her şey",
      herşeyi: "her şeyi",
      birşey: "bir şey",
      hiçbirşey: "hiçbir şey",
      hiçbirşeyi: "hiçbir şeyi",
      hiçkimse: "hiç kimse",
      herkez: "herkes",
      heralde: "herhalde",
      hâlâ: "hala",
      cok: "çok",
      hic: "hiç",
      sey: "şey",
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
    words: "@negative, değil*|yok|yoktu|yokum|asla|hiçbir|hiçbiri",
    // "Korkudan uyuyamadım" does not deny the fear.
    except:
      "<korkudan|üzüntüden|stresten|kaygıdan|endişeden|sinirden|utançtan|utancımdan|heyecandan @negative",
    reach: { before: 0, after: 2 },
  },
  hints,
  clustering,
};
