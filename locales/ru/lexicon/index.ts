import type { Lexicon } from "@/types/lexicon";

import { clauses, frames, phrases } from "./clauses";
import { clustering } from "./clustering";
import { events, hints, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "ru",
  commonFeelings: [
    "Тревога",
    "Грусть",
    "Злость",
    "Стыд",
    "Вина",
    "Страх",
    "Обида",
    "Одиночество",
    "Раздражение",
    "Разочарование",
    "Беспомощность",
    "Отчаяние",
  ],
  laterFeelings: [
    "Облегчение",
    "Спокойствие",
    "Надежда",
    "Принятие",
    "Уверенность",
    "Благодарность",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords, ...phrases },
  writing: {
    abbreviations: "т.е, т.к, т.н, напр, ул, им, тыс, проф",
    fillers: `
      э|ээ|эээ|ээээ|эм|эмм|мм|ммм|хм|хмм|ааа, короче_говоря|это_самое|так_сказать
      <!@degree|стал*|был* короче >!чем, <!ну ну вот? >!и_что|и_пусть|и_ладно, ^ в общем >!чате|зале|доме|списке
      <и|ну|я|он|она|это|мне как бы >!не|я|ни|мне, ^ типа|как_бы|вот $
    `,
    spellings: {
      щас: "сейчас",
      ваще: "вообще",
      че: "что",
      чо: "что",
      наверно: "наверное",
      чтоб: "чтобы",
      б: "бы",
      ж: "же",
      тк: "так как",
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
      "не|нет|нету|ни|никто|никого|никому|никем|ничего|ничто|никогда|нигде|нельзя|без|нисколько|ничуть",
    except:
      "не только|просто, чуть не, не могу перестать, не по себе, не нахожу себе места, никогда еще? так не",
    reach: { before: 3, after: 0 },
  },
  hints,
  clustering,
};
