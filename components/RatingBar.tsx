import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useRatingText } from "@/hooks/useRatingText";
import { themed } from "@/hooks/useTheme";
import RatingCaption from "./RatingCaption";

interface RatingBarProps {
  caption: string;
  value: number | null;
  isSuggested?: boolean;
  isMuted?: boolean;
}

export default function RatingBar({
  caption,
  value,
  isSuggested,
  isMuted,
}: RatingBarProps): ReactElement {
  const rating = useRatingText(value, isSuggested);
  const styles = useStyles();
  const length = { width: `${value ?? 0}%` } as const;
  return (
    <View accessible style={styles.rating}>
      <RatingCaption caption={caption} {...rating} />
      <View style={styles.track}>
        <View style={[styles.bar, isMuted && styles.muted, length]} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    rating: { gap: 6, paddingBottom: 4 },
    track: { height: 6, borderRadius: 3, backgroundColor: colors.track },
    bar: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
    muted: { backgroundColor: colors.border },
  }),
);
