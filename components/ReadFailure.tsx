import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Notice from "./Notice";
import TextButton from "./TextButton";

export default function ReadFailure({
  onRetry,
}: {
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice isError message={t("common.readFailed")}>
      <TextButton icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </Notice>
  );
}
