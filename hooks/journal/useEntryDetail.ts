import { useRoute, type RouteProp } from "@react-navigation/native";
import { useCallback } from "react";
import { useRead } from "@/hooks/useRead";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useAppStore } from "@/hooks/useStore";
import { readEntry } from "@/services/database/tables/entries";
import { draftActions } from "@/store/draft";
import type { Entry } from "@/types/record";
import type { RootRoutes } from "@/types/routes";

interface EntryDetail {
  /** Undefined while it is being read, and null if it is gone. */
  entry: Entry | null | undefined;
  hasFailed: boolean;
  retry: () => Promise<void>;
  edit: () => Promise<void>;
  goBack: () => void;
}

export function useEntryDetail(): EntryDetail {
  const { database, dispatch } = useAppStore();
  const navigation = useRootNavigation();
  const { id } = useRoute<RouteProp<RootRoutes, "EntryDetail">>().params;
  const read = useCallback(() => readEntry(database, id), [database, id]);
  const { value: entry, hasFailed, refresh } = useRead(read);

  // Reads afresh, so that an edit can never start from what was shown before the last one.
  async function openInEditor(): Promise<Entry | null> {
    const stored = await read();
    if (stored) {
      dispatch(draftActions.draftOpened(stored));
      navigation.navigate("Editor");
    }
    return stored;
  }

  return {
    entry,
    hasFailed,
    retry: () => refresh(),
    edit: () => refresh(openInEditor),
    goBack: navigation.goBack,
  };
}
