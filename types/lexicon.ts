import type { ThoughtKind } from "./hints";
import type { Language } from "./language";

/**
 * A list of patterns, separated by commas or line breaks. `//` starts a comment.
 * A pattern is a row of elements separated by spaces. It ignores case and commas.
 *
 *   word       that word
 *   zły*       any ending; also `*łem`, `nie*am` and `*mıyor*`.
 *              A leading `*` stands for two letters or more, any other for none or more.
 *              Alone, it is any word
 *   a|b|c_d    one of these; `_` joins the words of one choice
 *   @name      any member of a class
 *   x?         an optional element
 *   ~  ~8      up to 3, or up to 8, words of any kind
 *
 * Conditions stand first or last, and are not part of what is matched:
 *
 *   ^   $      at the start or end of a clause, or beside punctuation
 *   #          at the edge of a spaced word (for Korean)
 *   <x  <!x    first: just after x, or not just after x
 *   >x  >!x    last: just before x, or not just before x
 *
 * A hyphen is a space. In Japanese and Korean each character counts as a word, so
 * `死にたい` matches anywhere, needs no `*`, and ignores how the text is spaced.
 */
export type Patterns = string;

/**
 * Named lists for `@name`. Members may be several words long and may use other
 * classes, but take no conditions. `-word` or `-*ending` leaves a word out.
 */
export type Classes = Record<string, Patterns>;

/**
 * Evidence worth 4, 2 and 1 points. A clause's points are added up, but a match
 * that lies inside a longer one is not counted: write a longer pattern to overrule.
 * Of two matches on the same words the stronger counts, and then the thought.
 */
export interface WeightedPatterns {
  sure: Patterns;
  likely: Patterns;
  faint: Patterns;
}

/** How the language is written. */
export interface Writing {
  /** Turkish casing: I is the capital of ı. */
  hasDotlessI?: boolean;
  /** A dot after a number makes an ordinal ("3. Mai") and ends no sentence. */
  hasOrdinalDots?: boolean;
  /** Plain words whose dot ends no sentence, without the last dot: "np, z.b". */
  abbreviations?: string;
  /**
   * Words to read as other words, in text and in patterns: `"can't": "can not"`.
   * A key that ends in an apostrophe is an elision: `"j'": "je"`. Keys are lower case.
   */
  spellings?: Record<string, string>;
  /** Hesitations, which are removed before anything else: "um", "^ you know $". */
  fillers: Patterns;
}

/** Where a sentence divides. It always does at a comma, colon or dash. */
export interface ClausePatterns {
  /** A clause begins with this. Dictation has no commas, so list subjects and verbs. */
  starts: Patterns;
  /** A clause ends with this: "けど", "는데 #", "*ince". */
  ends?: Patterns;
  /** Begins a clause that mostly shares its neighbour's column: "if", "który". */
  dependents?: Patterns;
  /** Ends such a clause, where the link comes last: "たら", "면 #", "*rsem". */
  dependentEnds?: Patterns;
  /**
   * Links that belong to neither side: "and", "because". They divide nothing by
   * themselves, and are trimmed where a column's text would begin with one.
   */
  joiners: Patterns;
  /** No clause begins inside this, nor just after it unless a comma follows. */
  keepTogether?: Patterns;
}

/**
 * Words that settle a clause's column outright. Commas between them and what they
 * report divide nothing. Only a lead-in at the start of its clause is dropped.
 */
export interface FramePatterns {
  /** What follows is a thought, and these words are kept: "I feel like". */
  thoughtOpeners: Patterns;
  /** What follows is a thought, and these words are dropped: "I thought that". */
  leadIns: Patterns;
  /** What follows was said aloud, so it is an event: "she told me". */
  speechOpeners: Patterns;
  /** The same three, for words that come after and end the clause: "気がする". */
  thoughtClosers?: Patterns;
  /** "と思った", "diye düşündüm". */
  leadOuts?: Patterns;
  /** "と言われた", "dedi". */
  speechClosers?: Patterns;
}

export interface FeelingPatterns {
  /** Each chip's name, and the words that give it. The longest match wins. */
  names: Record<string, Patterns>;
  /** Cancels a feeling that it overlaps: "happy hour", "want to be happy". */
  except?: Patterns;
  /**
   * Marks the writer as the one who feels: "I", "made me", "czuję", "*łam".
   * The marker that overlaps the feeling decides, else the last one before it, else
   * the first after it, else the previous clause's. With none, it is the writer's.
   */
  self: Patterns;
  /** Marks someone else: "he", "my boss", "był", "彼は". Their feelings give no chip. */
  others: Patterns;
  /**
   * Words that only carry a feeling: "felt", "so", "and", "でした". A clause made of
   * nothing but these, `self` and feelings becomes chips and leaves the text.
   */
  carriers: Patterns;
}

export interface NegationPatterns {
  /** Words or word shapes: "not", "nikt", "ne*", "*mıyor*", "ない". Two never cancel out. */
  words: Patterns;
  /** Cancels a negation that it overlaps: "not only", "nervózní". */
  except?: Patterns;
  /** A negation denies a feeling with fewer words than this between them. 0 is never. */
  reach: { before: number; after: number };
}

/** What the editor's hints and questions are chosen by. These add no points. */
export interface HintPatterns {
  kinds: Record<ThoughtKind, Patterns>;
  /** A guess or a feeling offered as a fact: "probably", "she thinks". */
  guesses: Patterns;
  /** Being hit, threatened or forced. */
  harm: Patterns;
  /** Cancels harm that it overlaps: "it hit me that". */
  notHarm?: Patterns;
}

/** How thoughts are compared. Japanese and Korean are compared by character pairs. */
export interface ClusteringRules {
  /** Articles, auxiliaries, intensifiers and "I". Never negations or absolutes. */
  stopWords: Patterns;
  /** Each key replaces its patterns: `nobody: "no one, noone"`. */
  synonyms?: Record<string, Patterns>;
  /** Takes a lower-case word with its accents. */
  stem?: (word: string) => string;
}

/**
 * Everything that the organizer knows about one language. A listed word of four
 * letters or more also matches when typed without accents, unless that bare
 * spelling is listed somewhere itself.
 */
export interface Lexicon {
  language: Language;
  /** About 12 keys of `feelings.names`, offered as chips to tap. */
  commonFeelings: string[];
  /** About 6 keys of `feelings.names`, offered after the reframe. */
  laterFeelings: string[];
  classes: Classes;
  writing: Writing;
  clauses: ClausePatterns;
  frames: FramePatterns;
  /** Points towards Thoughts. A clause with no points follows its neighbours. */
  thoughts: WeightedPatterns;
  /** Points towards Situation. */
  events: WeightedPatterns;
  /**
   * Too little evidence to count, such as the plain present tense, except in a short
   * reflection where an event and no thought was found. There it outweighs a faint event.
   */
  hunches?: Patterns;
  /** Asks without a question mark: "what if", "^ why". Worth 3 points, like the mark. */
  questions: Patterns;
  feelings: FeelingPatterns;
  negation: NegationPatterns;
  hints: HintPatterns;
  clustering: ClusteringRules;
}

/**
 * The small lists that are loaded for every language at once. The crisis patterns
 * ignore accents and apostrophes and know no `spellings`: "j'en" is the word "jen".
 * They run on text in any language, so avoid words that are harmless in another.
 */
export interface Signals {
  classes?: Classes;
  /** Explicit and indirect talk of suicide or self-harm. */
  crisisPhrases: Patterns;
  /** Cancels a crisis phrase that it overlaps: "die of shame", "not suicidal". */
  idioms: Patterns;
  /** Plain words, separated by commas: the 80 or so most frequent in a reflection. */
  commonWords: string;
  /** Matches a lower-case letter that points to this language. No `g` flag. */
  letters?: RegExp;
}

/** A reflection, and what the organizer must make of it. */
export interface ReflectionExample {
  text: string;
  /** The whole column. Case, spacing and punctuation are not compared. */
  situation: string;
  emotions: string[];
  thoughts: string[];
}

/** A language's own tests. */
export interface Examples {
  /** Each must also be detected as this language on a phone set to another. */
  typed: ReflectionExample[];
  /** Without punctuation or capitals. */
  dictated: ReflectionExample[];
  crisis: string[];
  /** Must not show the crisis banner. */
  idioms: string[];
  sameThoughts: [string, string][];
  differentThoughts: [string, string][];
  /** `kind` must be among the text's kinds; each flag given must match. */
  cues: {
    text: string;
    kind?: ThoughtKind;
    isThought?: boolean;
    isQuestion?: boolean;
    isGuess?: boolean;
    isAboutHarm?: boolean;
  }[];
}
