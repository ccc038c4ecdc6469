import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEmotionIds } from "@/hooks/editor/useEmotions";
import EmotionCard from "./EmotionCard";
import FeelingPicker from "./FeelingPicker";
import SectionTitle from "./SectionTitle";

export default function EmotionsSection(): ReactElement {
  const { t } = useTranslation();
  const ids = useEmotionIds(false);
  return (
    <>
      <SectionTitle section="emotions" question={t("emotions.question")} />
      {ids.map((id) => (
        <EmotionCard key={id} id={id} moment="before" />
      ))}
      <FeelingPicker isAddedAfterwards={false} startsOpen={ids.length === 0} />
    </>
  );
}
