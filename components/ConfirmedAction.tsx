import type { ReactElement } from "react";
import { useToggle } from "@/hooks/useToggle";
import Confirmation from "./Confirmation";
import type { IconName } from "./Icon";
import TextButton from "./TextButton";

interface ConfirmedActionProps {
  icon: IconName;
  label: string;
  /** The question's title, where the label will not do. */
  title?: string;
  warning: string;
  confirmLabel?: string;
  onConfirm: () => unknown;
}

// A quiet button for something destructive, which asks first.
export default function ConfirmedAction({
  icon,
  label,
  title = label,
  warning,
  confirmLabel = label,
  onConfirm,
}: ConfirmedActionProps): ReactElement {
  const question = useToggle();
  return (
    <>
      <TextButton
        icon={icon}
        color="danger"
        label={label}
        onPress={question.turnOn}
      />
      <Confirmation
        toggle={question}
        title={title}
        paragraphs={[warning]}
        confirmLabel={confirmLabel}
        onConfirm={onConfirm}
      />
    </>
  );
}
