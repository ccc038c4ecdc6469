import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

// A subject, shown to be one by the verb after it. A clause starts there and not at the verb.
const SUBJECTS = `
  <!@preposition|que|sou|menos eu, <!@oblique @someone >@thirdGroup, <!@governor ele|ela|isso >e
  <!@governor @thing >@thirdGroup, algo|alguma_coisa de? @poor? >@thirdGroup
  <!@preposition tudo|nada >dá|vai|é|está|que|o_que
  <!@governor @determiners @word @word? >@thirdGroup, <!@oblique a? minha vida >@thirdGroup, a culpa >é|foi|e
  <!@oblique eu e @determiners @person, <!@oblique todos|todas @determiners @word >@thirdGroup
  @time >eu_@past|@past|me_@past|não_@past|@someone_@thirdGroup
`;

export const clauses: ClausePatterns = {
  // Subjects are often dropped, so any finite verb starts a clause unless it is held below.
  starts: `
    @verbGroup, ${SUBJECTS}
    mas|porque|só_que|porém|tomara|quem_dera|por_que|será_que, e se >@supposed, para que >@infinitive, quando|enquanto >@verbGroup|@someone|eu
    <!@finite que @verdict|@feeling|ódio, <!@finite como >é_que|pude|eu_pude|eu_sou|sou, <!@finite|tudo o que >há|tem|eu_fiz|eu_faço|vão|vai
    com? certeza >que|@someone|@verbGroup, tudo por minha culpa, amanhã >tenho|tem|é|eu, talvez
  `,
  dependents: `
    <!e|como|@someone|não|@finite se >eu|@someone|não|@thing, embora >eu|@someone, a_menos_que|até_que|toda_vez_que|sempre_que|mesmo_que|por_mais_que|sem_que
    quando >@present1|@present3
  `,
  joiners: `
    e >!se_@supposed, mas|porque|então|aí|daí|pois|ou|porém|só_que|por_isso|já_que|além_disso|agora|na_hora|no_fim|nessa_hora|de_repente|logo
    depois >!de|do|da|que
  `,
  keepTogether: `
    ${SUBJECTS}
    @pronoun|@determiner|@preposition|não|que|quando|enquanto|@questionWord, <!como|para|de @adverb
    <que eu >@verbGroup, e se, como se, tomara, certeza
    ^ @time|na_verdade|sinceramente|amanhã, <que @time|amanhã|agora
    ^ @determiners @word de|do|da @determiner? @word >@thirdGroup
    tudo|nada|o o|do? que eu? @finite >@thirdGroup, que @verdict >eu|que, <@going @infinitive >@someone_e
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    acho|penso|acredito|imagino|suponho|suspeito|aposto|duvido|temo|achava|imaginei|creio que
    sinto|senti|sentia|sentindo que|como|um|uma >!@feeling|aperto|vazio|dor|alívio|pouco|nó, parece|pareceu|parecia que, é|era|foi como se
    certeza de? que, vai ver que?, tomara, quem dera, será que, me pergunto|perguntei
    tenho|tive|dá|deu|com a sensação|impressão de? que, me faz|fez pensar|achar|duvidar
    @fear de? que, medo|pavor|receio de ele|ela|eles|eu? não|nunca? me? @infinitive
  `,
  leadIns: `
    eu? @adverb? pensei|pensava|achei_que comigo? que? >!em|no|na|nisso|nele|nela|muito
    eu? comecei a pensar|achar que? >!em|no|na, eu? não paro|parava|consigo_parar de pensar que? >!em|no|na|nisso
    eu? fico|fiquei|estava|continuo pensando|achando que? >!em|no|na|nisso, eu? disse|falei|digo para mim mesmo|mesma? que?
    a primeira coisa que eu? pensei foi que?, meu primeiro pensamento foi que?, eu? só consigo|conseguia pensar que? >!em|no|na|nisso
    me? veio|passou na|pela|à minha? cabeça|mente que?
  `,
  speechOpeners: `
    disse|disseram|diz|dizem|dizia|dizendo|falou|falaram|falei|fala|falando|comentou|contou|gritou|escreveu|respondeu|avisou|explicou|reclamou ~4 que
    perguntou|perguntaram|perguntei se|@questionWord, disse|disseram|falou|perguntou $
    me chamou|chama|chamaram|xingou de
  `,
};
