import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAttempt } from "@/hooks/useAttempt";
import type { Toggle } from "@/hooks/useToggle";
import AppText from "./AppText";
import Button from "./Button";
import Dialog from "./Dialog";
import Notice from "./Notice";

interface ConfirmationProps {
  toggle: Toggle;
  title: string;
  paragraphs: string[];
  confirmLabel: string;
  kind?: "danger" | "filled";
  onConfirm: () => unknown;
}

// Asks before something that is hard to take back, and says so if it then fails.
export default function Confirmation({
  toggle,
  title,
  paragraphs,
  confirmLabel,
  kind = "danger",
  onConfirm,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { hasFailed, attempt } = useAttempt();

  async function confirm(): Promise<void> {
    await onConfirm();
    toggle.turnOff();
  }

  return (
    <Dialog isOpen={toggle.isOn} title={title} onClose={toggle.turnOff}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {hasFailed && <Notice isError message={t("common.changeFailed")} />}
      <Button
        kind={kind}
        label={confirmLabel}
        onPress={() => attempt(confirm)}
      />
    </Dialog>
  );
}
