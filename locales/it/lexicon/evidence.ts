import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be @adverb? @degree? un|uno|una? @poor, non servo|valgo|conto|serve|combino, merito|merita|meritavo
    non ne? vale la pena, non ho|ha|hanno|ci_è più? alcun|nessun|nessuna|un? @quality, non è giusto, fa|fanno schifo
    niente|nulla di buono|giusto, ne faccio|va|combino ~1 una giusta|bene|dritta, sbaglio sempre|tutto, va ~2 storto|male, niente|nulla ~2 bene
    ho fatto una|la figura|figuraccia, qualcosa ~2 non va, qualcosa di sbagliato, mi odio, odio il|la|essere|questo, allo altezza
    sempre la stessa|solita storia|cosa, sempre così, capita|capitano|succede ~2 a me, più|meglio|migliori|migliore ~1 di me, tranne me, contro di me
    // Helplessness and guesses.
    non ce la faccio|posso, non ne posso più, non riesco mai|neanche|nemmeno, non riesco a fare|combinare|gestire, non @clitic? sopporto, non ~2 fidar*
    non so|capisco più? cosa|che|come|se|perché|fare|niente|neanche|nemmeno, forse|magari|probabilmente|sicuramente|di_sicuro|evidentemente
    deve|devono|devo essere|aver|avere|pensare|odiarmi, avrei|avrebbe potuto
  `,
  likely: `
    @future, @conditional, @verdict >!giornata|notte|tempo, non @clitic? riesco|posso
    @be @adverb? @degree? @degree? un|una|il|la|lo? @graded, sono sempre|solo|troppo|un|una|uno|così, è troppo|così|sempre, non è|sono >!@happened|@adverb_@happened
    @everyone|tutto|niente|nulla @clitic? è|sono|@minding|va|cambia|funziona|riescono >!@participle|@happened, @everyone hanno|ha >!@participle|@adverb
    @everyone @pronoun @thirdEnding, perso lo? interesse, sono di troppo
    non @clitic? voglio|capisco|ho_niente, odio|significa|sembra|importa|ho_bisogno|vuol_dire
    @present1|@minding|dimentico|perdo|fallisco sempre|mai >!il|la|lo|al|alle|in|@participle|@happened
    mi ignora|ignorano|evita|evitano|tradisce|mente|tratta|trattano|escludono|manipola|usa|usano|abbandonano
    sto perdendo|fallendo|sbagliando|rovinando|sprecando|esagerando|impazzendo|diventando|buttando
    ovviamente|ormai|è_chiaro, la mia vita, ^ che @word, ha|hanno ragione, ^ tanto
  `,
  faint: `
    ^ se, sempre|mai, nessuno|tutto|tutti|niente|nulla, abbastanza|troppo, è|sono|sei, @minding, voglio|so|devo
  `,
};

export const events: WeightedPatterns = {
  sure: `
    @time ~6 @past, @past ~8 @time
    @doing sempre ~4 @weekday|@number|lavoro|casa|ufficio|@timeUnit|autobus|treno
    ho|abbiamo|ci_è|avrò ~2 esame|riunione|colloquio|appuntamento|presentazione|visita|matrimonio|cena|lezione|verifica
  `,
  likely: `
    @past, stavo|stava|stavano|stavamo @gerund, ero|era|eravamo a|al|in|alla|con
    @time, da|per @number|un|una|qualche? @timeUnit, @number @timeUnit, @timeUnit|poco fa, alle @number
    tutti|tutte i|le @timeUnit, ogni @timeUnit, prossim* @timeUnit, @timeUnit prossim*
    ^ quando >!@present1|@present3, ^ mentre|durante|dopo, ^ prima di|del|della, arriverà|arriveranno|verrà|verranno|partirà|partirò|inizierà
  `,
  faint: `
    @imperfect, @doing, @number, domani|di_solito|spesso|a_volte, sto|sta|stanno @gerund, @be in|a|al
    non riesco a dormire|trovare, un|una @word? @poor
    al|a|in lavoro|scuola|casa|ufficio|cena|classe|palestra, riunione|esame|colloquio|festa|mail|messaggio|appuntamento|litigio|discussione
  `,
};

export const hunches =
  "@present1 >!@participle, @present3 >!@participle|@happened, ^ non? @pronoun? *isco, ^ che|tipico";

export const questions = `
  ^ e_se|come_mai|a_che_serve|che_senso|possibile_che, ^ cosa|che_cosa|come|chi @verbGroup
  ^ perché >@asked, <!@any perché >non_riesco|sono_così|nessuno|tutti|non_posso
`;
