export type VoiceAvailability =
  | "available"
  | "downloadable"
  | "languageUnavailable"
  | "deviceUnsupported"
  | "browserUnsupported";

/** "pending": the system has taken the download over, so check again later. */
export type VoiceDownload = "available" | "pending" | "failed";

export type DictationEndReason =
  | "stopped"
  | "timeLimit"
  | "interrupted"
  | "permissionDenied"
  | "languageUnavailable"
  | "failed";

export interface DictationHandlers {
  /** The microphone is open. Called at most once. */
  onStart(): void;
  /** The whole transcript of this recording so far. */
  onText(transcript: string): void;
  /** Called exactly once, and last. */
  onEnd(reason: DictationEndReason): void;
}

export interface Dictation {
  /** Closes the microphone. The last words may still arrive before onEnd. */
  stop(): void;
}

/** What one run of a platform's recognizer reports, in the Web Speech API's terms. */
export interface RunEvents {
  onStart(): void;
  onResult(text: string, isFinal: boolean): void;
  onError(code: string): void;
  onEnd(): void;
}

export interface Run {
  /** Asks for the last result and the end. */
  stop(): void;
  /** Silences the run's events, and closes the microphone if it is still open. */
  release(): void;
}

/** A recognizer that is known to work on the device, ready for one language. */
export interface Recognizer {
  /** It may start its text over, or repeat it, without marking a segment's end. */
  hasUnmarkedSegments: boolean;
  listen(events: RunEvents): Run;
}
