import type { ReactElement } from "react";
import RestoreForm from "@/components/settings/RestoreForm";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useDatabase } from "@/hooks/useStore";
import { restoreBackup } from "@/services/backup/restore";

export default function RestoreScreen(): ReactElement {
  const database = useDatabase();
  const { goBack } = useRootNavigation();
  return (
    <RestoreForm
      restore={(request) => restoreBackup(database, request)}
      onBack={goBack}
    />
  );
}
