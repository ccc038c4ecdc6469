import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import CrisisLink from "@/components/CrisisLink";
import { Card } from "@/components/Layout";
import Notice from "@/components/Notice";
import TextButton from "@/components/TextButton";
import { useChallenge } from "@/hooks/editor/useChallenge";
import Checkbox from "./Checkbox";
import EvidenceList from "./EvidenceList";
import SectionTitle from "./SectionTitle";

export default function EvidenceAgainstSection(): ReactElement {
  const { t } = useTranslation();
  const { question, isAboutHarm, isTrue, askAnother, toggleTrue } =
    useChallenge();
  return (
    <>
      <SectionTitle
        section="evidenceAgainst"
        question={question ? t("evidence.againstQuestion") : undefined}
      />
      {isAboutHarm && (
        <Notice message={t("editor.safety")}>
          <CrisisLink />
        </Notice>
      )}
      {question && (
        <Card style={styles.question}>
          <AppText aria-live="polite">{t(`questions.${question}`)}</AppText>
          <TextButton
            icon="refresh"
            label={t("evidence.anotherQuestion")}
            onPress={askAnother}
          />
        </Card>
      )}
      <EvidenceList list="evidenceAgainst" />
      {(isTrue || !isAboutHarm) && (
        <Checkbox
          label={t("record.thoughtIsTrue")}
          isChecked={isTrue}
          onToggle={toggleTrue}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: 0, paddingBottom: 0 } });
