import type { Lexicon } from "@/types/lexicon";

import { clauses, frames, frameWords } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { hints } from "./hints";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "ko",
  commonFeelings: [
    "불안",
    "슬픔",
    "분노",
    "부끄러움",
    "죄책감",
    "두려움",
    "서운함",
    "외로움",
    "짜증",
    "우울",
    "답답함",
    "절망",
  ],
  laterFeelings: ["안도", "평온", "희망", "수용", "자신감", "감사"],
  classes: { ...grammarWords, ...judgingWords, ...frameWords, ...feelingWords },
  writing: {
    fillers: `
      # 음|으음|음음|어|어어|흠|엄|저기|있잖아|있잖아요|뭐랄까|뭐냐면 #, ^ 그|저|아|뭐|막 $
    `,
  },
  clauses,
  frames,
  thoughts,
  events,
  hunches,
  questions,
  feelings,
  negation: {
    // 잘 못 is "not well" and 잘못 is a fault: only the space tells them apart.
    words: `
      않|없|아니|아닌|아냐|아닐|아님|아닙, # 안|못, <!잘|연 못, <!불|미|편|동|제|집|방|보|대|평|위 안
    `,
    except: `
      안 심|도|정|전|타|경|녕|부|내|개|에|으로|쓰러, 못 생|난|났|된|됐, 틀림|어이|어처구니|끝 가|이? 없
      수밖에 없, 아니면, 거|것|게|건 아닐까|아닌가, 지 않을까
    `,
    reach: { before: 1, after: 4 },
  },
  hints,
  clustering,
};
