import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import StepNumber from "@/components/StepNumber";
import Touchable from "@/components/Touchable";
import { useEditorTools, useEntry } from "@/hooks/editor/useEditorTools";
import { useAppSelector } from "@/hooks/useStore";
import { themed } from "@/hooks/useTheme";
import { isSectionFilled } from "@/services/record/record";
import { SECTIONS, type Section } from "@/types/record";

function Step({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { jumpTo } = useEditorTools();
  const isFilled = useEntry((entry) => isSectionFilled(entry, section));
  const isCurrent = useAppSelector((state) => state.draft.section === section);
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={t(isFilled ? "editor.stepFilled" : "editor.stepEmpty", {
        section: t(`sections.${section}`),
      })}
      onPress={() => jumpTo(section)}
      style={[styles.step, isCurrent && styles.current]}
    >
      <StepNumber number={SECTIONS.indexOf(section) + 1} isFilled={isFilled} />
    </Touchable>
  );
}

export default function ProgressStrip(): ReactElement {
  return (
    <View role="tablist" style={useStyles().strip}>
      {SECTIONS.map((section) => (
        <Step key={section} section={section} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: {
      flexDirection: "row",
      paddingHorizontal: 6,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
    step: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderBottomWidth: 2,
      borderBottomColor: "transparent",
    },
    current: { borderBottomColor: colors.accent },
  }),
);
