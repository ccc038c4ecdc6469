import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import ConfirmedAction from "@/components/ConfirmedAction";
import Notice from "@/components/Notice";
import ReadFailure from "@/components/ReadFailure";
import Screen from "@/components/Screen";
import CodeCard from "@/components/settings/CodeCard";
import NewRecoveryCode from "@/components/settings/NewRecoveryCode";
import TextButton from "@/components/TextButton";
import { useBackup } from "@/hooks/settings/useBackup";
import { useLastBackup } from "@/hooks/settings/useLastBackup";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useToggle } from "@/hooks/useToggle";
import { MAX_BACKUP_MEGABYTES as megabytes } from "@/services/backup/container";

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useRootNavigation();
  const lastBackup = useLastBackup();
  const shownCode = useToggle();
  const { code, isReplacing, percent, outcome, replaceCode, keepCode, create } =
    useBackup();
  const current = isReplacing ? null : code.value;

  return (
    <Screen title={t("backup.title")} onBack={goBack}>
      {code.hasFailed && <ReadFailure onRetry={() => code.refresh()} />}
      {current === null && <NewRecoveryCode onConfirmed={keepCode} />}
      {current && (
        <>
          <AppText>{t("backup.warning")}</AppText>
          <AppText variant="strong">{lastBackup}</AppText>
          <Button
            icon="save-alt"
            label={
              percent === null
                ? t("backup.create")
                : t("backup.progress", { percent })
            }
            onPress={() => create(current)}
          />
          {outcome && (
            <Notice
              isError={outcome !== "created"}
              message={t(`backup.${outcome}`, { megabytes })}
            />
          )}
          <TextButton
            icon="visibility"
            label={t("backup.showCode")}
            aria-expanded={shownCode.isOn}
            onPress={shownCode.flip}
          />
          {shownCode.isOn && <CodeCard code={current} />}
          <ConfirmedAction
            icon="autorenew"
            label={t("backup.replaceCode")}
            warning={t("backup.replaceBody")}
            onConfirm={replaceCode}
          />
        </>
      )}
    </Screen>
  );
}
