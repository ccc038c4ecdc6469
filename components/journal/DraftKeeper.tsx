import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Confirmation from "@/components/Confirmation";
import Notice from "@/components/Notice";
import { useAutosave } from "@/hooks/journal/useAutosave";
import { useSafeLeaving } from "@/hooks/journal/useSafeLeaving";
import { useAppSelector } from "@/hooks/useStore";

interface DraftKeeperProps {
  /** Work that may still add words, such as a recording that has to end. */
  beforeLeaving?: () => Promise<void>;
}

// Keeps the open draft saved while its screen is up, and speaks only when that fails.
export default function DraftKeeper({
  beforeLeaving,
}: DraftKeeperProps): ReactElement {
  const { t } = useTranslation();
  const hasSaveFailed = useAppSelector((state) => state.draft.hasSaveFailed);
  const { question, leave } = useSafeLeaving(beforeLeaving);
  useAutosave();
  return (
    <>
      {hasSaveFailed && <Notice isError message={t("editor.saveFailed")} />}
      <Confirmation
        toggle={question}
        title={t("editor.leaveTitle")}
        paragraphs={[t("editor.leaveBody")]}
        confirmLabel={t("editor.leave")}
        onConfirm={leave}
      />
    </>
  );
}
