import type { ReactElement } from "react";
import Icon from "@/components/Icon";
import Row, { type RowProps } from "@/components/Row";

// The whole row is the switch.
export default function SwitchRow({
  isOn,
  ...row
}: RowProps & { isOn: boolean }): ReactElement {
  const offColor = row.disabled ? "track" : "border";
  return (
    <Row {...row} role="switch" aria-checked={isOn}>
      <Icon
        name={isOn ? "toggle-on" : "toggle-off"}
        color={isOn ? "accent" : offColor}
        size={44}
      />
    </Row>
  );
}
