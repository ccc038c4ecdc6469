import { makeEmotion, makeThought } from "@/testing/entries";

import { feelingDrop, scoreReframe } from "./score";

const felt = (intensityBefore, intensityAfter, isAddedAfterwards = false) =>
  makeEmotion("Sad", { intensityBefore, intensityAfter, isAddedAfterwards });

test("the drop averages the feelings that were rated twice, and 0 is a rating", () => {
  expect(
    feelingDrop([
      felt(80, 0),
      felt(50, 65),
      felt(90, null),
      felt(50, 90, true),
    ]),
  ).toBe(33);
  expect(feelingDrop([felt(50, 51), felt(50, 50), felt(50, 50)])).toBe(0);
  expect(feelingDrop([felt(90, null)])).toBeNull();
});

test("the score adds the belief gap to the drop, and a missing rating adds 0", () => {
  const hot = makeThought("I failed", { beliefBefore: 90 });
  const emotions = [felt(70, 30)];
  expect(scoreReframe({ balancedBelief: 60, emotions }, hot)).toBe(70);
  expect(scoreReframe({ balancedBelief: 0, emotions: [] }, hot)).toBe(90);
  expect(scoreReframe({ balancedBelief: null, emotions }, hot)).toBe(40);
  expect(scoreReframe({ balancedBelief: 60, emotions }, null)).toBe(40);
  expect(scoreReframe({ balancedBelief: null, emotions: [] }, hot)).toBe(0);
});
