import type { ReactElement } from "react";
import TextButton from "@/components/TextButton";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  color?: "accent" | "warm";
  onToggle: () => void;
}

export default function Checkbox({
  label,
  isChecked,
  color = "accent",
  onToggle,
}: CheckboxProps): ReactElement {
  return (
    <TextButton
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? "check-box" : "check-box-outline-blank"}
      color={isChecked ? color : "muted"}
      label={label}
      onPress={onToggle}
    />
  );
}
