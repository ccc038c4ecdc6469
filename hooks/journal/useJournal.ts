import { useCallback, useState } from "react";
import { useAttempt } from "@/hooks/useAttempt";
import { usePagedList, type PagedList } from "@/hooks/usePagedList";
import { useRights } from "@/hooks/useRights";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useAppStore } from "@/hooks/useStore";
import { readEntry } from "@/services/database/tables/entries";
import { listEntries } from "@/services/database/tables/list";
import { canCreateEntry } from "@/services/rights/rights";
import { draftActions } from "@/store/draft";
import { startDraft } from "@/store/draftOpening";
import type { EntrySummary } from "@/types/record";

interface Journal {
  list: PagedList<EntrySummary>;
  counter: string;
  search: string;
  /** Nothing has been written yet, as opposed to nothing matching the search. */
  isEmpty: boolean;
  hasOpenFailed: boolean;
  setSearch: (search: string) => void;
  startEntry: () => void;
  openEntry: (summary: EntrySummary) => Promise<void>;
}

export function useJournal(): Journal {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const { counter } = useRights();
  const { hasFailed: hasOpenFailed, attempt } = useAttempt();
  const [search, setSearch] = useState("");
  const list = usePagedList(
    useCallback(
      (after?: EntrySummary) => listEntries(store.database, { search, after }),
      [store, search],
    ),
  );

  function startEntry(): void {
    if (!navigation.isFocused()) return;
    if (!canCreateEntry(store.getState().rights, Date.now()))
      return navigation.navigate("Paywall");
    store.dispatch(startDraft());
    navigation.navigate("Capture");
  }

  async function open({ id, status }: EntrySummary): Promise<void> {
    const draft =
      status === "draft" ? await readEntry(store.database, id) : null;
    if (!navigation.isFocused()) return;
    if (!draft) return navigation.navigate("EntryDetail", { id });
    store.dispatch(draftActions.draftOpened(draft));
    if (draft.resumeAt === "capture") navigation.navigate("Capture");
    else navigation.navigate("Editor");
  }

  return {
    list,
    counter,
    search,
    isEmpty:
      list.items?.length === 0 &&
      list.isCurrent &&
      search === "" &&
      !list.hasFailed,
    hasOpenFailed,
    setSearch,
    startEntry,
    openEntry: (summary) => attempt(() => open(summary)),
  };
}
