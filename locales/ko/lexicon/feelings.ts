import type { FeelingPatterns } from "@/types/lexicon";

// Lists the forms of a stem that ends in ㅂ: 외롭 gives 외로워, 외로웠, 외로운, 외로움.
function irregular(...stems: string[]): string {
  const FINAL_BIEUP = 17;
  return stems
    .flatMap((stem) => {
      const last = stem.charCodeAt(stem.length - 1);
      const open = stem.slice(0, -1) + String.fromCharCode(last - FINAL_BIEUP);
      return [stem, ...[..."워웠운움우"].map((ending) => open + ending)];
    })
    .join("|");
}

// Stems only: the endings are carriers, so plain and polite forms need no lists of their own.
const names = {
  불안: "불안|조마조마",
  걱정: "걱정|염려",
  긴장: "긴장|떨려|떨렸|떨린다|떨리",
  초조함: "초조|조급|조바심|안절부절",
  두려움: `${irregular("두렵", "무섭")}|공포, 겁 이? @degree? 나|났|난|납|먹`,
  공황: "공황|패닉|멘붕",
  스트레스: "스트레스",
  부담감: "부담|압박감|중압감",
  버거움: `${irregular("버겁")}|벅차|벅찼`,
  슬픔: "슬프|슬퍼|슬펐|슬픈|슬픔|슬픕|울컥|울고싶",
  서러움: irregular("서럽"),
  속상함: "속상|속이상",
  우울: "우울|울적|침울, 기분이 @degree? 가라앉|다운|처지|처졌",
  괴로움: `${irregular("괴롭")}|고통스`,
  힘듦: "힘들|힘든|힘듭|힘듦",
  상처: "상처 를? @degree? 받|입, 마음 이? @degree? 아프|아파|아팠|아픕|상했|상해",
  서운함: "서운|섭섭",
  실망: "실망|낙담",
  좌절: "좌절",
  절망: "절망|암담",
  막막함: "막막",
  무력감: "무력",
  무기력: "무기력",
  답답함: "답답|갑갑",
  외로움: `${irregular("외롭")}|쓸쓸|고독`,
  소외감: "소외감",
  그리움: "그립|그리워|그리웠|그리움",
  배신감: "배신감",
  공허함: "공허|허무|허전|허탈",
  분노: `
    분노|분하|분해|분했|분합|빡치|빡쳐|빡쳤|빡친|빡침|열받|열이받|성질나|성질났
    화 가|도? @degree? 나|났|난|납|치밀
  `,
  짜증: "짜증, 신경질 이? 나|났",
  억울함: "억울",
  원망: "원망",
  미움: "밉다|밉고|미웠|미움|증오",
  불쾌함: "불쾌|언짢, 기분 이? @degree? 나쁘|나빠|나빴|상했|상해|더러",
  혐오감: `혐오|${irregular("역겹")}`,
  자괴감: "자괴감|자기혐오|현타",
  질투: "질투|샘이나|샘이났",
  부러움: irregular("부럽"),
  부끄러움: `${irregular("부끄럽")}|창피|챙피|쪽팔|민망|얼굴이화끈거|쥐구멍에숨고싶`,
  수치심: "수치심|수치스",
  모욕감: "모욕감|굴욕|모멸감",
  비참함: "비참|초라",
  죄책감: "죄책감|죄스",
  미안함: "미안|죄송",
  후회: "후회",
  아쉬움: irregular("아쉽"),
  열등감: "열등감|위축|주눅",
  당황: "당황|당혹|황당",
  혼란: "혼란|심란",
  충격: "충격|놀랐|놀라서",
  불편함: "불편|찝찝|어색",
  지침: "지쳐|지쳤|지친|지치|지칩|피곤|번아웃|녹초",
  지루함: "지루|따분|심심",
  안도: "안도감|안도했|안도하|안심|홀가분|후련, 마음이 놓",
  평온: "평온|편안|차분",
  희망: "희망적, 희망 이|을 생기|생겼|생겨|느껴|느꼈",
  기쁨: `기쁘|기뻐|기뻤|기쁜|기쁨|기쁩|${irregular("즐겁")}, 기분 이? @degree? 좋`,
  행복: "행복",
  설렘: "설레|설렜|설렘|신나|신났",
  감사: `감사|${irregular("고맙")}`,
  뿌듯함: "뿌듯|자랑스",
  자신감: "자신감 이? 생기|생겼|생겨|붙",
  수용: "받아들여졌|받아들이게|수긍",
};

export const feelingWords = {
  feeling: Object.values(names).join("\n"),
  fear: "걱정|불안|두려|두렵|무서|무섭|겁|초조|조마조마",
  // These take the person as what is felt about: "엄마가 걱정돼", "팀장님이 무서워".
  aboutSomeone:
    "걱정돼|걱정되|걱정된|걱정됐|걱정이|무서|무섭|두려|두렵|부러|부럽|밉|미웠|그리|그립|원망스|고마|고맙|불편|부담|실망스|답답|자랑스",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Seen in someone else, caused in them, wished for or only supposed.
    @feeling 해|워|러워|어? 보여|보였|보인|보이|하셨|하신|하시|시키|시켰|시킬|시켜
    워|퍼|뻐 했|한다|하고|하는, 해 했|한다|하는
    @feeling 하|해|해지|해질|지|할|될? 고싶|면|수|겠|거|까|지마, @feeling 을|를|만? 끼|드리|드렸|줬|주|줄
    @feeling 한|운|스러운|인? 영화|노래|꿈|얘기|이야기|표정|소식|사람|하루를
    충|흥|구|배|다|과 분하|분해|분했|분합
    불안정|불안장애|공황장애|우울증|감사팀|고소공포, 전화|영화|대화|변화|문화|통화 가|도? @degree? 나|났|난|납
    미안|죄송|감사 하다고|합니다, 불안|우울|서운|속상|답답|억울|당황|창피 해했|해한다|해하, 힘들게|힘든 일
  `,
  // A bare report of a feeling is the speaker's own, whoever the clause before was about.
  self: `
    @i, <@feeling 했|해|하|합|한|됐|돼|되|된|됩|다|어|요|습|고|서|스|이|감|을|았|었|났|나|러|럽|렸|음|네
    <!하|했 워|퍼|나|함|움 $, <@person_이|@person_가|@person_이_@degree|@person_가_@degree @aboutSomeone
  `,
  others: `
    @person 들? 은|는|께서|께서는, @person 들? 이|가|도 나한테|나에게|저한테|저에게? >@feeling|@degree_@feeling|@degree_@degree_@feeling
    # 그는|그가, 다들 >@feeling|@degree_@feeling
  `,
  carriers: `
    @degree, @conjunction, 지금|지금도|아직도|그때|이제|하루종일|종일|내내|더|또|다시|동시에|한편으로|기분|마음|감정|느낌|가슴|속|심하게|크게|큰|그게
    하|해|했|한|함|합|되|돼|됐|된|됩|스|러|럽|워|웠|운|움|다|어|아|요|습|니|고|서|도|네|음|지|져|졌|진|집|이|가|을|를|은|는|데|만|감|적|과|와|기|게|에
    었|았|였|나|났|난|납|남|리|려|렸|린|받|들|든|듭|느껴|느꼈|느낀|밀려|왔|와|온|있|더라|거든|예|야|입|심|컸|커|쌓
    죽겠|미치겠|미칠것같|죽을것같
  `,
};
