import { useCallback, useMemo, useState } from "react";
import { useRead } from "@/hooks/useRead";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useAppStore } from "@/hooks/useStore";
import { loadLexicon } from "@/locales/lexicons";
import { playHaptic } from "@/services/device/haptics";
import { canComplete } from "@/services/record/record";
import { selectEntry } from "@/store/draft";
import { completeDraft } from "@/store/draftSaving";
import {
  createEditorTools,
  useEntry,
  type EditorTools,
} from "./useEditorTools";
import { useSectionScroll, type SectionScroll } from "./useSectionScroll";

interface Editor {
  /** Undefined until the entry's language has loaded. */
  tools: EditorTools | undefined;
  hasLoadFailed: boolean;
  scroll: SectionScroll;
  needsContent: boolean;
  retry: () => Promise<void>;
  complete: () => Promise<void>;
  goBack: () => void;
}

export function useEditor(): Editor {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const scroll = useSectionScroll();
  const { jumpTo } = scroll;
  const language = useEntry((entry) => entry.language);
  const {
    value: lexicon,
    hasFailed,
    refresh,
  } = useRead(useCallback(() => loadLexicon(language), [language]));
  const tools = useMemo(
    () => lexicon && createEditorTools(lexicon, jumpTo),
    [lexicon, jumpTo],
  );
  const [hasTriedEmpty, setHasTriedEmpty] = useState(false);
  const needsContent = useEntry(
    (entry) => hasTriedEmpty && !canComplete(entry),
  );

  async function complete(): Promise<void> {
    const { id } = selectEntry(store.getState());
    const completion = await store.dispatch(completeDraft());
    setHasTriedEmpty(completion === "needsContent");
    if (completion === "needsContent") jumpTo("situation");
    if (completion === "trialSpent") navigation.navigate("Paywall");
    if (completion !== "completed") return;
    playHaptic("saved");
    navigation.popTo("EntryDetail", { id });
  }

  return {
    tools,
    hasLoadFailed: hasFailed && !lexicon,
    scroll,
    needsContent,
    retry: () => refresh(),
    complete,
    goBack: navigation.goBack,
  };
}
