import { lexicon } from "@/locales/en/lexicon";

import { readCues } from "./cues";

const NOTHING = {
  thoughtKinds: [],
  isThought: false,
  isQuestion: false,
  isGuess: false,
  isAboutHarm: false,
};

test.each([
  ["", {}],
  ["She left at six", {}],
  ["He beat me at chess", {}],
  [
    "Everyone thinks I'm a fraud",
    {
      thoughtKinds: ["mindReading", "label", "absolute"],
      isThought: true,
      isGuess: true,
    },
  ],
  [
    "What if I fail?",
    { thoughtKinds: ["prediction"], isThought: true, isQuestion: true },
  ],
  ["He probably left", { isThought: true, isGuess: true }],
  [
    "He slapped me. It's my fault.",
    { thoughtKinds: ["blame"], isThought: true, isAboutHarm: true },
  ],
])("reads %j", (text, cues) => {
  expect(readCues(text, lexicon)).toEqual({ ...NOTHING, ...cues });
});
