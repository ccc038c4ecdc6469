import type { Classes, ClausePatterns, FramePatterns } from "@/types/lexicon";

/** Stretches of words that the conditions below look for. */
export const phrases: Classes = {
  // After these, a verb or a pronoun still belongs to the same clause.
  lead: `
    @subject|ніхто|нічого|все|всі|це|не|би, @preposition, @degree
    @subject|@person|ніхто|все|всі|це|мені @adverb? @adverb
    @subject|ніхто|все|всі|це @adverb? @object
  `,
  holder: "@lead, @person, @person @object",
  predicate: "@adverb? @me|@object? @adverb? не? @verb",
  pastClause: "@subject|@person|мене|мені|в_мене @adverb? @object? не? @past",
  // What follows an object that is put first: "мене ніхто не любить".
  afterObject:
    "@adverb? ніхто|всі|все|нічого|ніколи|завжди @adverb? не? @verb|@worthy",
  thinking: "подумав|подумала|думаю|подумалось|подумалося",
};

export const clauses: ClausePatterns = {
  starts: `
    // A subject.
    <!@preposition @subject >*
    <!@preposition|@mine @mine? @person >@predicate|@label|@degree
    <!@lead ніхто, <!@lead|@past все|всі @adverb? >@predicate|@poor|навколо|проти|через|це|краще|вже
    <!@subject|@subject_@adverb|це все|всі @adverb? >@will|дума*ть|вважа*ть|@scheming|@calamity|@poor
    <!@lead це @aside? @aside? >@poor|@label|не|ніколи|моя|я|все|через|означає|бул*|@annoys
    <!@holder @mine? життя|кар'єра, <!@holder нічого|нікому|ніколи @me? не >!@past
    // An object or a possessor put first.
    <!@holder @me >@afterObject, <!@preposition|@person|йому|їй|їм в мене|всіх|інших|нього|неї|них
    <!@holder мене|нас @adverb? не? >@calamity|@hoped|@minding|@annoys, <!@holder з мною >щось|все|не|ніхто
    <!@holder мене|мені @adverb? не? >звільнили|викликали|покликали|запросили|відмовили|взяли|подзвони*|зателефонува*|сказали|написа*
    <!@holder мені @became? @aside? @aside? @became? не? >@state|здається|треба|кінець|ніколи|@worthy
    <!@holder @toOther @me? @aside? @me? >все_одно|байдуже|начхати|плювати|пофіг|не_до|не_цікаво|не_потріб*
    <!@holder йому|їй|їм|всім @aside? з|на|до мене|мною, <!@holder мені не >!@past, <@iFelt|@state|@iFeel мені|мене|все|всі|це >!@degree|@became
    <!@preposition|@degree|@lead @mine >@word_@predicate, <мене_ні|я_ні не? @past
    @when @when? >@pastClause, завтра >в_мене|@occasion
    // A verb whose subject is left out.
    <!@holder @adverb? @thinking|@feel|@iFeel, <!@holder|мені|@toOther|@became|@toOther_@adverb @became? @degree? @degree? @state
    <!@holder @degree? @iFelt, <і|та @adverb? не? @past|@calamity
    <!@holder знову|вічно|завжди|дарма|даремно >@subject|@predicate|все|в_мене
    <!@holder|мені треба|потрібно|варто було, <!@holder|мені не треба|варто|слід >@infinitive|було, краще би
    // Guesses, questions and links.
    <!@holder|мені @guess|тепер|значить|отже, <!@lead @asking, <!@holder раптом, що якщо|як, <!@holder сам|сама >винен|винна|винний
    як @subject|можна|так >міг|могл*|@infinitive|посмі*|тепер, що з мною, кому я, який|яка же? я, таке відчуття|враження
    а|але|зате|проте|однак|тому|бо|оскільки|коли, <!@mine в голові >думка|крути*|одна|тільки|лише
  `,
  dependents: `
    <!а|що якщо, щоб|хоча|ніби|наче|неначе|начебто|поки|ніж|інакше, який|яка|яке|які|якого|яку >!же|я|сенс
    <!тому|за|ні_на|ні_за|а що >!якщо|як|з_мною|робити|мені_робити
  `,
  joiners: `
    і|та|а|але|зате|проте|однак|тому|тому_що|бо|оскільки|тож|потім|і_от
    <@feeling|@fear|@feeling_за_те що
  `,
  keepTogether: `
    @asking|як|коли|де|куди|кому|дарма|даремно|раптом|ніби|наче|краще_би|якби|що_якщо|що_як|який|яка|який_же|яка_же|що_би|от_би|хоч_би|чи
    @guess, <!@holder тепер|значить|отже|знову|вічно|завжди|може >@subject|все|всі|ніхто|@me|@person
    @when @when? >@pastClause, ^ @when|завтра @when?, ^ @when? на|в|за|після|під_час @word >@pastClause
    <!@holder @me >@afterObject, @toOther >@subject_@minding|@subject_не, в мене|нас|нього|неї
    думає|думають|вважає|вважають|подумає|подумають|вирішать|вирішить|зрозуміють|знаю|впевнен*|значить|означає що?
    @guess|звісно|значить|отже @subject|все|всі|ніхто|це, ^ @guess|звісно|звичайно|значить|отже|може|чесно_кажучи @word|@subject, ^ ну|от, тому що, @timeUnit тому
    @subject|@person|це|мені|мене @guess|звісно @word, все що
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    мені? @adverb? здається|здавалося|здавалось|здалося|здалось що|ніби|наче?
    я? @adverb? @feel себе? так? що|ніби|наче|неначе
    таке|було|є? відчуття|враження що|ніби|наче
    я @aside? впевнений|впевнена|вважаю|підозрюю|сумніваюся|сподіваюся що?, впевнений|впевнена|вважаю|підозрюю що
    краще|от|хоч би, якби
  `,
  leadIns: `
    <!не|@other я? @adverb? все? @thinking про_себе|собі? що? >!про|над
    <!не|@other я? @adverb? все? думав|думала|вирішив|вирішила що, я? сказав|сказала|кажу собі що?
    я? почав|почала|став|стала|продовжую думати що, не можу перестати думати що
    в_голові? одразу? промайнула|майнула|прийшла|з'явилася|виникла|крутилася|крутиться|була|перша|одна думка була? що? >!про
    в голові тільки|лише|одна? думка|крутиться|крутилося|одне що?, ^ думка|думки що
  `,
  speechOpeners: `
    <!не @said @word? @word? @word? що|щоб|ніби
    <@other|@other_@object @said мені? >@subject|в_тебе|тобі
    назва*|обізва*|називає|обзиває мене, мене назва*|обізва*|називає|обзиває
  `,
};
