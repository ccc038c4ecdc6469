import type { Translation } from "../translations";

export { nl as dateLocale } from "date-fns/locale/nl";

export const strings = {
  sections: {
    situation: "Situatie",
    emotions: "Gevoelens",
    thoughts: "Gedachten",
    evidenceFor: "Bewijs voor",
    evidenceAgainst: "Bewijs tegen",
    balancedThought: "Evenwichtige gedachte",
    feelingsAfterwards: "Gevoelens achteraf",
  },
  record: {
    title: "Gedachteschema",
    date: "{{date, day}} · {{date, time}}",
    empty: "Niet ingevuld",
    hotThought: "Hete gedachte",
    belief: "Geloofwaardigheid",
    beliefOf: "Geloofwaardigheid: {{value}}/100",
    before: "Voor",
    after: "Na",
    notRated: "Geen score",
    newFeeling: "Nieuw gevoel",
    nextStep: "Eén volgende stap",
    thoughtIsTrue: "Deze gedachte klopt",
    originalWords: "Oorspronkelijke tekst",
    notTherapy:
      "CBT Journaling is een hulpmiddel voor zelfhulp. Het is geen therapie, medisch advies of crisisdienst.",
  },
  common: {
    back: "Terug",
    cancel: "Annuleren",
    close: "Sluiten",
    continue: "Doorgaan",
    delete: "Verwijderen",
    loading: "Laden",
    retry: "Probeer opnieuw",
    readFailed: "Je dagboek kon niet worden gelezen. Er is niets verwijderd.",
    changeFailed:
      "Dat is niet gelukt en er is niets gewijzigd. Probeer het opnieuw.",
    crashed: "Er ging iets mis op dit scherm. Je tekst is bewaard.",
  },
  startup: {
    title: "Je dagboek kon niet worden geopend",
    elsewhere:
      "Je dagboek staat open in een ander tabblad. Sluit dat om hier verder te gaan.",
    keyUnreadable:
      "De sleutel van je dagboek kon niet worden gelezen. Er is niets verwijderd. Ontgrendel of herstart je telefoon en probeer het opnieuw.",
    damaged: "Het dagboekbestand lijkt beschadigd. Er is niets verwijderd.",
    newerVersion:
      "Dit dagboek is opgeslagen met een nieuwere versie van de app. Werk de app bij om het te openen.",
    diskFull: "Dit apparaat is vol. Maak ruimte vrij en probeer het opnieuw.",
    cipherMissing:
      "Deze versie van de app kan je dagboek niet versleutelen, dus het blijft dicht. Werk de app bij.",
    unknown: "Er is niets verwijderd. Probeer het opnieuw of herstart de app.",
    startFresh: "Nieuw dagboek beginnen",
    discardTitle: "Onleesbaar dagboek verwijderen?",
    discardBody:
      "De notities zijn dan voorgoed weg, tenzij je een back-up hebt.",
  },
  onboarding: {
    step: "Stap {{step}} van {{total}}",
    next: "Volgende",
    accept: "Ik begrijp het",
    methodTitle: "Ontwar een moeilijk moment",
    methodBody:
      "Vertel of typ wat er is gebeurd. De app ordent het voor je en helpt je door zeven korte stappen.",
    privacyTitle: "Je woorden blijven bij jou",
    privacyBody:
      "Je stem en je notities blijven op dit apparaat. Er is geen account en geen tracking. Cloud-AI staat uit, tenzij je die aanzet.",
    noticeTitle: "Zelfhulp, geen therapie",
    noticeBody:
      "Dit is een zelfhulpmiddel met technieken uit de cognitieve gedragstherapie (CGT). Het is geen therapie, medisch advies, professionele zorg of crisisdienst. Ben je in gevaar of in crisis, bel dan het alarmnummer of een hulplijn.",
  },
  journal: {
    title: "Dagboek",
    newEntry: "Nieuwe notitie",
    search: "Zoeken",
    clearSearch: "Zoekopdracht wissen",
    emptyTitle: "Nog geen notities",
    emptyBody: "Zit je ergens mee? Begin hier. Eén zin is genoeg.",
    noMatches: "Geen notities gevonden. Probeer minder woorden.",
    draft: "Concept",
    complete: "Afgerond",
    trial_one: "Proef: nog {{count}} van {{total}}",
    trial_other: "Proef: nog {{count}} van {{total}}",
    allowance: "AI: {{used}} van {{total}} gebruikt deze maand",
  },
  capture: {
    prompt: "Wat gebeurde er, hoe voelde dat en wat ging er door je heen?",
    reflection: "Je reflectie",
    writeInstead: "Liever typen",
    speakInstead: "Liever inspreken",
    blank: "Begin met een leeg schema",
    needsWords: "Schrijf eerst een paar woorden of begin met een leeg schema.",
    length: "{{length, number}} van {{limit, number}} tekens",
    tooLong_one:
      "Dit is {{count, number}} teken boven de limiet van {{limit, number}}. Er is niets weggehaald. Kort de tekst in om door te gaan.",
    tooLong_other:
      "Dit is {{count, number}} tekens boven de limiet van {{limit, number}}. Er is niets weggehaald. Kort de tekst in om door te gaan.",
  },
  voice: {
    start: "Opname starten",
    stop: "Opname stoppen",
    idle: "Tik om te spreken. Je stem blijft op dit apparaat.",
    listening: "Luistert…",
    endingSoon: "De opname stopt na 5 minuten.",
    language: "Gesproken taal",
    download: "Taal downloaden",
    downloadStarted: "Je telefoon haalt de taal op. Intussen kun je typen.",
    openSettings: "Instellingen openen",
    permissionDenied:
      "De microfoon staat uit voor deze app. Geef toegang in Instellingen of typ je tekst.",
    downloadable:
      "Om je stem op dit apparaat te houden, moet deze taal eerst worden gedownload. Tot dan kun je typen.",
    languageUnavailable:
      "Dit apparaat kan die taal niet privé omzetten in tekst. Je kunt wel typen.",
    deviceUnsupported:
      "Deze telefoon kan spraak niet privé omzetten in tekst. Je kunt wel typen.",
    browserUnsupported:
      "Deze browser kan spraak niet privé omzetten in tekst. Je kunt wel typen.",
    timeLimit:
      "De opname is na 5 minuten gestopt. Neem opnieuw op om meer toe te voegen.",
    interrupted:
      "De opname is onderbroken. Je woorden tot nu toe zijn bewaard.",
    failed:
      "De opname is onverwacht gestopt. Je woorden tot nu toe zijn bewaard.",
  },
  structuring: {
    sending: "De tekst van deze notitie wordt verstuurd",
    useDevice: "Liever op dit apparaat ordenen",
    allowance: "AI-tegoed op – nieuw tegoed op {{date, day}}",
    trialAllowance:
      "De Cloud-AI van je proefperiode is op, dus dit is op je apparaat geordend.",
    crisis: "Deze notitie is op je apparaat geordend. Er is niets verstuurd.",
    timeout:
      "Cloud-AI deed er te lang over, dus dit is op je apparaat geordend.",
    offline:
      "Cloud-AI was niet bereikbaar, dus dit is op je apparaat geordend.",
    refused:
      "Cloud-AI was niet beschikbaar, dus dit is op je apparaat geordend.",
  },
  editor: {
    save: "Opslaan en afronden",
    saveFailed:
      "Nog niet opgeslagen. Je woorden staan er nog en de app blijft het proberen. Controleer of er ruimte vrij is op dit apparaat.",
    leaveTitle: "Weggaan zonder op te slaan?",
    leaveBody:
      "Je laatste wijzigingen konden niet worden opgeslagen en gaan verloren als je weggaat.",
    leave: "Weggaan",
    needsContent: "Vul eerst een situatie of gedachte in.",
    stillEmpty: "Nog leeg: {{sections}}. Je kunt toch afronden.",
    stepFilled: "{{section}}, ingevuld",
    stepEmpty: "{{section}}, leeg",
    remove: "Verwijderen: {{item}}",
    removed: "Verwijderd: {{item}}",
    undo: "Ongedaan maken",
    suggested: "Voorstel: {{value}}",
    discard: "Wijzigingen wissen",
    discardBody: "De notitie wordt weer zoals toen je die opende.",
    organized: "Geordend uit je eigen woorden. Pas aan wat niet klopt.",
    erase: "Oorspronkelijke tekst wissen",
    eraseBody: "De zeven onderdelen blijven zoals ze zijn.",
    safety:
      "Als iemand je pijn doet, bedreigt of dwingt, is dat geen denkfout en niet jouw schuld. Je veiligheid gaat voor.",
  },
  situation: {
    question: "Wat zou een omstander hebben gezien? Wie, waar en wanneer?",
    oneMoment:
      "Het kan helpen om het ene moment te kiezen dat het meest pijn deed.",
    soundsLikeThought: "Een deel hiervan klinkt als een gedachte.",
    moveSentence: "Zin naar Gedachten verplaatsen",
    pickSentence: "Tik op de zin die je wilt verplaatsen.",
  },
  emotions: {
    question: "Wat voelde je, en hoe sterk?",
    add: "Gevoel toevoegen",
    own: "Ander gevoel, in je eigen woorden",
    before: "{{name}}, vooraf",
    after: "{{name}}, achteraf",
    soundsLikeThought: "Dit klinkt meer als een gedachte dan als een gevoel.",
    move: "Naar Gedachten",
  },
  thoughts: {
    question: "Wat ging er door je hoofd?",
    label: "Gedachte {{number}}",
    add: "Gedachte toevoegen",
    belief: "Geloofwaardigheid van gedachte {{number}}",
    pickHot: "Welke doet het meest pijn? Markeer die als hete gedachte.",
    fearedAnswer:
      "Voor welk antwoord ben je bang? Probeer dat als gedachte op te schrijven.",
    move: "Naar Situatie",
  },
  evidence: {
    forQuestion:
      "Welke feiten steunen de gedachte? Houd het bij wat te controleren is.",
    againstQuestion: "Welke feiten passen niet bij de gedachte?",
    label: "{{section}} {{number}}",
    add: "Feit toevoegen",
    guess:
      "Dit is misschien een vermoeden of een gevoel. Wat is er echt gezegd of gedaan?",
    reorder: "Verplaatsen: {{item}}",
    moveUp: "Omhoog",
    moveDown: "Omlaag",
    anotherQuestion: "Andere vraag",
  },
  questions: {
    mindReading: "Wat kan nog meer verklaren wat de ander zei of deed?",
    prediction: "Wat gebeurde er de vorige keer dat je dit verwachtte?",
    absolute: "Kun je één uitzondering bedenken?",
    label: "Zou je een dierbare zo noemen? Wat zou je tegen diegene zeggen?",
    blame: "Ligt dit allemaal aan jou? Wat speelde er nog meer mee?",
    should: "Van wie is deze regel, en is die eerlijk?",
    overlooked: "Is er iets, hoe klein ook, dat je buiten beschouwing laat?",
    friend: "Waar zou iemand die om je geeft je op wijzen?",
    later: "Hoe kijk je hier over een maand misschien naar?",
  },
  balanced: {
    question:
      "Welke kijk doet recht aan beide lijsten? Probeer ze te verbinden met ‘en’.",
    trueQuestion:
      "Een feit kan waar zijn zonder een oordeel over jou te zijn. Wat is het feit, en wat zegt het niet over jou?",
    safetyQuestion: "Wat zou je zeggen tegen een dierbare in jouw situatie?",
    nextStepQuestion:
      "Wat is één volgende stap, of wat zou je helpen het te accepteren?",
    belief: "Geloofwaardigheid van de evenwichtige gedachte",
    lowBelief:
      "Moeilijk te geloven? Probeer een versie die echter voelt, ook al is die minder rooskleurig.",
    pastReframes: "Je eerdere inzichten bij vergelijkbare gedachten",
    reuse: "Gebruiken",
    reused: "Toegevoegd",
  },
  afterwards: {
    question:
      "Hoe sterk zijn die gevoelens nu? Je kunt ze ook later een score geven.",
    noEmotions:
      "Wat je bij Gevoelens toevoegt, kun je hier opnieuw een score geven.",
    add: "Nieuw gevoel toevoegen",
    eased: "Het is lichter geworden. Ook een klein verschil telt.",
    noBetter:
      "Het is niet lichter geworden, en dat komt vaak voor. Je kunt nu afronden of later opnieuw een score geven.",
    checkThought: "Was dit de pijnlijkste gedachte?",
    checkBalanced: "Is de nieuwe gedachte geloofwaardig?",
  },
  detail: {
    edit: "Bewerken",
    export: "Exporteren",
    pdf: "PDF",
    text: "Tekst",
    exportFailed: "Het bestand kon niet worden gemaakt. Probeer het opnieuw.",
    deleteTitle: "Deze notitie verwijderen?",
    deleteBody:
      "De notitie verdwijnt voorgoed van dit apparaat, met de bijbehorende inzichten.",
    missing: "Deze notitie is verwijderd.",
  },
  reframes: {
    title: "Inzichten",
    empty: "Inzichten verschijnen zodra een gedachte twee keer voorkomt.",
    count_one: "Kwam {{count}} keer voor",
    count_other: "Kwam {{count}} keer voor",
    none: "Hiervoor is nog geen evenwichtige gedachte.",
    drop: "Gevoelens {{value}} lichter",
    noDrop: "Gevoelens niet lichter",
    pin: "Vastzetten",
    unpin: "Losmaken",
    hide: "Verbergen",
    show: "Weer tonen",
    hidden: "Verborgen",
    noneHidden: "Er zijn geen gedachten verborgen.",
  },
  crisis: {
    title: "Hulp bij crisis",
    banner: "Het klinkt alsof het nu heel veel is. Je kunt met iemand praten.",
    intro:
      "Je hoeft dit niet alleen te dragen. Deze app kan geen hulp inschakelen of zien hoe het met je gaat, maar een mens wel.",
    country: "Land",
    otherCountry: "Ander land",
    emergency: "Bij direct gevaar",
    emergencyNumber: "Alarmnummer",
    ambulance: "Ambulance",
    police: "Politie",
    helplines: "Iemand om mee te praten",
    call: "Bel {{number}}",
    callFailed:
      "Dit apparaat kon het gesprek niet starten. Bel het nummer met een telefoon.",
    allDay: "Dag en nacht bereikbaar",
    checkHours: "Wisselende openingstijden",
    unknownEmergency:
      "Bel het plaatselijke alarmnummer of ga naar het dichtstbijzijnde ziekenhuis. Op veel mobiele netwerken werkt 112 of 911.",
    noHelpline:
      "We hebben hier geen gecontroleerde hulplijn. Vertel iemand die je vertrouwt hoe je je voelt en vraag of diegene bij je blijft, of neem vandaag contact op met een arts.",
  },
  settings: {
    title: "Instellingen",
    privacy: "Privacy",
    support: "Hulp",
    language: "Taal",
    systemLanguage: "Systeemtaal",
    disclaimer: "Disclaimer",
    deleteAll: "Alle gegevens wissen",
    deleteAllTitle: "Alle gegevens wissen?",
    deleteAllBody:
      "Alle notities, inzichten en instellingen op dit apparaat verdwijnen voorgoed. Back-ups die je ergens anders bewaart, blijven bestaan. Een abonnement wordt niet opgezegd en de proefperiode begint niet opnieuw.",
  },
  cloud: {
    title: "Cloud-AI",
    summary:
      "Ordent een nieuwe reflectie met een taalmodel in plaats van op dit apparaat.",
    unavailable: "Cloud-AI is niet beschikbaar in deze versie.",
    consentTitle: "Cloud-AI aanzetten?",
    consentSent:
      "Bij elke nieuwe notitie gaat de tekst van die ene reflectie naar onze server, met de taal, een willekeurig installatienummer en, als je een abonnement hebt, het aankoopbewijs van de store. Dat bewijs kan het land van je store en je aankoopdatums tonen.",
    consentKept:
      "De server geeft alleen de tekst en de taal door aan een taalmodel. Hij telt het gebruik en bewaart geen kopie van de tekst, die nooit voor training wordt gebruikt.",
    consentNever:
      "Audio en je andere notities worden nooit verstuurd. Je kunt dit altijd uitzetten.",
    accept: "Aanzetten",
  },
  lock: {
    title: "Appvergrendeling",
    summary: "Vraagt om je gezicht, vingerafdruk of toegangscode.",
    noPasscode:
      "Stel een toegangscode in op dit apparaat om de vergrendeling te gebruiken.",
    unsupported: "Niet beschikbaar in de browser.",
    locked: "Je dagboek is vergrendeld",
    unlock: "Ontgrendelen",
  },
  premium: {
    title: "Premium",
    subscription: "Abonnement",
    active: "Premium is actief",
    unlimited: "Onbeperkt notities",
    allowance_one:
      "{{count}} notitie per maand geordend door Cloud-AI, als je die aanzet",
    allowance_other:
      "{{count}} notities per maand geordend door Cloud-AI, als je die aanzet",
    alwaysFree:
      "Je notities lezen, bewerken, exporteren, back-uppen en verwijderen is altijd gratis.",
    price: "{{price}} per maand",
    terms:
      "Wordt elke maand verlengd tot je opzegt. Zeg op bij je abonnementen in de App Store of Google Play, minstens een dag voor de verlenging.",
    test: "Dit is een testaankoop. De browser kan niet via een store afrekenen en er wordt niets afgeschreven.",
    subscribe: "Abonneren",
    restore: "Herstellen",
    pending:
      "Je aankoop wacht op goedkeuring. Premium begint zodra de store die bevestigt.",
    notFound: "De store heeft geen actief abonnement voor dit account.",
    unreachable:
      "De store was niet bereikbaar. Controleer je verbinding en probeer het opnieuw.",
  },
  backup: {
    title: "Back-up",
    warning:
      "Als je dit apparaat kwijtraakt of vervangt, ben je zonder back-up ook je dagboek kwijt.",
    open: "Back-up maken",
    last: "Laatste back-up gemaakt op {{date, day}}",
    never: "Nog geen back-up",
    code: "Herstelcode",
    codeIntro:
      "Een back-up gaat alleen open met deze code. Bewaar de code buiten dit apparaat, bijvoorbeeld op papier. Niemand kan hem voor je terughalen.",
    codeKept: "Ik heb hem elders bewaard",
    confirmIntro: "Voer de code in zoals je die hebt bewaard.",
    mismatch:
      "Dat is niet dezelfde code. Controleer hem en probeer het opnieuw.",
    showCode: "Herstelcode tonen",
    replaceCode: "Herstelcode vervangen",
    replaceBody:
      "Nieuwe back-ups krijgen een nieuwe code. Voor oudere back-ups blijft de oude nodig.",
    create: "Back-upbestand maken",
    progress: "Maken: {{percent}}%",
    tooLarge:
      "Dit dagboek is groter dan de limiet van {{megabytes}} MB voor één back-up.",
    created: "Bewaar het bestand buiten dit apparaat.",
    failed:
      "De back-up kon niet worden gemaakt. Controleer of er ruimte vrij is op dit apparaat.",
  },
  restore: {
    title: "Dagboek terugzetten uit back-up",
    intro:
      "De notities uit het bestand worden aan dit dagboek toegevoegd. Staat een notitie in allebei, dan blijft de nieuwste.",
    choose: "Back-upbestand kiezen",
    chosen: "Bestand gekozen. Voer de herstelcode in.",
    start: "Notities terugzetten",
    unreadable:
      "Dat bestand kon niet worden gelezen. Sla het op dit apparaat op en probeer het opnieuw.",
    progress: "Terugzetten: {{percent}}%",
    done_one: "{{count}} notitie teruggezet.",
    done_other: "{{count}} notities teruggezet.",
    wrongCode:
      "Met die code gaat dit bestand niet open. Er is niets gewijzigd.",
    damaged:
      "Dit bestand is onvolledig of beschadigd. Probeer een andere kopie. Er is niets gewijzigd.",
    notABackup:
      "Dit is geen back-up van CBT Journaling. Er is niets gewijzigd.",
    newerVersion:
      "Deze back-up komt uit een nieuwere versie van de app. Werk de app eerst bij. Er is niets gewijzigd.",
    tooLarge:
      "Dit bestand is groter dan de limiet van {{megabytes}} MB. Er is niets gewijzigd.",
  },
  privacy: {
    title: "Waar je tekst staat",
    entriesTitle: "Je notities",
    entries:
      "Ze staan versleuteld op deze telefoon en blijven buiten back-ups van iCloud en Android. Er is geen account en geen tracking.",
    entriesInBrowser:
      "Ze staan in de opslag van deze browser op dit apparaat, zonder versleuteling of appvergrendeling. Als je de gegevens van deze site wist, zijn ze weg. Er is geen account en geen tracking.",
    voiceTitle: "Je stem",
    voice:
      "Die wordt op dit apparaat omgezet in tekst of helemaal niet, en er wordt geen opname bewaard. Over je toetsenbord en de dicteerfunctie daarvan heeft deze app geen controle.",
    cloud:
      "Die staat uit, tenzij je die aanzet. Dan wordt de tekst van elke nieuwe reflectie één keer verstuurd en wordt er geen kopie bewaard.",
    filesTitle: "Bestanden die je deelt",
    files:
      "Exports zijn niet versleuteld. Back-ups wel, met je herstelcode. Beide gaan alleen naar waar jij ze heen stuurt.",
  },
} satisfies Translation["strings"];
