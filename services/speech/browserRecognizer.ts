import type { Language } from "@/types/language";

import { joinSpeech } from "./joinSpeech";
import type { Recognizer, Run, RunEvents } from "./types";

interface LocalOptions {
  langs: string[];
  processLocally: true;
}

interface LocalRecognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onstart: (() => void) | null;
  onresult:
    | ((event: {
        results: ArrayLike<ArrayLike<{ transcript: string }>>;
      }) => void)
    | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

/** The on-device part of the Web Speech API, which TypeScript does not describe. */
export interface LocalSpeechApi {
  new (): LocalRecognition;
  prototype: object;
  available(
    options: LocalOptions,
  ): Promise<"available" | "downloadable" | "downloading" | "unavailable">;
  install(options: LocalOptions): Promise<boolean>;
}

/** Returns the browser's speech API only if it can be held to local processing. */
export function findLocalSpeechApi(): LocalSpeechApi | null {
  const api = (globalThis as { SpeechRecognition?: LocalSpeechApi })
    .SpeechRecognition;
  return api && "processLocally" in api.prototype && "available" in api
    ? api
    : null;
}

/** Wraps the browser's recognizer for a tag that it has reported as local. */
export function createBrowserRecognizer(
  api: LocalSpeechApi,
  tag: string,
  language: Language,
): Recognizer {
  /** Starts one run, with local processing required. */
  function listen(events: RunEvents): Run {
    const recognition = new api();
    recognition.processLocally = true;
    recognition.lang = tag;
    recognition.continuous = true;
    recognition.interimResults = true;
    recognition.onstart = events.onStart;
    recognition.onend = events.onEnd;
    recognition.onerror = ({ error }) => events.onError(error);
    // Each event carries the whole run so far, so it replaces the one before.
    recognition.onresult = ({ results }) => {
      const text = Array.from(results).reduce(
        (whole, result) =>
          joinSpeech(whole, result[0]?.transcript ?? "", language),
        "",
      );
      events.onResult(text, false);
    };
    recognition.start();

    /** Silences the run and closes the microphone. */
    function release(): void {
      recognition.onstart =
        recognition.onresult =
        recognition.onerror =
        recognition.onend =
          null;
      recognition.abort();
    }

    return { stop: () => recognition.stop(), release };
  }

  return { hasUnmarkedSegments: false, listen };
}
