const NO_POINTS = { sure: "", likely: "", faint: "" };

const EMPTY = {
  commonFeelings: [],
  laterFeelings: [],
  classes: {},
  writing: { fillers: "" },
  clauses: { starts: "", joiners: "" },
  frames: { thoughtOpeners: "", leadIns: "", speechOpeners: "" },
  thoughts: NO_POINTS,
  events: NO_POINTS,
  questions: "",
  feelings: { names: {}, self: "", others: "", carriers: "" },
  negation: { words: "", reach: { before: 0, after: 0 } },
  hints: { kinds: {}, guesses: "", harm: "" },
  clustering: { stopWords: "" },
};

// Builds a lexicon that knows only what a test gives it.
export function tinyLexicon(parts) {
  return { ...EMPTY, ...parts };
}
