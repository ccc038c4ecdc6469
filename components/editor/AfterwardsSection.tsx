import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import TextButton from "@/components/TextButton";
import {
  useEditorTools,
  useEntry,
  useIsAboutHarm,
} from "@/hooks/editor/useEditorTools";
import { useEmotionIds } from "@/hooks/editor/useEmotions";
import { ending } from "@/services/record/guidance";
import EmotionCard from "./EmotionCard";
import FeelingPicker from "./FeelingPicker";
import Hint from "./Hint";
import SectionTitle from "./SectionTitle";

export default function AfterwardsSection(): ReactElement {
  const { t } = useTranslation();
  const { jumpTo } = useEditorTools();
  const firstIds = useEmotionIds(false);
  const laterIds = useEmotionIds(true);
  const outcome = useEntry((entry) => ending(entry.emotions));
  const isAboutHarm = useIsAboutHarm();
  return (
    <>
      <SectionTitle
        section="feelingsAfterwards"
        question={t(
          firstIds.length > 0 ? "afterwards.question" : "afterwards.noEmotions",
        )}
      />
      {[...firstIds, ...laterIds].map((id) => (
        <EmotionCard key={id} id={id} moment="after" />
      ))}
      {outcome === "eased" && <Hint text={t("afterwards.eased")} />}
      {outcome === "noBetter" && (
        <Hint text={t("afterwards.noBetter")}>
          {!isAboutHarm && (
            <>
              <TextButton
                label={t("afterwards.checkThought")}
                onPress={() => jumpTo("thoughts")}
              />
              <TextButton
                label={t("afterwards.checkBalanced")}
                onPress={() => jumpTo("balancedThought")}
              />
            </>
          )}
        </Hint>
      )}
      <FeelingPicker isAddedAfterwards startsOpen={false} />
    </>
  );
}
