import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be @adverb? @degree? um|uma? @poor, não sirvo|valho|presto|presta|adianta|me_encaixo|levo_jeito|nasci_para, mereço|merece|merecia
    não vale|valeu a pena, não tenho|tem|têm|há|faz mais? nenhum|nenhuma? @quality, não é justo
    faço|fazer|fiz ~1 nada direito|certo, nada ~4 certo|direito, faço|dá|sai|fiz tudo|sempre? errado, tudo ~4 dá errado
    fiz papel de, paguei mico, fiz algo|alguma_coisa de? errad*, errado comigo, me odeio, odeio meu|minha|ser|isso, à altura
    sempre a mesma coisa, sempre assim, acontece ~1 comigo, melhor|melhores|mais ~1 do? que eu, menos eu, à toa, contra mim
    // Helplessness and guesses.
    não consigo|posso mais? fazer|lidar|confiar|continuar|acreditar|nem|nada|ser, não aguento|suporto|dou_conta, não dá para confiar
    não sei|entendo mais? o_que|como|se|por_que|nem|fazer|nada, talvez|provavelmente|certamente|com_certeza
    deve|devem|devo estar|ser|pensar|achar|ter|me, poderia|podia ter
  `,
  likely: `
    @future, @conditional, @going me|se? @infinitive, @verdict >!dia|noite|tempo, não consigo|posso
    @be @adverb? @degree? @degree? um|uma|o|a? @graded, sou, é|são tão|sempre, não é|são
    @everyone|tudo|nada @adverb? @pronoun? @be|@minding|tem|têm|dá|muda|funciona|consegue|conseguem
    @everyone só? @pronoun? *am|*em, não faço falta, estou sobrando
    não quero|entendo|preciso|tenho_nada, odeio|preciso|significa|parece|importa
    sempre|nunca|jamais|só @pronoun? @present1|@minding|@thirdEnding|erro|esqueço|falho|acerto >!o|a|os|as|às|no|na
    me usou|manipul*|ignora|ignoram|evita|evitam|engana|trata|tratam|excluem|abandona|abandonam
    estou perdendo|falhando|fracassando|estragando|desperdiçando|exagerando|ficando|enlouquecendo, acabou $, já era
    obviamente|claramente|é_claro, minha vida, ^ que @word, tem|têm razão, ficando para trás
  `,
  faint: `
    ^ se, sempre|nunca|jamais, ninguém|tudo|todos|nada|todo_mundo, suficiente|demais, é|são, @minding, quero|sei, tenho que
  `,
};

export const events: WeightedPatterns = {
  sure: `
    @time ~6 @past, @past ~8 @time
    sempre|nunca @pronoun? @doing ~4 @weekday|@number|trabalho|casa|escritório|@timeUnit|cedo
    tenho|temos|tem|terei|vou_ter ~2 prova|reunião|entrevista|consulta|apresentação|casamento|jantar|aula|exame
  `,
  likely: `
    @past, tinha|tinham|havia|tenho @participle, estava|estavam|estávamos @gerund|em|no|na|com
    @time, há|faz|por|durante @number|um|uma|uns|umas? @timeUnit, @number @timeUnit, às @number
    todos|todas os|as @timeUnit|@weekday, todo|toda @timeUnit|@weekday, próximo|próxima @timeUnit, @timeUnit que vem
    ^ quando >!@present1|@present3, ^ enquanto|durante, ^ depois|antes de|do|da|que, ^ ao @infinitive
    @going me|se? vir|chegar|visitar|viajar|começar|jantar|almoçar|casar|operar, vai|vou se|me mudar, @be no|na @weekday
  `,
  faint: `
    @imperfect, @doing, @number, amanhã|normalmente|geralmente|às_vezes|costumo|costuma, @be @gerund|em|no|na
    não consigo|posso dormir|achar|encontrar, um|uma @word? @poor
    no|na|em trabalho|escola|faculdade|casa|aula|rua, reunião|prova|entrevista|festa|email|mensagem|consulta|discussão|briga
  `,
};

export const hunches =
  "@present1, @present3, me @thirdEnding, ^ eu? não? @pronoun? *o, ^ que|típico";

export const questions = `
  ^ por_que|para_que|será_que, ^ e se >@supposed, ^ o_que|como|quem é_que? eu? @verbGroup, ^ qual é? o, de que adianta
`;
