import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { useRestore, type Restorer } from "@/hooks/settings/useRestore";
import { MAX_BACKUP_MEGABYTES as megabytes } from "@/services/backup/container";
import CodeField from "./CodeField";

interface RestoreFormProps {
  restore: Restorer;
  onBack: () => void;
}

export default function RestoreForm({
  restore,
  onBack,
}: RestoreFormProps): ReactElement {
  const { t } = useTranslation();
  const {
    hasFile,
    code,
    percent,
    failure,
    restoredCount,
    setCode,
    choose,
    start,
  } = useRestore(restore);
  return (
    <Screen
      title={t("backup.title")}
      onBack={onBack}
      footer={
        hasFile && (
          <Button
            label={
              percent === null
                ? t("restore.start")
                : t("restore.progress", { percent })
            }
            onPress={start}
          />
        )
      }
    >
      <AppText variant="heading" level={2}>
        {t("restore.title")}
      </AppText>
      <AppText>{t("restore.intro")}</AppText>
      <Button
        kind={hasFile ? "outlined" : "filled"}
        icon="folder-open"
        label={t("restore.choose")}
        disabled={percent !== null}
        onPress={choose}
      />
      {hasFile && (
        <>
          <AppText>{t("restore.chosen")}</AppText>
          <CodeField value={code} onChange={setCode} />
        </>
      )}
      {failure && <Notice isError message={t(failure, { megabytes })} />}
      {restoredCount !== null && (
        <Notice message={t("restore.done", { count: restoredCount })} />
      )}
    </Screen>
  );
}
