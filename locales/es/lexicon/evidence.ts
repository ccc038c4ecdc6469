import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be @adverb? @degree? un|una? @poor, no sirvo|valgo|sirve|encajo|sobro|pinto|importo|merezco, merezco|merece|merecía
    no vale|merece|valió la pena, no tengo|tiene|tienen|hay ningún|ninguna? @quality, no es justo, no hay derecho
    hago|sale|salen|va|hacer|hice|hecho ~2 nada bien, nada ~2 bien, hago|sale|salen|va todo? mal, todo lo? hago|hice mal
    hice|hecho|hago el ridículo, quedé|quedado como|fatal|mal, algo malo? hice|habré_hecho, algo ~2 mal en mí|conmigo
    me odio, odio mi|ser|esto, doy asco|pena|vergüenza, sobro|estorbo, estoy de más, a la altura, se me da|dan mal|fatal, siempre lo mismo, siempre igual
    me pasa|pasan ~2 a mí, a mí ~2 pasa|pasan, mejor|mejores|más ~1 que yo, menos yo, para nada $, en mi contra, contra mí
    // Helplessness and guesses.
    no @clitic? puedo|podré más|con|soportar*|hacer*|confiar|seguir|creer*|ni, no @clitic? aguanto|soporto, se puede confiar
    no sé|entiendo qué|cómo|si|por_qué|ni|hacer|nada, quizá|quizás|tal_vez|a_lo_mejor|seguramente|probablemente, ^ seguro
    debe|deben de? estar|ser|pensar|haber|creer|odiar*|tener, podría|podía|pude haber*
  `,
  likely: `
    @future, @conditional, @going a @infinitive, @verdict >!día|noche|tiempo, no @clitic? puedo|consigo|logro
    @be @adverb? @degree? @degree? un|una|el|la? @graded, soy, es|son demasiado|tan, no es|son
    @everyone|todo|nada @adverb? @clitic? @be|@minding|tiene|tienen|sale|va|cambia|funciona|puede|pueden
    @everyone solo? @pronoun @thirdEnding, perdió|perdido el interés
    no @clitic? quiero|entiendo|necesito|tengo_a_nadie|tengo_nada, odio|necesito|significa|parece|importa|importan
    siempre|nunca|jamás @clitic? @clitic? @present1|@minding|@thirdEnding|equivoco|olvido|quedo|meto|fallo >!el|la|los|las|a_las|al
    me traicionó|usó|utilizó|manipul*|ignora|ignoran|evita|evitan|engaña|miente|trata|tratan|excluyen
    estoy perdiendo|fallando|fracasando|arruinando|desperdiciando|exagerando|volviendo|quedando, se acabó
    obviamente|claramente|está_claro, ya no, mi vida, otra vez lo mismo, ^ qué|menudo|menuda|vaya @word, tiene|tienen razón
  `,
  faint: `
    ^ si, siempre|nunca|jamás, nadie|todo|todos|nada, suficiente|demasiado, es|son|eres, @minding, quiero|sé, tengo que
  `,
};

export const events: WeightedPatterns = {
  sure: `
    @time ~6 @past, @past ~8 @time
    siempre|nunca @clitic? @doing ~4 @weekday|@number|trabajo|casa|oficina|@timeUnit|mañana
    tengo|tenemos|hay|tendré ~2 examen|reunión|entrevista|cita|presentación|boda|cena|clase
  `,
  likely: `
    @past, he|ha|han|hemos|había|habían @participle, estaba|estaban|estábamos @gerund|en|con, acabo|acaba|acaban de
    @time, hace|llevo|lleva|llevamos|durante @number|un|una|unos|unas? @timeUnit, @number @timeUnit, a las @number
    todos|todas los|las @timeUnit|@weekday, cada @timeUnit|mañana, próximo|próxima @timeUnit, @timeUnit que viene
    ^ cuando >!@present1|@present3, ^ mientras|durante, ^ después|antes de|del, ^ al @infinitive
    @going a venir|llegar|visitar*|viajar|mudar*|empezar|cenar|comer|casar*|operar*|ir_a|ir_al
    @past @degree? mal|fatal, @be el @weekday|@number
  `,
  faint: `
    @imperfect, @doing, @number, mañana|normalmente|a_veces|a_menudo|suelo|suele, @be @gerund|en
    no @clitic? puedo|consigo|logro dormir|encontrar, un|una @word? @poor
    en el|la|clase|casa, reunión|examen|entrevista|fiesta|correo|mensaje|cita|discusión|pelea
  `,
};

export const hunches =
  "@present1, @present3, @pronoun @thirdEnding, ^ no? @pronoun? *o, ^ qué|otra|típico";

export const questions = `
  ^ por_qué|para_qué|acaso|y_si, ^ qué|cómo|quién|cuándo @verbGroup, ^ será que, qué tal si, de qué sirve
`;
