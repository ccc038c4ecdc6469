import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";

// Children one below the other.
export function Stack({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().stack, style]} />;
}

// Children side by side, wrapping when text is large or long.
export function Wrap({
  style,
  isSpread,
  ...props
}: ViewProps & { isSpread?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.wrap, isSpread && styles.spread, style]} />
  );
}

// Children on one line, with the text giving way.
export function Line({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().line, style]} />;
}

// Takes the room that its line or column has left.
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().fill, style]} />;
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.stack, styles.card, style]} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    stack: { gap: 8 },
    wrap: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: 8,
    },
    spread: { justifyContent: "space-between" },
    line: { flexDirection: "row", alignItems: "center", gap: 8 },
    fill: { flex: 1, minWidth: 0 },
    card: {
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.card,
    },
  }),
);
