import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

// The verb stands second, so a clause begins one phrase before it: at its subject, or at
// an adverb when the subject follows the verb.
export const clauses: ClausePatterns = {
  starts: `
    jag|du|han|hon|hen|vi @midAdverb? @finite|@present, <!@finite|@adverb_@word|@preposition|@preposition_@word_@word|och|än jag
    <!@preposition de|det|det_här|detta|sådant|allt|allting|inget|ingenting|alla|alla_andra|ingen|någon|folk @finite
    <!@preposition @determiner @word? @word @finite, <!@preposition|@determiner @person @finite
    <!@preposition|@determiner|@determiner_@word @definite @auxiliary|@past >!jag
    <!@preposition min @word? @person och jag
    @adverb @finite @anySubject|@determiner|@person >!@finite
    på|i|förra|efter|under @word @finite @subject >!@finite
    så @finite @subject >!@finite, <@past|@past_@word blev|kände|tänkte|fick jag >!@finite
    // A second verb of the same subject.
    och|men @auxiliary|känner|kände|tänkte|tänker|skäms|skämdes|mår|mådde|tror|undrar
    men, eftersom|medan|innan|efter_att|för_att|när >@anySubject|@determiner|@person
    varför @finite|just, vad|hur|vem @finite @anySubject, tänk om, vilken|vilket >@verdict, typiskt, inte ens det @finite, om jag bara
    vilket gjorde|gör|fick
  `,
  dependents: `
    att|om|tills|ifall|fast|som_om|som_att|även_om|trots_att >@anySubject|@determiner|@person|@definite
    som|vad|hur|varför >@subject, som >@finite|@midAdverb
  `,
  joiners: `
    och|men|eller|eftersom, så|för|alltså >@anySubject_@finite, ^ alltså
    <@fear|@fear_för|@fear_över att >@anySubject_@finite|@person_@finite|@determiner_@word_@finite
  `,
  keepTogether: `
    eftersom|medan|innan|när|än, efter|för att
    @adverb @adverb @finite >@anySubject_@word, ^ @adverb @finite >@anySubject|@determiner|@person
    @questionWord @finite >@anySubject, tänk om, vad händer om, inte ens det, allt|inget|ingenting >jag_gör|jag_säger|jag_rör
    tycker|tror|vet|hoppas|önskar >@anySubject_@finite, min @word? @person och, det här|där, alla andra
    ^ @preposition @determiner? @word @word? @finite >@anySubject|@determiner|@person
  `,
};

const THEN = "då|sen|sedan|nu|direkt|genast|ibland|ofta|så";
const THINKING = [
  "jag|och tänkte|tänker @adverb|hela_tiden|för_mig_själv?",
  `${THEN}? tänkte|tänker jag @adverb|hela_tiden?`,
  "jag sa|säger till mig själv",
  "min första|enda? tanke var|är",
  "det enda jag kunde? tänka|tänkte var",
];

export const frames: FramePatterns = {
  thoughtOpeners: `
    jag tror|tycker|antar|misstänker|tvivlar|hoppas|önskar|undrar|undrade|trodde|befarar inte? >att|om|varför|vad|hur|@anySubject
    jag är|var @degree? säker|övertygad, känns|kändes|verkar|verkade det? @shade? @shade? som
    känner|kände jag? mig @shade? @shade? som, jag känner|kände @adverb? att, har|hade|fick|får jag? en? känsla|känslan
    // "Rädd för att misslyckas" makes no sense in halves.
    <!inte rädd|livrädd|orolig för? att >!@anySubject|@determiner|@person|@definite
  `,
  // "Att" is dropped too, unless the word order after it depends on it.
  leadIns: THINKING.map(
    (words) => `
      ${words} >att|@anySubject|@determiner|@person|@questionWord|@adverb_@finite|@adverb_@word_@subject|tänk|vilken|typiskt
      ${words} att >!@anySubject_@midAdverb
    `,
  ).join(""),
  speechOpeners: `
    sa|säger|sagt|berättade|skrev|frågade|skrek|påstod|påstår|svarade|meddelade|klagade|förklarade @subject? @adverb? till|åt|för|på? mig? att|om >@anySubject|@determiner|@person|@definite
    <!jag sa|säger till_mig? >jag|du|vi, kallade|kallar|kallat han|hon? mig
  `,
};
