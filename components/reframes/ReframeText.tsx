import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import type { Reframe } from "@/types/record";

// A reframe, with how far it was believed and how much it helped.
export default function ReframeText({
  reframe,
}: {
  reframe: Reframe;
}): ReactElement {
  const { t } = useTranslation();
  const { text, belief, feelingDrop } = reframe;
  const drop = Math.round(feelingDrop ?? 0);
  const figures = [
    belief !== null && t("record.beliefOf", { value: belief }),
    feelingDrop !== null &&
      (drop > 0 ? t("reframes.drop", { value: drop }) : t("reframes.noDrop")),
  ].filter(Boolean);
  return (
    <>
      <AppText>{text}</AppText>
      {figures.length > 0 && (
        <AppText variant="small" color="muted">
          {figures.join(" · ")}
        </AppText>
      )}
    </>
  );
}
