import type { Lexicon } from "@/types/lexicon";

import { clauses, frames, phrases } from "./clauses";
import { clustering } from "./clustering";
import { events, hints, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "uk",
  commonFeelings: [
    "Тривога",
    "Сум",
    "Злість",
    "Сором",
    "Провина",
    "Страх",
    "Образа",
    "Самотність",
    "Роздратування",
    "Розчарування",
    "Безпорадність",
    "Відчай",
  ],
  laterFeelings: [
    "Полегшення",
    "Спокій",
    "Надія",
    "Прийняття",
    "Впевненість",
    "Вдячність",
  ],
  classes: { ...grammarWords, ...judgingWords, ...feelingWords, ...phrases },
  writing: {
    abbreviations: "напр, вул, ім, тис, проф, т.зв",
    fillers: `
      е|ее|еее|ееее|ем|емм|мм|ммм|хм|хмм|ааа, коротше_кажучи|так_би_мовити|короче|типу
      <!@degree коротше >!ніж, <!ну ну от? >!і_що|і_нехай, ^ от|загалом $
    `,
    // Words that alternate for the sake of sound are read as one.
    spellings: {
      й: "і",
      у: "в",
      із: "з",
      зі: "з",
      б: "би",
      ж: "же",
      усе: "все",
      усі: "всі",
      усіх: "всіх",
      усім: "всім",
      уже: "вже",
      учора: "вчора",
      уранці: "вранці",
      увечері: "ввечері",
      знов: "знову",
      шо: "що",
      щоби: "щоб",
      напевне: "напевно",
      упевнений: "впевнений",
      упевнена: "впевнена",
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
      "не|ні|нема|немає|ані|ніхто|нікого|нікому|ніким|нічого|ніщо|ніколи|ніде|без|нітрохи|анітрохи",
    except:
      "не тільки|лише|просто, мало|ледь не, не можу перестати, не по собі, не знаходжу собі місця, ніколи ще? так не",
    reach: { before: 3, after: 0 },
  },
  hints,
  clustering,
};
