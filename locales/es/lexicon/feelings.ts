import type { FeelingPatterns } from "@/types/lexicon";

// Words such as "solo" and "perdida" name a feeling only after "sentirse".
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// The chips are nouns, which assume no gender.
const names = {
  Ansiedad: "ansiedad|ansioso|ansiosa, nudo en el|la estómago|garganta",
  Angustia: "angustia|angustiad*|angustié|angustió",
  Preocupación:
    "preocupación|preocupad*, <me preocupa|preocupó|preocupé|preocupo|preocupaba",
  Nervios: "nervios|nervios*|de_los_nervios",
  Miedo:
    "miedo|temor|terror|susto|asustad*|aterrad*|aterrorizad*|asusté|asusta|asustó|aterra|temo|acojonad*",
  Pánico: "pánico",
  Estrés: `estrés|estresad*|estresa|estresé|estresó, ${felt("tenso|tensa|presionad*")}`,
  Agobio:
    "agobio|agobiad*|agobia|agobié|agobió|abrumad*|desbordad*|saturad*|sobrepasad*",
  Tristeza: `
    triste|tristes|tristeza|tristísim*|entristec*|infeliz|apenad*|bajón|bajonead*|decaíd*|ganas_de_llorar
    <da|dio|dado|mucha|qué pena
  `,
  Depresión: "deprimid*|depre|deprime|deprimí|depresión",
  Malestar: `malestar|disgustad*|disgusto, ${felt("mal|fatal|horrible|terrible|pésimo")}`,
  Desolación:
    "destrozad*|devastad*|desolad*|hundid*|hecho_polvo|hecha_polvo|corazón_roto",
  Duelo: "de_luto|en_duelo",
  Dolor: `dolido|dolida, <me|me_ha dolió|dolido, <me duele >que|mucho_que, ${felt("herid*|lastimad*|dolor")}`,
  Decepción:
    "decepcionad*|desilusi*|defraudad*, <!una decepción, <me decepcionó|decepciona",
  Desánimo: `desanimad*|desánimo|desmotivad*|desalentad*|desanimé|desanima, ${felt("derrotad*")}`,
  Desesperanza:
    "desesperanza*|desesperad*|desesperación|desespera|sin_esperanza",
  Impotencia: "impotencia|impotente|indefens*",
  Encierro: felt("atrapad*|estancad*"),
  Soledad: `soledad, ${felt("solo|sola|solito|solita|aislad*")}`,
  Rechazo: felt("rechazad*|rechazo"),
  Abandono: felt("abandonad*|abandono"),
  Exclusión: felt(
    "excluid*|ignorad*|invisible|apartad*|desplazad*|fuera_de_lugar",
  ),
  Menosprecio: felt(
    "menospreciad*|despreciad*|infravalorad*|poco_valorad*|usad*|utilizad*",
  ),
  Traición: felt("traicionad*|engañad*"),
  Vacío: felt("vacío|vacía|un_vacío"),
  Apatía: "apatía|apátic*|desgana*|sin_ganas_de_nada",
  Enojo: `
    enojo|enojad*|enojé|enfado|enfadad*|enfadé|cabread*|cabreo|cabreé|encabronad*
    <me enoja|enojó|enfada|enfadó|cabrea|cabreó, <hizo|hace enojar|enfadar
  `,
  Rabia:
    "rabia|ira|furia|furios*|rabios*|enfurec*|indignad*|indignación, <da|dio|mucho|mucha|tanta|qué coraje|bronca",
  Irritación: `
    irritad*|irritación|irritable|irrita|harto|harta, <me molesta|molestó|molesté|fastidia|fastidió
    <estoy|estaba|@feltAs|muy molesto|molesta
  `,
  Frustración: "frustración|frustrad*|frustra|frustré|frustró",
  Rencor: "rencor|resentid*|resentimiento|amargad*",
  Ofensa: "ofendid*|ofendí",
  Asco: "asquead*|repugnancia, <!un|doy asco",
  Celos: "celos|celoso|celosa",
  Envidia: "envidia|envidios*",
  Vergüenza:
    "avergonzad*|avergüenzo|avergoncé|abochornad*|bochorno, <!una|doy vergüenza",
  Humillación: "humillación|humillada, <!ha|han humillado",
  Culpa: `culpabilidad, <!el|la culpable, ${felt("culpa")}, <da|dio|mucha|con culpa`,
  Arrepentimiento:
    "arrepentid*|arrepiento|arrepentí|arrepentimiento|remordimiento*",
  Inseguridad: "inseguridad|inseguro|insegura",
  Inferioridad: felt(
    "inferior|inútil|insuficiente|insignificante|poca_cosa|incapaz",
  ),
  Vulnerabilidad: felt("vulnerable|expuest*|frágil"),
  Confusión: `confusión|confundid*|desconcertad*, ${felt("perdido|perdida|confus*")}`,
  Conmoción: "en_shock|conmocionad*|impactad*|horrorizad*",
  Incomodidad: `incomodidad, <estoy|estaba|@feltAs incómod*`,
  Inquietud: "inquietud|inquieto|inquieta|intranquil*|impaciente",
  Agotamiento: `agotad*|agotamiento|exhaust*|cansancio, ${felt("cansad*|quemad*")}`,
  Aburrimiento: "aburrimiento|me_aburro, <estoy|estaba|@feltAs aburrid*",
  Nostalgia: "nostalgia|nostálgic*|melancolía|añoranza",
  Alivio: "alivio|aliviad*",
  Calma:
    "en_paz|tranquilidad, <estoy|quedé|más|@feltAs tranquil*|calmad*|relajad*|calma",
  Esperanza: `esperanzad*|optimista, ${felt("esperanza")}`,
  Alegría: "alegría|alegre|feliz|contento|contenta|felicidad|alegré|alegro",
  Ilusión: "ilusionad*|emocionad*|entusiasmad*|ilusión",
  Gratitud: "gratitud|agradecid*",
  Orgullo: "orgullo|orgullos*",
  Confianza: felt("confianza|confiad*|seguro|segura"),
  Aceptación: felt("aceptación"),
};

export const feelingWords = {
  // The commonest feelings, for the patterns that follow a list of them.
  feeling: `
    triste|tristeza|ansios*|ansiedad|nervios*|miedo|rabia|vergüenza|culpa|culpable|enfadad*|enojad*|furios*|frustra*
    avergonzad*|humillad*|dolid*|solo|sola|agobiad*|preocupad*|asustad*|decepcionad*|feliz|mal|fatal|cansad*|vacía|vacío|rechazad*
  `,
  feel: "siento|sentí|sentía|sentido|sentir|sentirme|sintiendo|sintiéndome",
  feltAs:
    "@feel @degree? @degree?, @feel @degree? @feeling @feeling? y|e? @degree?",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Wished for, foreseen or set phrases.
    quiero|quisiera|debería|voy_a|para|puedo ser|estar|sentir|sentirme|poner|ponerme @degree? @feeling|tranquil*|content*
    seré|estaré|sería|estaría @degree? @feeling, feliz cumpleaños|navidad|año, vale|merece la pena
    película|canción|historia|noticia|final|cara @degree? triste|feliz, es|sería @degree? triste, sistema nervioso
    deje|deja|dejen|dejar|déjame en paz, lo siento
  `,
  self: `
    yo|me|estoy|estuve|estamos|siento|sentí|tengo|tuve|quedé|puse|he|soy|ando|sigo|pasé|entré, mi >@feeling
    se me, me ha|han|está|tiene
  `,
  others: `
    él|ella|ellos|ellas|se|le|les|te|está|están|estás|estaban|estuvo|tiene|tienen|es|son|parecía|parece, su|sus >@feeling
    <!@preposition @everyone, @person >@thirdGroup, vi|veo|noté a? @determiner? @person, lo|la|los|las vi|veo|noté
  `,
  carriers: `
    @feel, @degree, @adverb, @time, estaba|estado|tenía|da|dio|daba|dado|entró|entra|pone|puso|puesto|ponía|hace|hizo|hecho|deja|dejó|quedado
    y|e|o|de|con|un|una|el|la|lo|qué|que|eso|esto|por_eso|por_ello|por_dentro|a_la_vez|todo_el_día|ahora|ahora_mismo|después|entonces
    gran|enorme|tremend*|horrible|terrible|ataque|llen*|muert*|muero|morí|moría|mismo|misma|conmigo|otra_vez|la_verdad|invadió|sensación
  `,
};
