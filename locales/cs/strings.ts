import type { Translation } from "../translations";

export { cs as dateLocale } from "date-fns/locale/cs";

export const strings = {
  sections: {
    situation: "Situace",
    emotions: "Emoce",
    thoughts: "Myšlenky",
    evidenceFor: "Důkazy pro",
    evidenceAgainst: "Důkazy proti",
    balancedThought: "Vyvážená myšlenka",
    feelingsAfterwards: "Pocity potom",
  },
  record: {
    title: "Záznam myšlenek",
    date: "{{date, day}} · {{date, time}}",
    empty: "Nevyplněno",
    hotThought: "Žhavá myšlenka",
    belief: "Míra přesvědčení",
    beliefOf: "Přesvědčení: {{value}}/100",
    before: "Předtím",
    after: "Potom",
    notRated: "Nehodnoceno",
    newFeeling: "Nový pocit",
    nextStep: "Další krok",
    thoughtIsTrue: "Tato myšlenka je pravdivá",
    originalWords: "Původní slova",
    notTherapy:
      "CBT Journaling je svépomocný nástroj. Není to terapie, lékařská rada ani krizová služba.",
  },
  common: {
    back: "Zpět",
    cancel: "Zrušit",
    close: "Zavřít",
    continue: "Pokračovat",
    delete: "Smazat",
    loading: "Načítání",
    retry: "Zkusit znovu",
    readFailed: "Deník se nepodařilo načíst. Nic se nesmazalo.",
    changeFailed: "Nepovedlo se to a nic se nezměnilo. Zkuste to prosím znovu.",
    crashed:
      "Na této obrazovce se něco pokazilo. Vaše zápisky zůstávají zachované.",
  },
  startup: {
    title: "Deník se nepodařilo otevřít",
    elsewhere: "Deník je otevřený na jiné kartě. Zavřete ji a pokračujte tady.",
    keyUnreadable:
      "Klíč k deníku se nepodařilo načíst. Nic se nesmazalo. Odemkněte nebo restartujte telefon a zkuste to znovu.",
    damaged: "Soubor deníku je zřejmě poškozený. Nic se nesmazalo.",
    newerVersion:
      "Tento deník uložila novější verze aplikace. Otevřete ho po aktualizaci.",
    diskFull: "V zařízení došlo místo. Uvolněte ho a zkuste to znovu.",
    cipherMissing:
      "Tato verze aplikace neumí deník zašifrovat, a tak zůstane zavřený. Aktualizujte aplikaci.",
    unknown: "Nic se nesmazalo. Zkuste to znovu nebo aplikaci restartujte.",
    startFresh: "Začít nový deník",
    discardTitle: "Smazat nečitelný deník?",
    discardBody: "Pokud nemáte zálohu, jeho záznamy navždy zmizí.",
  },
  onboarding: {
    step: "Krok {{step}} ze {{total}}",
    next: "Další",
    accept: "Rozumím",
    methodTitle: "Rozpleťte těžkou chvíli",
    methodBody:
      "Řekněte nebo napište, co se stalo. Aplikace to roztřídí a provede vás sedmi krátkými kroky.",
    privacyTitle: "Vaše slova zůstávají u vás",
    privacyBody:
      "Váš hlas i záznamy zůstávají v tomto zařízení. Bez účtu a bez sledování. Cloudová AI je vypnutá, dokud ji nezapnete.",
    noticeTitle: "Svépomoc, ne terapie",
    noticeBody:
      "Tento nástroj slouží k samostatné práci s technikami kognitivně-behaviorální terapie (KBT). Není to terapie, lékařská rada, odborná péče ani krizová služba. V ohrožení nebo v krizi volejte tísňovou linku nebo linku důvěry.",
  },
  journal: {
    title: "Deník",
    newEntry: "Nový záznam",
    search: "Hledat",
    clearSearch: "Vymazat hledání",
    emptyTitle: "Zatím žádné záznamy",
    emptyBody: "Když vás něco tíží, začněte tady. Stačí jedna věta.",
    noMatches: "Žádný záznam neodpovídá. Zkuste méně slov.",
    draft: "Koncept",
    complete: "Hotovo",
    trial_one: "Na zkoušku: zbývá {{count}} záznam ze {{total}}",
    trial_few: "Na zkoušku: zbývají {{count}} záznamy ze {{total}}",
    trial_many: "Na zkoušku: zbývá {{count}} záznamu ze {{total}}",
    trial_other: "Na zkoušku: zbývá {{count}} záznamů ze {{total}}",
    allowance: "AI: tento měsíc využito {{used}}/{{total}}",
  },
  capture: {
    prompt: "Co se stalo, jak vám bylo a co vám běželo hlavou?",
    reflection: "Vaše zamyšlení",
    writeInstead: "Raději psát",
    speakInstead: "Raději mluvit",
    blank: "Začít prázdným záznamem",
    needsWords: "Nejdřív přidejte pár slov, nebo začněte prázdným záznamem.",
    length: "Znaky: {{length, number}}/{{limit, number}}",
    tooLong_one:
      "Text je o {{count, number}} znak delší než limit {{limit, number}}. Nic se neořízlo. Zkraťte ho a pokračujte.",
    tooLong_few:
      "Text je o {{count, number}} znaky delší než limit {{limit, number}}. Nic se neořízlo. Zkraťte ho a pokračujte.",
    tooLong_many:
      "Text je o {{count, number}} znaku delší než limit {{limit, number}}. Nic se neořízlo. Zkraťte ho a pokračujte.",
    tooLong_other:
      "Text je o {{count, number}} znaků delší než limit {{limit, number}}. Nic se neořízlo. Zkraťte ho a pokračujte.",
  },
  voice: {
    start: "Začít nahrávat",
    stop: "Zastavit nahrávání",
    idle: "Klepněte a mluvte. Váš hlas zůstává v tomto zařízení.",
    listening: "Poslouchám…",
    endingSoon: "Nahrávání skončí po 5 minutách.",
    language: "Jazyk diktování",
    download: "Stáhnout jazyk",
    downloadStarted: "Telefon stahuje jazyk. Mezitím můžete psát.",
    openSettings: "Otevřít Nastavení",
    permissionDenied:
      "Aplikace nemá přístup k mikrofonu. Povolte ho v Nastavení, nebo text napište.",
    downloadable:
      "Aby váš hlas zůstal v zařízení, je třeba tento jazyk nejdřív stáhnout. Zatím můžete psát.",
    languageUnavailable:
      "Toto zařízení neumí tento jazyk přepsat v soukromí, proto prosím text napište.",
    deviceUnsupported:
      "Tento telefon neumí přepsat řeč v soukromí, proto prosím text napište.",
    browserUnsupported:
      "Tento prohlížeč neumí přepsat řeč v soukromí, proto prosím text napište.",
    timeLimit:
      "Nahrávání po 5 minutách skončilo. Chcete-li něco dodat, spusťte ho znovu.",
    interrupted: "Nahrávání se přerušilo. Dosavadní slova zůstávají.",
    failed: "Nahrávání nečekaně skončilo. Dosavadní slova zůstávají.",
  },
  structuring: {
    sending: "Odesílá se text tohoto záznamu",
    useDevice: "Roztřídit v zařízení",
    allowance: "Limit AI je vyčerpán — obnoví se {{date, day}}",
    trialAllowance:
      "Zkušební limit cloudové AI je vyčerpán, a tak se záznam roztřídil v zařízení.",
    crisis: "Tento záznam se roztřídil ve vašem zařízení. Nic se neodeslalo.",
    timeout:
      "Cloudová AI neodpověděla včas, a tak se záznam roztřídil v zařízení.",
    offline:
      "S cloudovou AI se nepodařilo spojit, a tak se záznam roztřídil v zařízení.",
    refused:
      "Cloudová AI nebyla dostupná, a tak se záznam roztřídil v zařízení.",
  },
  editor: {
    save: "Uložit a dokončit",
    saveFailed:
      "Zatím neuloženo. Vaše slova tu pořád jsou a aplikace to zkouší dál. Zkontrolujte, zda je v zařízení volné místo.",
    leaveTitle: "Odejít bez uložení?",
    leaveBody: "Poslední změny se nepodařilo uložit. Když odejdete, ztratí se.",
    leave: "Odejít",
    needsContent: "Nejdřív přidejte situaci nebo myšlenku.",
    stillEmpty: "Zatím prázdné: {{sections}}. Dokončit můžete i tak.",
    stepFilled: "{{section}}, vyplněno",
    stepEmpty: "{{section}}, nevyplněno",
    remove: "Odebrat: {{item}}",
    removed: "Odebráno: {{item}}",
    undo: "Vrátit",
    suggested: "Návrh: {{value}}",
    discard: "Zahodit změny",
    discardBody: "Záznam se vrátí do podoby, kterou měl při otevření.",
    organized: "Roztříděno z vašich slov. Změňte, co nesedí.",
    erase: "Smazat původní slova",
    eraseBody: "Všech sedm částí zůstane beze změny.",
    safety:
      "Pokud vám někdo ubližuje, vyhrožuje nebo vás k něčemu nutí, není to chyba v myšlení ani vaše vina. Vaše bezpečí je na prvním místě.",
  },
  situation: {
    question: "Co by viděl někdo, kdo stál opodál? Kdo, kde a kdy?",
    oneMoment: "Může pomoci vybrat jednu chvíli, která bolela nejvíc.",
    soundsLikeThought: "Část z toho zní jako myšlenka.",
    moveSentence: "Přesunout větu do Myšlenek",
    pickSentence: "Klepněte na větu, kterou chcete přesunout.",
  },
  emotions: {
    question: "Jaké pocity se objevily a jak silné?",
    add: "Přidat pocit",
    own: "Jiný pocit, vlastním slovem",
    before: "{{name}}, předtím",
    after: "{{name}}, potom",
    soundsLikeThought: "To zní spíš jako myšlenka než pocit.",
    move: "Přesunout do Myšlenek",
  },
  thoughts: {
    question: "Co vám běželo hlavou?",
    label: "Myšlenka {{number}}",
    add: "Přidat myšlenku",
    belief: "Jak věříte myšlence {{number}}",
    pickHot: "Která bolí nejvíc? Označte ji jako žhavou myšlenku.",
    fearedAnswer: "Jaké odpovědi se bojíte? Zkuste ji zapsat jako myšlenku.",
    move: "Přesunout do Situace",
  },
  evidence: {
    forQuestion:
      "Která fakta myšlenku podporují? Držte se toho, co se dá ověřit.",
    againstQuestion: "Která fakta k myšlence nesedí?",
    label: "{{section}} {{number}}",
    add: "Přidat fakt",
    guess: "Může to být domněnka nebo pocit. Co kdo skutečně řekl nebo udělal?",
    reorder: "Změnit pořadí: {{item}}",
    moveUp: "Posunout výš",
    moveDown: "Posunout níž",
    anotherQuestion: "Jiná otázka",
  },
  questions: {
    mindReading: "Jak jinak by se dala ta slova nebo to chování vysvětlit?",
    prediction: "Jak to dopadlo, když vás tohle napadlo minule?",
    absolute: "Napadá vás aspoň jedna výjimka?",
    label: "Mluvíte takhle o někom blízkém? Co by od vás slyšel?",
    blame: "Leží to opravdu celé na vás? Co dalšího sehrálo roli?",
    should: "Čí je to pravidlo a je spravedlivé?",
    overlooked: "Je něco, třeba i drobnost, co vynecháváte?",
    friend: "Na co by upozornil někdo, komu na vás záleží?",
    later: "Jak to může vypadat za měsíc?",
  },
  balanced: {
    question:
      "Jak férově shrnout oba seznamy? Zkuste je spojit slovy „a zároveň“.",
    trueQuestion:
      "Fakt může být pravdivý, a přitom nebýt rozsudkem nad vámi. Co je ten fakt a co o vás neříká?",
    safetyQuestion: "Co by od vás slyšel někdo blízký na vašem místě?",
    nextStepQuestion:
      "Jaký může být další krok, nebo co vám pomůže to přijmout?",
    belief: "Jak věříte vyvážené myšlence",
    lowBelief:
      "Těžko se tomu věří? Zkuste pravdivější verzi, i kdyby byla méně růžová.",
    pastReframes: "Vaše dřívější pohledy na podobné myšlenky",
    reuse: "Použít",
    reused: "Přidáno",
  },
  afterwards: {
    question: "Jak silné jsou ty pocity teď? Ohodnotit je můžete i později.",
    noEmotions:
      "Pocity přidané v části Emoce se tu objeví k novému ohodnocení.",
    add: "Přidat nový pocit",
    eased: "Ulevilo se vám. I malý posun se počítá.",
    noBetter:
      "Neulevilo se vám, a to je běžné. Můžete teď skončit, nebo hodnotit znovu později.",
    checkThought: "Byla tohle ta nejbolestivější myšlenka?",
    checkBalanced: "Dá se nové myšlence věřit?",
  },
  detail: {
    edit: "Upravit",
    export: "Exportovat",
    pdf: "PDF",
    text: "Text",
    exportFailed: "Soubor se nepodařilo vytvořit. Zkuste to prosím znovu.",
    deleteTitle: "Smazat tento záznam?",
    deleteBody: "Navždy zmizí z tohoto zařízení i se svými novými pohledy.",
    missing: "Tento záznam byl smazán.",
  },
  reframes: {
    title: "Nové pohledy",
    empty: "Nové pohledy uvidíte, jakmile se některá myšlenka objeví podruhé.",
    count_one: "Objevila se {{count}}krát",
    count_few: "Objevila se {{count}}krát",
    count_many: "Objevila se {{count}}krát",
    count_other: "Objevila se {{count}}krát",
    none: "Tady zatím žádná vyvážená myšlenka není.",
    drop: "Pocity zeslábly o {{value}}",
    noDrop: "Pocity nezeslábly",
    pin: "Připnout",
    unpin: "Odepnout",
    hide: "Skrýt",
    show: "Znovu zobrazit",
    hidden: "Skryté myšlenky",
    noneHidden: "Žádné myšlenky nejsou skryté.",
  },
  crisis: {
    title: "Pomoc v krizi",
    banner: "Zdá se, že je toho na vás teď hodně. Můžete si s někým promluvit.",
    intro:
      "Nemusíte to zvládat bez pomoci. Tato aplikace nikoho nepřivolá a nepozná, jak vám je, ale člověk ano.",
    country: "Země",
    otherCountry: "Jiná země",
    emergency: "V přímém ohrožení",
    emergencyNumber: "Tísňová linka",
    ambulance: "Záchranná služba",
    police: "Policie",
    helplines: "S kým si promluvit",
    call: "Volat {{number}}",
    callFailed:
      "Z tohoto zařízení se nepodařilo zavolat. Vytočte prosím číslo na telefonu.",
    allDay: "Nonstop",
    checkHours: "Provozní doba se liší",
    unknownEmergency:
      "Zavolejte na místní tísňovou linku nebo jděte do nejbližší nemocnice. V mnoha mobilních sítích funguje 112 nebo 911.",
    noHelpline:
      "Tady nemáme ověřenou linku důvěry. Řekněte někomu, komu věříte, jak vám je, a poproste, ať s vámi zůstane, nebo se ještě dnes obraťte na lékaře.",
  },
  settings: {
    title: "Nastavení",
    privacy: "Soukromí",
    support: "Pomoc",
    language: "Jazyk",
    systemLanguage: "Podle systému",
    disclaimer: "Upozornění",
    deleteAll: "Smazat všechna data",
    deleteAllTitle: "Smazat všechna data?",
    deleteAllBody:
      "Všechny záznamy, nové pohledy a nastavení z tohoto zařízení navždy zmizí. Zálohy uložené jinde zůstanou. Předplatné se nezruší a zkušební záznamy se neobnoví.",
  },
  cloud: {
    title: "Cloudová AI",
    summary: "Nové zamyšlení roztřídí jazykový model místo tohoto zařízení.",
    unavailable: "Cloudová AI není v této verzi dostupná.",
    consentTitle: "Zapnout cloudovou AI?",
    consentSent:
      "U každého nového záznamu se na náš server odešle text tohoto jednoho zamyšlení, jeho jazyk, náhodné číslo instalace a, máte-li předplatné, doklad o nákupu z obchodu. Z dokladu může být patrná země vašeho obchodu a data nákupů.",
    consentKept:
      "Server předá jazykovému modelu jen text a jazyk. Uchovává počet použití, ale ne kopii textu, který se nikdy nepoužívá k trénování.",
    consentNever:
      "Zvuk ani ostatní záznamy se nikdy neodesílají. Kdykoli to můžete vypnout.",
    accept: "Zapnout",
  },
  lock: {
    title: "Zámek aplikace",
    summary: "Vyžaduje obličej, otisk prstu nebo kód zařízení.",
    noPasscode: "Chcete-li zámek používat, nastavte v zařízení kód.",
    unsupported: "V prohlížeči není k dispozici.",
    locked: "Deník je zamčený",
    unlock: "Odemknout",
  },
  premium: {
    title: "Premium",
    subscription: "Předplatné",
    active: "Premium je aktivní",
    unlimited: "Neomezený počet záznamů",
    allowance_one:
      "{{count}} roztřídění cloudovou AI měsíčně, pokud ji zapnete",
    allowance_few:
      "{{count}} roztřídění cloudovou AI měsíčně, pokud ji zapnete",
    allowance_many:
      "{{count}} roztřídění cloudovou AI měsíčně, pokud ji zapnete",
    allowance_other:
      "{{count}} roztřídění cloudovou AI měsíčně, pokud ji zapnete",
    alwaysFree:
      "Čtení, úpravy, export, zálohování i mazání záznamů jsou vždy zdarma.",
    price: "{{price}} měsíčně",
    terms:
      "Obnovuje se každý měsíc, dokud ho nezrušíte. Zrušit ho můžete v předplatných App Storu nebo Google Play, nejpozději den před obnovením.",
    test: "Toto je testovací nákup. V prohlížeči se přes obchod neplatí a nic se neúčtuje.",
    subscribe: "Předplatit",
    restore: "Obnovit",
    pending:
      "Nákup čeká na schválení. Premium začne platit, jakmile ho obchod potvrdí.",
    notFound: "Obchod u tohoto účtu neeviduje aktivní předplatné.",
    unreachable:
      "S obchodem se nepodařilo spojit. Zkontrolujte připojení a zkuste to znovu.",
  },
  backup: {
    title: "Záloha",
    warning:
      "Když toto zařízení ztratíte nebo vyměníte, bez zálohy přijdete i o deník.",
    open: "Zálohovat deník",
    last: "Poslední záloha: {{date, day}}",
    never: "Zatím žádná záloha",
    code: "Kód pro obnovení",
    codeIntro:
      "Zálohu otevře jen tento kód. Uschovejte ho mimo toto zařízení, třeba na papíře. Nikdo vám ho nedokáže obnovit.",
    codeKept: "Mám ho uložený jinde",
    confirmIntro: "Opište kód z místa, kde ho máte uložený.",
    mismatch: "To není stejný kód. Zkontrolujte ho a zkuste to znovu.",
    showCode: "Zobrazit kód pro obnovení",
    replaceCode: "Změnit kód pro obnovení",
    replaceBody:
      "Nové zálohy budou mít nový kód. Ke starším je dál potřeba ten původní.",
    create: "Vytvořit zálohu",
    progress: "Vytváření: {{percent}} %",
    tooLarge:
      "Deník překračuje limit {{megabytes}} MB pro jeden soubor zálohy.",
    created: "Soubor uschovejte mimo toto zařízení.",
    failed:
      "Zálohu se nepodařilo vytvořit. Zkontrolujte, zda je v zařízení volné místo.",
  },
  restore: {
    title: "Obnovit ze zálohy",
    intro:
      "Záznamy ze souboru se přidají do deníku. Je-li stejný záznam v obou, zůstane novější.",
    choose: "Vybrat soubor zálohy",
    chosen: "Soubor je vybraný. Zadejte jeho kód pro obnovení.",
    start: "Obnovit záznamy",
    unreadable:
      "Soubor se nepodařilo načíst. Uložte ho do tohoto zařízení a zkuste to znovu.",
    progress: "Obnovování: {{percent}} %",
    done_one: "Obnoven {{count}} záznam.",
    done_few: "Obnoveny {{count}} záznamy.",
    done_many: "Obnoveno {{count}} záznamu.",
    done_other: "Obnoveno {{count}} záznamů.",
    wrongCode: "Tento kód soubor neotevře. Nic se nezměnilo.",
    damaged:
      "Soubor je neúplný nebo poškozený. Zkuste jinou kopii. Nic se nezměnilo.",
    notABackup: "Toto není záloha CBT Journaling. Nic se nezměnilo.",
    newerVersion:
      "Záloha pochází z novější verze aplikace. Nejdřív aplikaci aktualizujte. Nic se nezměnilo.",
    tooLarge: "Soubor překračuje limit {{megabytes}} MB. Nic se nezměnilo.",
  },
  privacy: {
    title: "Kde jsou vaše data",
    entriesTitle: "Vaše záznamy",
    entries:
      "Jsou zašifrované v tomto telefonu a neukládají se do záloh iCloudu ani Androidu. Bez účtu a bez sledování.",
    entriesInBrowser:
      "Jsou v úložišti tohoto prohlížeče v tomto zařízení, bez šifrování a bez zámku aplikace. Vymazáním dat tohoto webu se smažou. Bez účtu a bez sledování.",
    voiceTitle: "Váš hlas",
    voice:
      "Přepisuje se v tomto zařízení, nebo vůbec, a žádná nahrávka se neukládá. Klávesnici a její vlastní diktování tato aplikace ovlivnit nemůže.",
    cloud:
      "Je vypnutá, dokud ji nezapnete. Pak se text každého nového zamyšlení jednou odešle a žádná kopie se neuchová.",
    filesTitle: "Sdílené soubory",
    files:
      "Exporty šifrované nejsou. Zálohy ano, vaším kódem pro obnovení. Obojí jde jen tam, kam je pošlete.",
  },
} satisfies Translation["strings"];
