import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { ExpoSpeechRecognitionModule as native } from "expo-speech-recognition";

import type { Language } from "@/types/language";

import { runDictation } from "./dictation";
import { createPhoneRecognizer } from "./phoneRecognizer";
import { findPhoneSupport } from "./phoneSupport";
import type {
  Dictation,
  DictationEndReason,
  DictationHandlers,
  Recognizer,
  VoiceAvailability,
  VoiceDownload,
} from "./types";

/** Android's recorder leaves one such file, empty, in the cache for each run. */
const AUDIO_FILE_NAME = /^temp_.+\.pcm$/;
const KEEP_AWAKE_TAG = "dictation";

/** Says whether a language can be transcribed on this phone. Asks for no permission. */
export async function checkVoice(
  language: Language,
): Promise<VoiceAvailability> {
  return (await findPhoneSupport(language)).availability;
}

/** Has Android download its on-device model for a language. */
export async function downloadVoice(
  language: Language,
): Promise<VoiceDownload> {
  const support = await findPhoneSupport(language);
  if (support.availability === "available") return "available";
  if (support.availability !== "downloadable") return "failed";
  try {
    await native.androidTriggerOfflineModelDownload({ locale: support.tag });
  } catch {
    return "failed";
  }
  return (await checkVoice(language)) === "available" ? "available" : "pending";
}

/** Deletes the recognizer's temporary files. Never throws. */
export function sweepAudioFiles(): void {
  try {
    for (const item of Paths.cache.list()) {
      if (item instanceof File && AUDIO_FILE_NAME.test(item.name))
        item.delete();
    }
  } catch {
    // The files hold no sound, and the next sweep tries again.
  }
}

/** Asks for the microphone alone: Apple's speech permission is for its servers. */
async function isMicrophoneAllowed(): Promise<boolean> {
  // On Android even a needless request sends the app to the background for a moment.
  if ((await native.getMicrophonePermissionsAsync()).granted) return true;
  return (await native.requestMicrophonePermissionsAsync()).granted;
}

/** Gives iOS its audio back, so that music resumes. Android ignores the call. */
function releaseAudioSession(): void {
  try {
    native.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  } catch {
    // iOS objects while a run is still closing. The words are safe either way.
  }
}

/** Transcribes speech on the device, or ends without opening the microphone. */
export function startDictation(
  language: Language,
  handlers: DictationHandlers,
): Dictation {
  /** Checks the language before troubling the person for a permission. */
  async function prepare(
    isWanted: () => boolean,
  ): Promise<Recognizer | DictationEndReason> {
    const support = await findPhoneSupport(language);
    if (support.availability !== "available") return "languageUnavailable";
    if (!isWanted()) return "stopped";
    return (await isMicrophoneAllowed())
      ? createPhoneRecognizer(support.tag)
      : "permissionDenied";
  }

  /** Keeps the screen on: a phone that locks itself would end the recording. */
  function onStart(): void {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
    handlers.onStart();
  }

  /** Clears up before the caller hears of the end. */
  function onEnd(reason: DictationEndReason): void {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
    releaseAudioSession();
    sweepAudioFiles();
    handlers.onEnd(reason);
  }

  return runDictation(language, prepare, { ...handlers, onStart, onEnd });
}
