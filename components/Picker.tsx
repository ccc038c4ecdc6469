import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAttempt } from "@/hooks/useAttempt";
import type { Toggle } from "@/hooks/useToggle";
import Choices, { type ChoicesProps } from "./Choices";
import Dialog from "./Dialog";
import Notice from "./Notice";

// A sheet of choices that closes once one is made.
export default function Picker<Value>({
  toggle,
  onChoose,
  ...choices
}: ChoicesProps<Value> & { toggle: Toggle }): ReactElement {
  const { t } = useTranslation();
  const { hasFailed, attempt } = useAttempt();

  async function choose(value: Value): Promise<void> {
    await onChoose(value);
    toggle.turnOff();
  }

  return (
    <Dialog isOpen={toggle.isOn} title={choices.label} onClose={toggle.turnOff}>
      {hasFailed && <Notice isError message={t("common.changeFailed")} />}
      <Choices
        {...choices}
        onChoose={(value) => attempt(() => choose(value))}
      />
    </Dialog>
  );
}
