import type { Translation } from "../translations";

export { fr as dateLocale } from "date-fns/locale/fr";

export const strings = {
  sections: {
    situation: "Situation",
    emotions: "Émotions",
    thoughts: "Pensées",
    evidenceFor: "Preuves pour",
    evidenceAgainst: "Preuves contre",
    balancedThought: "Pensée alternative",
    feelingsAfterwards: "Émotions après",
  },
  record: {
    title: "Fiche de pensées",
    date: "{{date, day}} · {{date, time}}",
    empty: "Non rempli",
    hotThought: "Pensée chaude",
    belief: "Degré de croyance",
    beliefOf: "Croyance : {{value}}/100",
    before: "Avant",
    after: "Après",
    notRated: "Non évalué",
    newFeeling: "Nouvelle émotion",
    nextStep: "Un prochain pas",
    thoughtIsTrue: "Cette pensée est vraie",
    originalWords: "Texte d’origine",
    notTherapy:
      "CBT Journaling est un outil d’auto-assistance. Ce n’est ni une thérapie, ni un avis médical, ni un service de crise.",
  },
  common: {
    back: "Retour",
    cancel: "Annuler",
    close: "Fermer",
    continue: "Continuer",
    delete: "Supprimer",
    loading: "Chargement",
    retry: "Réessayer",
    readFailed: "Impossible de lire votre journal. Rien n’a été supprimé.",
    changeFailed:
      "Cela n’a pas fonctionné, et rien n’a changé. Veuillez réessayer.",
    crashed:
      "Un problème est survenu sur cet écran. Vos écrits sont conservés.",
  },
  startup: {
    title: "Impossible d’ouvrir votre journal",
    elsewhere:
      "Votre journal est ouvert dans un autre onglet. Fermez-le pour continuer ici.",
    keyUnreadable:
      "Impossible de lire la clé de votre journal. Rien n’a été supprimé. Déverrouillez ou redémarrez votre téléphone, puis réessayez.",
    damaged: "Le fichier du journal semble endommagé. Rien n’a été supprimé.",
    newerVersion:
      "Ce journal vient d’une version plus récente de l’app. Mettez-la à jour pour l’ouvrir.",
    diskFull: "Cet appareil est plein. Libérez de l’espace, puis réessayez.",
    cipherMissing:
      "Cette version de l’app ne peut pas chiffrer votre journal, qui reste donc fermé. Mettez l’app à jour.",
    unknown: "Rien n’a été supprimé. Réessayez ou relancez l’app.",
    startFresh: "Créer un nouveau journal",
    discardTitle: "Supprimer le journal illisible ?",
    discardBody:
      "Ses fiches seront perdues pour de bon, sauf si vous avez une sauvegarde.",
  },
  onboarding: {
    step: "Étape {{step}} sur {{total}}",
    next: "Suivant",
    accept: "J’ai compris",
    methodTitle: "Démêlez un moment difficile",
    methodBody:
      "Dites ou écrivez ce qui s’est passé. L’app fait le tri, puis vous guide en sept courtes étapes.",
    privacyTitle: "Vos mots restent avec vous",
    privacyBody:
      "Votre voix et vos fiches restent sur cet appareil. Ni compte, ni suivi. L’IA en ligne ne fonctionne que si vous l’activez.",
    noticeTitle: "Un outil, pas une thérapie",
    noticeBody:
      "Cet outil s’utilise en autonomie et reprend des techniques de TCC. Ce n’est ni une thérapie, ni un avis médical, ni un suivi professionnel, ni un service de crise. En cas de danger ou de crise, appelez les urgences ou une ligne d’écoute.",
  },
  journal: {
    title: "Journal",
    newEntry: "Nouvelle fiche",
    search: "Rechercher",
    clearSearch: "Effacer la recherche",
    emptyTitle: "Pas encore de fiche",
    emptyBody:
      "Quand quelque chose vous pèse, commencez ici. Une phrase suffit.",
    noMatches: "Aucune fiche ne correspond. Essayez avec moins de mots.",
    draft: "Brouillon",
    complete: "Terminée",
    trial_one: "Essai : il reste {{count}} fiche sur {{total}}",
    trial_many: "Essai : il reste {{count}} de fiches sur {{total}}",
    trial_other: "Essai : il reste {{count}} fiches sur {{total}}",
    allowance: "IA : {{used}} sur {{total}} ce mois-ci",
  },
  capture: {
    prompt: "Que s’est-il passé, qu’avez-vous ressenti et qu’avez-vous pensé ?",
    reflection: "Votre récit",
    writeInstead: "Plutôt écrire",
    speakInstead: "Plutôt parler",
    blank: "Partir d’une fiche vierge",
    needsWords: "Ajoutez d’abord quelques mots, ou partez d’une fiche vierge.",
    length: "Caractères : {{length, number}} sur {{limit, number}}",
    tooLong_one:
      "Le texte dépasse de {{count, number}} caractère la limite de {{limit, number}}. Rien n’a été coupé. Raccourcissez-le pour continuer.",
    tooLong_many:
      "Le texte dépasse de {{count, number}} caractères la limite de {{limit, number}}. Rien n’a été coupé. Raccourcissez-le pour continuer.",
    tooLong_other:
      "Le texte dépasse de {{count, number}} caractères la limite de {{limit, number}}. Rien n’a été coupé. Raccourcissez-le pour continuer.",
  },
  voice: {
    start: "Commencer la dictée",
    stop: "Arrêter la dictée",
    idle: "Touchez pour parler. Votre voix reste sur cet appareil.",
    listening: "À l’écoute…",
    endingSoon: "La dictée s’arrête à 5 minutes.",
    language: "Langue parlée",
    download: "Télécharger la langue",
    downloadStarted:
      "Votre téléphone télécharge la langue. Vous pouvez écrire en attendant.",
    openSettings: "Ouvrir les réglages",
    permissionDenied:
      "Le micro est désactivé pour cette app. Autorisez-le dans les réglages, ou écrivez.",
    downloadable:
      "Pour que votre voix reste sur cet appareil, il faut d’abord télécharger cette langue. Vous pouvez écrire pour l’instant.",
    languageUnavailable:
      "Cet appareil ne peut pas transcrire cette langue en privé. Vous pouvez écrire à la place.",
    deviceUnsupported:
      "Ce téléphone ne peut pas transcrire en privé. Vous pouvez écrire à la place.",
    browserUnsupported:
      "Ce navigateur ne peut pas transcrire en privé. Vous pouvez écrire à la place.",
    timeLimit:
      "La dictée s’est arrêtée à 5 minutes. Relancez-la pour continuer.",
    interrupted: "La dictée a été interrompue. Vos mots sont conservés.",
    failed:
      "La dictée s’est arrêtée de façon inattendue. Vos mots sont conservés.",
  },
  structuring: {
    sending: "Envoi du texte de cette fiche",
    useDevice: "Trier sur cet appareil",
    allowance: "Quota d’IA atteint — renouvelé le {{date, day}}",
    trialAllowance:
      "L’IA en ligne de l’essai est épuisée : le tri s’est fait sur votre appareil.",
    crisis: "Cette fiche a été triée sur votre appareil. Rien n’a été envoyé.",
    timeout:
      "L’IA en ligne a trop tardé : le tri s’est fait sur votre appareil.",
    offline:
      "L’IA en ligne était injoignable : le tri s’est fait sur votre appareil.",
    refused:
      "L’IA en ligne était indisponible : le tri s’est fait sur votre appareil.",
  },
  editor: {
    save: "Enregistrer et terminer",
    saveFailed:
      "Pas encore enregistré. Vos mots sont toujours là et l’app réessaie. Vérifiez qu’il reste de l’espace sur cet appareil.",
    leaveTitle: "Quitter sans enregistrer ?",
    leaveBody:
      "Vos dernières modifications n’ont pas pu être enregistrées et seront perdues si vous quittez.",
    leave: "Quitter",
    needsContent: "Ajoutez d’abord une situation ou une pensée.",
    stillEmpty:
      "Encore à remplir : {{sections}}. Vous pouvez quand même terminer.",
    stepFilled: "{{section}}, étape remplie",
    stepEmpty: "{{section}}, étape vide",
    remove: "Retirer : {{item}}",
    removed: "Retiré : {{item}}",
    undo: "Annuler",
    suggested: "Suggestion : {{value}}",
    discard: "Annuler les modifications",
    discardBody: "La fiche redevient telle qu’elle était à l’ouverture.",
    organized: "Trié à partir de vos mots. Modifiez ce qui ne convient pas.",
    erase: "Effacer le texte d’origine",
    eraseBody: "Les sept parties restent telles quelles.",
    safety:
      "Si quelqu’un vous fait du mal, vous menace ou vous force, ce n’est ni une erreur de pensée ni votre faute. Votre sécurité passe avant tout.",
  },
  situation: {
    question: "Qu’aurait vu un témoin ? Qui, où et quand ?",
    oneMoment: "Choisir le moment qui a fait le plus mal peut aider.",
    soundsLikeThought: "Une partie ressemble à une pensée.",
    moveSentence: "Mettre une phrase dans Pensées",
    pickSentence: "Touchez la phrase à déplacer.",
  },
  emotions: {
    question: "Qu’avez-vous ressenti, et avec quelle intensité ?",
    add: "Ajouter une émotion",
    own: "Une autre émotion, avec votre mot",
    before: "{{name}}, avant",
    after: "{{name}}, après",
    soundsLikeThought: "Cela ressemble plus à une pensée qu’à une émotion.",
    move: "Mettre dans Pensées",
  },
  thoughts: {
    question: "Qu’est-ce qui vous a traversé l’esprit ?",
    label: "Pensée {{number}}",
    add: "Ajouter une pensée",
    belief: "Croyance en la pensée {{number}}",
    pickHot: "Laquelle fait le plus mal ? Marquez-la comme pensée chaude.",
    fearedAnswer:
      "Quelle réponse redoutez-vous ? Essayez de l’écrire comme pensée.",
    move: "Mettre dans Situation",
  },
  evidence: {
    forQuestion:
      "Quels faits appuient cette pensée ? Tenez-vous-en à ce qui est vérifiable.",
    againstQuestion: "Quels faits ne cadrent pas avec cette pensée ?",
    label: "{{section}} {{number}}",
    add: "Ajouter un fait",
    guess:
      "C’est peut-être une supposition ou un ressenti. Qu’est-ce qui a vraiment été dit ou fait ?",
    reorder: "Déplacer : {{item}}",
    moveUp: "Monter",
    moveDown: "Descendre",
    anotherQuestion: "Autre question",
  },
  questions: {
    mindReading: "Comment expliquer autrement ces paroles ou ces gestes ?",
    prediction: "Que s’est-il passé la dernière fois que vous redoutiez cela ?",
    absolute: "Voyez-vous une exception ?",
    label: "Diriez-vous cela d’un proche ? Que lui diriez-vous ?",
    blame: "Est-ce à vous de tout porter ? Qu’est-ce qui a aussi joué ?",
    should: "De qui vient cette règle, et est-elle juste ?",
    overlooked:
      "Y a-t-il quelque chose, même minime, que vous laissez de côté ?",
    friend: "Que vous ferait remarquer une personne qui tient à vous ?",
    later: "Comment verrez-vous cela dans un mois ?",
  },
  balanced: {
    question:
      "Quel regard juste porter sur les deux listes ? Essayez de les relier par « et ».",
    trueQuestion:
      "Un fait peut être vrai sans être un verdict sur vous. Quel est ce fait, et que ne dit-il pas de vous ?",
    safetyQuestion: "Que diriez-vous à un proche dans votre situation ?",
    nextStepQuestion:
      "Quel serait un prochain pas, ou qu’est-ce qui vous aiderait à l’accepter ?",
    belief: "Croyance en la pensée alternative",
    lowBelief:
      "Difficile à croire ? Essayez une version qui sonne plus vrai, même moins positive.",
    pastReframes: "Vos recadrages pour des pensées proches",
    reuse: "Utiliser",
    reused: "Ajouté",
  },
  afterwards: {
    question:
      "Quelle est l’intensité de ces émotions maintenant ? Vous pouvez aussi les évaluer plus tard.",
    noEmotions:
      "Ce que vous ajoutez dans Émotions apparaît ici, pour être réévalué.",
    add: "Ajouter une autre émotion",
    eased: "Cela s’est apaisé. Même un petit changement compte.",
    noBetter:
      "Cela ne s’est pas apaisé, et c’est fréquent. Vous pouvez terminer, ou réévaluer plus tard.",
    checkThought: "Était-ce la pensée la plus douloureuse ?",
    checkBalanced: "La nouvelle pensée est-elle crédible ?",
  },
  detail: {
    edit: "Modifier",
    export: "Exporter",
    pdf: "PDF",
    text: "Texte",
    exportFailed: "Impossible de créer le fichier. Veuillez réessayer.",
    deleteTitle: "Supprimer cette fiche ?",
    deleteBody:
      "Elle disparaîtra pour de bon de cet appareil, avec ses recadrages.",
    missing: "Cette fiche a été supprimée.",
  },
  reframes: {
    title: "Recadrages",
    empty:
      "Les recadrages apparaissent dès qu’une pensée se présente deux fois.",
    count_one: "Apparue {{count}} fois",
    count_many: "Apparue {{count}} fois",
    count_other: "Apparue {{count}} fois",
    none: "Pas encore de pensée alternative pour celle-ci.",
    drop: "Émotions en baisse de {{value}}",
    noDrop: "Les émotions n’ont pas baissé",
    pin: "Épingler",
    unpin: "Désépingler",
    hide: "Masquer",
    show: "Réafficher",
    hidden: "Pensées masquées",
    noneHidden: "Aucune pensée n’est masquée.",
  },
  crisis: {
    title: "Aide d’urgence",
    banner:
      "Cela semble très lourd en ce moment. Vous pouvez parler à quelqu’un.",
    intro:
      "Vous n’avez pas à traverser cela sans aide. Cette app ne peut ni appeler les secours ni voir comment vous allez, mais une personne le peut.",
    country: "Pays",
    otherCountry: "Autre pays",
    emergency: "En danger immédiat",
    emergencyNumber: "Numéro d’urgence",
    ambulance: "Ambulance",
    police: "Police",
    helplines: "Quelqu’un à qui parler",
    call: "Appeler le {{number}}",
    callFailed:
      "Cet appareil n’a pas pu lancer l’appel. Composez le numéro sur un téléphone.",
    allDay: "24 h/24",
    checkHours: "Horaires variables",
    unknownEmergency:
      "Appelez le numéro d’urgence local ou allez à l’hôpital le plus proche. Sur de nombreux réseaux mobiles, le 112 ou le 911 fonctionne.",
    noHelpline:
      "Nous n’avons pas de ligne d’écoute vérifiée ici. Dites ce que vous ressentez à une personne de confiance et demandez-lui de rester avec vous, ou contactez un médecin aujourd’hui.",
  },
  settings: {
    title: "Réglages",
    privacy: "Confidentialité",
    support: "Aide",
    language: "Langue",
    systemLanguage: "Langue du système",
    disclaimer: "Avertissement",
    deleteAll: "Tout supprimer",
    deleteAllTitle: "Supprimer toutes les données ?",
    deleteAllBody:
      "Les fiches, recadrages et réglages de cet appareil disparaîtront pour de bon. Les sauvegardes gardées ailleurs restent. L’abonnement n’est pas résilié, et l’essai ne recommence pas.",
  },
  cloud: {
    title: "IA en ligne",
    summary:
      "Trie un nouveau récit avec un modèle de langage, plutôt que sur cet appareil.",
    unavailable: "L’IA en ligne n’est pas disponible dans cette version.",
    consentTitle: "Activer l’IA en ligne ?",
    consentSent:
      "Pour chaque nouvelle fiche, le texte de ce seul récit est envoyé à notre serveur, avec sa langue, un numéro d’installation aléatoire et, si vous avez un abonnement, la preuve d’achat de la boutique. Cette preuve peut indiquer le pays de votre boutique et vos dates d’achat.",
    consentKept:
      "Le serveur ne transmet que le texte et la langue à un modèle de langage. Il garde le nombre d’utilisations, mais aucune copie du texte, qui ne sert jamais à l’entraînement.",
    consentNever:
      "L’audio et vos autres fiches ne sont jamais envoyés. Vous pouvez la désactiver à tout moment.",
    accept: "Activer",
  },
  lock: {
    title: "Verrouillage",
    summary: "Demande votre visage, votre empreinte ou le code de l’appareil.",
    noPasscode:
      "Définissez un code sur cet appareil pour utiliser le verrouillage.",
    unsupported: "Indisponible dans le navigateur.",
    locked: "Votre journal est verrouillé",
    unlock: "Déverrouiller",
  },
  premium: {
    title: "Premium",
    subscription: "Abonnement",
    active: "Premium est actif",
    unlimited: "Fiches illimitées",
    allowance_one:
      "{{count}} tri par mois avec l’IA en ligne, si vous l’activez",
    allowance_many:
      "{{count}} de tris par mois avec l’IA en ligne, si vous l’activez",
    allowance_other:
      "{{count}} tris par mois avec l’IA en ligne, si vous l’activez",
    alwaysFree:
      "Lire, modifier, exporter, sauvegarder et supprimer vos fiches reste toujours gratuit.",
    price: "{{price}} par mois",
    terms:
      "Renouvelé chaque mois jusqu’à résiliation. Résiliez dans vos abonnements App Store ou Google Play, au moins un jour avant le renouvellement.",
    test: "Ceci est un achat de test. Le navigateur n’a pas de paiement en boutique, et rien n’est facturé.",
    subscribe: "S’abonner",
    restore: "Restaurer",
    pending:
      "Votre achat attend une validation. Premium démarrera dès que la boutique l’aura confirmé.",
    notFound: "La boutique n’a aucun abonnement actif pour ce compte.",
    unreachable:
      "La boutique est injoignable. Vérifiez votre connexion et réessayez.",
  },
  backup: {
    title: "Sauvegarde",
    warning:
      "Si vous perdez cet appareil ou en changez, votre journal est perdu aussi, à moins d’avoir une sauvegarde.",
    open: "Sauvegarder le journal",
    last: "Dernière sauvegarde le {{date, day}}",
    never: "Pas encore de sauvegarde",
    code: "Code de secours",
    codeIntro:
      "Une sauvegarde ne s’ouvre qu’avec ce code. Gardez-le ailleurs que sur cet appareil, par exemple sur papier. Personne ne peut le retrouver pour vous.",
    codeKept: "Je l’ai noté ailleurs",
    confirmIntro: "Saisissez le code tel que vous l’avez noté.",
    mismatch: "Ce n’est pas le même code. Vérifiez-le et réessayez.",
    showCode: "Voir le code de secours",
    replaceCode: "Changer le code de secours",
    replaceBody:
      "Les nouvelles sauvegardes auront un nouveau code. Les précédentes demandent toujours l’ancien.",
    create: "Créer la sauvegarde",
    progress: "Création : {{percent}} %",
    tooLarge:
      "Ce journal dépasse la limite de {{megabytes}} Mo par fichier de sauvegarde.",
    created: "Gardez le fichier ailleurs que sur cet appareil.",
    failed:
      "Impossible de créer la sauvegarde. Vérifiez qu’il reste de l’espace sur cet appareil.",
  },
  restore: {
    title: "Restaurer un journal",
    intro:
      "Les fiches de la sauvegarde s’ajoutent à ce journal. Si une fiche figure dans les deux, la plus récente est gardée.",
    choose: "Choisir la sauvegarde",
    chosen: "Fichier choisi. Saisissez son code de secours.",
    start: "Restaurer les fiches",
    unreadable:
      "Impossible de lire ce fichier. Enregistrez-le sur cet appareil et réessayez.",
    progress: "Restauration : {{percent}} %",
    done_one: "{{count}} fiche restaurée.",
    done_many: "{{count}} de fiches restaurées.",
    done_other: "{{count}} fiches restaurées.",
    wrongCode: "Ce code n’ouvre pas ce fichier. Rien n’a changé.",
    damaged:
      "Ce fichier est incomplet ou endommagé. Essayez une autre copie. Rien n’a changé.",
    notABackup: "Ce n’est pas une sauvegarde CBT Journaling. Rien n’a changé.",
    newerVersion:
      "Cette sauvegarde vient d’une version plus récente de l’app. Mettez d’abord l’app à jour. Rien n’a changé.",
    tooLarge:
      "Ce fichier dépasse la limite de {{megabytes}} Mo. Rien n’a changé.",
  },
  privacy: {
    title: "Où sont vos mots",
    entriesTitle: "Vos fiches",
    entries:
      "Elles sont chiffrées sur ce téléphone, et exclues des sauvegardes iCloud et Android. Ni compte, ni suivi.",
    entriesInBrowser:
      "Elles sont stockées dans ce navigateur, sur cet appareil, sans chiffrement ni verrouillage. Effacer les données de ce site les supprime. Ni compte, ni suivi.",
    voiceTitle: "Votre voix",
    voice:
      "Elle est transcrite sur cet appareil ou pas du tout, et aucun enregistrement n’est conservé. Votre clavier et sa propre dictée échappent au contrôle de cette app.",
    cloud:
      "Elle ne fonctionne que si vous l’activez. Le texte de chaque nouveau récit est alors envoyé une fois, sans qu’aucune copie soit gardée.",
    filesTitle: "Fichiers partagés",
    files:
      "Les exports ne sont pas chiffrés. Les sauvegardes le sont, avec votre code de secours. Tous ne vont que là où vous les envoyez.",
  },
} satisfies Translation["strings"];
