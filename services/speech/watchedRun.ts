import type { DictationEndReason, Recognizer } from "./types";

const START_TIMEOUT_MS = 8_000;
const END_TIMEOUT_MS = 3_000;

/** Errors that only mean silence, or that a recognizer raises while stopping. */
const HARMLESS_ERRORS = ["no-speech", "speech-timeout", "client"];
const FAILURES: Record<string, DictationEndReason> = {
  "not-allowed": "permissionDenied",
  "language-not-supported": "languageUnavailable",
  "service-not-allowed": "languageUnavailable",
  interrupted: "interrupted",
};

interface WatchedRunEvents {
  onStart(): void;
  onResult(text: string, isFinal: boolean): void;
  /** Called once, with null if nothing went wrong. */
  onOver(failure: DictationEndReason | null): void;
}

export interface WatchedRun {
  stop(): void;
  /** Ends the run without waiting for its last result. */
  cutOff(): void;
}

/** Runs a recognizer once, and sees that it ends even if the platform never says so. */
export function startWatchedRun(
  recognizer: Recognizer,
  events: WatchedRunEvents,
): WatchedRun {
  let isStarted = false;
  let isStopWanted = false;
  let isOver = false;
  const run = recognizer.listen({ onStart, onResult, onError, onEnd });
  let watchdog = setTimeout(() => close("failed"), START_TIMEOUT_MS);

  /** Releases the recognizer and reports how the run went. */
  function close(failure: DictationEndReason | null): void {
    if (isOver) return;
    isOver = true;
    clearTimeout(watchdog);
    run.release();
    events.onOver(failure);
  }

  /** Gives the platform a moment to send its last result and its end. */
  function awaitEnd(): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => close(null), END_TIMEOUT_MS);
  }

  /** Stops the recognizer. iOS drops a stop that overtakes the start, so that one waits. */
  function stop(): void {
    isStopWanted = true;
    awaitEnd();
    if (isStarted) run.stop();
  }

  /** Notes that the microphone is open. */
  function onStart(): void {
    if (isStarted) return;
    isStarted = true;
    clearTimeout(watchdog);
    if (isStopWanted) stop();
    else events.onStart();
  }

  /** Passes a result on. It also proves a start that was never announced. */
  function onResult(text: string, isFinal: boolean): void {
    onStart();
    events.onResult(text, isFinal);
  }

  /** Ends the run on a real error. "aborted" is the echo of an earlier run's release. */
  function onError(code: string): void {
    if (code === "aborted") return;
    if (!isStopWanted && !HARMLESS_ERRORS.includes(code))
      close(FAILURES[code] ?? "failed");
    else if (isStarted) awaitEnd();
    else close(null);
  }

  /** Ends the run. An end that comes before the start belongs to an earlier run. */
  function onEnd(): void {
    if (isStarted) close(null);
  }

  return { stop, cutOff: () => close(null) };
}
