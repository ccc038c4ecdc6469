import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Notice from "@/components/Notice";
import { MAX_TEXT_LENGTH as limit } from "@/constants/limits";

const NEAR_LIMIT = limit * 0.9;

export default function LengthNotice({
  length,
}: {
  length: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (length < NEAR_LIMIT) return null;
  if (length > limit)
    return (
      <Notice
        isError
        message={t("capture.tooLong", { count: length - limit, limit })}
      />
    );
  return (
    <AppText variant="small" color="muted">
      {t("capture.length", { length, limit })}
    </AppText>
  );
}
