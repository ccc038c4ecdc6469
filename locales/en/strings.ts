export { enUS as dateLocale } from "date-fns/locale/en-US";

export const strings = {
  sections: {
    situation: "Situation",
    emotions: "Emotions",
    thoughts: "Thoughts",
    evidenceFor: "Evidence for",
    evidenceAgainst: "Evidence against",
    balancedThought: "Balanced thought",
    feelingsAfterwards: "Feelings afterwards",
  },

  record: {
    title: "Thought record",
    date: "{{date, day}} · {{date, time}}",
    empty: "Not filled in",
    hotThought: "Hot thought",
    belief: "Belief",
    beliefOf: "Belief: {{value}}/100",
    before: "Before",
    after: "After",
    notRated: "Not rated",
    newFeeling: "New feeling",
    nextStep: "One next step",
    thoughtIsTrue: "This thought is true",
    originalWords: "Original words",
    notTherapy:
      "CBT Journaling is a self-help tool. It is not therapy, medical advice or a crisis service.",
  },
  common: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    continue: "Continue",
    delete: "Delete",
    loading: "Loading",
    retry: "Retry",
    readFailed: "Your journal could not be read. Nothing has been deleted.",
    changeFailed:
      "That did not work, and nothing was changed. Please try again.",
    crashed: "Something went wrong on this screen. Your writing is kept.",
  },
  startup: {
    title: "Your journal could not be opened",
    elsewhere:
      "Your journal is open in another tab. Close that tab to continue here.",
    keyUnreadable:
      "The key to your journal could not be read. Nothing has been deleted. Unlock or restart your phone, then retry.",
    damaged: "The journal file seems to be damaged. Nothing has been deleted.",
    newerVersion:
      "This journal was saved by a newer version of the app. Update the app to open it.",
    diskFull: "This device is out of space. Free some, then retry.",
    cipherMissing:
      "This build of the app cannot encrypt your journal, so it stays closed. Update the app.",
    unknown: "Nothing has been deleted. Retry, or restart the app.",
    startFresh: "Start a new journal",
    discardTitle: "Delete the unreadable journal?",
    discardBody:
      "Its entries will be gone for good, unless you have a backup file.",
  },
  onboarding: {
    step: "Step {{step}} of {{total}}",
    next: "Next",
    accept: "I understand",
    methodTitle: "Untangle a hard moment",
    methodBody:
      "Say or type what happened. The app sorts it for you, then guides you through seven short steps.",
    privacyTitle: "Your words stay with you",
    privacyBody:
      "Your voice and your entries stay on this device. There is no account and no tracking. Cloud AI is off unless you turn it on.",
    noticeTitle: "Self-help, not therapy",
    noticeBody:
      "This is a self-guided tool that uses CBT techniques. It is not therapy, medical advice, professional care or a crisis service. If you are in danger or in crisis, call your emergency number or a helpline.",
  },
  journal: {
    title: "Journal",
    newEntry: "New entry",
    search: "Search",
    clearSearch: "Clear search",
    emptyTitle: "No entries yet",
    emptyBody:
      "When something weighs on you, start here. A sentence is enough.",
    noMatches: "No entries match. Try fewer words.",
    draft: "Draft",
    complete: "Complete",
    trial_one: "Trial: {{count}} of {{total}} left",
    trial_other: "Trial: {{count}} of {{total}} left",
    allowance: "AI: {{used}} of {{total}} this month",
  },
  capture: {
    prompt: "What happened, how did it feel, and what went through your mind?",
    reflection: "Your reflection",
    writeInstead: "Write instead",
    speakInstead: "Speak instead",
    blank: "Start from a blank record",
    needsWords: "Add a few words first, or start from a blank record.",
    length: "{{length, number}} of {{limit, number}} characters",
    tooLong_one:
      "This is {{count, number}} character over the limit of {{limit, number}}. Nothing was cut. Shorten it to continue.",
    tooLong_other:
      "This is {{count, number}} characters over the limit of {{limit, number}}. Nothing was cut. Shorten it to continue.",
  },
  voice: {
    start: "Start recording",
    stop: "Stop recording",
    idle: "Tap to speak. Your voice stays on this device.",
    listening: "Listening…",
    endingSoon: "Recording stops at 5 minutes.",
    language: "Speaking language",
    download: "Download language",
    downloadStarted:
      "Your phone is getting the language. You can type in the meantime.",
    openSettings: "Open Settings",
    permissionDenied:
      "The microphone is off for this app. Allow it in Settings, or type instead.",
    downloadable:
      "To keep your voice on this device, this language has to be downloaded first. You can type for now.",
    languageUnavailable:
      "This device cannot transcribe that language privately, so please type instead.",
    deviceUnsupported:
      "This phone cannot transcribe privately, so please type instead.",
    browserUnsupported:
      "This browser cannot transcribe privately, so please type instead.",
    timeLimit: "Recording stopped at 5 minutes. Record again to add more.",
    interrupted: "Recording was interrupted. Your words so far are kept.",
    failed: "Recording stopped unexpectedly. Your words so far are kept.",
  },
  structuring: {
    sending: "Sending this entry's text",
    useDevice: "Organize on this device instead",
    allowance: "AI allowance reached — resets on {{date, day}}",
    trialAllowance:
      "The trial's Cloud AI is used up, so this was organized on your device.",
    crisis: "This entry was organized on your device. Nothing was sent.",
    timeout: "Cloud AI took too long, so this was organized on your device.",
    offline:
      "Cloud AI could not be reached, so this was organized on your device.",
    refused:
      "Cloud AI was not available, so this was organized on your device.",
  },
  editor: {
    save: "Save and mark complete",
    saveFailed:
      "Not saved yet. Your words are still here and the app keeps trying. Check that this device has free space.",
    leaveTitle: "Leave without saving?",
    leaveBody:
      "Your latest changes could not be saved, and will be lost if you leave.",
    leave: "Leave",
    needsContent: "Add a situation or a thought first.",
    stillEmpty: "Still empty: {{sections}}. You can finish anyway.",
    stepFilled: "{{section}}, filled in",
    stepEmpty: "{{section}}, empty",
    remove: "Remove: {{item}}",
    removed: "Removed: {{item}}",
    undo: "Undo",
    suggested: "Suggested: {{value}}",
    discard: "Discard changes",
    discardBody: "The entry goes back to how it was when you opened it.",
    organized: "Sorted from your words. Change anything that is not right.",
    erase: "Erase original words",
    eraseBody: "The seven sections stay as they are.",
    safety:
      "If someone is hurting, threatening or forcing you, that is not a thinking error and not your fault. Your safety comes first.",
  },
  situation: {
    question: "What would an onlooker have seen? Who, where and when?",
    oneMoment: "It can help to pick the one moment that hurt most.",
    soundsLikeThought: "Part of this sounds like a thought.",
    moveSentence: "Move a sentence to Thoughts",
    pickSentence: "Tap the sentence to move.",
  },
  emotions: {
    question: "What did you feel, and how strongly?",
    add: "Add a feeling",
    own: "Another feeling, in your own word",
    before: "{{name}}, before",
    after: "{{name}}, after",
    soundsLikeThought: "This sounds more like a thought than a feeling.",
    move: "Move to Thoughts",
  },
  thoughts: {
    question: "What went through your mind?",
    label: "Thought {{number}}",
    add: "Add a thought",
    belief: "Belief in thought {{number}}",
    pickHot: "Which one hurts most? Mark it as the hot thought.",
    fearedAnswer: "What answer do you fear? Try writing that as the thought.",
    move: "Move to Situation",
  },
  evidence: {
    forQuestion:
      "Which facts support the thought? Keep to what could be checked.",
    againstQuestion: "Which facts do not fit the thought?",
    label: "{{section}} {{number}}",
    add: "Add a fact",
    guess: "This may be a guess or a feeling. What was actually said or done?",
    reorder: "Reorder: {{item}}",
    moveUp: "Move up",
    moveDown: "Move down",
    anotherQuestion: "Another question",
  },
  questions: {
    mindReading: "What else could explain what they said or did?",
    prediction: "What happened the last time you expected this?",
    absolute: "Can you think of one exception?",
    label: "Would you call a friend that? What would you tell them?",
    blame: "Is all of this yours to carry? What else played a part?",
    should: "Whose rule is this, and is it a fair one?",
    overlooked: "Is there anything, however small, that you are leaving out?",
    friend: "What would someone who cares about you point out?",
    later: "How might this look a month from now?",
  },
  balanced: {
    question: "What is a fair view of both lists? Try joining them with “and”.",
    trueQuestion:
      "A fact can be true without being a verdict on you. What is the fact, and what does it not say about you?",
    safetyQuestion: "What would you say to a friend in your place?",
    nextStepQuestion:
      "What is one next step, or what would help you accept it?",
    belief: "Belief in the balanced thought",
    lowBelief:
      "Hard to believe? Try a version that feels truer, even if it is less bright.",
    pastReframes: "Your past reframes for similar thoughts",
    reuse: "Use this",
    reused: "Added",
  },
  afterwards: {
    question:
      "How strong are those feelings now? You can also rate them later.",
    noEmotions:
      "Feelings that you add under Emotions appear here, to rate again.",
    add: "Add a new feeling",
    eased: "It has eased. Even a small shift counts.",
    noBetter:
      "It has not eased, and that is common. You can finish now, or rate again later.",
    checkThought: "Was this the most painful thought?",
    checkBalanced: "Is the new thought believable?",
  },
  detail: {
    edit: "Edit",
    export: "Export",
    pdf: "PDF",
    text: "Text",
    exportFailed: "The file could not be made. Please try again.",
    deleteTitle: "Delete this entry?",
    deleteBody: "It will be gone from this device for good, with its reframes.",
    missing: "This entry has been deleted.",
  },
  reframes: {
    title: "Reframes",
    empty: "Reframes appear once a thought comes up twice.",
    count_one: "Came up {{count}} time",
    count_other: "Came up {{count}} times",
    none: "No balanced thought for this one yet.",
    drop: "Feelings eased by {{value}}",
    noDrop: "Feelings did not ease",
    pin: "Pin",
    unpin: "Unpin",
    hide: "Hide",
    show: "Show again",
    hidden: "Hidden thoughts",
    noneHidden: "No thoughts are hidden.",
  },
  crisis: {
    title: "Crisis help",
    banner: "It sounds like a lot right now. You can talk to someone.",
    intro:
      "You do not have to face this alone. This app cannot call for help or see how you are, but a person can.",
    country: "Country",
    otherCountry: "Another country",
    emergency: "In immediate danger",
    emergencyNumber: "Emergency number",
    ambulance: "Ambulance",
    police: "Police",
    helplines: "Someone to talk to",
    call: "Call {{number}}",
    callFailed:
      "This device could not start the call. Please dial the number on a phone.",
    allDay: "Open 24 hours",
    checkHours: "Opening hours vary",
    unknownEmergency:
      "Call your local emergency number or go to the nearest hospital. On many mobile networks, 112 or 911 will connect you.",
    noHelpline:
      "We have no checked helpline here. Tell someone you trust how you feel and ask them to stay with you, or contact a doctor today.",
  },
  settings: {
    title: "Settings",
    privacy: "Privacy",
    support: "Help",
    language: "Language",
    systemLanguage: "System default",
    disclaimer: "Disclaimer",
    deleteAll: "Delete all data",
    deleteAllTitle: "Delete all data?",
    deleteAllBody:
      "Every entry, reframe and setting on this device will be gone for good. Backup files kept elsewhere stay. A subscription is not cancelled, and the trial does not start again.",
  },
  cloud: {
    title: "Cloud AI",
    summary:
      "Sorts a new reflection with a language model, instead of on this device.",
    unavailable: "Cloud AI is not available in this build.",
    consentTitle: "Turn on Cloud AI?",
    consentSent:
      "For each new entry, the text of that one reflection is sent to our server, with its language, a random install number and, if you subscribe, the store's proof of purchase. That proof can show your store's country and your purchase dates.",
    consentKept:
      "The server passes only the text and language to a language model. It keeps a usage count and no copy of the text, which is never used for training.",
    consentNever:
      "Audio and your other entries are never sent. You can turn this off at any time.",
    accept: "Turn on",
  },
  lock: {
    title: "App lock",
    summary: "Asks for your face, fingerprint or device passcode.",
    noPasscode: "Set a passcode on this device to use the lock.",
    unsupported: "Not available in the browser.",
    locked: "Your journal is locked",
    unlock: "Unlock",
  },
  premium: {
    title: "Premium",
    subscription: "Subscription",
    active: "Premium is active",
    unlimited: "Unlimited entries",
    allowance_one: "{{count}} Cloud AI structuring a month, if you turn it on",
    allowance_other:
      "{{count}} Cloud AI structurings a month, if you turn it on",
    alwaysFree:
      "Reading, editing, exporting, backing up and deleting your entries are always free.",
    price: "{{price}} a month",
    terms:
      "Renews every month until you cancel. Cancel in your App Store or Google Play subscriptions, at least a day before it renews.",
    test: "This is a test purchase. The browser has no store billing, and nothing is charged.",
    subscribe: "Subscribe",
    restore: "Restore",
    pending:
      "Your purchase is waiting for approval. Premium starts once the store confirms it.",
    notFound: "The store has no active subscription for this account.",
    unreachable:
      "The store could not be reached. Check your connection and try again.",
  },
  backup: {
    title: "Backup",
    warning:
      "If you lose or change this device, your journal is lost too, unless you have a backup.",
    open: "Back up journal",
    last: "Last backup file created {{date, day}}",
    never: "No backup yet",
    code: "Recovery code",
    codeIntro:
      "A backup file opens only with this code. Keep it somewhere other than this device, such as on paper. Nobody can recover it for you.",
    codeKept: "I have kept it somewhere else",
    confirmIntro: "Enter the code from where you kept it.",
    mismatch: "That is not the same code. Check it and try again.",
    showCode: "Show recovery code",
    replaceCode: "Replace recovery code",
    replaceBody:
      "New backups will use a new code. Older backup files still need the old one.",
    create: "Create backup file",
    progress: "Creating: {{percent}}%",
    tooLarge:
      "This journal is over the limit of {{megabytes}} MB for one backup file.",
    created: "Keep the file somewhere other than this device.",
    failed:
      "The backup file could not be made. Check that this device has free space.",
  },
  restore: {
    title: "Restore journal from backup",
    intro:
      "Entries from the file are added to this journal. Where both hold the same entry, the newer one is kept.",
    choose: "Choose backup file",
    chosen: "File chosen. Enter its recovery code.",
    start: "Restore entries",
    unreadable:
      "That file could not be read. Save it to this device and try again.",
    progress: "Restoring: {{percent}}%",
    done_one: "{{count}} entry restored.",
    done_other: "{{count}} entries restored.",
    wrongCode: "That code does not open this file. Nothing was changed.",
    damaged:
      "This file is cut off or damaged. Try another copy. Nothing was changed.",
    notABackup: "This is not a CBT Journaling backup. Nothing was changed.",
    newerVersion:
      "This backup comes from a newer version of the app. Update the app first. Nothing was changed.",
    tooLarge:
      "This file is over the limit of {{megabytes}} MB. Nothing was changed.",
  },
  privacy: {
    title: "Where your words are",
    entriesTitle: "Your entries",
    entries:
      "They are encrypted on this phone, and kept out of iCloud and Android backups. There is no account and no tracking.",
    entriesInBrowser:
      "They are in this browser's storage on this device, without encryption or an app lock. Clearing this site's data deletes them. There is no account and no tracking.",
    voiceTitle: "Your voice",
    voice:
      "It is transcribed on this device or not at all, and no recording is kept. Your keyboard and its own dictation are outside this app's control.",
    cloud:
      "It is off unless you turn it on. Then the text of each new reflection is sent once, and no copy is kept.",
    filesTitle: "Files you share",
    files:
      "Exports are not encrypted. Backups are, with your recovery code. Both go only where you send them.",
  },
} as const;
