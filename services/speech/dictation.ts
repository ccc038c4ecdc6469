import { AppState, type NativeEventSubscription } from "react-native";

import { MAX_RECORDING_MS } from "@/constants/limits";
import type { Language } from "@/types/language";

import { joinSpeech } from "./joinSpeech";
import { createTranscript } from "./transcript";
import type {
  Dictation,
  DictationEndReason,
  DictationHandlers,
  Recognizer,
} from "./types";
import { startWatchedRun, type WatchedRun } from "./watchedRun";

const RESTART_DELAY_MS = 100;
/** A run that ends sooner than this with no words has failed, not waited in silence. */
const SHORTEST_HEALTHY_RUN_MS = 2_000;
const MAX_FAILED_RUNS = 3;
/** Android counts its own permission dialog as time in the background. */
const FOREGROUND_GRACE_MS = 500;

/** Returns a recognizer that is safe to start, or the reason why there is none. */
type PrepareRecognizer = (
  isWanted: () => boolean,
) => Promise<Recognizer | DictationEndReason>;

// There is one microphone, and its events do not say whose they are.
let cutOffCurrent: (() => void) | null = null;

/** Records one dictation, across as many runs of the recognizer as it takes. */
export function runDictation(
  language: Language,
  prepare: PrepareRecognizer,
  handlers: DictationHandlers,
): Dictation {
  let text = "";
  let failedRuns = 0;
  let run: WatchedRun | null = null;
  let endReason: DictationEndReason | null = null;
  let isFinished = false;
  let nextRunTimer: ReturnType<typeof setTimeout> | undefined;
  let limitTimer: ReturnType<typeof setTimeout> | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;

  /** Lets go of everything, and tells the caller once. */
  function finish(reason: DictationEndReason): void {
    if (isFinished) return;
    isFinished = true;
    cutOffCurrent = null;
    clearTimeout(nextRunTimer);
    clearTimeout(limitTimer);
    appStateSubscription?.remove();
    handlers.onEnd(reason);
  }

  /** Winds down, waiting for the last words if the microphone is open. */
  function end(reason: DictationEndReason): void {
    if (endReason) return;
    endReason = reason;
    if (run) run.stop();
    else finish(reason);
  }

  /** Starts the clock when the microphone first opens. */
  function onStart(): void {
    if (limitTimer !== undefined) return;
    limitTimer = setTimeout(() => end("timeLimit"), MAX_RECORDING_MS);
    handlers.onStart();
  }

  /** Starts a run whose words follow the earlier ones, and another if it ends unasked. */
  function listen(recognizer: Recognizer): void {
    const earlierText = text;
    const startedAt = Date.now();
    const transcript = createTranscript(
      language,
      recognizer.hasUnmarkedSegments,
    );

    /** Reports the whole text whenever a result changes it. */
    function onResult(result: string, isFinal: boolean): void {
      transcript.add(result, isFinal, Date.now());
      const whole = joinSpeech(earlierText, transcript.read(), language);
      if (whole === text) return;
      text = whole;
      handlers.onText(text);
    }

    /** Finishes, or listens again if nobody asked for the end. */
    function onOver(failure: DictationEndReason | null): void {
      run = null;
      const isHealthy =
        text !== earlierText ||
        Date.now() - startedAt >= SHORTEST_HEALTHY_RUN_MS;
      failedRuns = isHealthy ? 0 : failedRuns + 1;
      const reason = endReason ?? failure;
      if (reason) finish(reason);
      else if (failedRuns >= MAX_FAILED_RUNS) finish("failed");
      else
        nextRunTimer = setTimeout(() => listen(recognizer), RESTART_DELAY_MS);
    }

    try {
      run = startWatchedRun(recognizer, { onStart, onResult, onOver });
    } catch {
      finish("failed");
    }
  }

  /** Opens the microphone, unless the person has stopped or left in the meantime. */
  async function begin(): Promise<void> {
    const prepared = await prepare(() => !isFinished);
    if (typeof prepared === "string") return finish(prepared);
    if (AppState.currentState === "background") {
      await new Promise((resolve) => setTimeout(resolve, FOREGROUND_GRACE_MS));
    }
    if (AppState.currentState === "background") finish("interrupted");
    if (isFinished) return;
    appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "background") end("interrupted");
    });
    listen(prepared);
  }

  cutOffCurrent?.();
  cutOffCurrent = () => {
    end("interrupted");
    run?.cutOff();
  };
  begin().catch(() => finish("failed"));
  return { stop: () => end("stopped") };
}
