import { lruMemoize } from "@reduxjs/toolkit";
import { createContext, use } from "react";
import { useAppSelector } from "@/hooks/useStore";
import { hasCrisisPhrase } from "@/services/crisis/phrases";
import { readCues } from "@/services/organizer/cues";
import { selectEntry } from "@/store/draft";
import type { TextCues } from "@/types/hints";
import type { Lexicon } from "@/types/lexicon";
import type { Entry, Section } from "@/types/record";

export interface EditorTools {
  lexicon: Lexicon;
  cuesOf: (text: string) => TextCues;
  isCrisis: (text: string) => boolean;
  jumpTo: (section: Section) => void;
}

export const EditorToolsContext = createContext<EditorTools | null>(null);

// Remembers each field's reading while the editor is open, so a keystroke reads only its own field.
export function createEditorTools(
  lexicon: Lexicon,
  jumpTo: EditorTools["jumpTo"],
): EditorTools {
  const options = { maxSize: 200 };
  return {
    lexicon,
    cuesOf: lruMemoize((text: string) => readCues(text, lexicon), options),
    isCrisis: lruMemoize(hasCrisisPhrase, options),
    jumpTo,
  };
}

export function useEditorTools(): EditorTools {
  return use(EditorToolsContext) as EditorTools;
}

// One part of the open entry. The caller renders again only when that part changes.
export function useEntry<Part>(
  select: (entry: Entry) => Part,
  isEqual?: (a: Part, b: Part) => boolean,
): Part {
  return useAppSelector((state) => select(selectEntry(state)), isEqual);
}

// Whether the entry speaks of being hurt, in which case nothing may challenge the thought.
export function useIsAboutHarm(): boolean {
  const { cuesOf } = useEditorTools();
  return useEntry(({ rawText, situation, thoughts, evidenceFor }) =>
    [
      rawText,
      situation,
      ...[...thoughts, ...evidenceFor].map(({ text }) => text),
    ].some((text) => cuesOf(text).isAboutHarm),
  );
}
