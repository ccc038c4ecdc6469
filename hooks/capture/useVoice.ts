import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { useIsCovered } from "@/hooks/useIsCovered";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { playHaptic } from "@/services/device/haptics";
import { joinSpeech } from "@/services/speech/joinSpeech";
import {
  checkVoice,
  downloadVoice,
  startDictation,
} from "@/services/speech/speech";
import type {
  Dictation,
  DictationEndReason,
  VoiceAvailability,
} from "@/services/speech/types";
import { draftActions, selectEntry } from "@/store/draft";
import { changeSettings, selectLanguage } from "@/store/settings";
import type { Language } from "@/types/language";

export type VoiceNotice =
  | Exclude<VoiceAvailability | DictationEndReason, "available" | "stopped">
  | "downloadStarted";

export interface Voice {
  language: Language;
  /** Null until the device has answered. */
  availability: VoiceAvailability | null;
  /** From the tap on the mic until the last words have arrived. */
  isRecording: boolean;
  /** When the microphone opened. */
  startedAt: number | null;
  notice: VoiceNotice | null;
  start: () => void;
  /** Resolves once the last words are in the draft. */
  stop: () => Promise<void>;
  download: () => Promise<void>;
  chooseLanguage: (language: Language) => Promise<void>;
}

// Dictates into the open draft, after whatever it already holds.
export function useVoice(onEnd: (reason: DictationEndReason) => void): Voice {
  const store = useAppStore();
  const language = useAppSelector(
    (state) => state.settings.speakingLanguage ?? selectLanguage(state),
  );
  const [availability, setAvailability] = useState<VoiceAvailability | null>(
    null,
  );
  const [isRecording, setIsRecording] = useState(false);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<VoiceNotice | null>(null);
  const recording = useRef<{
    dictation: Dictation;
    ended: Promise<void>;
  } | null>(null);

  // Checked again on coming back, when a language may have finished downloading.
  useEffect(() => {
    let isCurrent = true;
    function check(): void {
      void checkVoice(language).then(
        (answer) => isCurrent && setAvailability(answer),
      );
    }
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && check(),
    );
    check();
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [language]);

  const stop = useCallback(async () => {
    const running = recording.current;
    running?.dictation.stop();
    await running?.ended;
  }, []);

  // The microphone never stays open behind another screen, or behind the lock.
  useFocusEffect(useCallback(() => () => void stop(), [stop]));

  const isCovered = useIsCovered();
  useEffect(() => {
    if (isCovered) void stop();
  }, [isCovered, stop]);

  function start(): void {
    if (recording.current) return;
    const { id, rawText: earlier } = selectEntry(store.getState());
    let markEnded: () => void;
    const ended = new Promise<void>((resolve) => (markEnded = resolve));
    setOutcome(null);
    setIsRecording(true);
    const dictation = startDictation(language, {
      onStart() {
        playHaptic("recording");
        setStartedAt(Date.now());
      },
      onText(transcript) {
        if (selectEntry(store.getState()).id !== id) return;
        const rawText = joinSpeech(earlier, transcript, language);
        store.dispatch(
          draftActions.entryChanged({ rawText, language, source: "voice" }),
        );
      },
      onEnd(reason) {
        recording.current = null;
        playHaptic("recording");
        setIsRecording(false);
        setStartedAt(null);
        setOutcome(reason === "stopped" ? null : reason);
        onEnd(reason);
        markEnded();
      },
    });
    recording.current = { dictation, ended };
  }

  async function download(): Promise<void> {
    setOutcome("downloadStarted");
    const result = await downloadVoice(language);
    if (result === "pending") return;
    setOutcome(result === "failed" ? "languageUnavailable" : null);
    if (result === "available") setAvailability(result);
  }

  async function chooseLanguage(speakingLanguage: Language): Promise<void> {
    setOutcome(null);
    await store.dispatch(changeSettings({ speakingLanguage }));
  }

  const lack = availability === "available" ? null : availability;
  const isStale = outcome === "downloadStarted" && lack === null;
  const notice = isStale ? null : (outcome ?? lack);
  return {
    language,
    availability,
    isRecording,
    startedAt,
    notice,
    start,
    stop,
    download,
    chooseLanguage,
  };
}
