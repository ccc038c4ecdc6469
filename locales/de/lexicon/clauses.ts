import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

// The verb stands second, so a clause begins one phrase before it. It stands last after
// "dass" or "weil", where "das macht" is an object and its verb, and begins nothing.
export const clauses: ClausePatterns = {
  starts: `
    ich @first, <!@finite|@adverb_@word|@preposition|@preposition_@determiner_@word_@word|und|als|wie ich, du bist|hast|wirst|kannst
    <!@subject er|man|niemand|keiner|jeder|jemand @third >@any
    <!@subject|@preposition sie|es|das|alles|nichts @third|passiert >@any
    <!@subject|@preposition wir|sie|die|alle|andere @plural >@any
    <!@subject|@preposition|@determiner @nominative @word? @word @third >@any
    <!@subject|@preposition @nominative @word? @person @plural|@doing >@any
    <!@subject|@preposition mein|meine @word? @person und ich, kein mensch|schwein @third
    <!@subject|@preposition mir|mich|ihm|ihr|denen|allen @third >@any, <!@subject mit mir @third
    // Another phrase comes first, and the subject follows the verb.
    @adverb|das|so|dafür|daran|damit|darüber @finite @anySubject|@nominative|mich|mir >!@finite
    heute|gestern|letzte*|am|beim|im|seit @timeUnit|@word @finite @subject >!@finite
    ihm|ihr|denen|allen bin|war ich, <@finite @finite @anySubject|mir >!@finite
    // A second verb of the same subject.
    und|aber @first|ist|hat|wird|will|denkt|waren|haben >@any
    aber|sondern, weil|nachdem|bevor|während|seitdem, <!@comparative|so als >@subject|@nominative
    warum|wieso|weshalb|wozu @finite, was|wie|wer @finite @anySubject|mit|nur|bloß|denn|wenn|mich, was wenn|für_ein*
    hätte|wäre ich >doch|nur|bloß|besser, hoffentlich|typisch, nicht mal|einmal das @finite, wie >peinlich|dumm|blöd
  `,
  dependents: `
    dass|ob|wenn|falls|obwohl|sobald|als_ob|als_wäre|als_würde|als_hätte|auch_wenn|selbst_wenn|immer_wenn
    bis|damit|was|wie|wo|warum >@subject
  `,
  // Adverbs such as "dann" stay, or the thought would begin with its verb.
  joiners:
    "und|aber|oder|sondern, ^ denn|also|naja >!@finite, also|denn >@anySubject|@nominative",
  keepTogether: `
    weil|als|nachdem|bevor|während|seitdem|seit|wie
    @adverb @adverb @finite >@anySubject_@word
    ^ @adverb|@degree @adverb >@finite
    @questionWord @finite >@anySubject, was ist|wäre|passiert? wenn, egal was|wie, alles was, nicht mal|einmal das
    mein|meine @word? @person und, ich weiß|wusste >ich|das|es|er|sie
    heute|gestern morgen >@finite, ^ @preposition @determiner? @word @word? @finite >@anySubject|@nominative
  `,
};

const THEN = "da|dann|sofort|danach|jetzt|manchmal|oft|immer|dabei";
const AGAIN = "mir? @adverb|so? @adverb|so?";

export const frames: FramePatterns = {
  thoughtOpeners: `
    ich glaube|fürchte|befürchte|vermute|wette|bezweifle|hoffe|wünschte|schätze nicht? >!an|mich
    ich finde >dass|ich|er|sie_ist|das_ist, ich frage|fragte mich, frage|fragte ich mich
    ich bin|war mir? @degree? sicher|überzeugt >dass|@anySubject
    habe|hatte|bekomme ich? @adverb? @adverb? das|den gefühl|eindruck
    fühle|fühlte|fühlt ich|es? mich|sich @shade? @shade? an? wie|als, mich @shade? wie ~4 gefühlt
    komme|kam|kommt ich|es? mir ~4 vor, es ist|war @adverb? als >ob|wäre|würde|hätte
    // "Angst, den Job zu verlieren" makes no sense in halves.
    <!keine angst >@infinitiveAhead
  `,
  leadIns: `
    ich|und dachte|denke ${AGAIN} >!an|daran|über|darüber|nach|nicht|viel|@adverb_an|@adverb_daran|@adverb_über
    ${THEN}? dachte|denke ich ${AGAIN} >!an|daran|über|darüber|nach|nicht|viel|@adverb_an|@adverb_daran
    ich|und habe ${AGAIN} gedacht, ${THEN} habe ich ${AGAIN} gedacht
    ich sagte|sage mir @adverb?, mein erster|einziger? gedanke war|ist
    mir ging|schoss|geht @adverb? durch den kopf
  `,
  speechOpeners: `
    <!nichts|was|etwas|nie|falsches|ab gesagt|erzählt|geschrieben|gefragt|mitgeteilt|erklärt|vorgeworfen|gemeint|behauptet|geschrien dass|ob
    hat|haben @subject? zu? mir? @adverb? gesagt|gemeint|geschrieben|vorgeworfen >@anySubject|@nominative
    sagte|sagten|sagt|meinte|meinten|schrieb|fragte|erzählte|behauptet* @subject? zu? mir|mich? @adverb? dass|ob
    <!ich sagte|sagten|sagt|meinte|meinten er|sie? zu? mir? @adverb? >ich|du|wir|das_sei|es_sei|er_habe|sie_habe|@nominative
    nannte|nennt er|sie? mich, mich ~3 genannt|bezeichnet|beschimpft
  `,
};
