import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

// The verb stands second, so a clause begins one phrase before it. It stands last after
// "dat" or "omdat", where "het doet" is an object and its verb, and begins nothing.
export const clauses: ClausePatterns = {
  starts: `
    ik @first, <!@finite|@adverb_@word|@preposition|@preposition_@determiner_@word_@word|en|als|dan ik, je bent|hebt|kunt
    <!@subject hij|niemand|iedereen|iemand @third >@any
    <!@subject|@preposition ze|het|dat|dit|er|alles|niets @third >@any
    <!@subject|@preposition we|ze|mensen|anderen @plural >@any
    <!@subject|@preposition|@determiner @article @word? @word @third >@any
    <!@subject|@preposition @article @word? @person @plural|@doing >@any
    <!@subject|@preposition mijn @word? @person en ik
    // Another phrase comes first, and the subject follows the verb.
    @adverb|dat|dit|zo @finite @anySubject|@article >!@finite
    vorige|afgelopen|op|tijdens|na @timeUnit|@word @finite @subject >!@finite
    <@finite @finite @subject|iedereen >!@finite
    // A second verb of the same subject.
    en|maar @first|is|heeft|wil|denkt|waren|hebben >@any
    maar >@anySubject|@article, want, omdat|nadat|voordat|terwijl|doordat, <!@finite toen >@subject|@article
    waarom|hoezo|waarvoor @finite, wat|hoe|wie @finite @anySubject|me|als, wat als, wat een >@verdict
    had|was ik >maar, hopelijk|typisch, zelfs dat @finite, stel >dat|je_voor
  `,
  dependents: `
    dat >@anySubject|@determiner, als|of >@anySubject|mijn|de, alsof|hoewel|zodra|tenzij|ook_al|zelfs_als
    totdat|zodat|wat|hoe|waar|waarom >@subject
  `,
  // Adverbs such as "toen" stay, or the thought would begin with its verb.
  joiners: "en|want, maar|dus >@anySubject|@article|nu|toen, ^ maar|nou",
  keepTogether: `
    omdat|nadat|voordat|terwijl|doordat|sinds, toen >@anySubject|@article, @comparative dan|als
    @adverb @adverb @finite >@anySubject_@word, ^ @adverb @finite >@anySubject|@article
    @questionWord @finite >@anySubject, wat nou|nu? als, alles wat, zelfs dat, stel je_voor? dat
    mijn @word? @person en, ^ @preposition @determiner? @word @word? @finite >@anySubject|@article
  `,
};

const THEN = "toen|dan|nu|meteen|daarna|soms|vaak|steeds";
const AGAIN = "@adverb|alleen|bij_mezelf? @adverb?";
const NOT_REPORTED =
  ">!aan|over|na|niet|er|eraan|erover|veel|terug|@adverb_aan|@adverb_over";

export const frames: FramePatterns = {
  thoughtOpeners: `
    ik geloof|vrees|vermoed|wed|betwijfel|hoop|wou niet? >dat|of|@anySubject, ik denk niet >dat, ik vind >dat|het|mezelf|hem|haar
    ik vraag|vroeg me ~1 af, ik weet ~1 zeker, ik ben ervan overtuigd
    heb|had|krijg|kreeg ik? @adverb? @adverb? het|de gevoel|idee|indruk
    voel|voelde ik? me @shade? @shade? als|een >!beetje, voelt|voelde|lijkt|leek het? @shade? alsof|als, het lijkt wel|erop
    // "Bang om te falen" makes no sense in halves.
    <!niet bang|doodsbang >@infinitiveAhead
  `,
  leadIns: `
    ik|en dacht|denk ${AGAIN} van? ${NOT_REPORTED}
    ${THEN}? dacht|denk ik ${AGAIN} van? ${NOT_REPORTED}
    ik|en bleef|blijf maar? denken ${NOT_REPORTED}
    ik zei|zeg tegen mezelf, mijn eerste|enige? gedachte was|is, het enige wat ik dacht was
  `,
  speechOpeners: `
    zei|zeiden|zegt|zeggen|vertelde|vroeg|schreef|appte|riep|schreeuwde|beweerde|beweert @subject? @adverb? tegen? me? @adverb? dat|of
    <!niets|iets|wat|nooit gezegd|verteld|gevraagd|geschreven|geappt|laten_weten dat|of
    <!ik zei|zegt|zeiden tegen_me? >ik|je|we, noemde|noemt hij|ze? me, me ~3 genoemd|uitgescholden
  `,
};
