import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

// A subject, shown to be one by the verb after it. A clause starts there and not at the verb.
const SUBJECTS = `
  <!che|sono io >@verbGroup, <!@oblique @someone >@thirdGroup
  <!@oblique loro|tutti|gli_altri|le_persone|i_miei|i_miei_@person|le_mie_@person|i_@person >sono|si_sono|non_sono
  <!@governor @thing >@thirdGroup, qualcosa di @word >@thirdGroup, <!@preposition tutto >va|andrà|quello_che|ciò_che
  <!@governor @determiners @word @word? >@thirdGroup, <!@oblique la mia vita >@thirdGroup
  io e @determiners @person, <!@oblique tutti|tutte @determiners @word >@thirdGroup
  a nessuno|lui|lei|loro|@determiners_@person >@minding|non_@minding|non_@clitic_@minding|gliene|piace
  <!di|da @time >@past|@clitic_@past|non_@past|non_@clitic_@past|@someone_@thirdGroup
`;

export const clauses: ClausePatterns = {
  // Subjects are mostly dropped, so any finite verb starts a clause unless it is held below.
  starts: `
    @verbGroup, ${SUBJECTS}
    ma|però|chissà|se_solo, e se, quando|mentre >@verbGroup|@someone|io, a che serve|scopo
    <!@finite che @verdict|@feeling|figura*|senso|razza, <!@finite come >ho_potuto|faccio|farò|può|ha_potuto|si_permette|mai
    <!@finite|@determiner cosa >@verbGroup, tutta colpa, domani >ho|ci_è|devo, tanto >non|nessuno|è
    perché
  `,
  dependents: `
    <!e|come se >@verbGroup|@someone|io, anche_se|a_meno_che|finché|ogni_volta_che|sebbene|nonostante|senza_che
    quando >@present1|@present3 >!@past|@clitic_@past
  `,
  joiners: `
    e >!se, ed|ma|però|allora|poi|quindi|o|inoltre|perciò|per_questo|dato_che|visto_che|siccome|adesso|ora|alla_fine|in_quel_momento|comunque
    così >@verbGroup
    // Where "perché" asks why, it is kept.
    <@any perché >!@asked
  `,
  keepTogether: `
    ${SUBJECTS}
    @clitic|@determiner|@preposition|@opening|non|che|cui|quando|mentre|@questionWord, perché >@asked, ^ perché
    <che io >@verbGroup, e se, come se, se solo, come mai, chissà, tanto >non|nessuno|è
    ^ @time|sinceramente|domani, <che @time|domani|ora|adesso, @timeUnit|poco >fa
    ^ @determiners @word di|del|della @determiner? @word >@thirdGroup
    quello|ciò che @clitic? @finite >@thirdGroup
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    credo|penso|immagino|suppongo|sospetto|scommetto|dubito|temo|temevo|credevo|spero che|di
    sento|sentivo|ho_sentito_come che|come|di, sento|sentivo|sentit* come|un|uno|una >!@feeling|vuoto|nodo|po|peso_sul|rumore|gran*|forte
    ho pensato di essere|non|aver|avere, pensavo di, sembra|sembrava|pare che|di|come_se, è|era come se, mi sa che, secondo me
    sicur*|convint*|certo|certa che, chissà, se solo, mi chiedo|chiedevo|domando|sono_chiest*
    la|lo sensazione|impressione che|di, mi fa|ha_fatto pensare|credere|dubitare
    @fear che, @fear di non? @infinitive|essere|aver|non
  `,
  leadIns: `
    io? ho @adverb? pensato subito? che? >!a|al|alla|ai|di|molto, io? pensavo che? >!a|al|alla|ai|di
    ho iniziato|cominciato a pensare che? >!a|al|alla|di, continuo|continuavo a pensare|ripetermi|dirmi che? >!a|al|alla|di
    non riesco|riuscivo a smettere di pensare che? >!a|al|alla|di, mi sono dett* che?, mi dico|ripeto|dicevo che?
    la prima cosa che ho pensato è stata? che?, il mio primo pensiero è stato che?, mi è venuto in mente che?
  `,
  speechOpeners: `
    ha|hanno|ho|aveva @adverb? detto|scritto|risposto|urlato|gridato|spiegato|raccontato|comunicato|fatto_notare ~4 che
    dice|dicono|diceva|dicendo|ripete ~2 che, ha|hanno|ho chiesto se|perché|@questionWord, ha|hanno|ho detto|chiesto|scritto $
    mi ha|hanno dato dello|della|del, mi ha|hanno chiamat* @harsh
  `,
};
