import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import { Fill } from "./Layout";
import Touchable, { type TouchableProps } from "./Touchable";

export interface RowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
}

// A full-width line in a list. Its children take the place of the arrow.
export default function Row({
  label,
  detail,
  icon,
  color,
  children,
  ...props
}: RowProps): ReactElement {
  return (
    <Touchable {...props} style={styles.row} isLegibleWhenDisabled>
      {icon && <Icon name={icon} color={color ?? "muted"} />}
      <Fill>
        <AppText color={color}>{label}</AppText>
        {detail && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
      </Fill>
      {children ?? <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 6,
  },
});
