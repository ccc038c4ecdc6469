import type { Classes } from "@/types/lexicon";

// Joins every stem to every ending.
function inflect(stems: string, endings: string): string {
  return stems
    .trim()
    .split(/\s+/)
    .flatMap((stem) => endings.split(" ").map((ending) => stem + ending))
    .join("|");
}

// Listed in full as well as by ending, so that they also match without their accents.
const COMMON_AR_STEMS = `
  llam grit olvid dej mand envi mir contest invit habl pregunt cancel ignor salud termin qued enter
  encontr present pele llor tir compr intent avis ayud regañ insult reprob esper prepar levant despert
`;

/** The small words of Spanish, and its verb forms. */
export const grammarWords: Classes = {
  subject: "él|ella|ellos|ellas|tú|usted|nosotros|nosotras",
  everyone:
    "nadie|todos|todas|alguien|ninguno|todo_el_mundo|la_gente|los_demás|las_demás",
  thing: "todo|nada|esto|eso|algo|todo_esto|todo_eso",
  pronoun: "me|te|se|le|les|nos",
  clitic: "@pronoun, lo|la|los|las",
  determiner:
    "el|la|los|las|un|una|unos|unas|mi|mis|su|sus|tu|este|esta|estos|estas|ese|esa|nuestro|nuestra",
  preposition:
    "a|al|de|del|en|con|por|para|sin|sobre|entre|hacia|hasta|desde|contra|durante",
  questionWord: "qué|cómo|quién|cuándo|dónde|cuánto|por_qué|para_qué",
  adverb: `
    siempre|nunca|jamás|ya|también|tampoco|todavía|aún|casi|apenas|simplemente|realmente|ni|ni_siquiera
    seguro|seguramente|probablemente|obviamente|claramente|quizá|quizás|tal_vez|a_lo_mejor|a_veces
  `,
  degree: `
    muy|tan|demasiado|bastante|súper|re|más|menos|totalmente|completamente|realmente|profundamente
    un_poco|algo|medio|mucho|mucha|muchos|muchísimo|muchísima|tanto|tanta|lo_suficientemente|bien
  `,
  // Any word that could be a noun or an adjective.
  word: `
    *, -me|te|se|le|les|nos|lo|la|los|las|el|un|una|mi|mis|su|sus|yo|él|ella|no|ni|y|o|que|pero|porque|si
    -a|al|de|del|en|con|por|para|sin|cuando|como|nunca|siempre|ya|nadie|nada|todo|todos|es|soy|estoy|está|ha|he
  `,
  person: `
    jef*|compañer*|colega*|amig*|novi*|pareja|marido|espos*|mujer|ex|madre|mamá|padre|papá|padres|papás
    herman*|hij*|familia|abuel*|tío|tía|primo|prima|suegr*|cuñad*|vecin*|profe|profesor*|maestr*|alumn*
    cliente*|médic*|doctor*|terapeuta|psicólog*|chico|chica|chicos|chicas|niñ*|equipo|grupo|gerente|supervisor*
    casero|casera|entrenador*|conductor*|hombre|señor*|desconocid*|perro|gato|otros|bebé
  `,
  someone: "@subject, @everyone, @determiner mejor|nuevo|nueva? @person",
  be: "soy|eres|es|somos|son|estoy|estás|está|estamos|están",
  was: "era|eran|fui|fue|fueron|he_sido|ha_sido|parecí|parezco|parece",
  going: "voy|vas|va|vamos|van|iba|iban",
  infinitive: `
    *ar|*er|*ir|*arme|*erme|*irme|*arse|*erse|*irse|*arlo|*erlo|*irlo|*arle|*erle|*irle|ser|ir|ver|dar|irse
    -ayer|anteayer|mujer|lugar|hogar|primer|cualquier|súper|taller|cáncer|alquiler|familiar|celular|particular
  `,
  gerund: "*ando|*iendo|*yendo|*ándome|*iéndome, -cuando|fernando",
  participle:
    "*ado|*ido|*ído|ido|dado|hecho|dicho|visto|puesto|escrito|roto|vuelto|muerto|abierto",
  regularPast: `
    *é|*í, -*ré|qué|porqué|café|bebé|josé|esté|carné|aquí|así|allí|ahí
  `,
  past1: `
    @regularPast, ${inflect(COMMON_AR_STEMS, "é")}, *tré|*gré|*oré|*rré|*uré|*pré
    paré|comparé|separé|llegué|equivoqué|empecé|saqué|choqué|entregué|pasé|suspendí|perdí|salí|discutí|recibí|escribí|sentí|comí|dormí|rompí
    pedí|volví|metí|caí|fui|vi|di|tuve|estuve|hice|dije|puse|pude|supe|quise|vine
    fuimos|tuvimos|estuvimos|hicimos|discutimos|peleamos|rompimos|salimos|quedamos|hablamos|terminamos
  `,
  past3: `
    *ó|*aste|*iste|*aron|*ieron|*yeron|*jeron, ${inflect(COMMON_AR_STEMS, "ó")}, -triste|chiste|existe|insiste
    llegó|criticó|rechazó|corrigió|respondió|escribió|salió|pidió|rompió|murió|despidió|volvió|perdió|subió|pasó
    fue|fueron|dio|dieron|vio|vieron|tuvo|estuvo|hizo|dijo|puso|pudo|supo|quiso|vino|hubo|trajo
  `,
  imperfect: `
    *aba|*aban|*ábamos|era|eran|iba|iban|tenía|tenían|había|habían|quería|querían|podía|sabía|decía|hacía
    sentía|veía|dormía|venía|salía|parecía, -acaba|acaban
  `,
  past: "@past1, @past3",
  future: `
    *aré|*eré|*iré|*dré|*are|*rá|*rán|*aremos|*eremos|haré|seré|iré|daré|veré|diré|sabré|podré|tendré|saldré
    conseguiré|volveré|será|irá|hará|querrá|pensará|pensarán|dejará|despedirán
    -miré|tiré|paré|esperé|enteré|preparé|comparé|separé|llegará|llegarán|llegaré|vendrá|vendrán|empezará
  `,
  conditional: `
    *aría|*arían|*dría|*drían|sería|serían|haría|debería|deberían|habría|hubiera|hubiese|quisiera, -maría
  `,
  // Verbs whose present tense tells of things done, which an onlooker could see.
  doing: `
    ${inflect("lleg llam habl trabaj cocin limpi compr tom cen visit viaj levant grit llor mand pag estudi", "a an")}
    tomo|cojo|salgo|vivo|levanto|duermo|lloro|llevo|vive|viven|viene|vienen|sale|salen|come|bebe|duerme|dice|dicen
    escribe|contesta|responde|empieza|discutimos|llegará|llegarán|llegaré|vendrá|vendrán|empezará
  `,
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    ${inflect("piens odi am respet valor apreci soport aguant juzg necesit import interes escuch despreci confí apoy extrañ", "a an")}
    ${inflect("cre quier entiend comprend prefier", "e en")}
    considera|consideran|importo|intereso|gusto|caigo|tiene_en_cuenta|toma_en_serio|toman_en_serio
  `,
  present1: `
    soy|estoy|voy|he|tengo|puedo|quiero|sé|debo|hago|sirvo|valgo|merezco|siento|creo|pienso|necesito|odio|logro
    consigo|entiendo|soporto|aguanto|parezco|doy|digo|veo|sigo|acabo|encajo|arruino|estropeo|supongo|temo|apuesto
    importo|sobro|decepciono|llevo|salgo|tomo|somos|estamos|vamos|hemos|tenemos
  `,
  present3: `
    es|son|eres|está|están|estás|va|van|ha|han|hay|tiene|tienen|puede|pueden|debe|deben|hace|hacen|sabe|saben
    parece|parecen|pasa|sirve|vale|merece|da|dan|sigue|siguen|acaba|funciona|significa, @minding, @doing, -gusto
  `,
  verb3: "@present3, @past3, @imperfect, @future, @conditional",
  finite: "@present1, @past1, @verb3",
  // After "me" or "se" these endings can only be a verb's.
  thirdEnding: "*a|*an|*e|*en, -la|he",
  // A verb with the little words that go before it.
  verbGroup:
    "@adverb? no? @clitic? @clitic? @finite, @adverb? no? @pronoun @word",
  thirdGroup: `
    @adverb? no? @clitic? @clitic? @verb3, @adverb? no? @pronoun @thirdEnding
  `,
  // After one of these, a noun is an object and not the next clause's subject.
  governor: "@preposition, @finite, @infinitive, @participle, @gerund",
  weekday: "lunes|martes|miércoles|jueves|viernes|sábado*|domingo*",
  timeUnit:
    "minuto*|hora|horas|día|días|semana*|mes|meses|año|años|noche*|mañanas|tardes|verano",
  time: `
    ayer|anoche|anteayer|hoy|últimamente|esta_mañana|esta_tarde|esta_noche|esta_semana|el_otro_día
    el @weekday, el|la @timeUnit pasado|pasada, el fin de semana
  `,
  number: `
    0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|quince|veinte|varios|varias
  `,
};
