import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

const SCREEN_READER_STEP = 5;

export interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  isRated: boolean;
  onChange: (value: number) => void;
}

export default function Slider({
  label,
  value,
  valueText,
  isRated,
  onChange,
}: SliderProps): ReactElement {
  const colors = useColors();

  function change(next: number): void {
    onChange(Math.min(100, Math.max(0, Math.round(next))));
  }

  function step({ nativeEvent }: AccessibilityActionEvent): void {
    change(
      value +
        (nativeEvent.actionName === "increment"
          ? SCREEN_READER_STEP
          : -SCREEN_READER_STEP),
    );
  }

  // The library's own spoken value is English-only, so a wrapper speaks for it.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={step}
    >
      <NativeSlider
        aria-hidden
        tapToSeek
        minimumValue={0}
        maximumValue={100}
        step={1}
        value={value}
        onValueChange={change}
        // A touch that moves nothing still accepts the suggestion.
        onSlidingComplete={change}
        minimumTrackTintColor={isRated ? colors.accent : colors.track}
        maximumTrackTintColor={colors.track}
        thumbTintColor={isRated ? colors.accent : colors.border}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
