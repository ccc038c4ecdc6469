import { ExpoSpeechRecognitionModule as native } from "expo-speech-recognition";
import { Platform } from "react-native";

import type { Recognizer, Run, RunEvents } from "./types";

/** Closes a microphone that opens after its run was given up. */
let lateStartGuard: { remove(): void } | undefined;

/** Corrects the library's name for Android's "insufficient permissions". */
function toErrorCode(error: string): string {
  return Platform.OS === "android" && error === "service-not-allowed"
    ? "not-allowed"
    : error;
}

/** Starts the phone's recognizer on the device, keeping no audio. */
function listen(tag: string, events: RunEvents): Run {
  let isStarted = false;
  let isEnded = false;
  lateStartGuard?.remove();
  // Events are delivered later, so none is missed, and a throw leaves no listener behind.
  native.start({
    lang: tag,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: "dictation",
  });
  const subscriptions = [
    native.addListener("start", () => {
      isStarted = true;
      events.onStart();
    }),
    native.addListener("result", ({ results, isFinal }) =>
      events.onResult(results[0]?.transcript ?? "", isFinal),
    ),
    // This takes the place of a segment's final result.
    native.addListener("nomatch", () => events.onResult("", true)),
    native.addListener("error", ({ error }) =>
      events.onError(toErrorCode(error)),
    ),
    native.addListener("end", () => {
      isEnded = isStarted;
      events.onEnd();
    }),
  ];

  /** Stops listening to the run, and aborts it unless it has ended. */
  function release(): void {
    subscriptions.forEach((subscription) => subscription.remove());
    if (!isEnded) native.abort();
    if (!isStarted)
      lateStartGuard = native.addListener("start", () => native.abort());
  }

  return { stop: () => native.stop(), release };
}

/** Wraps the phone's recognizer for a tag that findPhoneSupport has vouched for. */
export function createPhoneRecognizer(tag: string): Recognizer {
  return {
    hasUnmarkedSegments: Platform.OS === "ios",
    listen: (events) => listen(tag, events),
  };
}
