import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEntry } from "@/hooks/editor/useEditorTools";
import { useGrowingList } from "@/hooks/editor/useGrowingList";
import { thoughtsInFocus } from "@/services/record/guidance";
import Hint from "./Hint";
import SectionTitle from "./SectionTitle";
import ThoughtCard from "./ThoughtCard";

export default function ThoughtsSection(): ReactElement {
  const { t } = useTranslation();
  const thoughts = useGrowingList("thoughts");
  const needsHot = useEntry((entry) => thoughtsInFocus(entry).length > 1);
  return (
    <>
      <SectionTitle section="thoughts" question={t("thoughts.question")} />
      {thoughts.ids.map((id, index) => (
        <ThoughtCard key={id} id={id} number={index + 1} thoughts={thoughts} />
      ))}
      {needsHot && <Hint text={t("thoughts.pickHot")} />}
    </>
  );
}
