import type { Classes } from "@/types/lexicon";

// Joins every stem to every ending.
function inflect(stems: string, endings: string): string {
  return stems
    .split(" ")
    .flatMap((stem) => endings.split(" ").map((ending) => stem + ending))
    .join("|");
}

/** The small words of Brazilian Portuguese, and its verb forms. */
export const grammarWords: Classes = {
  subject: "ele|ela|eles|elas|você|vocês|nós|a_gente",
  everyone:
    "ninguém|todos|todas|alguém|todo_mundo|as_pessoas|os_outros|o_pessoal",
  thing: "tudo|nada|isso|isto|algo|tudo_isso",
  pronoun: "me|te|se|lhe",
  determiner:
    "o|a|os|as|um|uma|uns|umas|meu|minha|meus|minhas|seu|sua|esse|essa|esses|essas|este|aquele|aquela|nosso|nossa",
  // "O meu chefe" and "meu chefe" are the same.
  determiners: "@determiner, o|a|os|as meu|minha|meus|minhas",
  preposition: `
    de|do|da|dos|das|em|no|na|nos|nas|num|numa|com|por|pelo|pela|para|pro|sem|sobre|entre|até|desde|contra|durante|ao|à
  `,
  oblique: "@preposition, @preposition o|a|os|as",
  questionWord: "como|quem|onde|quanto|por_que|para_que|o_que",
  adverb: `
    sempre|nunca|jamais|já|também|ainda|quase|só|simplesmente|realmente|nem|nunca_mais|talvez
    provavelmente|obviamente|claramente|certamente|com_certeza|às_vezes
  `,
  degree: `
    muito|muita|tão|bem|bastante|super|mais|menos|meio|meia|totalmente|completamente|realmente|extremamente
    um_pouco|tanto|tanta|mó|mesmo|profundamente
  `,
  // Any word that could be a noun or an adjective.
  word: `
    *, -me|te|se|lhe|o|a|os|as|um|uma|meu|minha|eu|ele|ela|eles|elas|não|nem|e|ou|que|mas|porque|quando|como
    -de|do|da|em|no|na|com|por|para|sem|nunca|sempre|já|ninguém|nada|tudo|todo|todos|é|sou|estou|está|isso
  `,
  person: `
    chefe*|colega*|amig*|namorad*|marido|espos*|mulher|noiv*|parceir*|ex|mãe|pai|pais|irmã|irmão|irmãos|irmãs|filh*|família
    avó|avô|avós|tio|tia|primo|prima|sogr*|cunhad*|vizinh*|professor*|alun*|cliente*|médic*|terapeuta|psicólog*
    menin*|garot*|cara|moça|rapaz|criança*|equipe|time|grupo|turma|gerente|gestor*|supervisor*|orientador*|patrão|patroa
    motorista|homem|cachorro|gato|bebê|crush|ficante
  `,
  someone: "@subject, @everyone, @determiners melhor|novo|nova? @person",
  // After these, "e se" means "what if" and not "and" with a reflexive verb.
  supposed:
    "eu|@someone|@thing|@determiner|não|nunca|der|for|fosse|tiver|acontecer",
  be: "sou|é|somos|são|estou|está|estamos|estão",
  was: "era|eram|fui|foi|foram|pareci|pareço|parece",
  going: "vou|vai|vamos|vão|ia|iam|irei|irá",
  infinitive: `
    *ar|*er|*ir|ser|ir|ver|dar|ter|rir|pôr, -mulher|lugar|celular|qualquer|super|quer|câncer|familiar|particular|sequer
  `,
  gerund:
    "*ando|*endo|*indo|indo|dando|sendo|tendo|vendo|rindo, -quando|fernando|entendo|aprendo|arrependo",
  participle:
    "*ado|*ido|*ada|*ida|feito|dito|visto|sido, -vida|marido|namorado|namorada|comida",
  past1: `
    *ei|*bi|*ci|*di|*gi|*lhi|*mi|*ri|*ti|*vi|*gui|fui|vi|dei|fiz|tive|estive|pude|quis|vim|li|saí|caí|soube
    fomos|tivemos|fizemos|brigamos|discutimos|terminamos|saímos
    -serei|terei|farei|irei|poderei|conseguirei|ficarei|vôlei|júri|zumbi
  `,
  past3: `
    *ou|*eu|*iu|*aram|*eram|*iram|foi|foram|deu|deram|viu|viram|riu|riram|leu|fez|disse|teve|esteve|pôde|veio|houve|trouxe|saíram
    -estou|museu|pneu|europeu|eram|esperam|consideram
  `,
  imperfect: `
    *ava|*avam|*ávamos|era|eram|ia|iam|tinha|tinham|havia|podia|sabia|dizia|fazia|sentia|conseguia|parecia, -brava|oitava
  `,
  past: "@past1, @past3",
  future: `
    *rá|serei|terei|farei|irei|poderei|conseguirei|ficarei|será|serão|terão|ficarão|pensarão, -chegará|virá|começará|pará
  `,
  conditional: `
    *aria|*ariam|seria|seriam|teria|faria|deveria|deveriam|devia|deviam|poderia|queria|tivesse|fosse
    -maria|padaria|secretaria|portaria|livraria|pizzaria|porcaria
  `,
  // Verbs whose present tense tells of things done, which an onlooker could see.
  doing: `
    ${inflect("cheg lig trabalh limp tom jant visit viaj acord grit chor mand pag estud mor", "a am")}
    pego|tomo|saio|moro|acordo|durmo|vem|sai|come|bebe|dorme|diz|dizem|fala|falam|responde|começa|chegará|virá|começará
  `,
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    ${inflect("pens ach odei am gost respeit valoriz suport aguent julg precis import escut desprez confi apoi consider detest acredit", "a am")}
    quer|querem|entende|entendem|prefere|preferem|ouve|ouvem|liga_para|ligam_para|leva_a_sério|levam_a_sério|dá_valor
  `,
  present1: `
    sou|estou|vou|tenho|posso|quero|sei|devo|faço|sirvo|valho|presto|mereço|sinto|acho|penso|preciso|odeio|consigo|entendo
    suporto|aguento|pareço|dou|digo|vejo|fico|estrago|aposto|acredito|imagino|decepciono|atrapalho|pego|saio|moro|somos|estamos|vamos|temos
  `,
  present3: `
    é|são|está|estão|vai|vão|há|tem|têm|pode|podem|deve|devem|faz|fazem|sabe|sabem|parece|parecem|acontece|serve|vale|merece
    dá|dão|fica|ficam|adianta|funciona|significa|consegue|conseguem|muda|vive, @minding, @doing
  `,
  verb3: "@present3, @past3, @imperfect, @future, @conditional",
  finite: "@present1, @past1, @verb3",
  // After "me" these endings can only be a verb's.
  thirdEnding: "*a|*am|*e|*em",
  // A verb with the little words that go before it.
  verbGroup: "@adverb? não? @pronoun? @finite",
  thirdGroup:
    "@adverb? não? @pronoun? @verb3, @adverb? não? me|se @thirdEnding",
  // After one of these, a noun is an object and not the next clause's subject.
  governor: "@oblique, @finite, @infinitive, @gerund, @finite o|a|os|as",
  weekday: "segunda|terça|quarta|quinta|sexta|sábado*|domingo*",
  timeUnit:
    "minuto*|hora|horas|dia|dias|semana*|mês|meses|ano|anos|noite*|manhã*|verão",
  time: `
    ontem|anteontem|hoje|ultimamente|outro_dia|essa_semana|esta_semana|esses_dias
    ontem|hoje de|à|a manhã|tarde|noite, hoje cedo, no|na @weekday feira?, no|na? @timeUnit passado|passada, no fim de semana
  `,
  number: `
    0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|dois|duas|três|quatro|cinco|seis|sete|oito|nove|dez|quinze|vinte|vários|várias
  `,
};
