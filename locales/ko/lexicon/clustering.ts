import type { ClusteringRules } from "@/types/lexicon";

// Each of these is compared as one word, wherever the spaces fall.
const WORDS = `
  아무도 아무것도 가치 능력 자격 매력 의미 인생 미래 친구 가족 남편 아내 회사 시험 면접 발표 공부 실수 실패 사랑 이해 인정 필요
  도움 무시 부족 한심 무능 쓸모 이상 이기적 혼자 제대로 관심 문제 성공 결혼 취업 상사 동료 아이 나이 충분 행복
`
  .trim()
  .split(/\s+/);

// Pairs of characters stop at a space. Stop words and synonyms cut unspaced text at
// much the same places, so that both spellings of a thought give the same tokens.
export const clustering: ClusteringRules = {
  stopWords: `
    @i|@me|나|내|저|제, @degree, 이|가|은|는|을|를|도|에|의|에게|한테|에서|으로|들|게|건
    다|야|요|어|아|예요|에요|입니다|습니다|니다|네|지|죠|구나|고|인|었|았|겠|음|임
    하|해|했|한|할|합|함|되|돼|된|될|됐|됩|주|줘|있|수
    거|것|겁|걸, 것|거 같, 나|가 봐|보다, 역시|결국|분명|분명히|아마|어차피|이제|완전히|전혀|절대|틀림없
    <@harsh|@harsh_한|@harsh_는|@harsh_운 사람|인간|존재|놈
  `,
  synonyms: {
    ...Object.fromEntries(WORDS.map((word) => [word, word])),
    않: "않, # 안, <!불|미|편|동 안",
    못: "<!잘 못, # 못, 수 가|는|도? 없",
    없: "없",
    항상: "항상|언제나|맨날|매번, # 늘",
    모두: "모두|다들|전부|모든|모든것|모든걸|모든게|사람들, # 다 #",
    평생: "평생|영원히",
    바보: "바보|멍청|멍청이",
    실패자: "실패자|패배자|낙오자|루저",
    탓: "탓|잘못|때문",
    싫: "싫|미워",
    좋: "좋",
    망: "망치|망쳐|망쳤|망친|망칠|망칩",
    해고: "해고|해고당|잘리|잘릴|잘려|잘렸|짤리|짤릴",
    떠나: "떠나|떠날|떠난|떠났",
    떨어: "떨어 지|질|져|졌|진",
    나쁘: "나쁘|나쁜|나빠|나쁩",
    엄마: "엄마|어머니",
    아빠: "아빠|아버지",
    무엇: "뭘|뭐|무엇",
    일: "일",
  },
};
