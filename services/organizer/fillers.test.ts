import * as fc from "fast-check";

import { lexicon } from "@/locales/en/lexicon";

import { readWithoutFillers } from "./fillers";
import { grammarFor } from "./grammar";

test("tokens moved over a filler are those of the shortened text", () => {
  const grammar = grammarFor(lexicon);
  const pieces = ["um", "I'm", "late", "雨", " ", " ", ", ", ". ", "... "];
  const middle = fc.array(fc.constantFrom(...pieces), { maxLength: 10 });
  const padding = " and so on".repeat(20);
  fc.assert(
    fc.property(middle, (parts) => {
      const written = `${padding} ${parts.join("")}${padding}`;
      const { text, tokens } = readWithoutFillers(written, grammar);
      expect(tokens).toEqual(grammar.tokenize(text));
    }),
    { seed: 3, numRuns: 500 },
  );
});
