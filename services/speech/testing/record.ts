import type { Language } from "@/types/language";

import type { startDictation } from "../speech";

/** Starts a dictation, lets it settle, and keeps all that it reports. Needs fake timers. */
export async function record(
  start: typeof startDictation,
  language: Language = "en",
) {
  const heard = { starts: 0, text: "", ends: [] as string[] };
  const { stop } = start(language, {
    onStart: () => heard.starts++,
    onText: (text) =>
      (heard.text = heard.ends.length ? "text after the end" : text),
    onEnd: (reason) => heard.ends.push(reason),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { heard, stop };
}
