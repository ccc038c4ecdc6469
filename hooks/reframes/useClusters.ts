import { useCallback } from "react";
import { useAttempt } from "@/hooks/useAttempt";
import { usePagedList, type PagedList } from "@/hooks/usePagedList";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useDatabase } from "@/hooks/useStore";
import {
  listClusters,
  setClusterHidden,
  setReframePinned,
} from "@/services/database/tables/reframes";
import type { Reframe, ThoughtCluster } from "@/types/record";

export interface Clusters {
  list: PagedList<ThoughtCluster>;
  hasChangeFailed: boolean;
  toggleHidden: (cluster: ThoughtCluster) => Promise<void>;
  togglePinned: (reframe: Reframe) => Promise<void>;
  openSource: (reframe: Reframe) => void;
}

export function useClusters(isHidden: boolean): Clusters {
  const database = useDatabase();
  const navigation = useRootNavigation();
  const { hasFailed, attempt } = useAttempt();
  const list = usePagedList(
    useCallback(
      (after?: ThoughtCluster) => listClusters(database, { isHidden, after }),
      [database, isHidden],
    ),
  );
  return {
    list,
    hasChangeFailed: hasFailed,
    toggleHidden: ({ id }) =>
      attempt(() =>
        setClusterHidden(database, id, !isHidden).then(list.reload),
      ),
    togglePinned: ({ id, isPinned }) =>
      attempt(() =>
        setReframePinned(database, id, !isPinned).then(list.reload),
      ),
    openSource: ({ entryId }) =>
      navigation.navigate("EntryDetail", { id: entryId }),
  };
}
