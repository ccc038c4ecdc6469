import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { GUTTER } from "@/constants/theme";
import { useEntry } from "@/hooks/editor/useEditorTools";
import { useRoom } from "@/hooks/useRoom";
import { themed } from "@/hooks/useTheme";
import { useToggle } from "@/hooks/useToggle";
import { thoughtsInFocus } from "@/services/record/guidance";
import { hotThought } from "@/services/record/record";

// Pinned above the last four sections, because people lose hold of the thought when upset.
export default function HotThoughtBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const expanded = useToggle();
  const foldedLines = useRoom().isCramped ? 1 : 2;
  const isChosen = useEntry((entry) => hotThought(entry) !== null);
  const text = useEntry((entry) =>
    thoughtsInFocus(entry)
      .map((thought) => thought.text)
      .join(" · "),
  );
  if (text === "") return null;
  return (
    <Touchable
      aria-label={`${t(isChosen ? "record.hotThought" : "sections.thoughts")}: ${text}`}
      aria-expanded={expanded.isOn}
      onPress={expanded.flip}
      style={styles.bar}
    >
      <Icon
        name={isChosen ? "local-fire-department" : "chat-bubble-outline"}
        color="warm"
        size={20}
      />
      <AppText
        variant="label"
        color="warm"
        numberOfLines={foldedLines * (expanded.isOn ? 4 : 1)}
        maxFontSizeMultiplier={1.5}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingVertical: 6,
      backgroundColor: colors.warmSoft,
    },
  }),
);
