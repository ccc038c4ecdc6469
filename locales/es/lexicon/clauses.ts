import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

// A subject, shown to be one by the verb after it. A clause starts there and not at the verb.
const SUBJECTS = `
  <!@preposition|que yo solo? >@verbGroup
  <!@preposition @someone solo? >@thirdGroup
  <!@governor @thing >@thirdGroup, algo @poor >@thirdGroup, <!@preposition todo >me_sale|me_va|va_a|es|está|saldrá
  <!@governor @determiner @word @word? >@thirdGroup, <!@preposition mi vida >@thirdGroup
  <!@preposition @determiner @person y yo, <!@preposition todos|todas @determiner @word >@thirdGroup
  <!@verb3 a nadie|mí|él|ella|ellos|todos >me|le|les|no_me|no_le|no_les|siempre|nunca
  a nadie|él|ella|ellos|@determiner_@person @adverb? no? >le_@minding|les_@minding|le_da_igual|le_gusta
  @time >@adverb_@past|@past|@clitic_@past|no_@past|no_@clitic_@past|@someone_@thirdGroup|he|me_he|me_ha|me_han
`;

export const clauses: ClausePatterns = {
  // Subjects are mostly dropped, so any finite verb starts a clause unless it is held below.
  starts: `
    @verbGroup, ${SUBJECTS}
    pero|porque|sin_embargo|ojalá|por_qué, y si, para qué, cuando|mientras >@verbGroup|@someone|yo
    <!@finite qué @word, <!@finite cómo|quién >@verbGroup, menudo|menuda|vaya @verdict
    seguro|seguramente|capaz|puede que, todo por mi culpa, lo? único que, mañana >tengo|hay|es
    solo >quiere|quieren|sirvo|soy|me|le|piensa|pienso
  `,
  dependents: `
    <!y|como si >@verbGroup|@someone|yo, aunque|a_menos_que|hasta_que|cada_vez_que|por_más_que|para_que|sin_que
    cuando >@present1|@present3|@clitic_@present3
  `,
  joiners: `
    y >!si, e|pero|porque|entonces|luego|pues|así_que|o|además|encima|sin_embargo|por_eso|ya_que|es_que|total_que
    ahora|enseguida|al_final|en_ese_momento|de_repente, ^ bueno, después >!de|del
  `,
  keepTogether: `
    ${SUBJECTS}
    @clitic|@determiner|@preposition|no|que|como|donde|quien|cuando|mientras|@questionWord
    <!como|para|de|@infinitive @adverb, <!como|para|de @adverb >!estoy|me_siento, @infinitive >nunca_estoy|nunca_me_siento
    <!para @preposition mí|ti >le|les|me_importa, y si, como si, ojalá, solo >@verbGroup
    ^ @time|la_verdad|sinceramente|mañana, <que @time|mañana|ahora
    ^ @determiner @word de|del @determiner? @word >@thirdGroup
    lo|todo_lo que @clitic? @finite >@thirdGroup, qué @word >soy|fui|es|eres|son
    <@going a @clitic? @infinitive >@someone, he|ha|han|había|habría|hubiera >@participle
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    creo|pienso|supongo|imagino|sospecho|apuesto|dudo|temo|temía|temí|creí|creía|supuse|asumí a? que
    siento|sentí|sentía|sintiendo que|como, parece|pareció|parecía que|como_si, es|era como si
    seguro|segura|convencid* de? que, capaz|puede que, ojalá, me pregunto|pregunté|preguntaba
    tengo|tuve|da|dio la sensación|impresión de? que, me hace|hizo pensar|creer|dudar
    @fear de|a|por? que, miedo|pánico|terror de|a no? @infinitive
  `,
  leadIns: `
    yo? @adverb? solo? pensé|pensaba|he_pensado que? >!en|mucho
    empecé|puse|he_puesto a pensar que? >!en, me puse|he_puesto a pensar que? >!en
    no paro|paraba|dejo|dejaba|puedo_dejar|podía_dejar de pensar que? >!en
    sigo|estuve|me_quedé pensando que? >!en, me dije|digo|repito|repetía a_mí_mism*? que?
    lo primero|único que pensé|pienso|pensaba fue|es|era que?, mi primer pensamiento fue que?
    se? me vino|pasó a|por la cabeza|mente que?, <y pienso que? >!en
  `,
  speechOpeners: `
    dijo|dijeron|dije|dice|dicen|decía|dicho|comentó|contó|gritó|escribió|respondió|contestó|avisó|avisaron|explicó|soltó|anunció|repite ~4 que
    preguntó|preguntaron|pregunté|preguntado si|@questionWord, dijo|dijeron|dije|gritó|preguntó $
    me llamó|llama|llamaron|ha_llamado|dijo @harsh
  `,
};
