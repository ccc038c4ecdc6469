import type { ReactElement } from "react";
import { View } from "react-native";
import RatingCaption from "@/components/RatingCaption";
import { SUGGESTED_RATING } from "@/constants/limits";
import { useRatingText } from "@/hooks/useRatingText";
import { playHaptic } from "@/services/device/haptics";
import Slider from "./Slider";

interface RatingProps {
  caption: string;
  /** The slider's full name, for a screen reader. */
  label: string;
  value: number | null;
  isSuggested?: boolean;
  /** Where the thumb waits while there is no value. */
  restsAt?: number;
  onChange: (value: number) => void;
}

export default function Rating({
  caption,
  label,
  value,
  isSuggested,
  restsAt = SUGGESTED_RATING,
  onChange,
}: RatingProps): ReactElement {
  const { text, isRated } = useRatingText(value, isSuggested);
  const position = value ?? restsAt;

  function change(next: number): void {
    if (!isRated || Math.floor(next / 10) !== Math.floor(position / 10))
      playHaptic("tick");
    onChange(next);
  }

  return (
    <View>
      <View aria-hidden>
        <RatingCaption caption={caption} text={text} isRated={isRated} />
      </View>
      <Slider
        label={label}
        value={position}
        valueText={text}
        isRated={isRated}
        onChange={change}
      />
    </View>
  );
}
