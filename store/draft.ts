import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { appendText, cutSpan } from "@/services/record/editing";
import { newEmotion, newEntry, newThought } from "@/services/record/newEntry";
import { isFilled } from "@/services/record/record";
import type {
  Emotion,
  Entry,
  Evidence,
  EvidenceSection,
  Section,
  Thought,
} from "@/types/record";
import { appStateLoaded } from "./appStateLoaded";

export type ListName = "emotions" | "thoughts" | EvidenceSection;
export type StructuringNotice =
  "allowance" | "trialAllowance" | "crisis" | "timeout" | "offline" | "refused";

interface Removal {
  list: ListName;
  index: number;
  item: Emotion | Thought | Evidence;
}

interface Draft {
  entry: Entry;
  /** The entry as last stored. The draft is unsaved while this is another object. */
  saved: Entry;
  /** The entry as it was opened, for "Discard changes". */
  opened: Entry;
  /** The section in view. */
  section: Section;
  hasSaveFailed: boolean;
  removals: Removal[];
  notice: StructuringNotice | null;
}

function draftOf(entry: Entry): Draft {
  const { status, resumeAt } = entry;
  const section =
    status === "draft" && resumeAt !== "capture" ? resumeAt : "situation";
  return {
    entry,
    saved: entry,
    opened: entry,
    section,
    hasSaveFailed: false,
    removals: [],
    notice: null,
  };
}

const NO_DRAFT = draftOf(
  newEntry({ id: "", createdAt: 0, language: "en", countsAgainst: "trial" }),
);

function indexOf(entry: Entry, list: ListName, id: string): number {
  return entry[list].findIndex((item) => item.id === id);
}

// A thought on its own is the hot one.
function heatLoneThought({ thoughts }: Entry): void {
  const [only, other] = thoughts.filter(({ text }) => isFilled(text));
  if (!only || other) return;
  for (const thought of thoughts) thought.isHot = thought === only;
}

function takeOut(entry: Entry, list: ListName, id: string): Removal | null {
  const index = indexOf(entry, list, id);
  const item = entry[list][index];
  if (!item) return null;
  const removal = { list, index, item: current(item) };
  entry[list].splice(index, 1);
  if (list === "thoughts") heatLoneThought(entry);
  return removal;
}

function addThought(entry: Entry, id: string, text: string): void {
  entry.thoughts.push(newThought(id, text));
  heatLoneThought(entry);
}

export const draftSlice = createSlice({
  name: "draft",
  initialState: NO_DRAFT,
  reducers: {
    draftOpened: (_, { payload }: PayloadAction<Entry>) => draftOf(payload),
    draftClosed: () => NO_DRAFT,
    draftSaved(draft, { payload }: PayloadAction<Entry>) {
      if (payload.id !== draft.entry.id) return;
      draft.saved = payload;
      draft.hasSaveFailed = false;
    },
    saveFailed(draft) {
      draft.hasSaveFailed = true;
    },
    changesDiscarded(draft) {
      draft.entry = current(draft.opened);
      draft.removals = [];
    },
    noticeChanged(draft, { payload }: PayloadAction<StructuringNotice | null>) {
      draft.notice = payload;
    },
    entryChanged({ entry }, { payload }: PayloadAction<Partial<Entry>>) {
      Object.assign(entry, payload);
    },
    sectionReached(draft, { payload }: PayloadAction<Section>) {
      draft.section = payload;
      if (draft.entry.status === "draft") draft.entry.resumeAt = payload;
    },
    emotionNamed(
      { entry },
      {
        payload,
      }: PayloadAction<Pick<Emotion, "id" | "name" | "isAddedAfterwards">>,
    ) {
      const { id, name, isAddedAfterwards } = payload;
      const emotion = entry.emotions.find((item) => item.id === id);
      if (!isFilled(name)) takeOut(entry, "emotions", id);
      else if (emotion) emotion.name = name.trim();
      else entry.emotions.push(newEmotion(id, name.trim(), isAddedAfterwards));
    },
    emotionRated(
      { entry },
      {
        payload,
      }: PayloadAction<{
        id: string;
        moment: "before" | "after";
        value: number;
      }>,
    ) {
      const emotion = entry.emotions.find(({ id }) => id === payload.id);
      if (!emotion) return;
      if (payload.moment === "after") emotion.intensityAfter = payload.value;
      else
        Object.assign(emotion, {
          intensityBefore: payload.value,
          isRated: true,
        });
    },
    emotionMovedToThoughts({ entry }, { payload: id }: PayloadAction<string>) {
      const emotion = entry.emotions.find((item) => item.id === id);
      if (!emotion) return;
      addThought(entry, id, emotion.name);
      takeOut(entry, "emotions", id);
    },
    itemWritten(
      { entry },
      {
        payload,
      }: PayloadAction<{
        list: "thoughts" | EvidenceSection;
        id: string;
        text: string;
      }>,
    ) {
      const { list, id, text } = payload;
      const item = entry[list][indexOf(entry, list, id)];
      if (item) item.text = text;
      else if (list === "thoughts") addThought(entry, id, text);
      else entry[list].push({ id, text });
    },
    thoughtRated(
      { entry },
      { payload }: PayloadAction<{ id: string; value: number }>,
    ) {
      const thought = entry.thoughts.find(({ id }) => id === payload.id);
      if (thought)
        Object.assign(thought, { beliefBefore: payload.value, isRated: true });
    },
    hotThoughtToggled({ entry }, { payload: id }: PayloadAction<string>) {
      for (const thought of entry.thoughts)
        thought.isHot = thought.id === id && !thought.isHot;
    },
    sentenceMovedToThoughts(
      { entry },
      { payload }: PayloadAction<{ id: string; start: number; end: number }>,
    ) {
      const { id, start, end } = payload;
      addThought(entry, id, entry.situation.slice(start, end).trim());
      entry.situation = cutSpan(entry.situation, start, end);
    },
    thoughtMovedToSituation({ entry }, { payload: id }: PayloadAction<string>) {
      const thought = entry.thoughts.find((item) => item.id === id);
      if (!thought) return;
      entry.situation = appendText(entry.situation, thought.text);
      takeOut(entry, "thoughts", id);
    },
    evidenceMoved(
      { entry },
      {
        payload,
      }: PayloadAction<{ list: EvidenceSection; id: string; to: number }>,
    ) {
      const { list, id, to } = payload;
      const removal = takeOut(entry, list, id);
      if (removal)
        entry[list].splice(Math.max(0, to), 0, removal.item as Evidence);
    },
    itemRemoved(
      draft,
      { payload }: PayloadAction<{ list: ListName; id: string }>,
    ) {
      const removal = takeOut(draft.entry, payload.list, payload.id);
      if (removal) draft.removals.push(removal);
    },
    removalUndone({ entry, removals }) {
      const removal = removals.pop();
      if (!removal) return;
      const { list, index, item } = removal;
      if ("isHot" in item && item.isHot)
        for (const thought of entry.thoughts) thought.isHot = false;
      (entry[list] as Removal["item"][]).splice(index, 0, item);
    },
    removalsForgotten(draft) {
      draft.removals = [];
    },
    reframeReused({ entry }, { payload: text }: PayloadAction<string>) {
      entry.balancedThought = appendText(entry.balancedThought, text);
    },
  },
  extraReducers: (builder) => builder.addCase(appStateLoaded, () => NO_DRAFT),
  selectors: {
    selectEntry: (draft) => draft.entry,
    selectIsUnsaved: (draft) => draft.entry !== draft.saved,
  },
});

export const draftActions = draftSlice.actions;
export const { selectEntry, selectIsUnsaved } = draftSlice.selectors;
