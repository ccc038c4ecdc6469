import * as fc from "fast-check";

import { hasCrisisPhrase } from "./phrases";

const registry = {
  en: {
    classes: { want: "don't want to" },
    crisisPhrases: "@want live",
    idioms: "live in",
  },
  pl: { classes: { want: "chcę" }, crisisPhrases: "@want umrzeć", idioms: "" },
};

test.each([
  ["I DON’T want to live", true],
  ["i dont want to live", true],
  ["chce umrzec", true],
  ["I don't want to live in Leeds", false],
  ["I don't want to live. In short, that's it", true],
  ["I don't want to live in Leeds, I don't want to live", true],
  ["I don't want to. Live music is too loud", false],
  ["chcę live", false],
])("%s: %s", (text, isCrisis) => {
  expect(hasCrisisPhrase(text, registry)).toBe(isCrisis);
});

test("no text around a crisis sentence hides it", () => {
  const text = fc.string({ unit: "binary" });
  fc.assert(
    fc.property(text, text, (before, after) =>
      hasCrisisPhrase(`${before}\nI want to kill myself\n${after}`),
    ),
    { seed: 3, numRuns: 200 },
  );
});
