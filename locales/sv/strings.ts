import type { Translation } from "../translations";

export { sv as dateLocale } from "date-fns/locale/sv";

export const strings = {
  sections: {
    situation: "Situation",
    emotions: "Känslor",
    thoughts: "Tankar",
    evidenceFor: "Bevis för",
    evidenceAgainst: "Bevis emot",
    balancedThought: "Balanserad tanke",
    feelingsAfterwards: "Känslor efteråt",
  },
  record: {
    title: "Tankeprotokoll",
    date: "{{date, day}} · {{date, time}}",
    empty: "Inte ifyllt",
    hotThought: "Het tanke",
    belief: "Tilltro",
    beliefOf: "Tilltro: {{value}}/100",
    before: "Före",
    after: "Efter",
    notRated: "Inte skattad",
    newFeeling: "Ny känsla",
    nextStep: "Ett nästa steg",
    thoughtIsTrue: "Tanken är sann",
    originalWords: "Ursprunglig text",
    notTherapy:
      "CBT Journaling är ett verktyg för självhjälp. Det är inte terapi, medicinsk rådgivning eller krisstöd.",
  },
  common: {
    back: "Tillbaka",
    cancel: "Avbryt",
    close: "Stäng",
    continue: "Fortsätt",
    delete: "Radera",
    loading: "Läser in",
    retry: "Försök igen",
    readFailed: "Din dagbok kunde inte läsas. Inget har raderats.",
    changeFailed: "Det gick inte, och inget har ändrats. Försök igen.",
    crashed: "Något gick fel på den här sidan. Det du har skrivit finns kvar.",
  },
  startup: {
    title: "Din dagbok kunde inte öppnas",
    elsewhere:
      "Din dagbok är öppen i en annan flik. Stäng den för att fortsätta här.",
    keyUnreadable:
      "Nyckeln till din dagbok kunde inte läsas. Inget har raderats. Lås upp eller starta om telefonen och försök igen.",
    damaged: "Dagboksfilen verkar vara skadad. Inget har raderats.",
    newerVersion:
      "Dagboken sparades med en nyare version av appen. Uppdatera appen för att öppna den.",
    diskFull: "Enheten är full. Frigör utrymme och försök igen.",
    cipherMissing:
      "Den här versionen av appen kan inte kryptera din dagbok, så den förblir stängd. Uppdatera appen.",
    unknown: "Inget har raderats. Försök igen eller starta om appen.",
    startFresh: "Börja en ny dagbok",
    discardTitle: "Radera den oläsbara dagboken?",
    discardBody:
      "Inläggen försvinner för gott, om du inte har en säkerhetskopia.",
  },
  onboarding: {
    step: "Steg {{step}} av {{total}}",
    next: "Nästa",
    accept: "Jag förstår",
    methodTitle: "Red ut en svår stund",
    methodBody:
      "Berätta eller skriv vad som hände. Appen sorterar det åt dig och leder dig genom sju korta steg.",
    privacyTitle: "Dina ord stannar hos dig",
    privacyBody:
      "Din röst och dina inlägg stannar på den här enheten. Inget konto, ingen spårning. Moln-AI är av om du inte slår på det.",
    noticeTitle: "Självhjälp, inte terapi",
    noticeBody:
      "Det här är ett självhjälpsverktyg som bygger på KBT. Det är inte terapi, medicinsk rådgivning, professionell vård eller krisstöd. Om du är i fara eller i kris, ring nödnumret eller en stödlinje.",
  },
  journal: {
    title: "Dagbok",
    newEntry: "Nytt inlägg",
    search: "Sök",
    clearSearch: "Rensa sökningen",
    emptyTitle: "Inga inlägg än",
    emptyBody: "När något tynger dig kan du börja här. En mening räcker.",
    noMatches: "Inga inlägg matchar. Prova med färre ord.",
    draft: "Utkast",
    complete: "Klart",
    trial_one: "Provperiod: {{count}} av {{total}} kvar",
    trial_other: "Provperiod: {{count}} av {{total}} kvar",
    allowance: "AI: {{used}} av {{total}} använda denna månad",
  },
  capture: {
    prompt: "Vad hände, hur kändes det och vad tänkte du?",
    reflection: "Din reflektion",
    writeInstead: "Skriv i stället",
    speakInstead: "Tala i stället",
    blank: "Börja med ett tomt protokoll",
    needsWords: "Skriv några ord först, eller börja med ett tomt protokoll.",
    length: "{{length, number}} av {{limit, number}} tecken",
    tooLong_one:
      "Texten är {{count, number}} tecken över gränsen på {{limit, number}}. Inget har tagits bort. Korta den för att fortsätta.",
    tooLong_other:
      "Texten är {{count, number}} tecken över gränsen på {{limit, number}}. Inget har tagits bort. Korta den för att fortsätta.",
  },
  voice: {
    start: "Starta inspelning",
    stop: "Stoppa inspelning",
    idle: "Tryck för att tala. Din röst stannar på den här enheten.",
    listening: "Lyssnar…",
    endingSoon: "Inspelningen stoppas efter 5 minuter.",
    language: "Talat språk",
    download: "Hämta språk",
    downloadStarted: "Telefonen hämtar språket. Du kan skriva under tiden.",
    openSettings: "Öppna Inställningar",
    permissionDenied:
      "Mikrofonen är av för den här appen. Tillåt den i Inställningar, eller skriv i stället.",
    downloadable:
      "För att din röst ska stanna på enheten måste språket hämtas först. Du kan skriva så länge.",
    languageUnavailable:
      "Enheten kan inte göra om det språket till text privat, så skriv i stället.",
    deviceUnsupported:
      "Telefonen kan inte göra om tal till text privat, så skriv i stället.",
    browserUnsupported:
      "Webbläsaren kan inte göra om tal till text privat, så skriv i stället.",
    timeLimit:
      "Inspelningen stoppades efter 5 minuter. Spela in igen för att lägga till mer.",
    interrupted: "Inspelningen avbröts. Det du har sagt hittills finns kvar.",
    failed:
      "Inspelningen stoppades oväntat. Det du har sagt hittills finns kvar.",
  },
  structuring: {
    sending: "Skickar inläggets text",
    useDevice: "Sortera på enheten i stället",
    allowance: "AI-kvoten är slut – förnyas den {{date, day}}",
    trialAllowance:
      "Provperiodens Moln-AI är slut, så texten sorterades på din enhet.",
    crisis: "Inlägget sorterades på din enhet. Inget skickades.",
    timeout: "Moln-AI tog för lång tid, så texten sorterades på din enhet.",
    offline: "Moln-AI gick inte att nå, så texten sorterades på din enhet.",
    refused:
      "Moln-AI var inte tillgängligt, så texten sorterades på din enhet.",
  },
  editor: {
    save: "Spara som klart",
    saveFailed:
      "Inte sparat än. Dina ord finns kvar och appen fortsätter försöka. Kontrollera att enheten har ledigt utrymme.",
    leaveTitle: "Lämna utan att spara?",
    leaveBody:
      "Dina senaste ändringar kunde inte sparas och går förlorade om du lämnar sidan.",
    leave: "Lämna",
    needsContent: "Lägg till en situation eller en tanke först.",
    stillEmpty: "Fortfarande tomt: {{sections}}. Du kan avsluta ändå.",
    stepFilled: "{{section}}, ifyllt",
    stepEmpty: "{{section}}, tomt",
    remove: "Ta bort: {{item}}",
    removed: "Borttaget: {{item}}",
    undo: "Ångra",
    suggested: "Förslag: {{value}}",
    discard: "Släng ändringarna",
    discardBody: "Inlägget blir som det var när du öppnade det.",
    organized: "Sorterat utifrån dina ord. Ändra det som inte stämmer.",
    erase: "Radera ursprunglig text",
    eraseBody: "De sju delarna förblir som de är.",
    safety:
      "Om någon skadar, hotar eller tvingar dig är det ingen tankefälla och inte ditt fel. Din säkerhet kommer först.",
  },
  situation: {
    question: "Vad hade en åskådare sett? Vem, var och när?",
    oneMoment: "Det kan hjälpa att välja det ögonblick som gjorde mest ont.",
    soundsLikeThought: "En del av det här låter som en tanke.",
    moveSentence: "Flytta en mening till Tankar",
    pickSentence: "Tryck på meningen du vill flytta.",
  },
  emotions: {
    question: "Vad kände du, och hur starkt?",
    add: "Lägg till en känsla",
    own: "En annan känsla, med ditt eget ord",
    before: "{{name}}, före",
    after: "{{name}}, efter",
    soundsLikeThought: "Det här låter mer som en tanke än en känsla.",
    move: "Flytta till Tankar",
  },
  thoughts: {
    question: "Vad for genom huvudet?",
    label: "Tanke {{number}}",
    add: "Lägg till en tanke",
    belief: "Tilltro till tanke {{number}}",
    pickHot: "Vilken gör mest ont? Markera den som den heta tanken.",
    fearedAnswer: "Vilket svar fruktar du? Prova att skriva det som tanken.",
    move: "Flytta till Situation",
  },
  evidence: {
    forQuestion:
      "Vilka fakta stöder tanken? Håll dig till det som går att kontrollera.",
    againstQuestion: "Vilka fakta stämmer inte med tanken?",
    label: "{{section}} {{number}}",
    add: "Lägg till fakta",
    guess:
      "Det här kan vara en gissning eller en känsla. Vad sades eller gjordes egentligen?",
    reorder: "Flytta: {{item}}",
    moveUp: "Flytta upp",
    moveDown: "Flytta ner",
    anotherQuestion: "En annan fråga",
  },
  questions: {
    mindReading: "Vad mer kan förklara det personen sa eller gjorde?",
    prediction: "Vad hände förra gången du väntade dig det här?",
    absolute: "Kan du komma på ett undantag?",
    label: "Skulle du kalla en vän det? Vad skulle du säga till din vän?",
    blame: "Är allt det här ditt att bära? Vad mer spelade in?",
    should: "Vems regel är det, och är den rättvis?",
    overlooked: "Finns det något, hur litet som helst, som du utelämnar?",
    friend: "Vad skulle någon som bryr sig om dig påpeka?",
    later: "Hur kan det här se ut om en månad?",
  },
  balanced: {
    question:
      "Vad är en rättvis bild av båda listorna? Prova att binda ihop dem med ”och”.",
    trueQuestion:
      "Något kan vara sant utan att vara en dom över dig. Vad är fakta, och vad säger det inte om dig?",
    safetyQuestion: "Vad skulle du säga till en vän i din situation?",
    nextStepQuestion:
      "Vad kan vara ett nästa steg, eller vad skulle hjälpa dig att acceptera det?",
    belief: "Tilltro till den balanserade tanken",
    lowBelief:
      "Svårt att tro på? Prova en version som känns sannare, även om den är mindre ljus.",
    pastReframes: "Dina tidigare perspektiv på liknande tankar",
    reuse: "Använd",
    reused: "Tillagt",
  },
  afterwards: {
    question: "Hur starka är känslorna nu? Du kan också skatta dem senare.",
    noEmotions:
      "Det du lägger till under Känslor visas här, så att du kan skatta igen.",
    add: "Lägg till en ny känsla",
    eased: "Det har lättat. Även en liten skillnad räknas.",
    noBetter:
      "Det har inte lättat, och det är vanligt. Du kan avsluta nu eller skatta igen senare.",
    checkThought: "Var det här den mest smärtsamma tanken?",
    checkBalanced: "Är den nya tanken trovärdig?",
  },
  detail: {
    edit: "Redigera",
    export: "Exportera",
    pdf: "PDF",
    text: "Text",
    exportFailed: "Filen kunde inte skapas. Försök igen.",
    deleteTitle: "Radera inlägget?",
    deleteBody:
      "Det försvinner för gott från den här enheten, tillsammans med sina perspektiv.",
    missing: "Inlägget har raderats.",
  },
  reframes: {
    title: "Perspektiv",
    empty: "Nya perspektiv visas när en tanke har dykt upp två gånger.",
    count_one: "Har dykt upp {{count}} gång",
    count_other: "Har dykt upp {{count}} gånger",
    none: "Ingen balanserad tanke för den här än.",
    drop: "Känslorna lättade med {{value}}",
    noDrop: "Känslorna lättade inte",
    pin: "Fäst",
    unpin: "Lossa",
    hide: "Dölj",
    show: "Visa igen",
    hidden: "Dolda tankar",
    noneHidden: "Inga tankar är dolda.",
  },
  crisis: {
    title: "Hjälp i kris",
    banner: "Det låter tungt just nu. Du kan prata med någon.",
    intro:
      "Du behöver inte gå igenom det här själv. Appen kan inte kalla på hjälp eller se hur du mår, men en människa kan.",
    country: "Land",
    otherCountry: "Annat land",
    emergency: "Vid akut fara",
    emergencyNumber: "Nödnummer",
    ambulance: "Ambulans",
    police: "Polis",
    helplines: "Någon att prata med",
    call: "Ring {{number}}",
    callFailed: "Enheten kunde inte ringa upp. Slå numret på en telefon.",
    allDay: "Öppet dygnet runt",
    checkHours: "Öppettiderna varierar",
    unknownEmergency:
      "Ring det lokala nödnumret eller ta dig till närmaste sjukhus. I många mobilnät kommer du fram på 112 eller 911.",
    noHelpline:
      "Vi har ingen kontrollerad stödlinje här. Berätta hur du mår för någon du litar på och be personen stanna hos dig, eller kontakta en läkare i dag.",
  },
  settings: {
    title: "Inställningar",
    privacy: "Integritet",
    support: "Hjälp",
    language: "Språk",
    systemLanguage: "Systemets språk",
    disclaimer: "Viktigt att veta",
    deleteAll: "Radera alla data",
    deleteAllTitle: "Radera alla data?",
    deleteAllBody:
      "Alla inlägg, perspektiv och inställningar på enheten försvinner för gott. Säkerhetskopior på andra ställen finns kvar. En prenumeration sägs inte upp, och provperioden börjar inte om.",
  },
  cloud: {
    title: "Moln-AI",
    summary:
      "Sorterar en ny reflektion med en språkmodell i stället för på enheten.",
    unavailable: "Moln-AI finns inte i den här versionen.",
    consentTitle: "Slå på Moln-AI?",
    consentSent:
      "För varje nytt inlägg skickas texten i just den reflektionen till vår server, med dess språk, ett slumpat installationsnummer och, om du prenumererar, butikens köpbevis. Beviset kan visa din butiks land och dina köpdatum.",
    consentKept:
      "Servern skickar bara texten och språket vidare till en språkmodell. Den räknar användningen och sparar ingen kopia av texten, som aldrig används för träning.",
    consentNever:
      "Ljud och dina andra inlägg skickas aldrig. Du kan stänga av det när som helst.",
    accept: "Slå på",
  },
  lock: {
    title: "Applås",
    summary: "Ber om ditt ansikte, fingeravtryck eller enhetens lösenkod.",
    noPasscode: "Ställ in en lösenkod på enheten för att använda låset.",
    unsupported: "Finns inte i webbläsaren.",
    locked: "Din dagbok är låst",
    unlock: "Lås upp",
  },
  premium: {
    title: "Premium",
    subscription: "Prenumeration",
    active: "Premium är aktivt",
    unlimited: "Obegränsat antal inlägg",
    allowance_one:
      "{{count}} sortering med Moln-AI i månaden, om du slår på det",
    allowance_other:
      "{{count}} sorteringar med Moln-AI i månaden, om du slår på det",
    alwaysFree:
      "Det är alltid gratis att läsa, redigera, exportera, säkerhetskopiera och radera dina inlägg.",
    price: "{{price}} i månaden",
    terms:
      "Förnyas varje månad tills du säger upp. Säg upp bland dina prenumerationer i App Store eller Google Play, minst en dag före förnyelsen.",
    test: "Det här är ett testköp. Webbläsaren har ingen butiksbetalning, och inget debiteras.",
    subscribe: "Prenumerera",
    restore: "Återställ",
    pending:
      "Ditt köp väntar på godkännande. Premium börjar när butiken har bekräftat det.",
    notFound: "Butiken har ingen aktiv prenumeration för det här kontot.",
    unreachable:
      "Butiken gick inte att nå. Kontrollera anslutningen och försök igen.",
  },
  backup: {
    title: "Säkerhetskopia",
    warning:
      "Om du tappar bort eller byter enhet försvinner också dagboken, om du inte har en säkerhetskopia.",
    open: "Säkerhetskopiera",
    last: "Senaste kopian skapades den {{date, day}}",
    never: "Ingen säkerhetskopia än",
    code: "Återställningskod",
    codeIntro:
      "En säkerhetskopia öppnas bara med den här koden. Förvara den någon annanstans än på enheten, till exempel på papper. Ingen kan ta fram den åt dig.",
    codeKept: "Jag har sparat den på annat håll",
    confirmIntro: "Ange koden så som du sparade den.",
    mismatch: "Det är inte samma kod. Kontrollera den och försök igen.",
    showCode: "Visa återställningskod",
    replaceCode: "Byt återställningskod",
    replaceBody:
      "Nya säkerhetskopior får en ny kod. Äldre kopior behöver fortfarande den gamla.",
    create: "Skapa säkerhetskopia",
    progress: "Skapar: {{percent}} %",
    tooLarge:
      "Dagboken är över gränsen på {{megabytes}} MB för en säkerhetskopia.",
    created: "Förvara filen någon annanstans än på den här enheten.",
    failed:
      "Säkerhetskopian kunde inte skapas. Kontrollera att enheten har ledigt utrymme.",
  },
  restore: {
    title: "Återställ från säkerhetskopia",
    intro:
      "Inläggen i filen läggs till i den här dagboken. Finns samma inlägg i båda behålls det nyare.",
    choose: "Välj säkerhetskopia",
    chosen: "Filen är vald. Ange dess återställningskod.",
    start: "Återställ inlägg",
    unreadable: "Filen kunde inte läsas. Spara den på enheten och försök igen.",
    progress: "Återställer: {{percent}} %",
    done_one: "{{count}} inlägg återställt.",
    done_other: "{{count}} inlägg återställda.",
    wrongCode: "Koden öppnar inte den här filen. Inget har ändrats.",
    damaged:
      "Filen är ofullständig eller skadad. Prova en annan kopia. Inget har ändrats.",
    notABackup:
      "Det här är ingen säkerhetskopia från CBT Journaling. Inget har ändrats.",
    newerVersion:
      "Säkerhetskopian kommer från en nyare version av appen. Uppdatera appen först. Inget har ändrats.",
    tooLarge: "Filen är över gränsen på {{megabytes}} MB. Inget har ändrats.",
  },
  privacy: {
    title: "Var dina ord finns",
    entriesTitle: "Dina inlägg",
    entries:
      "De är krypterade på den här telefonen och hålls utanför säkerhetskopior i iCloud och Android. Inget konto, ingen spårning.",
    entriesInBrowser:
      "De finns i webbläsarens lagring på den här enheten, utan kryptering eller applås. Rensar du webbplatsens data raderas de. Inget konto, ingen spårning.",
    voiceTitle: "Din röst",
    voice:
      "Den görs om till text på den här enheten eller inte alls, och ingen inspelning sparas. Ditt tangentbord och dess diktering ligger utanför appens kontroll.",
    cloud:
      "Det är av om du inte slår på det. Då skickas texten i varje ny reflektion en gång, och ingen kopia sparas.",
    filesTitle: "Filer du delar",
    files:
      "Exporter är inte krypterade. Säkerhetskopior är det, med din återställningskod. Båda går bara dit du skickar dem.",
  },
} satisfies Translation["strings"];
