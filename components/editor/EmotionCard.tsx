import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Badge from "@/components/Badge";
import { Card, Line } from "@/components/Layout";
import RatingBar from "@/components/RatingBar";
import TextButton from "@/components/TextButton";
import { useEmotion } from "@/hooks/editor/useEmotions";
import { TOUCH_SIZE } from "@/constants/theme";
import Hint from "./Hint";
import Rating from "./Rating";
import RemoveButton from "./RemoveButton";

interface EmotionCardProps {
  id: string;
  moment: "before" | "after";
}

// One feeling's chip and slider, under Emotions or under Feelings afterwards.
export default function EmotionCard({
  id,
  moment,
}: EmotionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { emotion, isSentence, rate, moveToThoughts, remove } = useEmotion(id);
  if (!emotion) return null;
  const { name, intensityBefore, intensityAfter, isRated, isAddedAfterwards } =
    emotion;
  const isBefore = moment === "before";
  const isSecondRating = !isBefore && !isAddedAfterwards;
  return (
    <Card style={styles.card}>
      <Line style={styles.title}>
        <Badge label={name} />
        {!isSecondRating && <RemoveButton item={name} onPress={remove} />}
      </Line>
      {isBefore && isSentence && (
        <Hint text={t("emotions.soundsLikeThought")}>
          <TextButton label={t("emotions.move")} onPress={moveToThoughts} />
        </Hint>
      )}
      {isSecondRating && (
        <RatingBar
          isMuted
          caption={t("record.before")}
          value={intensityBefore}
          isSuggested={!isRated}
        />
      )}
      <Rating
        caption={t(
          isAddedAfterwards ? "record.newFeeling" : `record.${moment}`,
        )}
        label={t(`emotions.${moment}`, { name })}
        value={isBefore ? intensityBefore : intensityAfter}
        isSuggested={isBefore && !isRated}
        restsAt={intensityBefore}
        onChange={(value) => rate(moment, value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 4 },
  title: { justifyContent: "space-between", minHeight: TOUCH_SIZE },
});
