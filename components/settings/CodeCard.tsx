import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import { Card } from "@/components/Layout";

export default function CodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText>{t("backup.codeIntro")}</AppText>
      <Card>
        <AppText variant="label" color="muted">
          {t("backup.code")}
        </AppText>
        <AppText selectable variant="heading">
          {code}
        </AppText>
      </Card>
    </>
  );
}
