import type { ReactElement, Ref } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native";
import { CONTROL_RADIUS, TOUCH_SIZE, TYPE } from "@/constants/theme";
import { useRoom } from "@/hooks/useRoom";
import { themed, useColors } from "@/hooks/useTheme";

const BARS_HEIGHT = 200;
const LINE_HEIGHT = 23;

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** How many lines it shows while empty. */
  lines?: number;
}

export default function TextField({
  label,
  lines = 1,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  // A field taller than the room above the keyboard hides its caret and makes the page jump.
  const maxHeight = Math.max(
    TOUCH_SIZE + 2,
    Math.min(320, useRoom().height - BARS_HEIGHT),
  );
  const size = {
    maxHeight,
    minHeight: Math.min(maxHeight, TOUCH_SIZE + (lines - 1) * LINE_HEIGHT),
  };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      // Autofill services, and some browsers' spell checks, keep or upload what is typed.
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={Platform.OS !== "web"}
      {...props}
      style={[styles.field, props.multiline && [styles.multiline, size], style]}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: {
      ...TYPE.body,
      minHeight: TOUCH_SIZE,
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: CONTROL_RADIUS,
      color: colors.text,
      outlineColor: colors.accent,
      backgroundColor: colors.field,
    },
    multiline: { textAlignVertical: "top" },
  }),
);
