import type { Translation } from "../translations";

export { tr as dateLocale } from "date-fns/locale/tr";

export const strings = {
  sections: {
    situation: "Durum",
    emotions: "Duygular",
    thoughts: "Düşünceler",
    evidenceFor: "Lehte kanıtlar",
    evidenceAgainst: "Aleyhte kanıtlar",
    balancedThought: "Dengeli düşünce",
    feelingsAfterwards: "Sonraki duygular",
  },
  record: {
    title: "Düşünce kaydı",
    date: "{{date, day}} · {{date, time}}",
    empty: "Doldurulmadı",
    hotThought: "Sıcak düşünce",
    belief: "İnanç",
    beliefOf: "İnanç: {{value}}/100",
    before: "Önce",
    after: "Sonra",
    notRated: "Puanlanmadı",
    newFeeling: "Yeni duygu",
    nextStep: "Sonraki adım",
    thoughtIsTrue: "Bu düşünce doğru",
    originalWords: "Özgün metin",
    notTherapy:
      "CBT Journaling bir kendine yardım aracıdır. Terapi, tıbbi tavsiye ya da kriz hizmeti değildir.",
  },
  common: {
    back: "Geri",
    cancel: "Vazgeç",
    close: "Kapat",
    continue: "Devam et",
    delete: "Sil",
    loading: "Yükleniyor",
    retry: "Yeniden dene",
    readFailed: "Günlüğün okunamadı. Hiçbir şey silinmedi.",
    changeFailed:
      "İşlem yapılamadı, hiçbir şey değişmedi. Lütfen yeniden dene.",
    crashed: "Bu ekranda bir sorun çıktı. Yazdıkların duruyor.",
  },
  startup: {
    title: "Günlüğün açılamadı",
    elsewhere:
      "Günlüğün başka bir sekmede açık. Burada devam etmek için o sekmeyi kapat.",
    keyUnreadable:
      "Günlüğünün anahtarı okunamadı. Hiçbir şey silinmedi. Telefonun kilidini aç ya da telefonu yeniden başlat, sonra tekrar dene.",
    damaged: "Günlük dosyası bozulmuş görünüyor. Hiçbir şey silinmedi.",
    newerVersion:
      "Bu günlük, uygulamanın daha yeni bir sürümüyle kaydedilmiş. Açmak için uygulamayı güncelle.",
    diskFull: "Bu cihazda yer kalmadı. Biraz yer açıp yeniden dene.",
    cipherMissing:
      "Bu sürüm günlüğünü şifreleyemiyor, bu yüzden günlük kapalı kalıyor. Uygulamayı güncelle.",
    unknown:
      "Hiçbir şey silinmedi. Tekrar dene ya da uygulamayı yeniden başlat.",
    startFresh: "Yeni günlük başlat",
    discardTitle: "Okunamayan günlük silinsin mi?",
    discardBody: "Yedek dosyan yoksa içindeki kayıtlar kalıcı olarak silinir.",
  },
  onboarding: {
    step: "Adım {{step}}/{{total}}",
    next: "İleri",
    accept: "Anladım",
    methodTitle: "Zor bir anı çözümle",
    methodBody:
      "Ne olduğunu anlat ya da yaz. Uygulama bunu senin için düzenler, sonra yedi kısa adımda sana yol gösterir.",
    privacyTitle: "Sözlerin sende kalır",
    privacyBody:
      "Sesin ve kayıtların bu cihazda kalır. Hesap yok, takip yok. Bulut YZ (yapay zekâ), sen açmadıkça kapalıdır.",
    noticeTitle: "Terapi değil, kendine yardım",
    noticeBody:
      "Bu, BDT tekniklerini kendi başına uygulayabileceğin bir araçtır. Terapi, tıbbi tavsiye, profesyonel destek ya da kriz hizmeti değildir. Tehlikede ya da krizdeysen acil durum numarasını veya bir destek hattını ara.",
  },
  journal: {
    title: "Günlük",
    newEntry: "Yeni kayıt",
    search: "Ara",
    clearSearch: "Aramayı temizle",
    emptyTitle: "Henüz kayıt yok",
    emptyBody: "Bir şey sana ağır geldiğinde buradan başla. Bir cümle yeter.",
    noMatches: "Eşleşen kayıt yok. Daha az sözcükle dene.",
    draft: "Taslak",
    complete: "Tamamlandı",
    trial_one: "Deneme: {{count}}/{{total}} kaldı",
    trial_other: "Deneme: {{count}}/{{total}} kaldı",
    allowance: "YZ: bu ay {{used}}/{{total}}",
  },
  capture: {
    prompt: "Ne oldu, ne hissettin, aklından neler geçti?",
    reflection: "Anlattıkların",
    writeInstead: "Yazarak anlat",
    speakInstead: "Konuşarak anlat",
    blank: "Boş kayıtla başla",
    needsWords: "Önce birkaç sözcük ekle ya da boş bir kayıtla başla.",
    length: "{{length, number}}/{{limit, number}} karakter",
    tooLong_one:
      "Metin, {{limit, number}} karakterlik sınırı {{count, number}} karakter aşıyor. Hiçbir şey kesilmedi. Devam etmek için kısalt.",
    tooLong_other:
      "Metin, {{limit, number}} karakterlik sınırı {{count, number}} karakter aşıyor. Hiçbir şey kesilmedi. Devam etmek için kısalt.",
  },
  voice: {
    start: "Ses kaydını başlat",
    stop: "Ses kaydını durdur",
    idle: "Konuşmak için dokun. Sesin bu cihazda kalır.",
    listening: "Dinliyor…",
    endingSoon: "Ses kaydı 5. dakikada durur.",
    language: "Konuşma dili",
    download: "Dili indir",
    downloadStarted: "Telefonun dili indiriyor. Bu arada yazabilirsin.",
    openSettings: "Ayarları aç",
    permissionDenied:
      "Bu uygulama için mikrofon kapalı. Ayarlar’dan izin ver ya da yazarak anlat.",
    downloadable:
      "Sesinin bu cihazda kalması için önce bu dilin indirilmesi gerekiyor. Şimdilik yazabilirsin.",
    languageUnavailable:
      "Bu cihaz o dili gizliliği koruyarak yazıya dökemiyor. Lütfen yazarak anlat.",
    deviceUnsupported:
      "Bu telefon sesi gizliliği koruyarak yazıya dökemiyor. Lütfen yazarak anlat.",
    browserUnsupported:
      "Bu tarayıcı sesi gizliliği koruyarak yazıya dökemiyor. Lütfen yazarak anlat.",
    timeLimit: "Ses kaydı 5. dakikada durdu. Eklemek için yeniden başlat.",
    interrupted: "Ses kaydı kesildi. Şimdiye kadar söylediklerin duruyor.",
    failed:
      "Ses kaydı beklenmedik şekilde durdu. Şimdiye kadar söylediklerin duruyor.",
  },
  structuring: {
    sending: "Bu kaydın metni gönderiliyor",
    useDevice: "Bu cihazda düzenle",
    allowance: "YZ hakkın doldu — {{date, day}} tarihinde yenilenir",
    trialAllowance:
      "Denemedeki Bulut YZ hakkı bitti, bu yüzden kayıt cihazında düzenlendi.",
    crisis: "Bu kayıt cihazında düzenlendi. Hiçbir şey gönderilmedi.",
    timeout: "Bulut YZ geç kaldı, bu yüzden kayıt cihazında düzenlendi.",
    offline: "Bulut YZ’ye ulaşılamadı, bu yüzden kayıt cihazında düzenlendi.",
    refused: "Bulut YZ kullanılamadı, bu yüzden kayıt cihazında düzenlendi.",
  },
  editor: {
    save: "Kaydet ve tamamla",
    saveFailed:
      "Henüz kaydedilmedi. Yazdıkların burada ve uygulama denemeyi sürdürüyor. Cihazda boş yer olup olmadığına bak.",
    leaveTitle: "Kaydetmeden çıkılsın mı?",
    leaveBody: "Son değişikliklerin kaydedilemedi. Çıkarsan kaybolacaklar.",
    leave: "Çık",
    needsContent: "Önce bir durum ya da düşünce ekle.",
    stillEmpty: "Hâlâ boş: {{sections}}. Yine de bitirebilirsin.",
    stepFilled: "{{section}}, dolduruldu",
    stepEmpty: "{{section}}, boş",
    remove: "Kaldır: {{item}}",
    removed: "Kaldırıldı: {{item}}",
    undo: "Geri al",
    suggested: "Önerilen: {{value}}",
    discard: "Değişiklikleri at",
    discardBody: "Kayıt, açtığın andaki hâline döner.",
    organized:
      "Senin sözlerinden düzenlendi. Doğru olmayan her şeyi değiştirebilirsin.",
    erase: "Özgün metni sil",
    eraseBody: "Yedi bölüm olduğu gibi kalır.",
    safety:
      "Biri sana zarar veriyor, seni tehdit ediyor ya da zorluyorsa bu bir düşünce hatası değil, senin suçun da değil. Önce güvenliğin gelir.",
  },
  situation: {
    question: "Dışarıdan bakan biri ne görürdü? Kim, nerede, ne zaman?",
    oneMoment: "Canını en çok yakan tek bir anı seçmek işe yarayabilir.",
    soundsLikeThought: "Bunun bir kısmı düşünceye benziyor.",
    moveSentence: "Bir cümleyi Düşünceler’e taşı",
    pickSentence: "Taşımak istediğin cümleye dokun.",
  },
  emotions: {
    question: "Ne hissettin, ne kadar yoğundu?",
    add: "Duygu ekle",
    own: "Kendi sözcüğünle başka bir duygu",
    before: "{{name}}, önce",
    after: "{{name}}, sonra",
    soundsLikeThought: "Bu, duygudan çok düşünceye benziyor.",
    move: "Düşünceler’e taşı",
  },
  thoughts: {
    question: "Aklından neler geçti?",
    label: "Düşünce {{number}}",
    add: "Düşünce ekle",
    belief: "{{number}}. düşünceye inanç",
    pickHot:
      "Hangisi canını en çok yakıyor? Onu sıcak düşünce olarak işaretle.",
    fearedAnswer:
      "Hangi yanıttan korkuyorsun? Düşünce olarak onu yazmayı dene.",
    move: "Durum’a taşı",
  },
  evidence: {
    forQuestion:
      "Hangi gerçekler bu düşünceyi destekliyor? Doğrulanabilecek olanları yaz.",
    againstQuestion: "Hangi gerçekler bu düşünceye uymuyor?",
    label: "{{section}} {{number}}",
    add: "Kanıt ekle",
    guess:
      "Bu bir tahmin ya da duygu olabilir. Gerçekte ne söylendi, ne yapıldı?",
    reorder: "Sırasını değiştir: {{item}}",
    moveUp: "Yukarı taşı",
    moveDown: "Aşağı taşı",
    anotherQuestion: "Başka bir soru",
  },
  questions: {
    mindReading:
      "Söylediklerinin ya da yaptıklarının başka ne açıklaması olabilir?",
    prediction: "En son bunu beklediğinde ne olmuştu?",
    absolute: "Aklına tek bir istisna geliyor mu?",
    label: "Bir arkadaşına böyle der miydin? Ona ne söylerdin?",
    blame: "Bu yükün hepsi senin mi? Başka nelerin payı var?",
    should: "Bu kimin kuralı? Adil bir kural mı?",
    overlooked: "Küçük de olsa gözden kaçırdığın bir şey var mı?",
    friend: "Seni önemseyen biri neye dikkat çekerdi?",
    later: "Bir ay sonra bu nasıl görünebilir?",
  },
  balanced: {
    question:
      "İki listeye de hakkını veren bakış ne olurdu? Onları “ve” ile birleştirmeyi dene.",
    trueQuestion:
      "Bir şey doğru olsa da senin hakkında bir hüküm değildir. Gerçek olan ne, senin hakkında neyi söylemiyor?",
    safetyQuestion: "Senin yerinde olan bir arkadaşına ne söylerdin?",
    nextStepQuestion:
      "Atabileceğin bir adım ne, ya da bunu kabullenmene ne yardım eder?",
    belief: "Dengeli düşünceye inanç",
    lowBelief:
      "İnanması zor mu? Daha az iyimser olsa da sana daha doğru gelen bir hâlini dene.",
    pastReframes: "Benzer düşünceler için önceki yeni bakışların",
    reuse: "Bunu kullan",
    reused: "Eklendi",
  },
  afterwards: {
    question:
      "Bu duygular şimdi ne kadar yoğun? Daha sonra da puanlayabilirsin.",
    noEmotions:
      "Duygular bölümüne eklediklerin, yeniden puanlaman için burada görünür.",
    add: "Yeni duygu ekle",
    eased: "Hafiflemiş. Küçük bir değişim bile değerli.",
    noBetter:
      "Hafiflememiş; bu sık olur. Şimdi bitirebilir ya da sonra yeniden puanlayabilirsin.",
    checkThought: "En acı veren düşünce bu muydu?",
    checkBalanced: "Yeni düşünce inandırıcı mı?",
  },
  detail: {
    edit: "Düzenle",
    export: "Dışa aktar",
    pdf: "PDF",
    text: "Metin",
    exportFailed: "Dosya oluşturulamadı. Lütfen yeniden dene.",
    deleteTitle: "Bu kayıt silinsin mi?",
    deleteBody:
      "Kayıt, yeni bakışlarıyla birlikte bu cihazdan kalıcı olarak silinir.",
    missing: "Bu kayıt silinmiş.",
  },
  reframes: {
    title: "Yeni bakış",
    empty:
      "Bir düşünce iki kez ortaya çıktığında yeni bakışlar burada görünür.",
    count_one: "{{count}} kez ortaya çıktı",
    count_other: "{{count}} kez ortaya çıktı",
    none: "Bunun için henüz dengeli bir düşünce yok.",
    drop: "Duygular {{value}} puan hafifledi",
    noDrop: "Duygular hafiflemedi",
    pin: "Sabitle",
    unpin: "Sabitlemeyi kaldır",
    hide: "Gizle",
    show: "Yeniden göster",
    hidden: "Gizli düşünceler",
    noneHidden: "Gizlenen düşünce yok.",
  },
  crisis: {
    title: "Kriz desteği",
    banner: "Şu an çok zorlanıyor gibisin. Biriyle konuşabilirsin.",
    intro:
      "Bununla tek başına yüzleşmek zorunda değilsin. Bu uygulama yardım çağıramaz, nasıl olduğunu göremez; ama bir insan bunu yapabilir.",
    country: "Ülke",
    otherCountry: "Başka bir ülke",
    emergency: "Acil tehlike varsa",
    emergencyNumber: "Acil durum numarası",
    ambulance: "Ambulans",
    police: "Polis",
    helplines: "Konuşabileceğin biri",
    call: "Ara: {{number}}",
    callFailed:
      "Bu cihaz aramayı başlatamadı. Lütfen numarayı bir telefondan ara.",
    allDay: "24 saat açık",
    checkHours: "Çalışma saatleri değişir",
    unknownEmergency:
      "Yerel acil durum numarasını ara ya da en yakın hastaneye git. Birçok mobil şebekede 112 veya 911 ile ulaşabilirsin.",
    noHelpline:
      "Burası için doğruladığımız bir destek hattı yok. Güvendiğin birine nasıl hissettiğini anlat ve yanında kalmasını iste ya da bugün bir doktora başvur.",
  },
  settings: {
    title: "Ayarlar",
    privacy: "Gizlilik",
    support: "Yardım",
    language: "Dil",
    systemLanguage: "Sistem dili",
    disclaimer: "Önemli uyarı",
    deleteAll: "Tüm verileri sil",
    deleteAllTitle: "Tüm veriler silinsin mi?",
    deleteAllBody:
      "Bu cihazdaki tüm kayıtlar, yeni bakışlar ve ayarlar kalıcı olarak silinir. Başka yerdeki yedek dosyaları kalır. Abonelik iptal edilmez, deneme yeniden başlamaz.",
  },
  cloud: {
    title: "Bulut YZ",
    summary:
      "Yeni anlattıklarını bu cihazda değil, bir yapay zekâ dil modeliyle düzenler.",
    unavailable: "Bulut YZ bu sürümde kullanılamıyor.",
    consentTitle: "Bulut YZ açılsın mı?",
    consentSent:
      "Her yeni kayıtta yalnızca o anlatımın metni; dili, rastgele bir kurulum numarası ve aboneysen mağazanın satın alma kanıtıyla birlikte sunucumuza gönderilir. Bu kanıt, mağazanın ülkesini ve satın alma tarihlerini gösterebilir.",
    consentKept:
      "Sunucu, dil modeline yalnızca metni ve dili iletir. Kullanım sayısını tutar, metnin kopyasını tutmaz. Metin asla model eğitiminde kullanılmaz.",
    consentNever:
      "Ses ve diğer kayıtların asla gönderilmez. Bunu istediğin zaman kapatabilirsin.",
    accept: "Aç",
  },
  lock: {
    title: "Uygulama kilidi",
    summary: "Yüzünü, parmak izini ya da cihaz parolanı ister.",
    noPasscode: "Kilidi kullanmak için bu cihazda bir parola belirle.",
    unsupported: "Tarayıcıda kullanılamaz.",
    locked: "Günlüğün kilitli",
    unlock: "Kilidi aç",
  },
  premium: {
    title: "Premium",
    subscription: "Abonelik",
    active: "Premium etkin",
    unlimited: "Sınırsız kayıt",
    allowance_one: "Açarsan ayda {{count}} Bulut YZ düzenlemesi",
    allowance_other: "Açarsan ayda {{count}} Bulut YZ düzenlemesi",
    alwaysFree:
      "Kayıtlarını okumak, düzenlemek, dışa aktarmak, yedeklemek ve silmek her zaman ücretsizdir.",
    price: "Ayda {{price}}",
    terms:
      "İptal edene kadar her ay yenilenir. Yenilenmeden en az bir gün önce App Store veya Google Play aboneliklerinden iptal edebilirsin.",
    test: "Bu bir test satın alımıdır. Tarayıcıda mağaza ödemesi yoktur, ücret alınmaz.",
    subscribe: "Abone ol",
    restore: "Geri yükle",
    pending: "Satın alımın onay bekliyor. Mağaza onaylayınca Premium başlar.",
    notFound: "Mağazada bu hesap için etkin bir abonelik yok.",
    unreachable: "Mağazaya ulaşılamadı. Bağlantını kontrol edip yeniden dene.",
  },
  backup: {
    title: "Yedekleme",
    warning:
      "Bu cihazı kaybeder ya da değiştirirsen, yedeğin yoksa günlüğün de kaybolur.",
    open: "Günlüğü yedekle",
    last: "Son yedek dosyası: {{date, day}}",
    never: "Henüz yedek yok",
    code: "Kurtarma kodu",
    codeIntro:
      "Yedek dosyası yalnızca bu kodla açılır. Kodu bu cihazın dışında, örneğin kâğıtta sakla. Onu senin için kimse geri getiremez.",
    codeKept: "Başka bir yerde sakladım",
    confirmIntro: "Kodu sakladığın yerden bakarak gir.",
    mismatch: "Bu aynı kod değil. Kontrol edip yeniden dene.",
    showCode: "Kurtarma kodunu göster",
    replaceCode: "Kurtarma kodunu değiştir",
    replaceBody:
      "Yeni yedekler yeni bir kod kullanır. Eski yedek dosyaları için yine eski kod gerekir.",
    create: "Yedek dosyası oluştur",
    progress: "Oluşturuluyor: %{{percent}}",
    tooLarge:
      "Bu günlük, tek bir yedek dosyası için {{megabytes}} MB sınırını aşıyor.",
    created: "Dosyayı bu cihazın dışında bir yerde sakla.",
    failed:
      "Yedek dosyası oluşturulamadı. Cihazda boş yer olup olmadığına bak.",
  },
  restore: {
    title: "Yedekten geri yükle",
    intro:
      "Dosyadaki kayıtlar bu günlüğe eklenir. Aynı kayıt ikisinde de varsa yeni olan kalır.",
    choose: "Yedek dosyası seç",
    chosen: "Dosya seçildi. Kurtarma kodunu gir.",
    start: "Kayıtları geri yükle",
    unreadable: "Dosya okunamadı. Bu cihaza kaydedip yeniden dene.",
    progress: "Geri yükleniyor: %{{percent}}",
    done_one: "{{count}} kayıt geri yüklendi.",
    done_other: "{{count}} kayıt geri yüklendi.",
    wrongCode: "Bu kod bu dosyayı açmıyor. Hiçbir şey değişmedi.",
    damaged:
      "Bu dosya eksik ya da bozuk. Başka bir kopyayı dene. Hiçbir şey değişmedi.",
    notABackup: "Bu bir CBT Journaling yedeği değil. Hiçbir şey değişmedi.",
    newerVersion:
      "Bu yedek, uygulamanın daha yeni bir sürümünden. Önce uygulamayı güncelle. Hiçbir şey değişmedi.",
    tooLarge:
      "Bu dosya {{megabytes}} MB sınırını aşıyor. Hiçbir şey değişmedi.",
  },
  privacy: {
    title: "Sözlerin nerede",
    entriesTitle: "Kayıtların",
    entries:
      "Bu telefonda şifreli durur, iCloud ve Android yedeklerine girmez. Hesap yok, takip yok.",
    entriesInBrowser:
      "Bu cihazda, tarayıcının depolama alanında, şifreleme ve uygulama kilidi olmadan durur. Bu sitenin verilerini temizlersen silinir. Hesap yok, takip yok.",
    voiceTitle: "Sesin",
    voice:
      "Ya bu cihazda yazıya dökülür ya da hiç dökülmez; ses kaydı saklanmaz. Klavyen ve onun kendi dikte özelliği bu uygulamanın denetimi dışındadır.",
    cloud:
      "Sen açmadıkça kapalıdır. Açarsan her yeni anlatımın metni bir kez gönderilir ve kopyası saklanmaz.",
    filesTitle: "Paylaştığın dosyalar",
    files:
      "Dışa aktarılan dosyalar şifrelenmez. Yedekler kurtarma kodunla şifrelenir. İkisi de yalnızca gönderdiğin yere gider.",
  },
} satisfies Translation["strings"];
