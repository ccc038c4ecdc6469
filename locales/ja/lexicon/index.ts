import type { Lexicon } from "@/types/lexicon";

import { clauses, frames, frameWords } from "./clauses";
import { clustering } from "./clustering";
import { events, hunches, questions, thoughts } from "./evidence";
import { feelings, feelingWords } from "./feelings";
import { hints } from "./hints";
import { grammarWords, judgingWords } from "./words";

export const lexicon: Lexicon = {
  language: "ja",
  commonFeelings: [
    "不安",
    "悲しみ",
    "怒り",
    "恥ずかしさ",
    "罪悪感",
    "恐怖",
    "傷つき",
    "孤独",
    "イライラ",
    "落ち込み",
    "焦り",
    "絶望",
  ],
  laterFeelings: ["安心", "落ち着き", "希望", "納得", "自信", "感謝"],
  classes: { ...grammarWords, ...judgingWords, ...frameWords, ...feelingWords },
  writing: {
    // あの, その and なんか are words too, so they need a long vowel or a pause.
    fillers: `
      えー ー? っ? と ー?, ええ っ? と ー?, <!考|変|見|覚|教|伝|答|言 えっと ー?, えー ー?
      あのー|あのぉ|そのー|うーん|うーんと|んーと|あー, ^ あの|あのう|その|まあ|まぁ|なんか|んー $
      なんていうか|なんというか|何ていうか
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
    words: `
      @not, ありません, ず >に|じまい, わけ|訳 では|じゃ ない|なかった|ありません
    `,
    except: `
      情け|なさけ|申し訳|申しわけ|もうしわけ|切|せつ|少|危|みっとも|もったい|やるせ|つまら|くだら|だらし|ふがい|不甲斐|いたたまれ @not
      申し訳 あり|ござい ません, すみません, かも しれ|知れ @not, 違い|ちがい あり? @not, しか あり? @not
      て|で たまら|たまり|なら|なり|仕方|しかた|仕方が|しかたが|しょうが|しようが あり? @not
      が 止まら|止まり|とまら|消え|収まら|おさまら|抜け|拭え|半端 @not
      ん|の じゃ|では ない か, なく ちゃ|ては
    `,
    reach: { before: 0, after: 4 },
  },
  hints,
  clustering,
};
