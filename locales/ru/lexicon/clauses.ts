import type { Classes, ClausePatterns, FramePatterns } from "@/types/lexicon";

/** Stretches of words that the conditions below look for. */
export const phrases: Classes = {
  // After these, a verb or a pronoun still belongs to the same clause.
  lead: `
    @subject|никто|ничего|все|это|не|бы, @preposition, @degree
    @subject|@person|никто|все|это|мне @adverb? @adverb
    @subject|никто|все|это @adverb? @object
  `,
  holder: "@lead, @person, @person @object",
  predicate: "@adverb? @me|@object? @adverb? не? @verb",
  pastClause: "@subject|@person|меня|мне|у_меня @adverb? @object? не? @past",
  // What follows an object that is put first: "меня никто не любит".
  afterObject:
    "@adverb? никто|все|ничего|никогда|всегда @adverb? не? @verb|@worthy",
  thinking: "подумал|подумала|думаю|подумалось",
};

export const clauses: ClausePatterns = {
  starts: `
    // A subject.
    <!@preposition @subject >*
    <!@preposition|@mine @mine? @person >@predicate|@label|@degree
    <!@lead никто, <!@lead|@past все @adverb? >@predicate|@poor|вокруг|против|из_за|это|лучше|уже
    <!@subject|@subject_@adverb|это все @adverb? >@will|дума*т|счита*т|реша*т|подума*т|@scheming|@calamity|@poor
    <!@lead это @aside? @aside? >@poor|@label|не|никогда|моя|я|все|из_за|значит|был*|@annoys
    <!@holder @mine? жизнь|карьера, <!@holder ничего|никому|никогда @me? не >!@past
    // An object or a possessor put first.
    <!@holder @me >@afterObject, <!@preposition|@person|ему|ей|им у меня|всех|других|него|нее|них
    <!@holder меня|нас @adverb? не? >@calamity|@hoped|@minding|@annoys, <!@holder со мной >что_то|все|не|никто
    <!@holder меня|мне @adverb? не? >уволили|вызвали|позвали|пригласили|отказали|взяли|позвонил*|сказали|написал*
    <!@holder мне @became? @aside? @aside? @became? не? >@state|кажется|надо|нужно|конец|не_стоило|никогда|@worthy
    <!@holder @toOther @me? @aside? @me? >все_равно|плевать|наплевать|пофиг|нет_дела|не_до|не_интересно|не_нуж*
    <!@holder ему|ей|им|всем @aside? со|на|до меня|мной, <!@holder мне не >!@past, <!@holder|мне что бы я, <@iFelt|@state|@iFeel мне|меня|все|это >!@degree|@became
    <!@preposition|@degree|@lead @mine >@word_@predicate, <меня_нет|я_нет @past
    @when @when? >@pastClause, завтра >у_меня|@occasion
    // A verb whose subject is left out.
    <!@holder @adverb? @thinking|@feel|@iFeel, <!@holder|мне|@toOther|@became|@toOther_@adverb @became? @degree? @degree? @state
    <!@holder @degree? @iFelt, <и @adverb? не? @past|@calamity
    <!@holder опять|снова|вечно|всегда|зря >@subject|@predicate|все|у_меня
    <!@holder|мне надо|нужно было, <!@holder|мне не надо|стоило|нужно >@infinitive|было, лучше бы
    // Guesses, questions and links.
    <!@holder|мне @guess|теперь|значит, <!@lead @asking, <!@holder вдруг, что если, <!@holder сам|сама >виноват*
    как @subject|можно|так >мог*|@infinitive|посмел*|теперь, что со мной, кому я, какой|какая же? я, такое чувство|ощущение
    а|но|зато|однако|поэтому|потому_что|так_как|когда, <!@mine в голове >мысль|крутил*|одна|только
  `,
  dependents: `
    <!а|что если, чтобы|котор*|хотя|будто|словно|как_будто|пока|иначе|раз_уж, чем >!то|нибудь
    <!потому|за|ни_на|ни_за|а|только что >!то|нибудь|если|со_мной|делать|мне_делать
  `,
  joiners: `
    и|а|но|зато|однако|поэтому|потому_что|так_как|так_что|потом|и_вот
    <@feeling|@fear|@feeling_за_то что
  `,
  keepTogether: `
    @asking|как|когда|где|куда|кому|зря|вдруг|будто|лучше_бы|если_бы|что_если|а_что_если|какой|какая|какой_же|какая_же|что_бы|вот_бы|хоть_бы
    @guess, <!@holder теперь|значит|опять|снова|вечно|всегда|может >@subject|все|никто|@me|@person
    @when @when? >@pastClause, ^ @when|завтра @when?, ^ @when? на|в|за|после|во_время @word >@pastClause
    <!@holder @me >@afterObject, @toOther >@subject_@minding|@subject_не, у меня|нас|него|нее
    дума*т|счита*т|подума*т|реш*т|поймут|знаю|уверен*|значит что?
    @guess|конечно|значит @subject|все|никто|это, ^ @guess|конечно|значит|может|честно_говоря @word|@subject, ^ ну|да|вот, потому что, так как|что, только что
    @subject|@person|это|мне|меня @guess|конечно @word, все что
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    мне? @adverb? кажется|казалось|показалось что|будто|как_будто?
    я? @adverb? чувствую|чувствовал|чувствовала|почувствовал|почувствовала себя? так? что|будто|как_будто|словно
    такое|было|есть? ощущение|чувство|впечатление что|будто|как_будто
    я @aside? уверен|уверена|считаю|подозреваю|сомневаюсь|надеюсь что?, уверен|уверена|считаю|подозреваю что
    лучше|вот|хоть|если бы
  `,
  leadIns: `
    <!не|@other я? @adverb? все|тут_же? @thinking про_себя? что? >!о|об|обо|над|про
    <!не|@other я? @adverb? все? думал|думала|решил|решила что, я? сказал|сказала|говорю себе что?
    я? начал|начала|стал|стала|продолжаю думать что, не могу перестать думать что
    в_голове? сразу? мелькнула|пришла|появилась|возникла|крутилась|крутится|была|первая|одна мысль была? что? >!о|об
    в голове только|одна? мысль|крутится|крутилось|одно что?, ^ мысль|мысли что
  `,
  speechOpeners: `
    <!не @said @word? @word? @word? что|чтобы|будто >!то|нибудь
    <@other|@other_@object @said мне? >@subject|у_тебя|тебе
    назвал*|обозвал*|называет|обзывает меня, меня назвал*|обозвал*|называет|обзывает
  `,
};
