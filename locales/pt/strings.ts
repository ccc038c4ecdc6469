import type { Translation } from "../translations";

export { ptBR as dateLocale } from "date-fns/locale/pt-BR";

export const strings = {
  sections: {
    situation: "Situação",
    emotions: "Emoções",
    thoughts: "Pensamentos",
    evidenceFor: "Evidências a favor",
    evidenceAgainst: "Evidências contra",
    balancedThought: "Pensamento equilibrado",
    feelingsAfterwards: "Emoções depois",
  },
  record: {
    title: "Registro",
    date: "{{date, day}} · {{date, time}}",
    empty: "Não preenchido",
    hotThought: "Pensamento quente",
    belief: "Quanto acredito",
    beliefOf: "Quanto acredito: {{value}}/100",
    before: "Antes",
    after: "Depois",
    notRated: "Sem nota",
    newFeeling: "Nova emoção",
    nextStep: "Um próximo passo",
    thoughtIsTrue: "Este pensamento é verdadeiro",
    originalWords: "Texto original",
    notTherapy:
      "O CBT Journaling é uma ferramenta de autoajuda. Não é terapia, orientação médica nem serviço de emergência.",
  },
  common: {
    back: "Voltar",
    cancel: "Cancelar",
    close: "Fechar",
    continue: "Continuar",
    delete: "Excluir",
    loading: "Carregando",
    retry: "Tentar de novo",
    readFailed: "Não foi possível ler seu diário. Nada foi excluído.",
    changeFailed: "Não deu certo, e nada foi alterado. Tente de novo.",
    crashed: "Algo deu errado nesta tela. O que você escreveu está guardado.",
  },
  startup: {
    title: "Não foi possível abrir seu diário",
    elsewhere:
      "Seu diário está aberto em outra aba. Feche-a para continuar aqui.",
    keyUnreadable:
      "Não foi possível ler a chave do seu diário. Nada foi excluído. Desbloqueie ou reinicie o celular e tente de novo.",
    damaged: "O arquivo do diário parece danificado. Nada foi excluído.",
    newerVersion:
      "Este diário foi salvo por uma versão mais nova do app. Atualize o app para abri-lo.",
    diskFull: "Este aparelho está sem espaço. Libere um pouco e tente de novo.",
    cipherMissing:
      "Esta versão do app não consegue criptografar seu diário, por isso ele continua fechado. Atualize o app.",
    unknown: "Nada foi excluído. Tente de novo ou reinicie o app.",
    startFresh: "Começar um novo diário",
    discardTitle: "Excluir o diário ilegível?",
    discardBody:
      "Os registros dele serão perdidos para sempre, a menos que você tenha um backup.",
  },
  onboarding: {
    step: "Passo {{step}} de {{total}}",
    next: "Próximo",
    accept: "Entendi",
    methodTitle: "Entenda um momento difícil",
    methodBody:
      "Fale ou escreva o que aconteceu. O app organiza tudo e guia você por sete passos curtos.",
    privacyTitle: "Suas palavras ficam com você",
    privacyBody:
      "Sua voz e seus registros ficam neste aparelho. Não há conta nem rastreamento. A IA na nuvem só funciona se você ativar.",
    noticeTitle: "Autoajuda, não terapia",
    noticeBody:
      "Esta é uma ferramenta autoguiada que usa técnicas da TCC. Não é terapia, orientação médica, atendimento profissional nem serviço de emergência. Se você estiver em perigo ou em crise, ligue para a emergência ou para uma linha de apoio.",
  },
  journal: {
    title: "Diário",
    newEntry: "Novo registro",
    search: "Buscar",
    clearSearch: "Limpar busca",
    emptyTitle: "Nenhum registro ainda",
    emptyBody: "Quando algo pesar, comece por aqui. Uma frase já basta.",
    noMatches: "Nenhum registro encontrado. Tente menos palavras.",
    draft: "Rascunho",
    complete: "Concluído",
    trial_one: "Teste: {{count}} de {{total}} para usar",
    trial_many: "Teste: {{count}} de {{total}} para usar",
    trial_other: "Teste: {{count}} de {{total}} para usar",
    allowance: "IA: {{used}} de {{total}} usos no mês",
  },
  capture: {
    prompt:
      "O que aconteceu, o que você sentiu e o que passou pela sua cabeça?",
    reflection: "Sua reflexão",
    writeInstead: "Prefiro escrever",
    speakInstead: "Prefiro falar",
    blank: "Começar em branco",
    needsWords: "Escreva algumas palavras ou comece com um registro em branco.",
    length: "{{length, number}} de {{limit, number}} caracteres",
    tooLong_one:
      "O texto passa {{count, number}} caractere do limite de {{limit, number}}. Nada foi cortado. Encurte para continuar.",
    tooLong_many:
      "O texto passa {{count, number}} de caracteres do limite de {{limit, number}}. Nada foi cortado. Encurte para continuar.",
    tooLong_other:
      "O texto passa {{count, number}} caracteres do limite de {{limit, number}}. Nada foi cortado. Encurte para continuar.",
  },
  voice: {
    start: "Começar a gravar",
    stop: "Parar de gravar",
    idle: "Toque para falar. Sua voz fica neste aparelho.",
    listening: "Ouvindo…",
    endingSoon: "A gravação para aos 5 minutos.",
    language: "Idioma da fala",
    download: "Baixar idioma",
    downloadStarted:
      "Seu celular está baixando o idioma. Enquanto isso, você pode digitar.",
    openSettings: "Abrir Ajustes",
    permissionDenied:
      "O microfone está desativado para este app. Permita o acesso nos Ajustes ou digite.",
    downloadable:
      "Para sua voz ficar neste aparelho, é preciso baixar este idioma antes. Por enquanto, você pode digitar.",
    languageUnavailable:
      "Este aparelho não transcreve esse idioma com privacidade, mas você pode digitar.",
    deviceUnsupported:
      "Este celular não transcreve com privacidade, mas você pode digitar.",
    browserUnsupported:
      "Este navegador não transcreve com privacidade, mas você pode digitar.",
    timeLimit:
      "A gravação parou aos 5 minutos. Grave de novo para acrescentar mais.",
    interrupted: "A gravação foi interrompida. O que você disse está guardado.",
    failed: "A gravação parou de repente. O que você disse está guardado.",
  },
  structuring: {
    sending: "Enviando o texto deste registro",
    useDevice: "Organizar neste aparelho",
    allowance: "Limite de IA atingido. Renova em {{date, day}}",
    trialAllowance:
      "A IA na nuvem do teste acabou, então o texto foi organizado no seu aparelho.",
    crisis: "Este registro foi organizado no seu aparelho. Nada foi enviado.",
    timeout:
      "A IA na nuvem demorou demais, então o texto foi organizado no seu aparelho.",
    offline:
      "Não foi possível acessar a IA na nuvem, então o texto foi organizado no seu aparelho.",
    refused:
      "A IA na nuvem não estava disponível, então o texto foi organizado no seu aparelho.",
  },
  editor: {
    save: "Salvar e concluir",
    saveFailed:
      "Ainda não foi salvo. Suas palavras continuam aqui e o app segue tentando. Veja se há espaço livre no aparelho.",
    leaveTitle: "Sair sem salvar?",
    leaveBody:
      "Suas últimas alterações não foram salvas e serão perdidas se você sair.",
    leave: "Sair",
    needsContent: "Adicione antes uma situação ou um pensamento.",
    stillEmpty:
      "Ainda em branco: {{sections}}. Você pode concluir mesmo assim.",
    stepFilled: "{{section}}, etapa preenchida",
    stepEmpty: "{{section}}, em branco",
    remove: "Remover: {{item}}",
    removed: "Você removeu: {{item}}",
    undo: "Desfazer",
    suggested: "Sugestão: {{value}}",
    discard: "Descartar alterações",
    discardBody: "O registro volta a ser como era quando você o abriu.",
    organized:
      "Organizado a partir das suas palavras. Mude o que não estiver certo.",
    erase: "Apagar texto original",
    eraseBody: "As sete seções ficam como estão.",
    safety:
      "Se alguém está machucando, ameaçando ou forçando você, isso não é um erro de pensamento nem culpa sua. Sua segurança vem primeiro.",
  },
  situation: {
    question: "O que alguém de fora teria visto? Quem, onde e quando?",
    oneMoment: "Pode ajudar escolher o momento que mais doeu.",
    soundsLikeThought: "Parte disso parece um pensamento.",
    moveSentence: "Mover frase para Pensamentos",
    pickSentence: "Toque na frase que quer mover.",
  },
  emotions: {
    question: "O que você sentiu, e com que intensidade?",
    add: "Adicionar emoção",
    own: "Outra emoção, nas suas palavras",
    before: "{{name}}, antes",
    after: "{{name}}, depois",
    soundsLikeThought: "Isso parece mais um pensamento do que uma emoção.",
    move: "Mover para Pensamentos",
  },
  thoughts: {
    question: "O que passou pela sua cabeça?",
    label: "Pensamento {{number}}",
    add: "Adicionar pensamento",
    belief: "Quanto você acredita no pensamento {{number}}",
    pickHot: "Qual dói mais? Marque como o pensamento quente.",
    fearedAnswer: "Que resposta você teme? Tente escrevê-la como o pensamento.",
    move: "Mover para Situação",
  },
  evidence: {
    forQuestion:
      "Que fatos apoiam o pensamento? Fique com o que dá para verificar.",
    againstQuestion: "Que fatos não combinam com o pensamento?",
    label: "{{section}} {{number}}",
    add: "Adicionar fato",
    guess:
      "Isso pode ser uma suposição ou uma emoção. O que foi dito ou feito de fato?",
    reorder: "Reordenar: {{item}}",
    moveUp: "Subir",
    moveDown: "Descer",
    anotherQuestion: "Outra pergunta",
  },
  questions: {
    mindReading: "O que mais poderia explicar o que a pessoa disse ou fez?",
    prediction: "O que aconteceu da última vez que você esperou por isso?",
    absolute: "Você consegue lembrar de uma exceção?",
    label: "Você chamaria assim uma pessoa querida? O que diria a ela?",
    blame: "Esse peso é todo seu? O que mais contribuiu?",
    should: "De quem é essa regra? Ela é justa?",
    overlooked: "Há algo, por menor que seja, que você está deixando de fora?",
    friend: "O que alguém que gosta de você apontaria?",
    later: "Como isso pode parecer daqui a um mês?",
  },
  balanced: {
    question:
      "Qual seria uma visão justa das duas listas? Tente juntá-las com “e”.",
    trueQuestion:
      "Um fato pode ser verdadeiro sem ser uma sentença sobre você. Qual é o fato, e o que ele não diz sobre você?",
    safetyQuestion: "O que você diria a uma pessoa querida no seu lugar?",
    nextStepQuestion:
      "Qual seria um próximo passo, ou o que ajudaria você a aceitar isso?",
    belief: "Quanto você acredita no pensamento equilibrado",
    lowBelief:
      "Difícil de acreditar? Tente uma versão que soe mais verdadeira, mesmo que menos otimista.",
    pastReframes: "Suas releituras de pensamentos parecidos",
    reuse: "Usar esta",
    reused: "Adicionada",
  },
  afterwards: {
    question:
      "Qual é a intensidade dessas emoções agora? Você também pode avaliar depois.",
    noEmotions:
      "O que você adicionar em Emoções aparece aqui, para avaliar de novo.",
    add: "Adicionar nova emoção",
    eased: "Aliviou. Até uma pequena mudança conta.",
    noBetter:
      "Não aliviou, e isso é comum. Você pode concluir agora ou avaliar de novo depois.",
    checkThought: "Esse era o pensamento mais doloroso?",
    checkBalanced: "Dá para acreditar no novo pensamento?",
  },
  detail: {
    edit: "Editar",
    export: "Exportar",
    pdf: "PDF",
    text: "Texto",
    exportFailed: "Não foi possível criar o arquivo. Tente de novo.",
    deleteTitle: "Excluir este registro?",
    deleteBody:
      "Ele será excluído deste aparelho para sempre, junto com suas releituras.",
    missing: "Este registro foi excluído.",
  },
  reframes: {
    title: "Releituras",
    empty: "As releituras aparecem quando um pensamento surge duas vezes.",
    count_one: "Apareceu {{count}} vez",
    count_many: "Apareceu {{count}} de vezes",
    count_other: "Apareceu {{count}} vezes",
    none: "Ainda sem pensamento equilibrado.",
    drop: "As emoções diminuíram {{value}}",
    noDrop: "As emoções não diminuíram",
    pin: "Fixar",
    unpin: "Desafixar",
    hide: "Ocultar",
    show: "Mostrar de novo",
    hidden: "Pensamentos ocultos",
    noneHidden: "Nenhum pensamento oculto.",
  },
  crisis: {
    title: "Ajuda na crise",
    banner: "Parece que está muito pesado agora. Você pode falar com alguém.",
    intro:
      "Você não precisa passar por isso sem apoio. Este app não pode chamar ajuda nem ver como você está, mas uma pessoa pode.",
    country: "País",
    otherCountry: "Outro país",
    emergency: "Em perigo imediato",
    emergencyNumber: "Número de emergência",
    ambulance: "Ambulância",
    police: "Polícia",
    helplines: "Alguém para conversar",
    call: "Ligar para {{number}}",
    callFailed:
      "Este aparelho não conseguiu fazer a ligação. Disque o número em um telefone.",
    allDay: "Atende 24 horas",
    checkHours: "O horário varia",
    unknownEmergency:
      "Ligue para o número de emergência local ou vá ao hospital mais próximo. Em muitas redes de celular, o 112 ou o 911 funcionam.",
    noHelpline:
      "Não temos uma linha de apoio verificada aqui. Conte como se sente a alguém de confiança e peça que fique com você, ou procure atendimento médico hoje.",
  },
  settings: {
    title: "Ajustes",
    privacy: "Privacidade",
    support: "Ajuda",
    language: "Idioma",
    systemLanguage: "Padrão do sistema",
    disclaimer: "Aviso importante",
    deleteAll: "Excluir todos os dados",
    deleteAllTitle: "Excluir todos os dados?",
    deleteAllBody:
      "Todos os registros, releituras e ajustes deste aparelho serão excluídos para sempre. Os backups guardados em outro lugar permanecem. A assinatura não é cancelada, e o teste não recomeça.",
  },
  cloud: {
    title: "IA na nuvem",
    summary:
      "Organiza cada nova reflexão com um modelo de linguagem, em vez de fazer isso neste aparelho.",
    unavailable: "A IA na nuvem não está disponível nesta versão.",
    consentTitle: "Ativar a IA na nuvem?",
    consentSent:
      "A cada novo registro, o texto dessa única reflexão é enviado ao nosso servidor, com o idioma, um número de instalação aleatório e, se você assinar, o comprovante de compra da loja. Esse comprovante pode mostrar o país da sua loja e as datas das suas compras.",
    consentKept:
      "O servidor repassa apenas o texto e o idioma a um modelo de linguagem. Ele guarda uma contagem de usos e nenhuma cópia do texto, que nunca é usado para treinamento.",
    consentNever:
      "O áudio e seus outros registros nunca são enviados. Você pode desativar quando quiser.",
    accept: "Ativar",
  },
  lock: {
    title: "Bloqueio do app",
    summary: "Pede seu rosto, sua digital ou a senha do aparelho.",
    noPasscode: "Defina uma senha neste aparelho para usar o bloqueio.",
    unsupported: "Indisponível no navegador.",
    locked: "Seu diário está bloqueado",
    unlock: "Desbloquear",
  },
  premium: {
    title: "Premium",
    subscription: "Assinatura",
    active: "O Premium está ativo",
    unlimited: "Registros ilimitados",
    allowance_one: "{{count}} uso da IA na nuvem por mês, se você ativar",
    allowance_many: "{{count}} de usos da IA na nuvem por mês, se você ativar",
    allowance_other: "{{count}} usos da IA na nuvem por mês, se você ativar",
    alwaysFree:
      "Ler, editar, exportar, excluir e fazer backup dos seus registros é sempre grátis.",
    price: "{{price}} por mês",
    terms:
      "Renova todo mês até você cancelar. Cancele nas suas assinaturas da App Store ou do Google Play, pelo menos um dia antes da renovação.",
    test: "Esta é uma compra de teste. O navegador não tem cobrança pela loja, e nada é cobrado.",
    subscribe: "Assinar",
    restore: "Restaurar",
    pending:
      "Sua compra aguarda aprovação. O Premium começa assim que a loja confirmar.",
    notFound: "A loja não tem assinatura ativa para esta conta.",
    unreachable:
      "Não foi possível acessar a loja. Verifique sua conexão e tente de novo.",
  },
  backup: {
    title: "Backup",
    warning:
      "Se você perder ou trocar este aparelho, perde também o diário, a menos que tenha um backup.",
    open: "Fazer backup do diário",
    last: "Último backup criado em {{date, day}}",
    never: "Nenhum backup ainda",
    code: "Código de recuperação",
    codeIntro:
      "Um backup só abre com este código. Guarde-o fora deste aparelho, por exemplo em papel. Ninguém pode recuperá-lo para você.",
    codeKept: "Guardei em outro lugar",
    confirmIntro: "Digite o código como você o guardou.",
    mismatch: "Não é o mesmo código. Confira e tente de novo.",
    showCode: "Ver código de recuperação",
    replaceCode: "Trocar o código",
    replaceBody:
      "Os novos backups usarão um código novo. Os anteriores continuam precisando do antigo.",
    create: "Criar backup",
    progress: "Criando: {{percent}}%",
    tooLarge: "Este diário passa do limite de {{megabytes}} MB por backup.",
    created: "Guarde o arquivo fora deste aparelho.",
    failed:
      "Não foi possível criar o backup. Veja se há espaço livre no aparelho.",
  },
  restore: {
    title: "Restaurar backup",
    intro:
      "Os registros do arquivo são adicionados a este diário. Se um registro estiver nos dois, fica o mais recente.",
    choose: "Escolher arquivo",
    chosen: "Arquivo escolhido. Digite o código de recuperação dele.",
    start: "Restaurar registros",
    unreadable:
      "Não foi possível ler esse arquivo. Salve-o neste aparelho e tente de novo.",
    progress: "Restaurando: {{percent}}%",
    done_one: "{{count}} registro restaurado.",
    done_many: "{{count}} de registros restaurados.",
    done_other: "{{count}} registros restaurados.",
    wrongCode: "Esse código não abre este arquivo. Nada foi alterado.",
    damaged:
      "Este arquivo está incompleto ou danificado. Tente outra cópia. Nada foi alterado.",
    notABackup: "Este não é um backup do CBT Journaling. Nada foi alterado.",
    newerVersion:
      "Este backup é de uma versão mais nova do app. Atualize o app primeiro. Nada foi alterado.",
    tooLarge:
      "Este arquivo passa do limite de {{megabytes}} MB. Nada foi alterado.",
  },
  privacy: {
    title: "Suas palavras",
    entriesTitle: "Seus registros",
    entries:
      "Ficam criptografados neste celular e fora dos backups do iCloud e do Android. Não há conta nem rastreamento.",
    entriesInBrowser:
      "Ficam no armazenamento deste navegador, neste aparelho, sem criptografia nem bloqueio. Limpar os dados deste site exclui os registros. Não há conta nem rastreamento.",
    voiceTitle: "Sua voz",
    voice:
      "É transcrita neste aparelho ou não é transcrita, e nenhuma gravação é guardada. Seu teclado e o ditado dele estão fora do controle deste app.",
    cloud:
      "Fica desativada, a menos que você ative. Nesse caso, o texto de cada nova reflexão é enviado uma vez, e nenhuma cópia é guardada.",
    filesTitle: "Arquivos que você compartilha",
    files:
      "As exportações não são criptografadas. Os backups são, com seu código de recuperação. Ambos vão apenas para onde você os enviar.",
  },
} satisfies Translation["strings"];
