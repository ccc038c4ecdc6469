import type { Translation } from "../translations";

export { it as dateLocale } from "date-fns/locale/it";

export const strings = {
  sections: {
    situation: "Situazione",
    emotions: "Emozioni",
    thoughts: "Pensieri",
    evidenceFor: "Prove a favore",
    evidenceAgainst: "Prove contrarie",
    balancedThought: "Pensiero equilibrato",
    feelingsAfterwards: "Emozioni dopo",
  },
  record: {
    title: "Scheda dei pensieri",
    date: "{{date, day}} · {{date, time}}",
    empty: "Non compilato",
    hotThought: "Pensiero caldo",
    belief: "Convinzione",
    beliefOf: "Convinzione: {{value}}/100",
    before: "Prima",
    after: "Dopo",
    notRated: "Non valutata",
    newFeeling: "Nuova emozione",
    nextStep: "Un prossimo passo",
    thoughtIsTrue: "Questo pensiero è vero",
    originalWords: "Testo originale",
    notTherapy:
      "CBT Journaling è uno strumento di auto-aiuto. Non è una terapia, un parere medico né un servizio di emergenza.",
  },
  common: {
    back: "Indietro",
    cancel: "Annulla",
    close: "Chiudi",
    continue: "Continua",
    delete: "Elimina",
    loading: "Caricamento",
    retry: "Riprova",
    readFailed:
      "Non è stato possibile leggere il diario. Non è stato eliminato nulla.",
    changeFailed: "Non ha funzionato e non è cambiato nulla. Riprova.",
    crashed:
      "Qualcosa è andato storto in questa schermata. Ciò che hai scritto è al sicuro.",
  },
  startup: {
    title: "Impossibile aprire il diario",
    elsewhere:
      "Il diario è aperto in un’altra scheda. Chiudila per continuare qui.",
    keyUnreadable:
      "Non è stato possibile leggere la chiave del diario. Non è stato eliminato nulla. Sblocca o riavvia il telefono, poi riprova.",
    damaged:
      "Il file del diario sembra danneggiato. Non è stato eliminato nulla.",
    newerVersion:
      "Questo diario è stato salvato con una versione più recente dell’app. Aggiornala per aprirlo.",
    diskFull:
      "Lo spazio sul dispositivo è esaurito. Liberane un po’, poi riprova.",
    cipherMissing:
      "Questa versione dell’app non può cifrare il diario, che quindi resta chiuso. Aggiorna l’app.",
    unknown: "Non è stato eliminato nulla. Riprova o riavvia l’app.",
    startFresh: "Inizia un nuovo diario",
    discardTitle: "Eliminare il diario illeggibile?",
    discardBody:
      "Le sue voci andranno perse per sempre, a meno che tu non abbia un backup.",
  },
  onboarding: {
    step: "Passo {{step}} di {{total}}",
    next: "Avanti",
    accept: "Ho capito",
    methodTitle: "Fai chiarezza in un momento difficile",
    methodBody:
      "Racconta o scrivi cosa è successo. L’app lo riordina per te, poi ti guida in sette brevi passi.",
    privacyTitle: "Le tue parole restano con te",
    privacyBody:
      "Ciò che dici e ciò che scrivi resta su questo dispositivo. Nessun account, nessun tracciamento. L’IA nel cloud è spenta finché non la attivi tu.",
    noticeTitle: "Auto-aiuto, non terapia",
    noticeBody:
      "È uno strumento da usare in autonomia, basato su tecniche cognitivo-comportamentali. Non è una terapia, un parere medico, assistenza professionale né un servizio di emergenza. Se sei in pericolo o in crisi, chiama il numero di emergenza o una linea di ascolto.",
  },
  journal: {
    title: "Diario",
    newEntry: "Nuova voce",
    search: "Cerca",
    clearSearch: "Cancella ricerca",
    emptyTitle: "Ancora nessuna voce",
    emptyBody: "Quando qualcosa ti pesa, comincia da qui. Basta una frase.",
    noMatches: "Nessuna voce trovata. Prova con meno parole.",
    draft: "Bozza",
    complete: "Completa",
    trial_one: "Prova: ne resta {{count}} su {{total}}",
    trial_many: "Prova: ne restano {{count}} su {{total}}",
    trial_other: "Prova: ne restano {{count}} su {{total}}",
    allowance: "IA: {{used}} su {{total}} usi nel mese",
  },
  capture: {
    prompt:
      "Cosa è successo, cosa hai provato e cosa ti è passato per la mente?",
    reflection: "La tua riflessione",
    writeInstead: "Preferisco scrivere",
    speakInstead: "Preferisco parlare",
    blank: "Parti da una scheda vuota",
    needsWords: "Aggiungi qualche parola, oppure parti da una scheda vuota.",
    length: "{{length, number}} di {{limit, number}} caratteri",
    tooLong_one:
      "Il testo supera di {{count, number}} carattere il limite di {{limit, number}}. Non è stato tagliato nulla. Accorcialo per continuare.",
    tooLong_many:
      "Il testo supera di {{count, number}} di caratteri il limite di {{limit, number}}. Non è stato tagliato nulla. Accorcialo per continuare.",
    tooLong_other:
      "Il testo supera di {{count, number}} caratteri il limite di {{limit, number}}. Non è stato tagliato nulla. Accorcialo per continuare.",
  },
  voice: {
    start: "Avvia registrazione",
    stop: "Ferma registrazione",
    idle: "Tocca per parlare. La tua voce resta su questo dispositivo.",
    listening: "In ascolto…",
    endingSoon: "La registrazione si ferma a 5 minuti.",
    language: "Lingua parlata",
    download: "Scarica la lingua",
    downloadStarted:
      "Il telefono sta scaricando la lingua. Intanto puoi scrivere.",
    openSettings: "Apri Impostazioni",
    permissionDenied:
      "Il microfono è disattivato per questa app. Consentilo nelle Impostazioni, oppure scrivi.",
    downloadable:
      "Perché la tua voce resti su questo dispositivo, va prima scaricata questa lingua. Per ora puoi scrivere.",
    languageUnavailable:
      "Questo dispositivo non può trascrivere quella lingua in privato, ma puoi scrivere.",
    deviceUnsupported:
      "Questo telefono non può trascrivere in privato, ma puoi scrivere.",
    browserUnsupported:
      "Questo browser non può trascrivere in privato, ma puoi scrivere.",
    timeLimit:
      "La registrazione si è fermata a 5 minuti. Registra di nuovo per aggiungere altro.",
    interrupted:
      "La registrazione è stata interrotta. Ciò che hai detto è al sicuro.",
    failed:
      "La registrazione si è fermata all’improvviso. Ciò che hai detto è al sicuro.",
  },
  structuring: {
    sending: "Invio del testo di questa voce",
    useDevice: "Riordina sul dispositivo",
    allowance: "Limite IA raggiunto. Data di rinnovo: {{date, day}}",
    trialAllowance:
      "L’IA nel cloud della prova è esaurita, quindi il testo è stato riordinato sul dispositivo.",
    crisis:
      "Questa voce è stata riordinata sul dispositivo. Non è stato inviato nulla.",
    timeout:
      "L’IA nel cloud ci ha messo troppo, quindi il testo è stato riordinato sul dispositivo.",
    offline:
      "L’IA nel cloud non era raggiungibile, quindi il testo è stato riordinato sul dispositivo.",
    refused:
      "L’IA nel cloud non era disponibile, quindi il testo è stato riordinato sul dispositivo.",
  },
  editor: {
    save: "Salva e completa",
    saveFailed:
      "Non ancora salvato. Le tue parole sono ancora qui e l’app continua a provare. Controlla che ci sia spazio libero sul dispositivo.",
    leaveTitle: "Uscire senza salvare?",
    leaveBody:
      "Le ultime modifiche non sono state salvate e andranno perse se esci.",
    leave: "Esci",
    needsContent: "Aggiungi prima una situazione o un pensiero.",
    stillEmpty: "Ancora da compilare: {{sections}}. Puoi concludere comunque.",
    stepFilled: "{{section}}, sezione compilata",
    stepEmpty: "{{section}}, sezione vuota",
    remove: "Rimuovi: {{item}}",
    removed: "Hai rimosso: {{item}}",
    undo: "Annulla",
    suggested: "Suggerimento: {{value}}",
    discard: "Scarta le modifiche",
    discardBody: "La voce torna com’era quando l’hai aperta.",
    organized:
      "Riordinato a partire dalle tue parole. Cambia ciò che non ti torna.",
    erase: "Cancella il testo originale",
    eraseBody: "Le sette sezioni restano come sono.",
    safety:
      "Se qualcuno ti fa del male, ti minaccia o ti costringe, non è un errore di pensiero e non è colpa tua. La tua sicurezza viene prima di tutto.",
  },
  situation: {
    question: "Cosa avrebbe visto qualcuno da fuori? Chi, dove e quando?",
    oneMoment: "Può aiutare scegliere il momento che ha fatto più male.",
    soundsLikeThought: "Una parte sembra un pensiero.",
    moveSentence: "Sposta una frase in Pensieri",
    pickSentence: "Tocca la frase da spostare.",
  },
  emotions: {
    question: "Cosa hai provato, e con che intensità?",
    add: "Aggiungi un’emozione",
    own: "Un’altra emozione, a parole tue",
    before: "{{name}}, prima",
    after: "{{name}}, dopo",
    soundsLikeThought: "Sembra più un pensiero che un’emozione.",
    move: "Sposta in Pensieri",
  },
  thoughts: {
    question: "Cosa ti è passato per la mente?",
    label: "Pensiero {{number}}",
    add: "Aggiungi un pensiero",
    belief: "Quanto credi al pensiero {{number}}",
    pickHot: "Quale fa più male? Segnalo come pensiero caldo.",
    fearedAnswer: "Quale risposta temi? Prova a scriverla come pensiero.",
    move: "Sposta in Situazione",
  },
  evidence: {
    forQuestion:
      "Quali fatti sostengono il pensiero? Limitati a ciò che si può verificare.",
    againstQuestion: "Quali fatti non tornano con il pensiero?",
    label: "{{section}} {{number}}",
    add: "Aggiungi un fatto",
    guess:
      "Potrebbe essere una supposizione o un’emozione. Cosa è stato detto o fatto davvero?",
    reorder: "Riordina: {{item}}",
    moveUp: "Sposta su",
    moveDown: "Sposta giù",
    anotherQuestion: "Un’altra domanda",
  },
  questions: {
    mindReading:
      "Cos’altro potrebbe spiegare ciò che quella persona ha detto o fatto?",
    prediction: "Cosa è successo l’ultima volta che te lo aspettavi?",
    absolute: "Ti viene in mente un’eccezione?",
    label: "Chiameresti così una persona cara? Cosa le diresti?",
    blame: "Questo peso è tutto tuo? Cos’altro ha contribuito?",
    should: "Di chi è questa regola? È giusta?",
    overlooked: "C’è qualcosa, anche di piccolo, che stai tralasciando?",
    friend: "Cosa ti farebbe notare chi ti vuole bene?",
    later: "Come potresti vederla tra un mese?",
  },
  balanced: {
    question:
      "Qual è una visione equa dei due elenchi? Prova a unirli con una «e».",
    trueQuestion:
      "Un fatto può essere vero senza essere un verdetto su di te. Qual è il fatto, e cosa non dice di te?",
    safetyQuestion: "Cosa diresti a una persona cara al tuo posto?",
    nextStepQuestion:
      "Quale può essere un prossimo passo, o cosa ti aiuterebbe ad accettarlo?",
    belief: "Quanto credi al pensiero equilibrato",
    lowBelief:
      "Difficile crederci? Prova una versione che senti più vera, anche se meno ottimista.",
    pastReframes: "Le tue riletture di pensieri simili",
    reuse: "Usa questa",
    reused: "Aggiunta",
  },
  afterwards: {
    question:
      "Quanto sono intense ora quelle emozioni? Puoi anche valutarle più tardi.",
    noEmotions:
      "Ciò che aggiungi in Emozioni compare qui, per valutarlo di nuovo.",
    add: "Aggiungi nuova emozione",
    eased: "Va un po’ meglio. Anche un piccolo cambiamento conta.",
    noBetter:
      "Non va ancora meglio, e capita spesso. Puoi concludere ora o rivalutare più tardi.",
    checkThought: "Era questo il pensiero più doloroso?",
    checkBalanced: "Il nuovo pensiero è credibile?",
  },
  detail: {
    edit: "Modifica",
    export: "Esporta",
    pdf: "PDF",
    text: "Testo",
    exportFailed: "Non è stato possibile creare il file. Riprova.",
    deleteTitle: "Eliminare questa voce?",
    deleteBody:
      "Sparirà per sempre da questo dispositivo, insieme alle sue riletture.",
    missing: "Questa voce è stata eliminata.",
  },
  reframes: {
    title: "Riletture",
    empty: "Le riletture compaiono quando un pensiero si presenta due volte.",
    count_one: "Comparso {{count}} volta",
    count_many: "Comparso {{count}} di volte",
    count_other: "Comparso {{count}} volte",
    none: "Non ha ancora un pensiero equilibrato.",
    drop: "Emozioni calate di {{value}}",
    noDrop: "Le emozioni non sono calate",
    pin: "Fissa",
    unpin: "Non fissare",
    hide: "Nascondi",
    show: "Mostra di nuovo",
    hidden: "Pensieri nascosti",
    noneHidden: "Nessun pensiero nascosto.",
  },
  crisis: {
    title: "Aiuto immediato",
    banner: "Sembra un momento molto pesante. Puoi parlarne con qualcuno.",
    intro:
      "Non devi affrontare tutto questo senza aiuto. Questa app non può chiamare i soccorsi né vedere come stai, ma una persona sì.",
    country: "Paese",
    otherCountry: "Un altro paese",
    emergency: "In pericolo immediato",
    emergencyNumber: "Numero di emergenza",
    ambulance: "Ambulanza",
    police: "Polizia",
    helplines: "Qualcuno con cui parlare",
    call: "Chiama {{number}}",
    callFailed:
      "Questo dispositivo non è riuscito ad avviare la chiamata. Componi il numero da un telefono.",
    allDay: "Attivo 24 ore su 24",
    checkHours: "Gli orari variano",
    unknownEmergency:
      "Chiama il numero di emergenza locale o vai all’ospedale più vicino. Su molte reti mobili funzionano il 112 o il 911.",
    noHelpline:
      "Qui non abbiamo una linea di ascolto verificata. Di’ come ti senti a una persona fidata e chiedile di restare con te, oppure contatta oggi stesso un medico.",
  },
  settings: {
    title: "Impostazioni",
    privacy: "Privacy",
    support: "Aiuto",
    language: "Lingua",
    systemLanguage: "Lingua di sistema",
    disclaimer: "Avvertenze",
    deleteAll: "Elimina tutti i dati",
    deleteAllTitle: "Eliminare tutti i dati?",
    deleteAllBody:
      "Tutte le voci, le riletture e le impostazioni su questo dispositivo spariranno per sempre. I backup conservati altrove restano. L’abbonamento non viene disdetto e la prova non ricomincia.",
  },
  cloud: {
    title: "IA nel cloud",
    summary:
      "Riordina ogni nuova riflessione con un modello linguistico, anziché su questo dispositivo.",
    unavailable: "L’IA nel cloud non è disponibile in questa versione.",
    consentTitle: "Attivare l’IA nel cloud?",
    consentSent:
      "Per ogni nuova voce, il testo di quella sola riflessione viene inviato al nostro server, con la sua lingua, un numero di installazione casuale e, se ti abboni, la prova d’acquisto dello store. Questa può indicare il paese del tuo store e le date dei tuoi acquisti.",
    consentKept:
      "Il server passa a un modello linguistico solo il testo e la lingua. Conserva un conteggio degli usi e nessuna copia del testo, che non viene mai usato per l’addestramento.",
    consentNever:
      "L’audio e le altre voci del diario non vengono mai inviati. Puoi disattivarla quando vuoi.",
    accept: "Attiva",
  },
  lock: {
    title: "Blocco app",
    summary: "Richiede il volto, l’impronta o il codice del dispositivo.",
    noPasscode: "Imposta un codice su questo dispositivo per usare il blocco.",
    unsupported: "Non disponibile nel browser.",
    locked: "Il tuo diario è bloccato",
    unlock: "Sblocca",
  },
  premium: {
    title: "Premium",
    subscription: "Abbonamento",
    active: "Premium è attivo",
    unlimited: "Voci illimitate",
    allowance_one: "{{count}} uso al mese dell’IA nel cloud, se la attivi",
    allowance_many: "{{count}} di usi al mese dell’IA nel cloud, se la attivi",
    allowance_other: "{{count}} usi al mese dell’IA nel cloud, se la attivi",
    alwaysFree:
      "Leggere, modificare, esportare ed eliminare le voci e farne il backup è sempre gratis.",
    price: "{{price}} al mese",
    terms:
      "Si rinnova ogni mese fino alla disdetta. Disdici dagli abbonamenti di App Store o Google Play, almeno un giorno prima del rinnovo.",
    test: "Questo è un acquisto di prova. Nel browser non ci sono pagamenti tramite store e non viene addebitato nulla.",
    subscribe: "Abbonati",
    restore: "Ripristina",
    pending:
      "L’acquisto è in attesa di approvazione. Premium parte appena lo store lo conferma.",
    notFound:
      "Nello store non risulta un abbonamento attivo per questo account.",
    unreachable:
      "Lo store non è raggiungibile. Controlla la connessione e riprova.",
  },
  backup: {
    title: "Backup",
    warning:
      "Se perdi o cambi questo dispositivo perdi anche il diario, a meno che tu non abbia un backup.",
    open: "Fai il backup del diario",
    last: "Ultimo backup: {{date, day}}",
    never: "Ancora nessun backup",
    code: "Codice di recupero",
    codeIntro:
      "Un backup si apre solo con questo codice. Conservalo fuori da questo dispositivo, per esempio su carta. Nessuno può recuperarlo per te.",
    codeKept: "L’ho conservato altrove",
    confirmIntro: "Inserisci il codice come l’hai conservato.",
    mismatch: "Il codice non corrisponde. Controllalo e riprova.",
    showCode: "Mostra codice di recupero",
    replaceCode: "Sostituisci il codice",
    replaceBody:
      "I nuovi backup useranno un nuovo codice. Per quelli precedenti servirà ancora il vecchio.",
    create: "Crea file di backup",
    progress: "Creazione: {{percent}}%",
    tooLarge:
      "Questo diario supera il limite di {{megabytes}} MB per un file di backup.",
    created: "Conserva il file fuori da questo dispositivo.",
    failed:
      "Non è stato possibile creare il backup. Controlla che ci sia spazio libero sul dispositivo.",
  },
  restore: {
    title: "Ripristina backup",
    intro:
      "Le voci del file vengono aggiunte a questo diario. Se una voce è in entrambi, resta la più recente.",
    choose: "Scegli il file",
    chosen: "File scelto. Inserisci il suo codice di recupero.",
    start: "Ripristina le voci",
    unreadable:
      "Non è stato possibile leggere il file. Salvalo su questo dispositivo e riprova.",
    progress: "Ripristino: {{percent}}%",
    done_one: "{{count}} voce ripristinata.",
    done_many: "{{count}} di voci ripristinate.",
    done_other: "{{count}} voci ripristinate.",
    wrongCode: "Quel codice non apre questo file. Non è cambiato nulla.",
    damaged:
      "Questo file è incompleto o danneggiato. Prova con un’altra copia. Non è cambiato nulla.",
    notABackup:
      "Questo non è un backup di CBT Journaling. Non è cambiato nulla.",
    newerVersion:
      "Questo backup viene da una versione più recente dell’app. Prima aggiornala. Non è cambiato nulla.",
    tooLarge:
      "Questo file supera il limite di {{megabytes}} MB. Non è cambiato nulla.",
  },
  privacy: {
    title: "Le tue parole",
    entriesTitle: "Il tuo diario",
    entries:
      "È cifrato su questo telefono ed escluso dai backup di iCloud e Android. Nessun account, nessun tracciamento.",
    entriesInBrowser:
      "È nella memoria di questo browser, su questo dispositivo, senza cifratura né blocco. Se cancelli i dati del sito, viene eliminato. Nessun account, nessun tracciamento.",
    voiceTitle: "La tua voce",
    voice:
      "Viene trascritta su questo dispositivo o non viene trascritta affatto, e nessuna registrazione viene conservata. La tastiera e la sua dettatura sono fuori dal controllo di questa app.",
    cloud:
      "È spenta finché non la attivi tu. In quel caso il testo di ogni nuova riflessione viene inviato una volta, e non ne resta alcuna copia.",
    filesTitle: "I file che condividi",
    files:
      "Le esportazioni non sono cifrate. I backup sì, con il tuo codice di recupero. Entrambi vanno solo dove li mandi tu.",
  },
} satisfies Translation["strings"];
