import type { FeelingPatterns } from "@/types/lexicon";

// Words such as "sozinho" and "perdida" name a feeling only after "sentir".
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// Words such as "bravo" and "mal" name one after "estar" and "ficar" too.
function been(words: string): string {
  return `<@feltAs|@beenAs ${words}`;
}

// The chips are nouns, which assume no gender.
const names = {
  Ansiedade: "ansiedade|ansios*|frio_na_barriga|nó_na_garganta|nó_no_estômago",
  Angústia:
    "angústia|angustiad*|aflit*|aflição|agonia|agoniad*|aperto_no_peito",
  Preocupação:
    "preocupação|preocupad*, <me preocupa|preocupou|preocupei|preocupo",
  Nervosismo: "nervosismo|nervos*",
  Medo: "medo|pavor|receio|susto|assustad*|apavorad*|aterrorizad*|assustei|assusta|assustou|amedrontad*",
  Pânico: "pânico",
  Estresse: `estresse|stress|estressad*|estressa|estressei|estressou, ${been("tenso|tensa|pressionad*")}`,
  Sobrecarga: `sobrecarregad*|sobrecarga, ${been("sufocad*")}`,
  Tristeza: `triste|tristes|tristeza|tristíssim*|entristec*|infeliz|na_bad|vontade_de_chorar, ${been("para_baixo|abatid*")}`,
  Depressão: "deprimid*|deprê|depressão",
  "Mal-estar": `mal_estar, ${been("mal|péssim*|horrível")}`,
  Chateação: "chatead*|chateação|chateou|chateia|chateei|aborrecid*",
  Desolação: `arrasad*|devastad*|desolad*|coração_partido, ${been("destruíd*")}`,
  Luto: "de_luto|enlutad*",
  Mágoa: `mágoa|magoad*, <me magoou|magoa, doeu >!a|o|minha|meu, ${felt("ferid*|machucad*")}`,
  Decepção:
    "decepcionad*|desapontad*|desiludid*, <!uma decepção, <me decepcionou|decepcionei",
  Desânimo: `desanimad*|desânimo|desmotivad*|desanimei|desanima, ${felt("derrotad*")}`,
  Desesperança: "desesperanç*|sem_esperança*",
  Desespero: "desespero|desesperad*|desesperei",
  Impotência: "impotência|impotente|indefes*|de_mãos_atadas",
  Aprisionamento: felt("preso|presa|encurralad*"),
  Solidão: `solidão|solitári*, ${felt("sozinh*|só|isolad*")}`,
  Rejeição: felt("rejeitad*|rejeição"),
  Abandono: felt("abandonad*|desamparad*"),
  Exclusão: felt(
    "excluíd*|ignorad*|invisível|deslocad*|deixad*_de_lado|de_fora",
  ),
  Desvalorização: felt(
    "desvalorizad*|desprezad*|desrespeitad*|usad*|diminuíd*",
  ),
  Traição: felt("traíd*|enganad*"),
  Vazio: felt("vazio|vazia|um_vazio"),
  Apatia: "apatia|apátic*|anestesiad*|sem_vontade_de_nada",
  Raiva: `raiva|ódio|fúria|furios*|zangad*|revoltad*|revolta|indignad*|indignação, ${been("bravo|brava|puto|puta")}`,
  Irritação:
    "irritad*|irritação|irritei|irrita|irritou|incomodad*|de_saco_cheio, <me incomoda|incomodou",
  Frustração: "frustração|frustrad*|frustra|frustrei|frustrou",
  Ressentimento: "rancor|ressentid*|ressentimento|amargurad*",
  Ofensa: "ofendid*",
  Nojo: "nojo|enojad*|repulsa",
  Ciúme: "ciúme|ciúmes|enciumad*",
  Inveja: "inveja",
  Vergonha: "envergonhad*, <!uma|sem vergonha",
  Constrangimento: `constrangid*|constrangimento, ${been("sem_graça|sem_jeito")}`,
  Humilhação: "humilhação|humilhad*",
  Culpa: `${felt("culpa|culpad*")}, <com|muita|bateu_uma culpa`,
  Arrependimento: "arrependid*|arrependo|arrependi|arrependimento|remorso",
  Insegurança: "insegurança|insegur*",
  Inferioridade: felt("inferior|inútil|insuficiente|insignificante|incapaz"),
  Vulnerabilidade: felt("vulnerável|expost*|frágil"),
  Confusão: been("confus*|perdido|perdida|desnortead*"),
  Choque: "em_choque|chocad*|abalad*|horrorizad*",
  Desconforto: `desconforto, ${been("desconfortável")}`,
  Inquietação: "inquietação|inquiet*|agitad*|impaciente",
  Exaustão: `exaust*|esgotad*|esgotamento|cansaço, ${felt("cansad*")}`,
  Tédio: "tédio|entediad*",
  Saudade: "saudade|saudades|nostalgia",
  Alívio: "alívio|aliviad*",
  Calma: `tranquilidade, ${been("calmo|calma|tranquil*|relaxad*|em_paz|paz")}`,
  Esperança: `esperanços*|otimista, ${felt("esperança")}`,
  Alegria: "alegria|alegre|feliz|contente|felicidade",
  Empolgação: "empolgad*|animad*|empolgação|entusiasmad*",
  Gratidão: "gratidão|grato|grata|agradecid*",
  Orgulho: "orgulho|orgulhos*",
  Confiança: "confiante",
  Aceitação: felt("aceitação"),
};

export const feelingWords = {
  // The commonest feelings, for the patterns that follow a list of them.
  feeling: `
    triste|tristeza|ansios*|ansiedade|nervos*|medo|raiva|vergonha|culpa|culpad*|irritad*|furios*|frustra*|chatead*|angústia|inveja
    envergonhad*|humilhad*|magoad*|sozinh*|preocupad*|assustad*|decepcionad*|feliz|mal|péssim*|cansad*|vazia|rejeitad*|excluíd*
  `,
  feel: "sinto|senti|sentia|sentido|sentir|sentindo",
  feltAs:
    "@feel me? @degree? @degree?, @feel @degree? @feeling @feeling? e? @degree?",
  beenAs: "estou|estava|fiquei|fico|me_deixou|me_deixa @degree? @degree?",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Wished for, foreseen or set phrases.
    quero|queria|deveria|devia|vou|para|posso ser|estar|ficar|me_sentir @degree? @feeling, vou passar vergonha
    serei|seria|ficaria @degree? @feeling, feliz aniversário|natal|ano, sistema nervoso, desenho animado
    filme|música|história|notícia|final|cara|dia @degree? triste|feliz|agitad*, é|seria @degree? triste, sinto muito $
  `,
  self: `
    eu|me|estou|estive|estamos|sinto|senti|tenho|tive|fiquei|fico|sou|ando|passei|morri|entrei|bateu|deu|dá, meu|minha >@feeling
  `,
  others: `
    <!@preposition ele|ela|eles|elas|você|@everyone, se|está|estão|estavam|ficou|ficaram|fica|ficam|tem|sente|sentiu|é|são|parecia|parece
    @person >@thirdGroup, vi|vejo|deixei @determiners? @person|ele|ela, seu|sua >@feeling
  `,
  carriers: `
    @feel, @degree, @adverb, @time, estava|tinha|deixa|deixou|faz|fez|ficando|fui|veio
    e|ou|de|com|em|um|uma|o|a|que|isso|aquilo|por_isso|por_dentro|ao_mesmo_tempo|o_dia_todo|o_dia_inteiro|agora|depois|então|aí
    grande|enorme|horrível|terrível|baita|maior|crise|ataque|chei*|morrendo|mort*|mesma|comigo|de_mim|demais|de_novo|da_vida|para_caramba|sensação|tipo
  `,
};
