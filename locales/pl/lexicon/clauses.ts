import type { ClausePatterns, FramePatterns, Writing } from "@/types/lexicon";

export const writing: Writing = {
  hasOrdinalDots: true,
  abbreviations:
    "np, m.in, tzn, tj, tzw, dr, prof, mgr, ul, godz, ws, ds, nr, św",
  fillers: `
    yy|yyy*|ee|eee*|hmm*|mmm*|em|ehm|eem|ym
    ^ no i? wiesz $, ^ wiesz $, ^ znaczy $, ^ no $, ^ no więc|wiesz|bo, no >i|to|ale, <yyy*|eee* no|znaczy|jakby
  `,
  // Short words as typed without accents. "ze" is a preposition too, so patterns list it.
  spellings: {
    sie: "się",
    juz: "już",
    sa: "są",
    mna: "mną",
    moj: "mój",
    maz: "mąż",
    byl: "był",
    zle: "źle",
    zla: "zła",
    zly: "zły",
    zal: "żal",
    tez: "też",
    cos: "coś",
    wogóle: "w ogóle",
    wogole: "w ogóle",
    napewno: "na pewno",
    niewiem: "nie wiem",
  },
};

export const clauses: ClausePatterns = {
  starts: `
    // Subjects are dropped, so a clause begins at its verb or at the small words before it.
    <!@leadRun @finite
    <!@openingRun @myVerb, <na_zawsze|jak_zawsze|jak_zwykle @myVerb
    <!@leadRun|@preposition @opening @inner? @inner? @inner? @inner? @finite|nie
    <!@leadRun|@preposition @subject @inner? @inner? @inner? @inner? @theirVerb
    <!@leadRun|@preposition @possessive @any @inner? @inner? @inner? @theirVerb
    <!@leadRun|@preposition nie|jaki_ze_mnie|jaka_ze_mnie, <@feeling @subject|@adverb
    <!@leadRun|@preposition to @adverb? @degree? @degree? @verdict|moja|wszystko|przeze|jego|jej|koniec
    <@time|@person pewnie|chyba|na_pewno|widocznie|nikt|wszyscy >@inner|@present
    <@verdict_@person @opening|@finite
    ale|bo|ponieważ|więc|dlatego|a_co_jeśli|co_jeśli|a_jeśli|co_za|oby, kiedy|gdy
    <!@be|@past|@degree|@openingRun @feeling mi
    i|a @degree? @degree? @feeling
  `,
  dependents: `
    że|żeby|żebym|aby|jeśli|jeżeli|gdyby|gdybym|skoro|chociaż|choć|mimo_że|zanim|dopóki|jakby|jakbym
    @preposition? który|która|które|którzy|którego|której|którym|którą|których
    <@fear ze
  `,
  joiners: "i|a|ale|bo|więc|ponieważ|dlatego|oraz|czyli|no|że, <@fear ze",
  keepTogether: `
    // A word before a comma does not belong to the verb after it.
    @any @lead @clitic? $, @verdict|@graded >@person
    @will|@ought|@would @clitic? @clitic? >@past, @feel się? @degree? >@feeling
    wiem|wie|wiedzą|rozumiem|znaczy|oznacza|widać|okazało_się|dowiedział*m_się|pewne że|ze|co|jak|czy|dlaczego
    a? co jeśli|jeżeli|jak|będzie_jeśli, a jeśli, kiedy|gdy|niż, wszystko co|czego, to @be
    czuję|czuł*m|poczuł*m się? @degree? jak
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    myślę|uważam|sądzę|czuję|podejrzewam|wątpię|przypuszczam|zakładam|czuł*m|poczuł*m|uznał*m|stwierdził*m że|ze
    wydaje|wydawało|zdaje|zdawało mi się że|ze?, mam|miał*m|odniosł*m takie? wrażenie|poczucie|przeczucie że|ze|jakby*
    czuję|czuł*m|poczuł*m się? @degree? jak|jakby|jakbym
    jestem|był*m @degree? pewn*|pewien|przekonan* że|ze, zastanawiam|zastanawiał*m się czy, mam nadzieję że|ze
    żałuję że|ze, szkoda że|ze
  `,
  leadIns: `
    @time|od_razu? pomyślał*m sobie? wtedy|tylko|od_razu? że|ze? >!o
    @time|ciągle|cały_czas? myślał*m sobie? wtedy|tylko? że|ze? >!o|nad
    ciągle|cały_czas? myślę sobie że|ze?, zaczął*|zaczęłam myśleć że|ze, mówię|powtarzam|powiedział*m|mówił*m sobie że|ze?
    przyszło|przeszło|przemknęło mi do_głowy|przez_myśl|przez_głowę|na_myśl że|ze?
    moja? pierwsza myśl to|była? że|ze?, moją? pierwszą myślą było że|ze?
  `,
  speechOpeners: `
    @said ~4 że|ze|żebym|żeby|czy, @said mi? >jesteś, nazwał*|nazywa|wyzwał*|wyzywa mnie, mnie nazwał*|wyzwał*|wyzywa
  `,
};
