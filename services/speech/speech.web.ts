// expo-speech-recognition is never imported here: in a browser it ignores the
// on-device flag, and may send audio to the browser's vendor.
import type { Language } from "@/types/language";

import {
  createBrowserRecognizer,
  findLocalSpeechApi,
  type LocalSpeechApi,
} from "./browserRecognizer";
import { runDictation } from "./dictation";
import { preferredTags } from "./recognizerTags";
import type {
  Dictation,
  DictationEndReason,
  DictationHandlers,
  Recognizer,
  VoiceAvailability,
  VoiceDownload,
} from "./types";
import { withTimeout } from "./withTimeout";

const QUERY_TIMEOUT_MS = 3_000;

type BrowserSupport =
  | {
      availability: "available" | "downloadable";
      api: LocalSpeechApi;
      tag: string;
    }
  | { availability: "languageUnavailable" | "browserUnsupported" };

/** Finds the tag that this browser transcribes locally. Any doubt means no. */
async function findBrowserSupport(language: Language): Promise<BrowserSupport> {
  const api = findLocalSpeechApi();
  if (!api) return { availability: "browserUnsupported" };
  let fallback: BrowserSupport = { availability: "languageUnavailable" };
  try {
    for (const tag of preferredTags(language)) {
      const status = await withTimeout(
        api.available({ langs: [tag], processLocally: true }),
        QUERY_TIMEOUT_MS,
      );
      if (status === "available")
        return { availability: "available", api, tag };
      if (
        status !== "unavailable" &&
        fallback.availability !== "downloadable"
      ) {
        fallback = { availability: "downloadable", api, tag };
      }
    }
    return fallback;
  } catch {
    return { availability: "browserUnsupported" };
  }
}

/** Says whether this browser can transcribe a language locally. Asks for no permission. */
export async function checkVoice(
  language: Language,
): Promise<VoiceAvailability> {
  return (await findBrowserSupport(language)).availability;
}

/** Has the browser download its own language pack. Call it from a tap. */
export async function downloadVoice(
  language: Language,
): Promise<VoiceDownload> {
  const support = await findBrowserSupport(language);
  if (support.availability === "available") return "available";
  if (support.availability !== "downloadable") return "failed";
  const isInstalled = await support.api
    .install({ langs: [support.tag], processLocally: true })
    .catch(() => false);
  if (!isInstalled) return "failed";
  return (await checkVoice(language)) === "available" ? "available" : "pending";
}

/** A browser's recognizer writes no files that a page can reach. */
export function sweepAudioFiles(): void {}

/** Asks for the microphone first, so that no watchdog runs while the prompt is open. */
async function findMicrophoneProblem(): Promise<DictationEndReason | null> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    return null;
  } catch (error) {
    return (error as DOMException).name === "NotAllowedError"
      ? "permissionDenied"
      : "failed";
  }
}

/** Transcribes speech inside the browser, or ends without opening the microphone. */
export function startDictation(
  language: Language,
  handlers: DictationHandlers,
): Dictation {
  /** Checks the language before troubling the person for a permission. */
  async function prepare(
    isWanted: () => boolean,
  ): Promise<Recognizer | DictationEndReason> {
    const support = await findBrowserSupport(language);
    if (support.availability !== "available") return "languageUnavailable";
    if (!isWanted()) return "stopped";
    return (
      (await findMicrophoneProblem()) ??
      createBrowserRecognizer(support.api, support.tag, language)
    );
  }

  return runDictation(language, prepare, handlers);
}
