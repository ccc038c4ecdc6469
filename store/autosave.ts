import { AUTOSAVE_MS } from "@/constants/limits";
import { watchLeaving } from "@/services/device/leaving";
import { selectEntry, selectIsUnsaved } from "./draft";
import { saveDraft } from "./draftSaving";
import type { AppStore } from "./store";

const PAUSE_MS = 600;

type Timer = ReturnType<typeof setTimeout> | undefined;

// Saves at a pause in typing, every two seconds without one, on leaving the app, and when stopped.
export function startAutosave(store: AppStore): () => void {
  let pause: Timer;
  let deadline: Timer;
  let stopWatching: (() => void) | undefined;
  let lastSeen = selectEntry(store.getState());

  function clearTimers(): void {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
  }

  function rest(): void {
    clearTimers();
    stopWatching?.();
    stopWatching = undefined;
  }

  // A failed save leaves the draft unsaved, which schedules the next try.
  function save(): void {
    clearTimers();
    void store.dispatch(saveDraft());
  }

  function schedule(): void {
    if (!selectIsUnsaved(store.getState())) return rest();
    stopWatching ??= watchLeaving(save);
    deadline ??= setTimeout(save, AUTOSAVE_MS);
    const entry = selectEntry(store.getState());
    if (entry === lastSeen) return;
    lastSeen = entry;
    clearTimeout(pause);
    pause = setTimeout(save, PAUSE_MS);
  }

  const unsubscribe = store.subscribe(schedule);
  schedule();
  return () => {
    unsubscribe();
    rest();
    save();
  };
}
