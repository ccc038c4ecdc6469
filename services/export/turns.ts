import { withTimeout } from "@/services/withTimeout";

// Longer than a print may take. A sheet that iOS failed to show never reports back.
export const LONGEST_TURN_MS = 45_000;

let lastTurn: Promise<unknown> = Promise.resolve();

// Runs exports one at a time: on Android two prints hang, and a second share throws.
export function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = lastTurn.then(work);
  lastTurn = lastTurn
    .then(() => withTimeout(turn, LONGEST_TURN_MS))
    .catch(() => {});
  return turn;
}
