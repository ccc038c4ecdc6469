import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  pensa|pensam|acha|acham|achou|acharam|pensou|pensaram|achando|achar que, me acha|acham|achou|acharam|achando|achar
  me odeia|odeiam|despreza|desprezam|julga|julgam|detesta|detestam|considera|consideram|subestima*
  não|nunca|ninguém|nem @adverb? mais? me|se? @minding, não está|estão nem aí, não dá|dão a mínima
  nunca|jamais me|se? amou|amaram|gostou|gostaram|importou|importaram|valorizou|respeitou|quis, não gostou|gostaram de mim
  está|estão|estar @degree? @upset comigo|de_mim, está|estão|estar|estava|estavam me|se? @scheming
  ri|riem|cansou|cansaram|enjoou|esqueceu|esqueceram|aproveita|aproveitam|vergonha|pena de mim
  perdeu|perderam o interesse, de propósito, pelas minhas costas, para me provocar|irritar|humilhar|magoar|atingir|prejudicar, por pena|dó|educação|interesse
  só me? quer|querem|procura|procuram|usa|usam, me vê|veem como, prefere|preferem
`;

export const PREDICTION = `
  nunca|jamais|ninguém|nada|sempre mais|nunca? me? @future|@going
  @going me|se? @calamity, vão|vai me @infinitive, e se >@supposed, para sempre, o|pro resto da minha? vida, condenad* a
`;

export const BLAME = `
  minha|sua culpa, culpa minha|dele|dela|deles|sua, culpa é|foi|e toda? minha|dele|dela, me culpo, sou o|a? culpad*, por minha causa
  estraguei|arruinei|estrago|ferrei|decepciono|decepcionei|atrapalho, falhei com|como, eu mereci|mereço, se eu não? tivesse, pus|botei tudo a perder
`;

export const SHOULD = `
  deveria|deveriam|devia|deviam, tinha|teria que ter|ser, tenho|preciso que|de? ser|dar_conta, era para eu? ter|ser|estar, devo >!ter|estar|ser
`;

export const LABEL = `
  @be|@was @adverb? @degree? um|uma|uns|umas? @degree? complet*|baita|grande|verdadeir*? @harsh
  sou|é|são @degree? um|uma|o|a? pessoa|mãe|pai? @poor, sou um|uma decepção|vergonha|peso|erro|problema|piada|nada|ninguém
  não sou ~2 suficiente|bastante|ninguém|nada, que|feito|como_um|como_uma @harsh
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @future, @going me|se? @infinitive`,
    absolute: `
      sempre|nunca|jamais|ninguém|nada|tudo|todos|nenhum|nenhuma|constantemente, todo mundo, toda vez, o tempo todo
    `,
    label: LABEL,
    blame: BLAME,
    should: `${SHOULD}, tenho que|de`,
  },
  guesses: `
    ${MIND_READING}
    certeza|provavelmente|talvez|obviamente|claramente|certamente|parece|parecia|pareceu|vai_ver
    acho|achei|imagino|sinto|senti|suspeito|aposto que, deve|devem estar|ser|pensar|achar|ter
  `,
  harm: `
    me|nos @assault, bateu|bate|batia|bater|batendo|bateram em mim, bateu|bate|batia no|na|nos|nas meu|minha|meus|minhas? filh*|mãe|cara|rosto|criança*
    me deu|dá|dava um|uma? tapa*|soco*|chute*|surra*|empurrão|murro*, levei|tomei um|uma tapa|soco|chute|surra, apanhei|apanho|apanhava
    vai|ia|quer|quis|tentou me matar|machucar, ameaç* de? me? matar|bater|morte|machucar|tirar
    me pegou|puxou|segurou|agarrou pelo|pelos pescoço|cabelo*|braço, apertou o? meu pescoço, levantou|levanta a mão para mim
    me tocou|toca ~ sem, passou a mão em mim, me trancou|tranca, abus* de mim, abus* sexual*, abusiv*|estupr*
    fui|sou|sendo agredid*|ameaçad*|abusad*|espancad*|violentad*|assediad*|forçad*
    violência doméstica|sexual, fica|ficou|é violent*|agressiv*, temo|medo pela minha vida
  `,
  notHarm: `
    me bateu|bate um|uma|a|o|aquela|aquele tristeza|saudade|ansiedade|medo|desespero|vontade|angústia|culpa|raiva|sono|fome|pânico|vazio|solidão|desânimo|cansaço
    chuva|trânsito|doença|situação me obrigou|obriga|forçou, apanhei|apanho o|um|uma|para
  `,
};

export const harmWords = {
  assault: `
    bateu|bate|batia|bater|batendo|bateram|batem|espanc*|empurrou|empurra|chutou|chuta|socou|esmurr*|agrediu|agride|agredi*
    ameaç*|violent*|obrigou|obriga|obrigam|obrigava|obrigaram|forçou|força|forçava|forçaram|atacou|enforcou|estrangul*|sufocou
    assedi*|persegue|maltrat*|abusou|abusa
  `,
};
