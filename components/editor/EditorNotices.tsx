import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import CrisisBanner from "@/components/CrisisBanner";
import Notice from "@/components/Notice";
import { useEditorTools, useEntry } from "@/hooks/editor/useEditorTools";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { entryTexts } from "@/services/record/record";
import { draftActions } from "@/store/draft";

export function EditorCrisisBanner(): ReactElement | null {
  const { isCrisis } = useEditorTools();
  return useEntry((entry) =>
    entryTexts(entry).some((text) => isCrisis(text)),
  ) ? (
    <CrisisBanner />
  ) : null;
}

// Says that the columns were prefilled, or why Cloud AI, though turned on, did not do it.
export function StructuringNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.draft.notice);
  const resetsAt = useAppSelector((state) => state.rights.aiPeriodResetsAt);
  const isOrganized = useEntry(
    ({ status, structuredBy }) =>
      status === "draft" && structuredBy !== "manual",
  );
  if (notice === null)
    return isOrganized ? (
      <AppText variant="small" color="muted">
        {t("editor.organized")}
      </AppText>
    ) : null;
  return (
    <Notice
      message={t(`structuring.${notice}`, { date: resetsAt })}
      onClose={() => dispatch(draftActions.noticeChanged(null))}
    />
  );
}
