import type { Restorer } from "@/hooks/settings/useRestore";
import { readBackup, restoreBackup } from "@/services/backup/restore";
import {
  discardUnreadableJournal,
  openJournal,
} from "@/services/database/open";

// The two ways on from a journal that cannot be read. Both are confirmed first.
export function useRecovery(relaunch: () => Promise<void>): {
  startFresh: () => Promise<void>;
  restore: Restorer;
} {
  return {
    startFresh: () => discardUnreadableJournal().then(relaunch),
    async restore(request) {
      // The old file stays until the backup has proved good.
      await readBackup(request.file, request.code, () => {});
      await discardUnreadableJournal();
      const counts = await restoreBackup(await openJournal(() => {}), request);
      await relaunch();
      return counts;
    },
  };
}
