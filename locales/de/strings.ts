import type { Translation } from "../translations";

export { de as dateLocale } from "date-fns/locale/de";

export const strings = {
  sections: {
    situation: "Situation",
    emotions: "Gefühle",
    thoughts: "Gedanken",
    evidenceFor: "Belege dafür",
    evidenceAgainst: "Belege dagegen",
    balancedThought: "Ausgewogener Gedanke",
    feelingsAfterwards: "Gefühle danach",
  },
  record: {
    title: "Gedankenprotokoll",
    date: "{{date, day}} · {{date, time}}",
    empty: "Nicht ausgefüllt",
    hotThought: "Heißer Gedanke",
    belief: "Überzeugung",
    beliefOf: "Überzeugung: {{value}}/100",
    before: "Vorher",
    after: "Nachher",
    notRated: "Nicht bewertet",
    newFeeling: "Neues Gefühl",
    nextStep: "Ein nächster Schritt",
    thoughtIsTrue: "Dieser Gedanke stimmt",
    originalWords: "Originaltext",
    notTherapy:
      "CBT Journaling dient der Selbsthilfe. Es ist keine Therapie, keine medizinische Beratung und kein Krisendienst.",
  },
  common: {
    back: "Zurück",
    cancel: "Abbrechen",
    close: "Schließen",
    continue: "Weiter",
    delete: "Löschen",
    loading: "Wird geladen",
    retry: "Erneut versuchen",
    readFailed:
      "Dein Tagebuch konnte nicht gelesen werden. Nichts wurde gelöscht.",
    changeFailed:
      "Das hat nicht geklappt, und nichts wurde geändert. Bitte versuch es noch einmal.",
    crashed: "Hier ist etwas schiefgelaufen. Dein Text bleibt erhalten.",
  },
  startup: {
    title: "Dein Tagebuch lässt sich nicht öffnen",
    elsewhere:
      "Dein Tagebuch ist in einem anderen Tab offen. Schließ ihn, um hier weiterzumachen.",
    keyUnreadable:
      "Der Schlüssel zu deinem Tagebuch konnte nicht gelesen werden. Nichts wurde gelöscht. Entsperre dein Handy oder starte es neu und versuch es noch einmal.",
    damaged:
      "Die Tagebuchdatei scheint beschädigt zu sein. Nichts wurde gelöscht.",
    newerVersion:
      "Dieses Tagebuch wurde mit einer neueren Version der App gespeichert. Aktualisiere die App, um es zu öffnen.",
    diskFull:
      "Der Speicher ist voll. Gib etwas Platz frei und versuch es noch einmal.",
    cipherMissing:
      "Diese Version der App kann dein Tagebuch nicht verschlüsseln, deshalb bleibt es geschlossen. Aktualisiere die App.",
    unknown:
      "Nichts wurde gelöscht. Versuch es noch einmal oder starte die App neu.",
    startFresh: "Neues Tagebuch beginnen",
    discardTitle: "Unlesbares Tagebuch löschen?",
    discardBody:
      "Die Einträge sind dann endgültig weg, außer du hast eine Backup-Datei.",
  },
  onboarding: {
    step: "Schritt {{step}} von {{total}}",
    next: "Weiter",
    accept: "Verstanden",
    methodTitle: "Entwirre einen schweren Moment",
    methodBody:
      "Sag oder schreib, was passiert ist. Die App ordnet es für dich und führt dich durch sieben kurze Schritte.",
    privacyTitle: "Deine Worte bleiben bei dir",
    privacyBody:
      "Deine Stimme und deine Einträge bleiben auf diesem Gerät. Es gibt kein Konto und kein Tracking. Cloud-KI ist aus, solange du sie nicht einschaltest.",
    noticeTitle: "Selbsthilfe, keine Therapie",
    noticeBody:
      "Diese App dient der Selbsthilfe und nutzt Methoden der kognitiven Verhaltenstherapie (KVT). Sie ist keine Therapie, medizinische Beratung oder fachliche Betreuung und kein Krisendienst. Wenn du in Gefahr oder in einer Krise bist, ruf den Notruf oder ein Krisentelefon an.",
  },
  journal: {
    title: "Tagebuch",
    newEntry: "Neuer Eintrag",
    search: "Suchen",
    clearSearch: "Suche leeren",
    emptyTitle: "Noch keine Einträge",
    emptyBody: "Wenn dich etwas belastet, fang hier an. Ein Satz genügt.",
    noMatches: "Kein Eintrag passt. Versuch es mit weniger Wörtern.",
    draft: "Entwurf",
    complete: "Fertig",
    trial_one: "Testphase: noch {{count}} von {{total}}",
    trial_other: "Testphase: noch {{count}} von {{total}}",
    allowance: "KI: {{used}} von {{total}} diesen Monat genutzt",
  },
  capture: {
    prompt:
      "Was ist passiert, wie hat es sich angefühlt, und was ging dir durch den Kopf?",
    reflection: "Deine Reflexion",
    writeInstead: "Lieber schreiben",
    speakInstead: "Lieber sprechen",
    blank: "Mit leerem Protokoll beginnen",
    needsWords:
      "Schreib zuerst ein paar Worte oder beginne mit einem leeren Protokoll.",
    length: "{{length, number}} von {{limit, number}} Zeichen",
    tooLong_one:
      "Das ist {{count, number}} Zeichen über der Grenze von {{limit, number}}. Nichts wurde abgeschnitten. Kürze den Text, um weiterzumachen.",
    tooLong_other:
      "Das sind {{count, number}} Zeichen über der Grenze von {{limit, number}}. Nichts wurde abgeschnitten. Kürze den Text, um weiterzumachen.",
  },
  voice: {
    start: "Aufnahme starten",
    stop: "Aufnahme beenden",
    idle: "Tippe, um zu sprechen. Deine Stimme bleibt auf diesem Gerät.",
    listening: "Hört zu…",
    endingSoon: "Die Aufnahme endet nach 5 Minuten.",
    language: "Gesprochene Sprache",
    download: "Sprache laden",
    downloadStarted:
      "Dein Handy lädt die Sprache. Bis dahin kannst du schreiben.",
    openSettings: "Einstellungen öffnen",
    permissionDenied:
      "Das Mikrofon ist für diese App aus. Erlaube es in den Einstellungen oder schreib stattdessen.",
    downloadable:
      "Damit deine Stimme auf diesem Gerät bleibt, muss die Sprache erst geladen werden. Bis dahin kannst du schreiben.",
    languageUnavailable:
      "Dieses Gerät kann die Sprache nicht privat in Text umwandeln. Bitte schreib stattdessen.",
    deviceUnsupported:
      "Dieses Handy kann Sprache nicht privat in Text umwandeln. Bitte schreib stattdessen.",
    browserUnsupported:
      "Dieser Browser kann Sprache nicht privat in Text umwandeln. Bitte schreib stattdessen.",
    timeLimit:
      "Die Aufnahme wurde nach 5 Minuten beendet. Nimm erneut auf, um mehr zu ergänzen.",
    interrupted:
      "Die Aufnahme wurde unterbrochen. Deine bisherigen Worte bleiben erhalten.",
    failed:
      "Die Aufnahme wurde unerwartet beendet. Deine bisherigen Worte bleiben erhalten.",
  },
  structuring: {
    sending: "Text dieses Eintrags wird gesendet",
    useDevice: "Lieber auf dem Gerät ordnen",
    allowance: "KI-Kontingent aufgebraucht – neu ab {{date, day}}",
    trialAllowance:
      "Die Cloud-KI der Testphase ist aufgebraucht, daher wurde der Text auf deinem Gerät geordnet.",
    crisis:
      "Dieser Eintrag wurde auf deinem Gerät geordnet. Nichts wurde gesendet.",
    timeout:
      "Die Cloud-KI brauchte zu lange, daher wurde der Text auf deinem Gerät geordnet.",
    offline:
      "Die Cloud-KI war nicht erreichbar, daher wurde der Text auf deinem Gerät geordnet.",
    refused:
      "Die Cloud-KI war nicht verfügbar, daher wurde der Text auf deinem Gerät geordnet.",
  },
  editor: {
    save: "Speichern und abschließen",
    saveFailed:
      "Noch nicht gespeichert. Deine Worte sind noch da, und die App versucht es weiter. Prüfe, ob auf dem Gerät Speicher frei ist.",
    leaveTitle: "Ohne Speichern verlassen?",
    leaveBody:
      "Deine letzten Änderungen konnten nicht gespeichert werden und gehen verloren, wenn du gehst.",
    leave: "Verlassen",
    needsContent: "Trag zuerst eine Situation oder einen Gedanken ein.",
    stillEmpty: "Noch leer: {{sections}}. Du kannst trotzdem abschließen.",
    stepFilled: "{{section}}, ausgefüllt",
    stepEmpty: "{{section}}, leer",
    remove: "Entfernen: {{item}}",
    removed: "Entfernt: {{item}}",
    undo: "Rückgängig",
    suggested: "Vorschlag: {{value}}",
    discard: "Änderungen verwerfen",
    discardBody: "Der Eintrag wird wieder so, wie er beim Öffnen war.",
    organized: "Aus deinen Worten geordnet. Ändere alles, was nicht passt.",
    erase: "Originaltext löschen",
    eraseBody: "Die sieben Abschnitte bleiben, wie sie sind.",
    safety:
      "Wenn dich jemand verletzt, bedroht oder zu etwas zwingt, ist das kein Denkfehler und nicht deine Schuld. Deine Sicherheit geht vor.",
  },
  situation: {
    question: "Was hätte man von außen gesehen? Wer, wo und wann?",
    oneMoment:
      "Es kann helfen, den einen Moment zu wählen, der am meisten wehtat.",
    soundsLikeThought: "Ein Teil davon klingt nach einem Gedanken.",
    moveSentence: "Satz zu Gedanken verschieben",
    pickSentence: "Tippe auf den Satz, den du verschieben willst.",
  },
  emotions: {
    question: "Was hast du gefühlt, und wie stark?",
    add: "Gefühl hinzufügen",
    own: "Anderes Gefühl, in eigenen Worten",
    before: "{{name}}, vorher",
    after: "{{name}}, nachher",
    soundsLikeThought:
      "Das klingt eher nach einem Gedanken als nach einem Gefühl.",
    move: "Zu Gedanken verschieben",
  },
  thoughts: {
    question: "Was ging dir durch den Kopf?",
    label: "Gedanke {{number}}",
    add: "Gedanken hinzufügen",
    belief: "Wie sehr du Gedanke {{number}} glaubst",
    pickHot: "Welcher tut am meisten weh? Markiere ihn als heißen Gedanken.",
    fearedAnswer:
      "Welche Antwort befürchtest du? Versuch, sie als Gedanken aufzuschreiben.",
    move: "Zu Situation verschieben",
  },
  evidence: {
    forQuestion:
      "Welche Fakten sprechen für den Gedanken? Bleib bei dem, was sich prüfen lässt.",
    againstQuestion: "Welche Fakten passen nicht zu dem Gedanken?",
    label: "{{section}} {{number}}",
    add: "Fakt hinzufügen",
    guess:
      "Das könnte eine Vermutung oder ein Gefühl sein. Was wurde tatsächlich gesagt oder getan?",
    reorder: "Verschieben: {{item}}",
    moveUp: "Nach oben",
    moveDown: "Nach unten",
    anotherQuestion: "Andere Frage",
  },
  questions: {
    mindReading:
      "Was könnte sonst erklären, was die Person gesagt oder getan hat?",
    prediction: "Was ist passiert, als du das zuletzt erwartet hast?",
    absolute: "Fällt dir eine Ausnahme ein?",
    label:
      "Würdest du einen lieben Menschen so nennen? Was würdest du ihm sagen?",
    blame:
      "Musst du das alles allein tragen? Was hat noch eine Rolle gespielt?",
    should: "Wessen Regel ist das, und ist sie fair?",
    overlooked: "Gibt es etwas, das du auslässt, und sei es noch so klein?",
    friend: "Worauf würde dich jemand hinweisen, dem du wichtig bist?",
    later: "Wie könnte das in einem Monat aussehen?",
  },
  balanced: {
    question:
      "Welche Sicht wird beiden Listen gerecht? Versuch, sie mit „und“ zu verbinden.",
    trueQuestion:
      "Etwas kann wahr sein, ohne ein Urteil über dich zu sein. Was ist die Tatsache, und was sagt sie nicht über dich?",
    safetyQuestion:
      "Was würdest du einem lieben Menschen in deiner Lage sagen?",
    nextStepQuestion:
      "Was wäre ein nächster Schritt, oder was würde dir helfen, es anzunehmen?",
    belief: "Wie sehr du den ausgewogenen Gedanken glaubst",
    lowBelief:
      "Schwer zu glauben? Probier eine Fassung, die sich wahrer anfühlt, auch wenn sie weniger rosig ist.",
    pastReframes: "Deine früheren Sichtweisen zu ähnlichen Gedanken",
    reuse: "Übernehmen",
    reused: "Hinzugefügt",
  },
  afterwards: {
    question:
      "Wie stark sind diese Gefühle jetzt? Du kannst sie auch später bewerten.",
    noEmotions:
      "Was du unter „Gefühle“ einträgst, kannst du hier erneut bewerten.",
    add: "Neues Gefühl hinzufügen",
    eased: "Es ist leichter geworden. Auch ein kleiner Schritt zählt.",
    noBetter:
      "Es ist nicht leichter geworden, und das kommt oft vor. Du kannst jetzt abschließen oder später neu bewerten.",
    checkThought: "War das der schmerzhafteste Gedanke?",
    checkBalanced: "Ist der neue Gedanke glaubhaft?",
  },
  detail: {
    edit: "Bearbeiten",
    export: "Exportieren",
    pdf: "PDF",
    text: "Text",
    exportFailed:
      "Die Datei konnte nicht erstellt werden. Bitte versuch es noch einmal.",
    deleteTitle: "Diesen Eintrag löschen?",
    deleteBody:
      "Er wird samt seinen Sichtweisen endgültig von diesem Gerät gelöscht.",
    missing: "Dieser Eintrag wurde gelöscht.",
  },
  reframes: {
    title: "Sichtweisen",
    empty: "Neue Sichtweisen erscheinen, sobald ein Gedanke zweimal vorkommt.",
    count_one: "Kam {{count}}-mal vor",
    count_other: "Kam {{count}}-mal vor",
    none: "Dazu gibt es noch keinen ausgewogenen Gedanken.",
    drop: "Gefühle um {{value}} leichter",
    noDrop: "Gefühle nicht leichter",
    pin: "Anheften",
    unpin: "Lösen",
    hide: "Ausblenden",
    show: "Einblenden",
    hidden: "Ausgeblendet",
    noneHidden: "Keine Gedanken sind ausgeblendet.",
  },
  crisis: {
    title: "Krisenhilfe",
    banner:
      "Das klingt gerade nach sehr viel. Du kannst mit jemandem sprechen.",
    intro:
      "Du musst da nicht allein durch. Diese App kann keine Hilfe rufen und nicht sehen, wie es dir geht, aber ein Mensch kann es.",
    country: "Land",
    otherCountry: "Anderes Land",
    emergency: "Bei akuter Gefahr",
    emergencyNumber: "Notruf",
    ambulance: "Rettungsdienst",
    police: "Polizei",
    helplines: "Jemand zum Reden",
    call: "{{number}} anrufen",
    callFailed:
      "Dieses Gerät konnte den Anruf nicht starten. Bitte wähl die Nummer an einem Telefon.",
    allDay: "Rund um die Uhr",
    checkHours: "Zeiten variieren",
    unknownEmergency:
      "Ruf den örtlichen Notruf an oder geh ins nächste Krankenhaus. In vielen Mobilfunknetzen kommst du mit 112 oder 911 durch.",
    noHelpline:
      "Hier haben wir kein geprüftes Krisentelefon. Sag einem vertrauten Menschen, wie es dir geht, und bitte ihn, bei dir zu bleiben, oder hol dir noch heute ärztliche Hilfe.",
  },
  settings: {
    title: "Einstellungen",
    privacy: "Datenschutz",
    support: "Hilfe",
    language: "Sprache",
    systemLanguage: "Systemsprache",
    disclaimer: "Wichtiger Hinweis",
    deleteAll: "Alle Daten löschen",
    deleteAllTitle: "Alle Daten löschen?",
    deleteAllBody:
      "Alle Einträge, Sichtweisen und Einstellungen auf diesem Gerät werden endgültig gelöscht. Backup-Dateien an anderen Orten bleiben. Ein Abo wird nicht gekündigt, und die Testphase beginnt nicht neu.",
  },
  cloud: {
    title: "Cloud-KI",
    summary:
      "Ordnet eine neue Reflexion mit einem Sprachmodell statt auf diesem Gerät.",
    unavailable: "Cloud-KI ist in dieser Version nicht verfügbar.",
    consentTitle: "Cloud-KI einschalten?",
    consentSent:
      "Bei jedem neuen Eintrag wird der Text dieser einen Reflexion an unseren Server gesendet, dazu seine Sprache, eine zufällige Installationsnummer und, wenn du ein Abo hast, der Kaufbeleg des Stores. Dieser Beleg kann das Land deines Stores und die Zeitpunkte deiner Käufe zeigen.",
    consentKept:
      "Der Server gibt nur Text und Sprache an ein Sprachmodell weiter. Er zählt die Nutzung und behält keine Kopie des Textes. Der Text wird nie zum Training verwendet.",
    consentNever:
      "Audio und deine anderen Einträge werden nie gesendet. Du kannst das jederzeit ausschalten.",
    accept: "Einschalten",
  },
  lock: {
    title: "App-Sperre",
    summary: "Fragt nach Gesicht, Fingerabdruck oder Gerätecode.",
    noPasscode:
      "Richte auf diesem Gerät einen Code ein, um die Sperre zu nutzen.",
    unsupported: "Im Browser nicht verfügbar.",
    locked: "Dein Tagebuch ist gesperrt",
    unlock: "Entsperren",
  },
  premium: {
    title: "Premium",
    subscription: "Abo",
    active: "Premium ist aktiv",
    unlimited: "Unbegrenzt viele Einträge",
    allowance_one:
      "{{count}} Eintrag im Monat von der Cloud-KI geordnet, wenn du sie einschaltest",
    allowance_other:
      "{{count}} Einträge im Monat von der Cloud-KI geordnet, wenn du sie einschaltest",
    alwaysFree:
      "Deine Einträge zu lesen, zu bearbeiten, zu exportieren, zu sichern und zu löschen, ist immer kostenlos.",
    price: "{{price}} im Monat",
    terms:
      "Verlängert sich monatlich, bis du kündigst. Kündige in deinen Abos im App Store oder bei Google Play, mindestens einen Tag vor der Verlängerung.",
    test: "Das ist ein Testkauf. Im Browser gibt es keine Store-Abrechnung, und nichts wird berechnet.",
    subscribe: "Abonnieren",
    restore: "Wiederherstellen",
    pending:
      "Dein Kauf wartet auf Freigabe. Premium beginnt, sobald der Store ihn bestätigt.",
    notFound: "Der Store hat kein aktives Abo für dieses Konto.",
    unreachable:
      "Der Store war nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.",
  },
  backup: {
    title: "Backup",
    warning:
      "Wenn du dieses Gerät verlierst oder wechselst, ist ohne Backup auch dein Tagebuch weg.",
    open: "Tagebuch sichern",
    last: "Letzte Backup-Datei vom {{date, day}}",
    never: "Noch kein Backup",
    code: "Backup-Code",
    codeIntro:
      "Eine Backup-Datei lässt sich nur mit diesem Code öffnen. Bewahre ihn außerhalb dieses Geräts auf, etwa auf Papier. Niemand kann ihn für dich wiederherstellen.",
    codeKept: "Ich habe ihn woanders notiert",
    confirmIntro: "Gib den Code so ein, wie du ihn notiert hast.",
    mismatch:
      "Das ist nicht derselbe Code. Prüfe ihn und versuch es noch einmal.",
    showCode: "Backup-Code anzeigen",
    replaceCode: "Backup-Code ersetzen",
    replaceBody:
      "Neue Backups nutzen einen neuen Code. Ältere Dateien brauchen weiterhin den alten.",
    create: "Backup-Datei erstellen",
    progress: "Wird erstellt: {{percent}} %",
    tooLarge:
      "Dieses Tagebuch überschreitet die Grenze von {{megabytes}} MB für eine Backup-Datei.",
    created: "Bewahre die Datei außerhalb dieses Geräts auf.",
    failed:
      "Die Backup-Datei konnte nicht erstellt werden. Prüfe, ob auf dem Gerät Speicher frei ist.",
  },
  restore: {
    title: "Tagebuch aus Backup laden",
    intro:
      "Die Einträge aus der Datei kommen zu diesem Tagebuch hinzu. Gibt es einen Eintrag in beiden, bleibt der neuere.",
    choose: "Backup-Datei wählen",
    chosen: "Datei gewählt. Gib ihren Backup-Code ein.",
    start: "Einträge wiederherstellen",
    unreadable:
      "Die Datei konnte nicht gelesen werden. Speichere sie auf diesem Gerät und versuch es noch einmal.",
    progress: "Wird geladen: {{percent}} %",
    done_one: "{{count}} Eintrag wiederhergestellt.",
    done_other: "{{count}} Einträge wiederhergestellt.",
    wrongCode: "Dieser Code öffnet die Datei nicht. Nichts wurde geändert.",
    damaged:
      "Diese Datei ist unvollständig oder beschädigt. Versuch es mit einer anderen Kopie. Nichts wurde geändert.",
    notABackup:
      "Das ist kein Backup von CBT Journaling. Nichts wurde geändert.",
    newerVersion:
      "Dieses Backup stammt aus einer neueren Version der App. Aktualisiere zuerst die App. Nichts wurde geändert.",
    tooLarge:
      "Diese Datei überschreitet die Grenze von {{megabytes}} MB. Nichts wurde geändert.",
  },
  privacy: {
    title: "Wo deine Worte sind",
    entriesTitle: "Deine Einträge",
    entries:
      "Sie liegen verschlüsselt auf diesem Handy und kommen nicht in iCloud- oder Android-Backups. Es gibt kein Konto und kein Tracking.",
    entriesInBrowser:
      "Sie liegen im Speicher dieses Browsers auf diesem Gerät, ohne Verschlüsselung und ohne App-Sperre. Wenn du die Daten dieser Website löschst, sind sie weg. Es gibt kein Konto und kein Tracking.",
    voiceTitle: "Deine Stimme",
    voice:
      "Sie wird auf diesem Gerät in Text umgewandelt oder gar nicht, und keine Aufnahme wird gespeichert. Auf deine Tastatur und deren Diktierfunktion hat diese App keinen Einfluss.",
    cloud:
      "Sie ist aus, solange du sie nicht einschaltest. Dann wird der Text jeder neuen Reflexion einmal gesendet, und keine Kopie wird behalten.",
    filesTitle: "Dateien, die du teilst",
    files:
      "Exporte sind nicht verschlüsselt. Backups schon, mit deinem Backup-Code. Beide gehen nur dorthin, wohin du sie sendest.",
  },
} satisfies Translation["strings"];
