import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CONTROL_RADIUS, GUTTER } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

const INKS = {
  filled: "onAccent",
  outlined: "accent",
  danger: "onAccent",
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
}

export default function Button({
  label,
  kind = "filled",
  icon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} color={INKS[kind]} size={20} />}
      <AppText
        variant="strong"
        color={INKS[kind]}
        isCentered
        maxFontSizeMultiplier={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
      minHeight: 48,
      paddingHorizontal: GUTTER,
      paddingVertical: 8,
      borderRadius: CONTROL_RADIUS,
    },
    filled: { backgroundColor: colors.accent },
    outlined: { borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.danger },
  }),
);
