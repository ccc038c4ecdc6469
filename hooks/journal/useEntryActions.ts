import { useTranslation } from "react-i18next";
import { useAttempt } from "@/hooks/useAttempt";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useAppStore } from "@/hooks/useStore";
import { exportEntry } from "@/services/export/exportEntry";
import type { ExportFormat } from "@/services/export/types";
import { removeEntry } from "@/store/deleting";
import { selectLanguage } from "@/store/settings";
import type { Entry } from "@/types/record";

interface EntryActions {
  hasExportFailed: boolean;
  exportAs: (format: ExportFormat) => Promise<void>;
  remove: () => Promise<void>;
}

// Export and Delete, which never depend on payment.
export function useEntryActions(getEntry: () => Entry): EntryActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const { hasFailed, attempt } = useAttempt();
  return {
    hasExportFailed: hasFailed,
    exportAs: (format) =>
      attempt(() =>
        exportEntry(getEntry(), format, t, selectLanguage(store.getState())),
      ),
    async remove() {
      await store.dispatch(removeEntry(getEntry().id));
      navigation.popToTop();
    },
  };
}
