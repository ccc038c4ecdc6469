import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TYPE, type ColorName } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /** Marks the text as a heading of this level. */
  level?: 1 | 2 | 3;
  isCentered?: boolean;
}

export default function AppText({
  variant = "body",
  color = "text",
  level,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const inks = useInks();
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
      style={[
        styles.text,
        styles[variant],
        inks[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  centered: { textAlign: "center" },
});

const useInks = themed((colors) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ),
  ),
);
