import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

const THINKING = "思|おも";
const QUOTED = "<!@intention と|って";
const ENDING = "@tail? @connective?";

export const frameWords = {
  // "行こうと思った" tells of a plan, not of a thought.
  intention: "よう|こう|おう|もう|ぼう|話そう|出そう|帰ろう|やろう|謝ろう",
  // Shows that the clause goes on, as in "と思ったに違いない".
  continuation: `
    に|ん|の|かも|かな|だろう|でしょう|はず|と思|ら|いる|いた|いま|いて|る|たら|しま|ます|まし|こと|とき|時に|よう|みたい|気が|くれ
  `,
  saying: `
    言われ|いわれ|怒られ|叱られ|怒鳴られ|聞かれ|注意され|指摘され|責められ|告げられ|笑われ|返され た|て|ました|てしまった|ている
    言っ|いっ|怒鳴っ た|て|ていた|てた|ていました|てきた|てくる|てきて
    言いました|言う|言われる|言われます
    メール|連絡|line|メッセージ|返事 が? 来た|きた|あった|来て|きて|来ました
  `,
};

export const clauses: ClausePatterns = {
  starts: `
    <@finite|@finite_@tail @opener >!と思|って思|と言|って言
    <@finite|@finite_@tail @kanaFeeling
    // The feeling after a feared outcome.
    <か|かも|ない|たら|だろう|どうしよう と >@fear|@degree_@fear
    <ないか|るか|たか|のか|どうか @degree? @fear
  `,
  ends: `
    // Dictation: a finite verb, then a new word that does not lean on it.
    @finite @tail? >!@hiragana|@bound|@opener
    @finite @tail? >@free
    @past|ない >お母|お父|お金|お客|あの|この|その|まだ|あと|どう|いつ|ただ|なに|うち
    @polite @tail? >!@tail|@connective|@opener|か|と|って|でした|ら|でしょう
    @finite @tail? # >!と|って|@tail|@opener
    @finite んだ|んです|な? けど|けれど|けれども|から|ので|のに >!と|って|だ|です|か|こそ|も
    @past|@polite|だ が
    @past|だ|ない し >!@hiragana, @past|だ|ない し >@opener|@kanaFeeling
    @linking >@opener|@kanaFeeling
    @linking >!@hiragana|欲し|下さ|来|行|見|良|仕方|当然|当たり前|思|言|感じ|貰|無|何|ばかり|@poor|@harsh
    くて|れて|しまって|ちゃって >!@hiragana|欲し|仕方|当然|当たり前|良|来|行
    うんざり|がっかり|イライラ|ショック|不安|もやもや|モヤモヤ >@me
    @feeling で|くて|して >!い|す|し|た|る|は|も|な|あ|仕方|ほし|欲し
    ず >@degree_@feeling|@feeling
  `,
  // A comma after a topic or a condition divides next to nothing.
  dependentEnds: "たら|れば|なら|ても|ると|は|を $, <!の に $",
  joiners: `
    <@finite|@finite_@tail @conjunction, ^ @conjunction, ^ で $
    <か|かも|ない|たら|だろう|どうしよう と >@fear|@degree_@fear
  `,
  keepTogether: `
    について|に対して|にとって|として|によって|どうして|もしかして|決して|初めて|はじめて|だって
    @me|@person って|なんて, まだ|ただ|いまだ|たった, すごい|ひどい >@feeling
    @feeling すぎ? て|で|くて|して >仕方|しょうが|たまら
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: "もしかして|もしかしたら|もしかすると|ひょっとして",
  leadIns: "^ @me_が? 思った|考えた|頭に浮かんだ のは|ことは",
  speechOpeners: "",
  thoughtClosers: `
    ${QUOTED} ${THINKING} う|います|える|えた|っている|ってる|っています ${ENDING} >!@continuation
    気 が|も する|した|します|しました|して|してしまう|してきた|してならない|している ${ENDING} >!@continuation
    ように|としか 思える|思えた|思えない|感じる|感じた|感じます|感じました ${ENDING} >!@continuation
  `,
  leadOuts: `
    ${QUOTED} 思った|おもった|思いました|おもいました|感じた|感じました|考えた|考えました ${ENDING} >!@continuation
    ${QUOTED} 思って|おもって|考えて|感じて しまう|しまった|しまいます|しまいました|しまって|しまい ${ENDING} >!@continuation
    ${QUOTED} 思っ|おもっ|考え|感じ ちゃう|ちゃった|ちゃって|ちゃいました ${ENDING} >!@continuation
    ${QUOTED} 思って|おもって|考えて|感じて|思うと|思ったら|考えると|考えたら >!い|る|た|ます|し|も|く|ない|そう|ほし
    ${QUOTED} 思い|考え|感じ $, <どうしよう と|って 思った|思いました|思って ${ENDING} >!@continuation
    という|って 考え|思い が 浮かんだ|浮かびました|よぎった|頭に浮かんだ|頭をよぎった
  `,
  speechClosers: `
    と|って|とか|なんて @person_に|@person_から|@person_が? @saying ${ENDING} >!@continuation|ら|も|どうしよう
  `,
};
