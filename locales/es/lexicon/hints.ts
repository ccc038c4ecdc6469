import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  piensa|piensan|cree|creen|pensará|pensarán|creerá|creerán|pensó|pensaron|pensando|pensado|creyó que|mal|lo_peor >!a
  me odia|odian|desprecia|desprecian|juzga|juzgan|detesta|detestan|considera|consideran|subestima*|tiene_manía
  no|nunca|nadie|jamás|tampoco @adverb? me|le|les|nos @minding
  no|nunca|nadie @adverb? quiere|quieren ~2 conmigo|verme|hablarme|mí, no|nadie confía|confían|cree|creen en mí
  nunca|jamás me quiso|quisieron|amó|ha_querido|han_querido|valoró, nunca|no le|les importé|importó|importaba|gusté
  le|les caigo|caí mal|fatal, le|les da|doy igual|pena|lástima|asco, pasa|pasan de mí
  está|están|estará|estarán @degree? @upset conmigo|de_mí, está|están|estará|estarán|estaba|estaban @scheming
  se ríe|ríen|burla|burlan|avergüenza*|aprovecha*|cansó|hartó|ha_cansado|aburrió|aburre|aburren|olvidó de_mí|conmigo
  a propósito, adrede|aposta, a mis espaldas, para fastidiar*|molestarme|humillarme|herirme|hacerme_daño, por lástima|pena|compromiso
  solo me quiere|quieren|busca|buscan|llama|llaman|usa|usan, me ve|ven como, prefiere|prefieren a|estar
`;

export const PREDICTION = `
  nunca|jamás|nadie|nada|siempre más? @clitic? @clitic? @future, nunca|jamás|nadie|nada|siempre más? @clitic? @clitic? @going a
  @going a @calamity, me van|va a @infinitive, y si, para siempre, el resto de mi vida, condenad* a
  acabaré|terminaré|moriré|fracasaré|perderé|despedirán|echarán|dejará|me_quedaré
`;

export const BLAME = `
  mi|su|tu culpa, culpa mía|suya|tuya|de, tengo|tiene|tuve la culpa, culpa es|fue mía|suya, me culpo, soy el|la culpable
  arruiné|estropeé|cagué|fastidié|jodí|regué|arruino|estropeo|fastidio|cago|decepciono, he arruinado|estropeado|cagado|fastidiado|fallado|decepcionado|defraudado
  le|les fallé, decepcioné|defraudé, me lo busqué|merezco|he_buscado, si no? @clitic? hubiera|hubiese, eché|echo|echado todo? a perder
`;

export const SHOULD = `
  debería|deberían|deberías|debí|debió|debo, tendría|tendrían que, tenía|tuve que haber*, se supone que, tengo que ser|poder
`;

export const LABEL = `
  @be|@was @adverb? @degree? un|una|unos|unas? @degree? complet*|maldit*|auténtic*|puto|puta? @harsh
  soy|eres|es|son @degree? un|una|el|la|lo? @poor, soy un|una decepción|vergüenza|asco|error|problema
  no soy ~2 suficiente*|nadie|nada, qué|menudo|menuda|vaya|como_un|como_una @harsh, soy aburrid*
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @future, @going a @infinitive`,
    absolute: `
      siempre|nunca|jamás|nadie|nada|todo|todos|ninguno|ninguna|constantemente, cada vez
    `,
    label: LABEL,
    blame: BLAME,
    should: `${SHOULD}, tengo que`,
  },
  guesses: `
    ${MIND_READING}
    seguro|seguramente|probablemente|quizá|quizás|tal_vez|a_lo_mejor|obviamente|parece|parecía|pareció
    creo|supongo|imagino|siento|sentí|sospecho|apuesto|puede|segura que|de_que, debe|deben de? estar|ser|pensar|haber, se le? nota
  `,
  harm: `
    me|nos ha|han|había|está|estaba? @assault, pegarme|golpearme|amenazarme|violarme|obligarme|forzarme|ahorcarme|estrangularme
    me dio|da|ha_dado|pegó|metió un|una? golpe*|puñetazo*|bofetada*|paliza*|patada*|cachetada*|empujón|bofetón
    me va|iba|quiere|quiso|intentó a? matar|pegar|golpear|hacer_daño, amenaz* con|de matar*|pegar*|muerte|hacerme|quitarme
    me agarró|agarra|cogió|jaló|tiró del|por_el cuello|pelo|brazo, me levantó|levanta|puso la|las mano|manos
    me tocó|toca ~ sin, me encerró|encierra, abus* de mí, abus* sexual*, maltrat*|violación|violada|violado|agredida|agredido
    violencia doméstica|de_género|machista|familiar, pone|puso|es violent*, temo|miedo por mi vida, pega|pegó|golpea|golpeó a mi|mis
  `,
  notHarm: `
    me pegó|pega|pegaron el|la|un|una|su gripe|resfriado|virus|covid|susto|sol|catarro|sueño, se me pega|pegó|pegaron
    me golpeó|golpea la|el realidad|noticia, noticia|realidad|tristeza|ansiedad me golpeó|golpea|atacó
    me empujó|empuja a @infinitive, lluvia|tráfico|enfermedad|situación me obligó|obliga, me obligo|forcé
  `,
};

export const harmWords = {
  assault: `
    pegó|pega|pegaba|pegaron|pegan|pegado|pegando|golpeó|golpea*|empujó|empuja|empujado|abofete*|pateó|patea*
    amenaz*|violó|viola|violaron|violaba|obligó|obliga|obligan|obligaba|obligaron|obligado|forzó|fuerza|forzado
    agredi*|agrede|atacó|atacado|estrangul*|ahorcó|acosa*|acosó|manose*
  `,
};
