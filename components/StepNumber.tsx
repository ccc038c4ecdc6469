import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { themed } from "@/hooks/useTheme";
import AppText from "./AppText";

interface StepNumberProps {
  number: number;
  isFilled?: boolean;
}

export default function StepNumber({
  number,
  isFilled,
}: StepNumberProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, isFilled && styles.filled]}>
      <AppText
        variant="tab"
        color={isFilled ? "onAccent" : "muted"}
        allowFontScaling={false}
      >
        {number}
      </AppText>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    disc: {
      width: 26,
      height: 26,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 13,
    },
    filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  }),
);
