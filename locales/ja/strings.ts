import type { Translation } from "../translations";

export { ja as dateLocale } from "date-fns/locale/ja";

export const strings = {
  sections: {
    situation: "状況",
    emotions: "感情",
    thoughts: "自動思考",
    evidenceFor: "根拠",
    evidenceAgainst: "反証",
    balancedThought: "バランス思考",
    feelingsAfterwards: "その後の気分",
  },
  record: {
    title: "思考記録",
    date: "{{date, day}} · {{date, time}}",
    empty: "未記入",
    hotThought: "ホットな思考",
    belief: "確信度",
    beliefOf: "確信度：{{value}}/100",
    before: "前",
    after: "後",
    notRated: "未評価",
    newFeeling: "新しい感情",
    nextStep: "次の一歩",
    thoughtIsTrue: "この考えは事実です",
    originalWords: "元の文章",
    notTherapy:
      "CBT Journalingはセルフヘルプのためのツールです。治療、医学的な助言、緊急の相談窓口ではありません。",
  },
  common: {
    back: "戻る",
    cancel: "キャンセル",
    close: "閉じる",
    continue: "続ける",
    delete: "削除",
    loading: "読み込み中",
    retry: "再試行",
    readFailed: "日記を読み込めませんでした。何も削除されていません。",
    changeFailed:
      "うまくいきませんでした。何も変更されていません。もう一度お試しください。",
    crashed: "この画面で問題が起きました。書いた内容は残っています。",
  },
  startup: {
    title: "日記を開けませんでした",
    elsewhere:
      "日記が別のタブで開かれています。ここで続けるには、そのタブを閉じてください。",
    keyUnreadable:
      "日記の暗号鍵を読み込めませんでした。何も削除されていません。端末のロックを解除するか再起動して、もう一度お試しください。",
    damaged: "日記のファイルが壊れているようです。何も削除されていません。",
    newerVersion:
      "この日記は新しいバージョンのアプリで保存されています。開くにはアプリを更新してください。",
    diskFull:
      "端末の空き容量がありません。空きを作ってから、もう一度お試しください。",
    cipherMissing:
      "このバージョンでは日記を暗号化できないため、開けません。アプリを更新してください。",
    unknown:
      "何も削除されていません。再試行するか、アプリを再起動してください。",
    startFresh: "新しい日記を始める",
    discardTitle: "開けない日記を削除しますか？",
    discardBody: "バックアップファイルがない場合、記録は元に戻せません。",
  },
  onboarding: {
    step: "ステップ {{step}}/{{total}}",
    next: "次へ",
    accept: "理解しました",
    methodTitle: "つらい気持ちをほどく",
    methodBody:
      "あったことを話すか、書いてください。アプリが整理して、7つの短いステップで案内します。",
    privacyTitle: "言葉はあなたの手元に",
    privacyBody:
      "声も記録も、この端末の中にとどまります。アカウントも追跡もありません。クラウドAIは、ご自身でオンにしない限りオフです。",
    noticeTitle: "治療ではなくセルフヘルプ",
    noticeBody:
      "認知行動療法（CBT）の技法を自分で使うためのツールです。治療、医学的な助言、専門家によるケア、緊急の相談窓口ではありません。危険が迫っているときや、追いつめられているときは、緊急通報番号か相談窓口に電話してください。",
  },
  journal: {
    title: "日記",
    newEntry: "新しい記録",
    search: "検索",
    clearSearch: "検索をクリア",
    emptyTitle: "まだ記録がありません",
    emptyBody: "心が重いときは、ここから始めましょう。一文だけで十分です。",
    noMatches: "一致する記録がありません。言葉を減らしてみてください。",
    draft: "下書き",
    complete: "完了",
    trial_other: "お試し：残り{{count}}/{{total}}件",
    allowance: "AI：今月{{used}}/{{total}}回使用",
  },
  capture: {
    prompt: "何があって、どう感じて、どんな考えが浮かびましたか？",
    reflection: "ふり返り",
    writeInstead: "文字で書く",
    speakInstead: "声で話す",
    blank: "白紙の記録から始める",
    needsWords: "まず少し書くか、白紙の記録から始めてください。",
    length: "{{length, number}}/{{limit, number}}文字",
    tooLong_other:
      "上限の{{limit, number}}文字を{{count, number}}文字超えています。文章はそのまま残っています。続けるには短くしてください。",
  },
  voice: {
    start: "録音を開始",
    stop: "録音を停止",
    idle: "タップして話してください。声はこの端末の外に出ません。",
    listening: "聞いています…",
    endingSoon: "録音は5分で止まります。",
    language: "話す言語",
    download: "言語をダウンロード",
    downloadStarted:
      "言語をダウンロードしています。その間も文字で入力できます。",
    openSettings: "設定を開く",
    permissionDenied:
      "このアプリのマイクがオフになっています。設定で許可するか、文字で入力してください。",
    downloadable:
      "声を端末の外に出さないために、先にこの言語のダウンロードが必要です。今は文字で入力できます。",
    languageUnavailable:
      "この言語は端末内での文字起こしに対応していません。文字で入力してください。",
    deviceUnsupported:
      "この機種は端末内での文字起こしに対応していません。文字で入力してください。",
    browserUnsupported:
      "このブラウザは端末内での文字起こしに対応していません。文字で入力してください。",
    timeLimit:
      "5分たったので録音を止めました。続きはもう一度録音してください。",
    interrupted: "録音が中断されました。ここまでの言葉は残っています。",
    failed: "録音が途中で止まりました。ここまでの言葉は残っています。",
  },
  structuring: {
    sending: "この記録の文章を送信中",
    useDevice: "この端末で整理する",
    allowance: "AIの利用上限に達しました。{{date, day}}にリセットされます",
    trialAllowance:
      "お試しのクラウドAIを使い切ったため、この端末で整理しました。",
    crisis: "この記録は端末内で整理しました。何も送信していません。",
    timeout: "クラウドAIに時間がかかったため、この端末で整理しました。",
    offline: "クラウドAIに接続できなかったため、この端末で整理しました。",
    refused: "クラウドAIを利用できなかったため、この端末で整理しました。",
  },
  editor: {
    save: "保存して完了",
    saveFailed:
      "まだ保存できていません。文章はここに残っていて、アプリが保存を試し続けます。端末の空き容量を確認してください。",
    leaveTitle: "保存せずに離れますか？",
    leaveBody:
      "最新の変更を保存できませんでした。この画面を離れると失われます。",
    leave: "離れる",
    needsContent: "まず状況か考えを書いてください。",
    stillEmpty: "未記入：{{sections}}。このまま完了してもかまいません。",
    stepFilled: "{{section}}、記入済み",
    stepEmpty: "{{section}}、未記入",
    remove: "削除：{{item}}",
    removed: "削除しました：{{item}}",
    undo: "元に戻す",
    suggested: "候補：{{value}}",
    discard: "変更を破棄",
    discardBody: "記録は開いたときの状態に戻ります。",
    organized: "あなたの言葉をもとに整理しました。違うところは直してください。",
    erase: "元の文章を消去",
    eraseBody: "7つの項目はそのまま残ります。",
    safety:
      "誰かに傷つけられたり、脅されたり、何かを強いられたりしているなら、それは考え方の問題ではなく、あなたのせいでもありません。安全がいちばん大切です。",
  },
  situation: {
    question: "そばで見ていた人には、何が見えたでしょう？いつ、どこで、誰と？",
    oneMoment: "いちばんつらかった場面をひとつ選ぶと、考えやすくなります。",
    soundsLikeThought: "考えが含まれているようです。",
    moveSentence: "文を自動思考へ移す",
    pickSentence: "移す文をタップしてください。",
  },
  emotions: {
    question: "どんな気持ちを、どのくらい強く感じましたか？",
    add: "感情を追加",
    own: "ほかの感情を自分の言葉で",
    before: "{{name}}、前",
    after: "{{name}}、後",
    soundsLikeThought: "感情というより、考えに近いようです。",
    move: "自動思考へ移す",
  },
  thoughts: {
    question: "どんな考えが頭に浮かびましたか？",
    label: "考え{{number}}",
    add: "考えを追加",
    belief: "考え{{number}}の確信度",
    pickHot: "いちばんつらいのはどれですか？それをホットな思考に選びましょう。",
    fearedAnswer:
      "どんな答えを恐れていますか？それを考えとして書いてみましょう。",
    move: "状況へ移す",
  },
  evidence: {
    forQuestion:
      "その考えを裏づける事実は何ですか？確かめられることだけを書きましょう。",
    againstQuestion: "その考えと合わない事実は何ですか？",
    label: "{{section}}{{number}}",
    add: "事実を追加",
    guess:
      "推測や気持ちかもしれません。実際にはどんな言葉や行動がありましたか？",
    reorder: "並べ替え：{{item}}",
    moveUp: "上へ移動",
    moveDown: "下へ移動",
    anotherQuestion: "別の質問",
  },
  questions: {
    mindReading: "相手の言葉や行動に、ほかの理由は考えられますか？",
    prediction: "前に同じ予想をしたとき、実際はどうなりましたか？",
    absolute: "例外をひとつ思い出せますか？",
    label: "友だちのこともそう呼びますか？友だちになら何と声をかけますか？",
    blame:
      "すべてをひとりで背負うことでしょうか？ほかに何が関係していましたか？",
    should: "それは誰が決めたルールですか？公平なルールでしょうか？",
    overlooked: "どんなに小さなことでも、見落としていることはありませんか？",
    friend: "あなたを大切に思う人なら、何と言うでしょう？",
    later: "1か月後には、どう見えるでしょう？",
  },
  balanced: {
    question:
      "両方をふまえると、どう考えるのが公平でしょう？「そして」でつないでみましょう。",
    trueQuestion:
      "それが事実でも、あなたの価値が決まるわけではありません。事実は何ですか？その事実だけでは、あなたについて言えないことは何ですか？",
    safetyQuestion: "友だちが同じ立場にいたら、何と声をかけますか？",
    nextStepQuestion:
      "次の一歩は何でしょう？あるいは、受け入れるのに何が助けになりそうですか？",
    belief: "バランス思考の確信度",
    lowBelief:
      "信じにくいですか？前向きでなくても、もっと本当だと思える言い方にしてみましょう。",
    pastReframes: "似た考えへの、これまでの捉え直し",
    reuse: "これを使う",
    reused: "追加済み",
  },
  afterwards: {
    question:
      "その気持ちは今、どのくらいの強さですか？あとで評価してもかまいません。",
    noEmotions:
      "「感情」で追加した気持ちがここに表示され、もう一度評価できます。",
    add: "新しい感情を追加",
    eased: "少し和らぎましたね。小さな変化にも意味があります。",
    noBetter:
      "和らがないのも、よくあることです。ここで終えても、あとでもう一度評価してもかまいません。",
    checkThought: "これがいちばんつらい考えでしたか？",
    checkBalanced: "新しい考えは信じられそうですか？",
  },
  detail: {
    edit: "編集",
    export: "書き出す",
    pdf: "PDF",
    text: "テキスト",
    exportFailed: "ファイルを作成できませんでした。もう一度お試しください。",
    deleteTitle: "この記録を削除しますか？",
    deleteBody: "捉え直しとともに、この端末から完全に削除されます。",
    missing: "この記録は削除されています。",
  },
  reframes: {
    title: "捉え直し",
    empty: "同じ考えが2回浮かぶと、捉え直しがここに表示されます。",
    count_other: "{{count}}回浮かびました",
    none: "この考えのバランス思考はまだありません。",
    drop: "気持ちが{{value}}和らぎました",
    noDrop: "気持ちは和らぎませんでした",
    pin: "固定",
    unpin: "固定を解除",
    hide: "非表示",
    show: "再表示",
    hidden: "非表示の考え",
    noneHidden: "非表示の考えはありません。",
  },
  crisis: {
    title: "緊急の相談先",
    banner: "今、とてもつらいのかもしれません。誰かに話すことができます。",
    intro:
      "ひとりで抱えなくて大丈夫です。このアプリは助けを呼ぶことも、あなたの様子を知ることもできません。でも、人にはそれができます。",
    country: "国・地域",
    otherCountry: "その他の国・地域",
    emergency: "危険が迫っているとき",
    emergencyNumber: "緊急通報番号",
    ambulance: "救急",
    police: "警察",
    helplines: "話を聞いてくれる窓口",
    call: "{{number}}に電話",
    callFailed:
      "この端末からは発信できませんでした。電話でこの番号にかけてください。",
    allDay: "24時間対応",
    checkHours: "受付時間は要確認",
    unknownEmergency:
      "現地の緊急通報番号に電話するか、最寄りの病院へ行ってください。多くの携帯電話網では112か911でつながります。",
    noHelpline:
      "この地域には確認済みの相談窓口がありません。信頼できる人に気持ちを伝えてそばにいてもらうか、今日のうちに医師に相談してください。",
  },
  settings: {
    title: "設定",
    privacy: "プライバシー",
    support: "ヘルプ",
    language: "言語",
    systemLanguage: "端末の設定に合わせる",
    disclaimer: "免責事項",
    deleteAll: "すべてのデータを削除",
    deleteAllTitle: "すべてのデータを削除しますか？",
    deleteAllBody:
      "この端末の記録、捉え直し、設定がすべて完全に削除されます。ほかの場所にあるバックアップファイルは残ります。サブスクリプションは解約されず、お試しも最初からにはなりません。",
  },
  cloud: {
    title: "クラウドAI",
    summary: "新しいふり返りを、この端末ではなく言語モデルで整理します。",
    unavailable: "このバージョンではクラウドAIを利用できません。",
    consentTitle: "クラウドAIをオンにしますか？",
    consentSent:
      "新しい記録ごとに、そのふり返り1件の文章を当方のサーバーへ送信します。あわせて、その言語、ランダムなインストール番号、登録中の場合はストアの購入証明も送信します。購入証明からは、ストアの国と購入日がわかることがあります。",
    consentKept:
      "サーバーが言語モデルに渡すのは、文章と言語だけです。利用回数は記録しますが、文章は保存せず、学習にも一切使いません。",
    consentNever:
      "音声やほかの記録は一切送信しません。いつでもオフにできます。",
    accept: "オンにする",
  },
  lock: {
    title: "アプリのロック",
    summary: "顔、指紋、または端末のパスコードで確認します。",
    noPasscode: "ロックを使うには、この端末にパスコードを設定してください。",
    unsupported: "ブラウザでは利用できません。",
    locked: "日記はロックされています",
    unlock: "ロック解除",
  },
  premium: {
    title: "Premium",
    subscription: "サブスクリプション",
    active: "Premiumを利用中",
    unlimited: "記録の数は無制限",
    allowance_other: "クラウドAIでの整理が月{{count}}回（オンにした場合）",
    alwaysFree:
      "記録の閲覧、編集、書き出し、バックアップ、削除はいつでも無料です。",
    price: "月額{{price}}",
    terms:
      "解約するまで毎月自動で更新されます。解約は更新の1日前までに、App StoreまたはGoogle Playのサブスクリプションから行ってください。",
    test: "これはテスト購入です。ブラウザにはストアの決済がなく、料金はかかりません。",
    subscribe: "登録する",
    restore: "購入を復元",
    pending: "購入は承認待ちです。ストアで確認され次第、Premiumが始まります。",
    notFound:
      "このアカウントの有効なサブスクリプションは、ストアにありません。",
    unreachable:
      "ストアに接続できませんでした。接続を確認して、もう一度お試しください。",
  },
  backup: {
    title: "バックアップ",
    warning: "バックアップがないと、端末の紛失や機種変更で日記も失われます。",
    open: "日記をバックアップ",
    last: "前回のファイル作成：{{date, day}}",
    never: "バックアップはまだありません",
    code: "復元コード",
    codeIntro:
      "バックアップファイルは、このコードでしか開けません。紙など、この端末以外の場所に保管してください。なくすと誰にも取り戻せません。",
    codeKept: "別の場所に保管しました",
    confirmIntro: "保管したコードを見て入力してください。",
    mismatch: "コードが一致しません。確認して、もう一度お試しください。",
    showCode: "復元コードを表示",
    replaceCode: "復元コードを変更",
    replaceBody:
      "今後のバックアップには新しいコードを使います。以前のファイルには、引き続き古いコードが必要です。",
    create: "バックアップを作成",
    progress: "作成中：{{percent}}%",
    tooLarge:
      "この日記は、バックアップファイル1つの上限（{{megabytes}} MB）を超えています。",
    created: "ファイルはこの端末以外の場所に保管してください。",
    failed:
      "バックアップファイルを作成できませんでした。端末の空き容量を確認してください。",
  },
  restore: {
    title: "バックアップから復元",
    intro:
      "ファイル内の記録をこの日記に追加します。同じ記録が両方にある場合は、新しいほうを残します。",
    choose: "ファイルを選ぶ",
    chosen: "ファイルを選びました。復元コードを入力してください。",
    start: "記録を復元",
    unreadable:
      "ファイルを読み込めませんでした。この端末に保存してから、もう一度お試しください。",
    progress: "復元中：{{percent}}%",
    done_other: "{{count}}件の記録を復元しました。",
    wrongCode:
      "そのコードではこのファイルを開けません。何も変更されていません。",
    damaged:
      "ファイルが途中で切れているか、壊れています。別のコピーをお試しください。何も変更されていません。",
    notABackup:
      "CBT Journalingのバックアップではありません。何も変更されていません。",
    newerVersion:
      "新しいバージョンのアプリで作られたバックアップです。先にアプリを更新してください。何も変更されていません。",
    tooLarge:
      "ファイルが上限（{{megabytes}} MB）を超えています。何も変更されていません。",
  },
  privacy: {
    title: "言葉の保存場所",
    entriesTitle: "記録",
    entries:
      "この端末の中で暗号化され、iCloudやAndroidのバックアップには含まれません。アカウントも追跡もありません。",
    entriesInBrowser:
      "この端末のブラウザ内に保存され、暗号化やアプリのロックはありません。このサイトのデータを消去すると、記録も削除されます。アカウントも追跡もありません。",
    voiceTitle: "声",
    voice:
      "文字起こしはこの端末の中でのみ行い、録音は残しません。キーボードとその音声入力は、このアプリの管理外です。",
    cloud:
      "ご自身でオンにしない限りオフです。オンにすると、新しいふり返りの文章を1回ずつ送信します。コピーは残りません。",
    filesTitle: "共有するファイル",
    files:
      "書き出したファイルは暗号化されません。バックアップは復元コードで暗号化されます。どちらも、あなたが送った先にしか届きません。",
  },
} satisfies Translation["strings"];
