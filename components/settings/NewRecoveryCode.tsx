import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import TextButton from "@/components/TextButton";
import { useNewRecoveryCode } from "@/hooks/settings/useNewRecoveryCode";
import CodeCard from "./CodeCard";
import CodeField from "./CodeField";

export default function NewRecoveryCode({
  onConfirmed,
}: {
  onConfirmed: (code: string) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const { code, check, typed, isMismatch, hasFailed, type, confirm } =
    useNewRecoveryCode(onConfirmed);
  if (!check.isOn) {
    return (
      <>
        <CodeCard code={code} />
        <Button label={t("backup.codeKept")} onPress={check.turnOn} />
      </>
    );
  }
  return (
    <>
      <AppText>{t("backup.confirmIntro")}</AppText>
      <CodeField value={typed} onChange={type} />
      {isMismatch && <Notice isError message={t("backup.mismatch")} />}
      {hasFailed && <Notice isError message={t("common.changeFailed")} />}
      <Button label={t("common.continue")} onPress={confirm} />
      <TextButton
        icon="visibility"
        label={t("backup.showCode")}
        onPress={check.turnOff}
      />
    </>
  );
}
