import type { Translation } from "../translations";

export { ko as dateLocale } from "date-fns/locale/ko";

export const strings = {
  sections: {
    situation: "상황",
    emotions: "감정",
    thoughts: "자동적 사고",
    evidenceFor: "뒷받침하는 근거",
    evidenceAgainst: "반대되는 근거",
    balancedThought: "균형 잡힌 생각",
    feelingsAfterwards: "이후의 감정",
  },
  record: {
    title: "사고 기록",
    date: "{{date, day}} · {{date, time}}",
    empty: "작성하지 않음",
    hotThought: "뜨거운 생각",
    belief: "믿는 정도",
    beliefOf: "믿는 정도: {{value}}/100",
    before: "전",
    after: "후",
    notRated: "점수 없음",
    newFeeling: "새로운 감정",
    nextStep: "다음 한 걸음",
    thoughtIsTrue: "이 생각은 사실이에요",
    originalWords: "처음 쓴 글",
    notTherapy:
      "CBT Journaling은 스스로 마음을 돌보는 도구예요. 심리 치료, 의학적 조언, 위기 지원 서비스가 아니에요.",
  },
  common: {
    back: "뒤로",
    cancel: "취소",
    close: "닫기",
    continue: "계속",
    delete: "삭제",
    loading: "불러오는 중",
    retry: "다시 시도",
    readFailed: "일기를 불러오지 못했어요. 삭제된 내용은 없어요.",
    changeFailed: "처리하지 못했고, 바뀐 내용은 없어요. 다시 시도해 주세요.",
    crashed: "이 화면에 문제가 생겼어요. 쓴 내용은 그대로 있어요.",
  },
  startup: {
    title: "일기를 열지 못했어요",
    elsewhere:
      "일기가 다른 탭에 열려 있어요. 여기서 계속하려면 그 탭을 닫아 주세요.",
    keyUnreadable:
      "일기의 암호화 키를 읽지 못했어요. 삭제된 내용은 없어요. 휴대폰 잠금을 풀거나 재시작한 뒤 다시 시도해 주세요.",
    damaged: "일기 파일이 손상된 것 같아요. 삭제된 내용은 없어요.",
    newerVersion:
      "더 새로운 버전의 앱에서 저장한 일기예요. 열려면 앱을 업데이트해 주세요.",
    diskFull: "기기에 저장 공간이 없어요. 공간을 확보한 뒤 다시 시도해 주세요.",
    cipherMissing:
      "이 버전에서는 일기를 암호화할 수 없어 열지 않았어요. 앱을 업데이트해 주세요.",
    unknown: "삭제된 내용은 없어요. 다시 시도하거나 앱을 재시작해 주세요.",
    startFresh: "새 일기 시작",
    discardTitle: "열 수 없는 일기를 삭제할까요?",
    discardBody: "백업 파일이 없으면 기록을 되돌릴 수 없어요.",
  },
  onboarding: {
    step: "{{total}}단계 중 {{step}}단계",
    next: "다음",
    accept: "이해했어요",
    methodTitle: "힘든 순간을 풀어 봐요",
    methodBody:
      "있었던 일을 말하거나 적어 보세요. 앱이 정리한 뒤 짧은 일곱 단계로 안내해요.",
    privacyTitle: "내 이야기는 내 기기에만",
    privacyBody:
      "목소리와 기록은 이 기기에만 남아요. 계정도 추적도 없어요. 클라우드 AI는 직접 켜기 전까지 꺼져 있어요.",
    noticeTitle: "치료가 아닌 자기 돌봄",
    noticeBody:
      "인지행동치료(CBT) 기법을 스스로 활용하는 도구예요. 심리 치료, 의학적 조언, 전문가의 돌봄, 위기 지원 서비스가 아니에요. 위험하거나 위기 상황이라면 긴급 전화나 상담 전화로 연락해 주세요.",
  },
  journal: {
    title: "일기",
    newEntry: "새 기록",
    search: "검색",
    clearSearch: "검색어 지우기",
    emptyTitle: "아직 기록이 없어요",
    emptyBody: "마음이 무거울 때 여기서 시작해 보세요. 한 문장이면 충분해요.",
    noMatches: "일치하는 기록이 없어요. 검색어를 줄여 보세요.",
    draft: "작성 중",
    complete: "완료",
    trial_other: "체험: {{total}}개 중 {{count}}개 남음",
    allowance: "AI: 이번 달 {{used}}/{{total}}회 사용",
  },
  capture: {
    prompt: "무슨 일이 있었고, 어떤 기분과 생각이 들었나요?",
    reflection: "내 이야기",
    writeInstead: "글로 쓰기",
    speakInstead: "말로 하기",
    blank: "빈 기록으로 시작",
    needsWords: "먼저 몇 마디 적거나 빈 기록으로 시작해 보세요.",
    length: "{{length, number}}/{{limit, number}}자",
    tooLong_other:
      "최대 {{limit, number}}자보다 {{count, number}}자 많아요. 잘린 내용은 없어요. 계속하려면 조금 줄여 주세요.",
  },
  voice: {
    start: "녹음 시작",
    stop: "녹음 중지",
    idle: "눌러서 말해 보세요. 목소리는 이 기기 밖으로 나가지 않아요.",
    listening: "듣고 있어요…",
    endingSoon: "녹음은 5분이 되면 멈춰요.",
    language: "말할 언어",
    download: "언어 다운로드",
    downloadStarted: "언어를 내려받고 있어요. 그동안 글로 쓸 수 있어요.",
    openSettings: "설정 열기",
    permissionDenied:
      "이 앱의 마이크가 꺼져 있어요. 설정에서 허용하거나 글로 써 주세요.",
    downloadable:
      "목소리를 기기 안에서만 처리하려면 먼저 이 언어를 내려받아야 해요. 지금은 글로 쓸 수 있어요.",
    languageUnavailable:
      "이 언어는 기기 내 받아쓰기가 지원되지 않아요. 글로 써 주세요.",
    deviceUnsupported:
      "이 휴대폰은 기기 내 받아쓰기를 지원하지 않아요. 글로 써 주세요.",
    browserUnsupported:
      "이 브라우저는 기기 내 받아쓰기를 지원하지 않아요. 글로 써 주세요.",
    timeLimit: "5분이 되어 녹음을 멈췄어요. 더 말하려면 다시 녹음해 주세요.",
    interrupted: "녹음이 중단됐어요. 지금까지 말한 내용은 남아 있어요.",
    failed: "녹음이 갑자기 멈췄어요. 지금까지 말한 내용은 남아 있어요.",
  },
  structuring: {
    sending: "이 기록의 글을 보내는 중",
    useDevice: "이 기기에서 정리하기",
    allowance: "AI 사용 한도에 도달했어요. {{date, day}}에 초기화돼요",
    trialAllowance:
      "체험용 클라우드 AI를 모두 사용해서 이 기기에서 정리했어요.",
    crisis: "이 기록은 기기에서 정리했어요. 아무것도 보내지 않았어요.",
    timeout: "클라우드 AI가 너무 오래 걸려서 이 기기에서 정리했어요.",
    offline: "클라우드 AI에 연결하지 못해서 이 기기에서 정리했어요.",
    refused: "클라우드 AI를 사용할 수 없어서 이 기기에서 정리했어요.",
  },
  editor: {
    save: "저장하고 완료",
    saveFailed:
      "아직 저장하지 못했어요. 쓴 내용은 그대로 있고 앱이 계속 시도하고 있어요. 기기의 저장 공간을 확인해 주세요.",
    leaveTitle: "저장하지 않고 나갈까요?",
    leaveBody: "최근 변경 내용을 저장하지 못했어요. 지금 나가면 사라져요.",
    leave: "나가기",
    needsContent: "먼저 상황이나 생각을 적어 주세요.",
    stillEmpty: "비어 있는 항목: {{sections}}. 그대로 마쳐도 괜찮아요.",
    stepFilled: "{{section}}, 작성함",
    stepEmpty: "{{section}}, 비어 있음",
    remove: "삭제: {{item}}",
    removed: "삭제됨: {{item}}",
    undo: "실행 취소",
    suggested: "제안: {{value}}",
    discard: "변경 내용 버리기",
    discardBody: "기록이 처음 열었을 때의 상태로 돌아가요.",
    organized: "들려준 이야기를 정리했어요. 맞지 않는 부분은 고쳐 주세요.",
    erase: "처음 쓴 글 지우기",
    eraseBody: "일곱 항목은 그대로 남아요.",
    safety:
      "누군가 해치거나 위협하거나 강요하고 있다면, 그건 생각의 오류도 내 잘못도 아니에요. 안전이 가장 먼저예요.",
  },
  situation: {
    question:
      "옆에서 본 사람에게는 무엇이 보였을까요? 언제, 어디서, 누구와 있었나요?",
    oneMoment: "가장 아팠던 한 순간을 골라 보면 도움이 돼요.",
    soundsLikeThought: "일부는 생각처럼 들려요.",
    moveSentence: "문장을 사고 칸으로 옮기기",
    pickSentence: "옮길 문장을 눌러 주세요.",
  },
  emotions: {
    question: "어떤 감정을 얼마나 강하게 느꼈나요?",
    add: "감정 추가",
    own: "다른 감정을 직접 입력",
    before: "{{name}}, 전",
    after: "{{name}}, 후",
    soundsLikeThought: "감정보다는 생각에 가까운 것 같아요.",
    move: "사고 칸으로 옮기기",
  },
  thoughts: {
    question: "어떤 생각이 스쳐 갔나요?",
    label: "생각 {{number}}",
    add: "생각 추가",
    belief: "생각 {{number}}, 믿는 정도",
    pickHot: "어떤 생각이 가장 아픈가요? 뜨거운 생각으로 표시해 주세요.",
    fearedAnswer: "어떤 답이 두려운가요? 그 답을 생각으로 적어 보세요.",
    move: "상황 칸으로 옮기기",
  },
  evidence: {
    forQuestion:
      "그 생각을 뒷받침하는 사실은 무엇인가요? 확인할 수 있는 것만 적어 보세요.",
    againstQuestion: "그 생각과 맞지 않는 사실은 무엇인가요?",
    label: "{{section}} {{number}}",
    add: "사실 추가",
    guess: "추측이나 느낌일 수 있어요. 실제로 어떤 말이나 행동이 있었나요?",
    reorder: "순서 변경: {{item}}",
    moveUp: "위로 이동",
    moveDown: "아래로 이동",
    anotherQuestion: "다른 질문",
  },
  questions: {
    mindReading: "그 사람의 말이나 행동에 다른 이유가 있을 수 있을까요?",
    prediction: "지난번에 이렇게 예상했을 때는 어떻게 됐나요?",
    absolute: "예외를 하나 떠올릴 수 있나요?",
    label: "친구에게도 그렇게 말할까요? 친구라면 뭐라고 해 주고 싶나요?",
    blame: "이 모든 걸 혼자 짊어져야 할까요? 또 무엇이 영향을 줬나요?",
    should: "누가 정한 규칙인가요? 공정한 규칙인가요?",
    overlooked: "아주 작더라도 놓치고 있는 것이 있을까요?",
    friend: "나를 아끼는 사람이라면 어떤 점을 짚어 줄까요?",
    later: "한 달 뒤에는 이 일이 어떻게 보일까요?",
  },
  balanced: {
    question:
      "두 목록을 함께 보면 어떤 생각이 공정할까요? ‘그리고’로 이어 보세요.",
    trueQuestion:
      "사실이라고 해서 나라는 사람이 정해지는 건 아니에요. 사실은 무엇이고, 그것만으로 나에 대해 말할 수 없는 것은 무엇인가요?",
    safetyQuestion: "친구가 같은 상황이라면 뭐라고 말해 주고 싶나요?",
    nextStepQuestion:
      "다음 한 걸음은 무엇일까요? 아니면 받아들이는 데 무엇이 도움이 될까요?",
    belief: "균형 잡힌 생각을 믿는 정도",
    lowBelief:
      "믿기 어려운가요? 덜 밝더라도 더 진짜처럼 느껴지는 말로 바꿔 보세요.",
    pastReframes: "비슷한 생각을 전에 다시 본 기록",
    reuse: "사용하기",
    reused: "추가됨",
  },
  afterwards: {
    question: "그 감정들이 지금은 얼마나 강한가요? 나중에 매겨도 괜찮아요.",
    noEmotions:
      "‘감정’에 추가한 감정이 여기에 나타나고, 다시 점수를 매길 수 있어요.",
    add: "새로운 감정 추가",
    eased: "감정이 누그러졌어요. 작은 변화도 의미가 있어요.",
    noBetter:
      "나아지지 않는 것도 흔한 일이에요. 지금 마쳐도 되고, 나중에 다시 매겨도 돼요.",
    checkThought: "이것이 가장 아픈 생각이었나요?",
    checkBalanced: "새로운 생각이 믿어지나요?",
  },
  detail: {
    edit: "편집",
    export: "내보내기",
    pdf: "PDF",
    text: "텍스트",
    exportFailed: "파일을 만들지 못했어요. 다시 시도해 주세요.",
    deleteTitle: "이 기록을 삭제할까요?",
    deleteBody: "다시 본 생각과 함께 이 기기에서 영구히 삭제돼요.",
    missing: "삭제된 기록이에요.",
  },
  reframes: {
    title: "다시 본 생각",
    empty: "같은 생각이 두 번 떠오르면 여기에 나타나요.",
    count_other: "{{count}}번 떠올랐어요",
    none: "아직 균형 잡힌 생각이 없어요.",
    drop: "감정이 {{value}}만큼 누그러졌어요",
    noDrop: "감정이 누그러지지 않았어요",
    pin: "고정",
    unpin: "고정 해제",
    hide: "숨기기",
    show: "다시 표시",
    hidden: "숨긴 생각",
    noneHidden: "숨긴 생각이 없어요.",
  },
  crisis: {
    title: "위기 지원",
    banner: "지금 많이 힘든 것 같아요. 누군가와 이야기할 수 있어요.",
    intro:
      "혼자 감당하지 않아도 돼요. 이 앱은 도움을 요청하거나 상태를 살필 수 없지만, 사람은 할 수 있어요.",
    country: "국가",
    otherCountry: "다른 국가",
    emergency: "당장 위험할 때",
    emergencyNumber: "긴급 전화",
    ambulance: "구급차",
    police: "경찰",
    helplines: "이야기할 수 있는 곳",
    call: "{{number}}에 전화",
    callFailed: "이 기기에서 전화를 걸지 못했어요. 전화기로 직접 걸어 주세요.",
    allDay: "24시간 운영",
    checkHours: "운영 시간 확인 필요",
    unknownEmergency:
      "현지 긴급 전화로 연락하거나 가까운 병원으로 가세요. 많은 이동통신망에서 112나 911로 연결돼요.",
    noHelpline:
      "이 지역에는 확인된 상담 전화가 없어요. 믿을 수 있는 사람에게 마음을 말하고 곁에 있어 달라고 하거나, 오늘 의사에게 연락해 주세요.",
  },
  settings: {
    title: "설정",
    privacy: "개인정보 보호",
    support: "도움말",
    language: "언어",
    systemLanguage: "시스템 기본값",
    disclaimer: "유의 사항",
    deleteAll: "모든 데이터 삭제",
    deleteAllTitle: "모든 데이터를 삭제할까요?",
    deleteAllBody:
      "이 기기의 모든 기록, 다시 본 생각, 설정이 영구히 삭제돼요. 다른 곳에 보관한 백업 파일은 남아요. 구독은 해지되지 않고, 체험도 다시 시작되지 않아요.",
  },
  cloud: {
    title: "클라우드 AI",
    summary: "새 이야기를 이 기기 대신 언어 모델로 정리해요.",
    unavailable: "이 버전에서는 클라우드 AI를 사용할 수 없어요.",
    consentTitle: "클라우드 AI를 켤까요?",
    consentSent:
      "새 기록마다 그 이야기 하나의 글이 저희 서버로 전송돼요. 글의 언어와 무작위 설치 번호, 구독 중이라면 스토어의 구매 증명도 함께 전송돼요. 구매 증명에는 스토어 국가와 구매 날짜가 드러날 수 있어요.",
    consentKept:
      "서버는 글과 언어만 언어 모델에 전달해요. 사용 횟수는 기록하지만 글은 보관하지 않고, 학습에도 절대 쓰지 않아요.",
    consentNever:
      "음성과 다른 기록은 절대 전송되지 않아요. 언제든 끌 수 있어요.",
    accept: "켜기",
  },
  lock: {
    title: "앱 잠금",
    summary: "얼굴, 지문 또는 기기 암호를 확인해요.",
    noPasscode: "잠금을 쓰려면 이 기기에 암호를 설정해 주세요.",
    unsupported: "브라우저에서는 사용할 수 없어요.",
    locked: "일기가 잠겨 있어요",
    unlock: "잠금 해제",
  },
  premium: {
    title: "Premium",
    subscription: "구독",
    active: "Premium 이용 중",
    unlimited: "기록 무제한",
    allowance_other: "클라우드 AI 정리 월 {{count}}회(켠 경우)",
    alwaysFree: "기록 읽기, 편집, 내보내기, 백업, 삭제는 언제나 무료예요.",
    price: "월 {{price}}",
    terms:
      "해지할 때까지 매달 갱신돼요. 늦어도 갱신 하루 전까지 App Store 또는 Google Play의 구독에서 해지할 수 있어요.",
    test: "테스트 구매예요. 브라우저에는 스토어 결제가 없어 요금이 청구되지 않아요.",
    subscribe: "구독하기",
    restore: "구매 복원",
    pending:
      "구매 승인을 기다리고 있어요. 스토어에서 확인되면 Premium이 시작돼요.",
    notFound: "스토어에 이 계정으로 이용 중인 구독이 없어요.",
    unreachable:
      "스토어에 연결하지 못했어요. 연결을 확인하고 다시 시도해 주세요.",
  },
  backup: {
    title: "백업",
    warning: "백업이 없으면 기기를 잃어버리거나 바꿀 때 일기도 사라져요.",
    open: "일기 백업",
    last: "마지막 백업 파일 생성: {{date, day}}",
    never: "아직 백업이 없어요",
    code: "복구 코드",
    codeIntro:
      "백업 파일은 이 코드로만 열 수 있어요. 종이처럼 이 기기가 아닌 곳에 보관해 주세요. 잃어버리면 누구도 찾아 줄 수 없어요.",
    codeKept: "다른 곳에 보관했어요",
    confirmIntro: "보관한 코드를 보고 입력해 주세요.",
    mismatch: "코드가 일치하지 않아요. 확인하고 다시 시도해 주세요.",
    showCode: "복구 코드 보기",
    replaceCode: "복구 코드 바꾸기",
    replaceBody:
      "새 백업에는 새 코드를 사용해요. 이전 백업 파일에는 여전히 이전 코드가 필요해요.",
    create: "백업 파일 만들기",
    progress: "만드는 중: {{percent}}%",
    tooLarge: "이 일기는 백업 파일 하나의 한도인 {{megabytes}}MB를 넘어요.",
    created: "파일은 이 기기가 아닌 곳에 보관해 주세요.",
    failed: "백업 파일을 만들지 못했어요. 기기의 저장 공간을 확인해 주세요.",
  },
  restore: {
    title: "백업에서 일기 복원",
    intro:
      "파일의 기록이 이 일기에 추가돼요. 같은 기록이 양쪽에 있으면 더 최근 것을 남겨요.",
    choose: "백업 파일 선택",
    chosen: "파일을 선택했어요. 복구 코드를 입력해 주세요.",
    start: "기록 복원",
    unreadable: "파일을 읽지 못했어요. 이 기기에 저장한 뒤 다시 시도해 주세요.",
    progress: "복원 중: {{percent}}%",
    done_other: "기록 {{count}}개를 복원했어요.",
    wrongCode: "이 코드로는 파일을 열 수 없어요. 바뀐 내용은 없어요.",
    damaged:
      "파일이 잘렸거나 손상됐어요. 다른 사본으로 시도해 주세요. 바뀐 내용은 없어요.",
    notABackup: "CBT Journaling 백업 파일이 아니에요. 바뀐 내용은 없어요.",
    newerVersion:
      "더 새로운 버전의 앱에서 만든 백업이에요. 먼저 앱을 업데이트해 주세요. 바뀐 내용은 없어요.",
    tooLarge: "파일이 한도인 {{megabytes}}MB를 넘어요. 바뀐 내용은 없어요.",
  },
  privacy: {
    title: "내 글이 있는 곳",
    entriesTitle: "내 기록",
    entries:
      "이 휴대폰에 암호화되어 저장되고, iCloud와 Android 백업에는 포함되지 않아요. 계정도 추적도 없어요.",
    entriesInBrowser:
      "이 기기의 브라우저 저장소에 암호화나 앱 잠금 없이 저장돼요. 이 사이트의 데이터를 지우면 기록도 삭제돼요. 계정도 추적도 없어요.",
    voiceTitle: "내 목소리",
    voice:
      "받아쓰기는 이 기기 안에서만 하고, 녹음은 남기지 않아요. 키보드와 키보드의 음성 입력은 이 앱이 관리할 수 없어요.",
    cloud:
      "직접 켜기 전까지 꺼져 있어요. 켜면 새 이야기의 글이 한 번씩 전송되고, 사본은 남지 않아요.",
    filesTitle: "공유하는 파일",
    files:
      "내보낸 파일은 암호화되지 않아요. 백업은 복구 코드로 암호화돼요. 둘 다 직접 보낸 곳으로만 가요.",
  },
} satisfies Translation["strings"];
