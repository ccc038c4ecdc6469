import type { ReactElement, ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_SIZE } from "@/constants/theme";
import { useSinglePress } from "@/hooks/useSinglePress";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "children"
> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** For a control whose own text says why it is disabled. */
  isLegibleWhenDisabled?: boolean;
  children?: ReactNode;
}

// Everything that can be tapped: thumb-sized, shows the press, ignores double taps.
export default function Touchable({
  onPress,
  style,
  isLegibleWhenDisabled,
  ...props
}: TouchableProps): ReactElement {
  const { isBusy, press } = useSinglePress(onPress);
  // In a browser only buttons answer to Space, though checkboxes, radios and switches should.
  const spaceKey = Platform.OS === "web" &&
    props.role && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || props.disabled) return;
        event.preventDefault();
        press();
      },
    };
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...spaceKey}
      {...props}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || isBusy || (props.disabled && !isLegibleWhenDisabled)) &&
          styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, maxWidth: "100%" },
  dimmed: { opacity: 0.6 },
});
