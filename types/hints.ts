/** The shape of a thought, which decides the questions that fit it. */
export type ThoughtKind =
  "mindReading" | "prediction" | "absolute" | "label" | "blame" | "should";

/** What a piece of text shows. The editor chooses its hints from these. */
export interface TextCues {
  /** Best fit first. */
  thoughtKinds: ThoughtKind[];
  /** Some part reads as a thought, not as an event or a feeling. */
  isThought: boolean;
  /** A question or "what if", whose feared answer is the real thought. */
  isQuestion: boolean;
  /** A guess or a feeling offered as a fact: "probably", "she thinks". */
  isGuess: boolean;
  /** Speaks of being hit, threatened or forced. */
  isAboutHarm: boolean;
}
