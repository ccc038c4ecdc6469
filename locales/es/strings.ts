import type { Translation } from "../translations";

export { es as dateLocale } from "date-fns/locale/es";

export const strings = {
  sections: {
    situation: "Situación",
    emotions: "Emociones",
    thoughts: "Pensamientos",
    evidenceFor: "Pruebas a favor",
    evidenceAgainst: "Pruebas en contra",
    balancedThought: "Pensamiento equilibrado",
    feelingsAfterwards: "Emociones después",
  },
  record: {
    title: "Autorregistro",
    date: "{{date, day}} · {{date, time}}",
    empty: "Sin completar",
    hotThought: "Pensamiento clave",
    belief: "Credibilidad",
    beliefOf: "Credibilidad: {{value}}/100",
    before: "Antes",
    after: "Después",
    notRated: "Sin valorar",
    newFeeling: "Emoción nueva",
    nextStep: "Un próximo paso",
    thoughtIsTrue: "Este pensamiento es cierto",
    originalWords: "Texto original",
    notTherapy:
      "CBT Journaling es una herramienta de autoayuda. No es terapia, consejo médico ni un servicio de crisis.",
  },
  common: {
    back: "Atrás",
    cancel: "Cancelar",
    close: "Cerrar",
    continue: "Continuar",
    delete: "Eliminar",
    loading: "Cargando",
    retry: "Reintentar",
    readFailed: "No se pudo leer tu diario. No se ha eliminado nada.",
    changeFailed: "No funcionó y no se cambió nada. Inténtalo de nuevo.",
    crashed: "Algo falló en esta pantalla. Lo que escribiste se conserva.",
  },
  startup: {
    title: "No se pudo abrir tu diario",
    elsewhere:
      "Tu diario está abierto en otra pestaña. Ciérrala para continuar aquí.",
    keyUnreadable:
      "No se pudo leer la clave de tu diario. No se ha eliminado nada. Desbloquea o reinicia el teléfono y vuelve a intentarlo.",
    damaged: "El archivo del diario parece dañado. No se ha eliminado nada.",
    newerVersion:
      "Este diario se guardó con una versión más reciente de la app. Actualízala para abrirlo.",
    diskFull:
      "No queda espacio en este dispositivo. Libera un poco y vuelve a intentarlo.",
    cipherMissing:
      "Esta versión de la app no puede cifrar tu diario, así que sigue cerrado. Actualiza la app.",
    unknown: "No se ha eliminado nada. Vuelve a intentarlo o reinicia la app.",
    startFresh: "Empezar un diario nuevo",
    discardTitle: "¿Eliminar el diario ilegible?",
    discardBody:
      "Sus registros se perderán para siempre, salvo que tengas una copia de seguridad.",
  },
  onboarding: {
    step: "Paso {{step}} de {{total}}",
    next: "Siguiente",
    accept: "Lo entiendo",
    methodTitle: "Desenreda un momento difícil",
    methodBody:
      "Di o escribe lo que pasó. La app lo ordena por ti y te guía en siete pasos breves.",
    privacyTitle: "Tus palabras se quedan contigo",
    privacyBody:
      "Tu voz y tus registros se quedan en este dispositivo. No hay cuenta ni rastreo. La IA en la nube está desactivada, salvo que la actives.",
    noticeTitle: "Autoayuda, no terapia",
    noticeBody:
      "Esta es una herramienta autoguiada que usa técnicas de TCC. No es terapia, consejo médico, atención profesional ni un servicio de crisis. Si estás en peligro o en crisis, llama al número de emergencias o a una línea de ayuda.",
  },
  journal: {
    title: "Diario",
    newEntry: "Nuevo registro",
    search: "Buscar",
    clearSearch: "Borrar búsqueda",
    emptyTitle: "Aún no hay registros",
    emptyBody: "Cuando algo te pese, empieza aquí. Basta con una frase.",
    noMatches: "Ningún registro coincide. Prueba con menos palabras.",
    draft: "Borrador",
    complete: "Completo",
    trial_one: "Prueba: queda {{count}} de {{total}}",
    trial_many: "Prueba: quedan {{count}} de {{total}}",
    trial_other: "Prueba: quedan {{count}} de {{total}}",
    allowance: "IA: {{used}} de {{total}} usos este mes",
  },
  capture: {
    prompt: "¿Qué pasó, qué sentiste y qué te pasó por la cabeza?",
    reflection: "Tu reflexión",
    writeInstead: "Prefiero escribir",
    speakInstead: "Prefiero hablar",
    blank: "Empezar en blanco",
    needsWords: "Añade unas palabras o empieza con un registro en blanco.",
    length: "{{length, number}} de {{limit, number}} caracteres",
    tooLong_one:
      "El texto supera en {{count, number}} carácter el límite de {{limit, number}}. No se recortó nada. Acórtalo para continuar.",
    tooLong_many:
      "El texto supera en {{count, number}} de caracteres el límite de {{limit, number}}. No se recortó nada. Acórtalo para continuar.",
    tooLong_other:
      "El texto supera en {{count, number}} caracteres el límite de {{limit, number}}. No se recortó nada. Acórtalo para continuar.",
  },
  voice: {
    start: "Empezar a grabar",
    stop: "Detener grabación",
    idle: "Toca para hablar. Tu voz se queda en este dispositivo.",
    listening: "Escuchando…",
    endingSoon: "La grabación se detiene a los 5 minutos.",
    language: "Idioma hablado",
    download: "Descargar idioma",
    downloadStarted:
      "Tu teléfono está descargando el idioma. Mientras tanto, puedes escribir.",
    openSettings: "Abrir Ajustes",
    permissionDenied:
      "El micrófono está desactivado para esta app. Permítelo en Ajustes o escribe.",
    downloadable:
      "Para que tu voz se quede en este dispositivo, primero hay que descargar este idioma. Por ahora puedes escribir.",
    languageUnavailable:
      "Este dispositivo no puede transcribir ese idioma en privado, pero puedes escribir.",
    deviceUnsupported:
      "Este teléfono no puede transcribir en privado, pero puedes escribir.",
    browserUnsupported:
      "Este navegador no puede transcribir en privado, pero puedes escribir.",
    timeLimit:
      "La grabación se detuvo a los 5 minutos. Graba de nuevo para añadir más.",
    interrupted: "La grabación se interrumpió. Lo que dijiste se conserva.",
    failed:
      "La grabación se detuvo de forma inesperada. Lo que dijiste se conserva.",
  },
  structuring: {
    sending: "Enviando el texto de este registro",
    useDevice: "Ordenar en este dispositivo",
    allowance: "Límite de IA alcanzado. Se renueva el {{date, day}}",
    trialAllowance:
      "Se agotó la IA en la nube de la prueba, así que esto se ordenó en tu dispositivo.",
    crisis: "Este registro se ordenó en tu dispositivo. No se envió nada.",
    timeout:
      "La IA en la nube tardó demasiado, así que esto se ordenó en tu dispositivo.",
    offline:
      "No se pudo conectar con la IA en la nube, así que esto se ordenó en tu dispositivo.",
    refused:
      "La IA en la nube no estaba disponible, así que esto se ordenó en tu dispositivo.",
  },
  editor: {
    save: "Guardar y completar",
    saveFailed:
      "Aún no se ha guardado. Tus palabras siguen aquí y la app lo sigue intentando. Comprueba que haya espacio libre en el dispositivo.",
    leaveTitle: "¿Salir sin guardar?",
    leaveBody:
      "Tus últimos cambios no se pudieron guardar y se perderán si sales.",
    leave: "Salir",
    needsContent: "Añade primero una situación o un pensamiento.",
    stillEmpty: "Sin completar: {{sections}}. Puedes terminar igualmente.",
    stepFilled: "{{section}}, paso completado",
    stepEmpty: "{{section}}, paso vacío",
    remove: "Quitar: {{item}}",
    removed: "Se quitó: {{item}}",
    undo: "Deshacer",
    suggested: "Sugerencia: {{value}}",
    discard: "Descartar cambios",
    discardBody: "El registro vuelve a quedar como estaba al abrirlo.",
    organized: "Ordenado a partir de tus palabras. Cambia lo que no encaje.",
    erase: "Borrar texto original",
    eraseBody: "Las siete secciones se quedan como están.",
    safety:
      "Si alguien te hace daño, te amenaza o te obliga a algo, no es un error de pensamiento ni es tu culpa. Tu seguridad es lo primero.",
  },
  situation: {
    question: "¿Qué habría visto alguien desde fuera? ¿Quién, dónde y cuándo?",
    oneMoment: "Puede ayudar elegir el momento que más dolió.",
    soundsLikeThought: "Una parte de esto suena a pensamiento.",
    moveSentence: "Mover una frase a Pensamientos",
    pickSentence: "Toca la frase que quieras mover.",
  },
  emotions: {
    question: "¿Qué sentiste y con qué intensidad?",
    add: "Añadir emoción",
    own: "Otra emoción, con tus palabras",
    before: "{{name}}, antes",
    after: "{{name}}, después",
    soundsLikeThought: "Esto suena más a pensamiento que a emoción.",
    move: "Mover a Pensamientos",
  },
  thoughts: {
    question: "¿Qué te pasó por la cabeza?",
    label: "Pensamiento {{number}}",
    add: "Añadir pensamiento",
    belief: "Cuánto crees el pensamiento {{number}}",
    pickHot: "¿Cuál duele más? Márcalo como pensamiento clave.",
    fearedAnswer: "¿Qué respuesta temes? Prueba a escribirla como pensamiento.",
    move: "Mover a Situación",
  },
  evidence: {
    forQuestion:
      "¿Qué hechos apoyan el pensamiento? Anota solo lo que se podría comprobar.",
    againstQuestion: "¿Qué hechos no encajan con el pensamiento?",
    label: "{{section}} {{number}}",
    add: "Añadir un hecho",
    guess:
      "Puede ser una suposición o una emoción. ¿Qué se dijo o se hizo en realidad?",
    reorder: "Reordenar: {{item}}",
    moveUp: "Subir",
    moveDown: "Bajar",
    anotherQuestion: "Otra pregunta",
  },
  questions: {
    mindReading:
      "¿Qué otra cosa podría explicar lo que esa persona dijo o hizo?",
    prediction: "¿Qué pasó la última vez que esperabas algo así?",
    absolute: "¿Se te ocurre alguna excepción?",
    label: "¿Llamarías así a alguien que quieres? ¿Qué le dirías?",
    blame: "¿Te toca cargar con todo esto? ¿Qué más influyó?",
    should: "¿De quién es esta regla? ¿Es justa?",
    overlooked: "¿Hay algo, por pequeño que sea, que estés pasando por alto?",
    friend: "¿Qué te haría ver alguien que te quiere?",
    later: "¿Cómo podrías verlo dentro de un mes?",
  },
  balanced: {
    question:
      "¿Cuál sería una visión justa de las dos listas? Prueba a unirlas con «y».",
    trueQuestion:
      "Un hecho puede ser cierto sin ser una sentencia sobre ti. ¿Cuál es el hecho y qué es lo que no dice de ti?",
    safetyQuestion:
      "¿Qué le dirías a alguien que quieres si estuviera en tu lugar?",
    nextStepQuestion:
      "¿Cuál sería un próximo paso, o qué te ayudaría a aceptarlo?",
    belief: "Cuánto crees el pensamiento equilibrado",
    lowBelief:
      "¿Cuesta creerlo? Prueba una versión que sientas más cierta, aunque sea menos optimista.",
    pastReframes: "Tus alternativas anteriores a pensamientos parecidos",
    reuse: "Usar esta",
    reused: "Añadida",
  },
  afterwards: {
    question:
      "¿Qué intensidad tienen ahora esas emociones? También puedes valorarlas más tarde.",
    noEmotions:
      "Lo que añadas en Emociones aparecerá aquí para valorarlo de nuevo.",
    add: "Añadir emoción nueva",
    eased: "Se ha aliviado. Hasta un cambio pequeño cuenta.",
    noBetter:
      "No se ha aliviado, y eso es habitual. Puedes terminar ahora o valorarlo más tarde.",
    checkThought: "¿Era este el pensamiento más doloroso?",
    checkBalanced: "¿Te resulta creíble el nuevo pensamiento?",
  },
  detail: {
    edit: "Editar",
    export: "Exportar",
    pdf: "PDF",
    text: "Texto",
    exportFailed: "No se pudo crear el archivo. Inténtalo de nuevo.",
    deleteTitle: "¿Eliminar este registro?",
    deleteBody:
      "Se eliminará para siempre de este dispositivo, junto con sus alternativas.",
    missing: "Este registro se ha eliminado.",
  },
  reframes: {
    title: "Alternativas",
    empty: "Las alternativas aparecen cuando un pensamiento surge dos veces.",
    count_one: "Apareció {{count}} vez",
    count_many: "Apareció {{count}} de veces",
    count_other: "Apareció {{count}} veces",
    none: "Aún no tiene un pensamiento equilibrado.",
    drop: "Las emociones bajaron {{value}}",
    noDrop: "Las emociones no bajaron",
    pin: "Fijar",
    unpin: "Desfijar",
    hide: "Ocultar",
    show: "Volver a mostrar",
    hidden: "Pensamientos ocultos",
    noneHidden: "No hay pensamientos ocultos.",
  },
  crisis: {
    title: "Ayuda en crisis",
    banner: "Parece que ahora todo pesa mucho. Puedes hablar con alguien.",
    intro:
      "No tienes que pasar por esto a solas. Esta app no puede pedir ayuda ni ver cómo estás, pero una persona sí.",
    country: "País",
    otherCountry: "Otro país",
    emergency: "En peligro inmediato",
    emergencyNumber: "Número de emergencias",
    ambulance: "Ambulancia",
    police: "Policía",
    helplines: "Alguien con quien hablar",
    call: "Llamar al {{number}}",
    callFailed:
      "Este dispositivo no pudo iniciar la llamada. Marca el número en un teléfono.",
    allDay: "Atiende las 24 horas",
    checkHours: "El horario varía",
    unknownEmergency:
      "Llama al número de emergencias de tu zona o ve al hospital más cercano. En muchas redes móviles funcionan el 112 o el 911.",
    noHelpline:
      "No tenemos una línea de ayuda verificada aquí. Cuéntale cómo te sientes a alguien de confianza y pídele que se quede contigo, o busca atención médica hoy.",
  },
  settings: {
    title: "Ajustes",
    privacy: "Privacidad",
    support: "Ayuda",
    language: "Idioma",
    systemLanguage: "Idioma del sistema",
    disclaimer: "Aviso importante",
    deleteAll: "Eliminar todos los datos",
    deleteAllTitle: "¿Eliminar todos los datos?",
    deleteAllBody:
      "Todos los registros, alternativas y ajustes de este dispositivo se eliminarán para siempre. Las copias guardadas en otro lugar se conservan. La suscripción no se cancela y la prueba no vuelve a empezar.",
  },
  cloud: {
    title: "IA en la nube",
    summary:
      "Ordena cada nueva reflexión con un modelo de lenguaje, en lugar de hacerlo en este dispositivo.",
    unavailable: "La IA en la nube no está disponible en esta versión.",
    consentTitle: "¿Activar la IA en la nube?",
    consentSent:
      "Con cada registro nuevo, se envía a nuestro servidor el texto de esa única reflexión, junto con su idioma, un número de instalación aleatorio y, si te suscribes, el comprobante de compra de la tienda. Ese comprobante puede mostrar el país de tu tienda y tus fechas de compra.",
    consentKept:
      "El servidor solo pasa el texto y el idioma a un modelo de lenguaje. Guarda un recuento de usos y ninguna copia del texto, que nunca se usa para entrenar modelos.",
    consentNever:
      "El audio y tus demás registros nunca se envían. Puedes desactivarla cuando quieras.",
    accept: "Activar",
  },
  lock: {
    title: "Bloqueo de la app",
    summary: "Pide tu rostro, tu huella o el código del dispositivo.",
    noPasscode: "Configura un código en este dispositivo para usar el bloqueo.",
    unsupported: "No disponible en el navegador.",
    locked: "Tu diario está bloqueado",
    unlock: "Desbloquear",
  },
  premium: {
    title: "Premium",
    subscription: "Suscripción",
    active: "Premium está activo",
    unlimited: "Registros ilimitados",
    allowance_one: "{{count}} uso al mes de la IA en la nube, si la activas",
    allowance_many:
      "{{count}} de usos al mes de la IA en la nube, si la activas",
    allowance_other: "{{count}} usos al mes de la IA en la nube, si la activas",
    alwaysFree:
      "Leer, editar, exportar y eliminar tus registros, y hacer copias de seguridad, siempre es gratis.",
    price: "{{price}} al mes",
    terms:
      "Se renueva cada mes hasta que canceles. Cancela en tus suscripciones de App Store o Google Play, al menos un día antes de la renovación.",
    test: "Esta es una compra de prueba. El navegador no tiene pagos de tienda y no se cobra nada.",
    subscribe: "Suscribirme",
    restore: "Restaurar",
    pending:
      "Tu compra está pendiente de aprobación. Premium empezará cuando la tienda la confirme.",
    notFound: "La tienda no tiene ninguna suscripción activa para esta cuenta.",
    unreachable:
      "No se pudo conectar con la tienda. Revisa tu conexión e inténtalo de nuevo.",
  },
  backup: {
    title: "Copia de seguridad",
    warning:
      "Si pierdes o cambias este dispositivo, también perderás tu diario, salvo que tengas una copia de seguridad.",
    open: "Hacer copia del diario",
    last: "Última copia creada el {{date, day}}",
    never: "Aún no hay copias",
    code: "Código de recuperación",
    codeIntro:
      "Una copia solo se abre con este código. Guárdalo fuera de este dispositivo, por ejemplo en papel. Nadie puede recuperarlo por ti.",
    codeKept: "Lo guardé en otro lugar",
    confirmIntro: "Escribe el código tal como lo guardaste.",
    mismatch: "No es el mismo código. Revísalo e inténtalo de nuevo.",
    showCode: "Ver código de recuperación",
    replaceCode: "Cambiar el código",
    replaceBody:
      "Las copias nuevas usarán un código nuevo. Las anteriores seguirán necesitando el antiguo.",
    create: "Crear copia",
    progress: "Creando: {{percent}} %",
    tooLarge: "Este diario supera el límite de {{megabytes}} MB por copia.",
    created: "Guarda el archivo fuera de este dispositivo.",
    failed:
      "No se pudo crear la copia. Comprueba que haya espacio libre en el dispositivo.",
  },
  restore: {
    title: "Restaurar copia",
    intro:
      "Los registros del archivo se añaden a este diario. Si un registro está en ambos, se conserva el más reciente.",
    choose: "Elegir archivo",
    chosen: "Archivo elegido. Escribe su código de recuperación.",
    start: "Restaurar registros",
    unreadable:
      "No se pudo leer ese archivo. Guárdalo en este dispositivo e inténtalo de nuevo.",
    progress: "Restaurando: {{percent}} %",
    done_one: "{{count}} registro restaurado.",
    done_many: "{{count}} de registros restaurados.",
    done_other: "{{count}} registros restaurados.",
    wrongCode: "Ese código no abre este archivo. No se cambió nada.",
    damaged:
      "Este archivo está incompleto o dañado. Prueba con otra copia. No se cambió nada.",
    notABackup: "Esto no es una copia de CBT Journaling. No se cambió nada.",
    newerVersion:
      "Esta copia es de una versión más reciente de la app. Actualízala primero. No se cambió nada.",
    tooLarge:
      "Este archivo supera el límite de {{megabytes}} MB. No se cambió nada.",
  },
  privacy: {
    title: "Tus palabras",
    entriesTitle: "Tus registros",
    entries:
      "Están cifrados en este teléfono y quedan fuera de las copias de iCloud y Android. No hay cuenta ni rastreo.",
    entriesInBrowser:
      "Están en el almacenamiento de este navegador, en este dispositivo, sin cifrado ni bloqueo. Si borras los datos de este sitio, se eliminan. No hay cuenta ni rastreo.",
    voiceTitle: "Tu voz",
    voice:
      "Se transcribe en este dispositivo o no se transcribe, y no se guarda ninguna grabación. Tu teclado y su propio dictado quedan fuera del control de esta app.",
    cloud:
      "Está desactivada, salvo que la actives. En ese caso, el texto de cada nueva reflexión se envía una vez y no se guarda ninguna copia.",
    filesTitle: "Archivos que compartes",
    files:
      "Las exportaciones no están cifradas. Las copias de seguridad sí, con tu código de recuperación. Ambas van solo adonde tú las envíes.",
  },
} satisfies Translation["strings"];
