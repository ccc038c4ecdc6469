import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import { useBalancedThought } from "@/hooks/editor/useBalancedThought";
import EntryField from "./EntryField";
import EvidenceRecap from "./EvidenceRecap";
import Hint from "./Hint";
import PastReframes from "./PastReframes";
import Rating from "./Rating";
import SectionTitle from "./SectionTitle";

export default function BalancedThoughtSection(): ReactElement {
  const { t } = useTranslation();
  const { question, belief, isHardToBelieve, hasNextStep, rate } =
    useBalancedThought();
  return (
    <>
      <SectionTitle
        section="balancedThought"
        question={t(`balanced.${question}`)}
      />
      <EvidenceRecap list="evidenceFor" />
      <EvidenceRecap list="evidenceAgainst" />
      <EntryField
        name="balancedThought"
        label={t("sections.balancedThought")}
      />
      <Rating
        caption={t("record.belief")}
        label={t("balanced.belief")}
        value={belief}
        onChange={rate}
      />
      {isHardToBelieve && <Hint text={t("balanced.lowBelief")} />}
      {hasNextStep && (
        <>
          <AppText color="muted">{t("balanced.nextStepQuestion")}</AppText>
          <EntryField name="nextStep" label={t("record.nextStep")} />
        </>
      )}
      <PastReframes />
    </>
  );
}
