import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { Line } from "@/components/Layout";
import StepNumber from "@/components/StepNumber";
import { useEntry } from "@/hooks/editor/useEditorTools";
import { isSectionFilled } from "@/services/record/record";
import { SECTIONS, type Section } from "@/types/record";

interface SectionTitleProps {
  section: Section;
  question?: string;
}

export default function SectionTitle({
  section,
  question,
}: SectionTitleProps): ReactElement {
  const { t } = useTranslation();
  const isFilled = useEntry((entry) => isSectionFilled(entry, section));
  return (
    <View style={styles.title}>
      <Line>
        <StepNumber
          number={SECTIONS.indexOf(section) + 1}
          isFilled={isFilled}
        />
        <AppText variant="heading" level={2}>
          {t(`sections.${section}`)}
        </AppText>
      </Line>
      {question && <AppText color="muted">{question}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ title: { gap: 6 } });
