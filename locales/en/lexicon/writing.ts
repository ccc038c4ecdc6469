import type { Writing } from "@/types/lexicon";

// Spells out one contracted ending for some words, typed with or without the apostrophe.
function contract(words: string, ending: string, reading: string) {
  return words.split(" ").flatMap((word): [string, string][] => {
    const written = word + ending;
    const full = `${word} ${reading}`;
    const bare = written.replace("'", "");
    return REAL_WORDS.includes(bare)
      ? [[written, full]]
      : [
          [written, full],
          [bare, full],
        ];
  });
}

const REAL_WORDS = ["ill", "hell", "shell", "well", "shed", "wed", "were"];
const SUBJECTS = "i you he she it we they that there";

export const writing: Writing = {
  abbreviations:
    "mr, mrs, ms, dr, prof, st, vs, e.g, i.e, a.m, p.m, approx, appt, dept",
  fillers: `
    um|umm|ummm|uh|uhh|uhm|erm|hmm|hmmm, ^ er $
    ^ you know $, ^ i mean $, ^ like $
    <um|uh|umm|erm like|you_know|i_mean >i|he|she|they|we|it|my
    <was|am like >um|uh|you_know|really|so|super|totally
    <and|so|but|was|is|am|just|like you know >i|he|she|they|we|it|my|um|uh|like|really|so
  `,
  spellings: {
    ...Object.fromEntries([
      ...contract("i", "'m", "am"),
      ...contract("you we they", "'re", "are"),
      ...contract("i you we they should would could must might", "'ve", "have"),
      ...contract(
        `${SUBJECTS} nobody everyone everything nothing`,
        "'ll",
        "will",
      ),
      ...contract(SUBJECTS, "'d", "would"),
      ...contract(
        "he she it that there what who where how why nobody everyone everybody everything nothing something",
        "'s",
        "is",
      ),
      ...contract(
        "is are was were do does did have has had should would could must need",
        "n't",
        "not",
      ),
    ]),
    "can't": "can not",
    cant: "can not",
    cannot: "can not",
    "won't": "will not",
    wont: "will not",
    "ain't": "am not",
    aint: "am not",
    gonna: "going to",
    wanna: "want to",
    gotta: "have to",
    shoulda: "should have",
    dunno: "do not know",
    idk: "i do not know",
    kinda: "kind of",
    noone: "no one",
    cuz: "because",
    coz: "because",
    u: "you",
  },
};
