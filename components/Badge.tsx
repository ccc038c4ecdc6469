import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { themed } from "@/hooks/useTheme";
import AppText from "./AppText";

interface BadgeProps {
  label: string;
  tone?: "accent" | "warm";
}

export default function Badge({
  label,
  tone = "accent",
}: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    badge: {
      flexShrink: 1,
      maxWidth: "100%",
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: 14,
    },
    accent: { backgroundColor: colors.accentSoft },
    warm: { backgroundColor: colors.warmSoft },
  }),
);
