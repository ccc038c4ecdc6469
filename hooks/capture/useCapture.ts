import { useEffect, useRef, useState, type RefObject } from "react";
import { Keyboard, type TextInput } from "react-native";
import { MAX_TEXT_LENGTH } from "@/constants/limits";
import { useAttempt } from "@/hooks/useAttempt";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { loadLexicon } from "@/locales/lexicons";
import { hasCrisisPhrase } from "@/services/crisis/phrases";
import { isFilled } from "@/services/record/record";
import { draftActions, selectEntry } from "@/store/draft";
import { organizeDraft } from "@/store/structuring";
import { useVoice, type Voice } from "./useVoice";

interface Capture {
  text: string;
  field: RefObject<TextInput | null>;
  voice: Voice;
  /** Null until the device has said whether it can transcribe. */
  mode: "voice" | "text" | null;
  isCrisis: boolean;
  needsWords: boolean;
  hasFailed: boolean;
  write: (text: string) => void;
  switchMode: () => Promise<void>;
  proceed: () => Promise<void>;
  startBlank: () => void;
  goBack: () => void;
}

export function useCapture(): Capture {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const text = useAppSelector((state) => selectEntry(state).rawText);
  const field = useRef<TextInput>(null);
  const { hasFailed, attempt } = useAttempt();
  const [hasTriedEmpty, setHasTriedEmpty] = useState(false);
  const [isWriting, setIsWriting] = useState(
    () => isFilled(text) && selectEntry(store.getState()).source === "text",
  );
  const voice = useVoice((reason) => {
    if (reason === "permissionDenied" || reason === "languageUnavailable")
      setIsWriting(true);
  });

  const voiceMode = voice.availability === "available" ? "voice" : "text";
  const mode = isWriting ? "text" : voice.availability && voiceMode;

  useEffect(() => {
    if (mode === "text") field.current?.focus();
    if (mode === "voice") Keyboard.dismiss();
  }, [mode]);

  // Loaded while the person writes, so that Continue does not wait for it.
  useEffect(() => {
    loadLexicon(selectEntry(store.getState()).language).catch(() => {});
  }, [store]);

  async function proceed(): Promise<void> {
    await voice.stop();
    const { rawText } = selectEntry(store.getState());
    setHasTriedEmpty(!isFilled(rawText));
    if (!isFilled(rawText) || rawText.length > MAX_TEXT_LENGTH)
      return field.current?.focus();
    const mayUseCloud = await store.dispatch(organizeDraft());
    if (mayUseCloud) navigation.replace("Structuring");
    else navigation.replace("Editor");
  }

  function startBlank(): void {
    store.dispatch(draftActions.sectionReached("situation"));
    navigation.replace("Editor");
  }

  return {
    text,
    field,
    voice,
    mode,
    isCrisis: hasCrisisPhrase(text),
    needsWords: hasTriedEmpty && !isFilled(text),
    hasFailed,
    write: (rawText) => store.dispatch(draftActions.entryChanged({ rawText })),
    switchMode: () => voice.stop().then(() => setIsWriting(mode !== "text")),
    proceed: () => attempt(proceed),
    startBlank,
    goBack: navigation.goBack,
  };
}
