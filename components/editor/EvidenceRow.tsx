import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import IconButton from "@/components/IconButton";
import { Fill, Line, Wrap } from "@/components/Layout";
import TextButton from "@/components/TextButton";
import TextField from "@/components/TextField";
import { useEditorTools, useEntry } from "@/hooks/editor/useEditorTools";
import type { EvidenceEditing } from "@/hooks/editor/useEvidence";
import { useToggle } from "@/hooks/useToggle";
import type { EvidenceSection } from "@/types/record";
import Hint from "./Hint";
import RemoveButton from "./RemoveButton";

const DRAG_START = 6;

interface EvidenceRowProps {
  list: EvidenceSection;
  id: string;
  index: number;
  evidence: EvidenceEditing;
  isGuessHinted: boolean;
}

// Its handle drags the row. Tapped, it offers the same moves as buttons.
export default function EvidenceRow({
  list,
  id,
  index,
  evidence,
  isGuessHinted,
}: EvidenceRowProps): ReactElement {
  const { t } = useTranslation();
  const { cuesOf } = useEditorTools();
  const { ids, write, remove, measure, move, drop } = evidence;
  const text = useEntry(
    (entry) => entry[list].find((item) => item.id === id)?.text ?? "",
  );
  const moves = useToggle();
  const offset = useSharedValue(0);
  const lifted = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
    zIndex: offset.get() === 0 ? 0 : 1,
  }));
  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_START, DRAG_START])
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY }) => scheduleOnRN(drop, id, translationY))
    .onFinalize(() => offset.set(0));

  const count = ids.length - 1;
  const isBlank = index === count;
  const isMovable = !isBlank && count > 1;
  const label = t("evidence.label", {
    section: t(`sections.${list}`),
    number: index + 1,
  });
  return (
    <Animated.View
      style={[styles.row, lifted]}
      onLayout={(event) => measure(id, event.nativeEvent.layout.height)}
    >
      <Line style={styles.line}>
        {isMovable && (
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.handle}>
              <IconButton
                icon="drag-indicator"
                color="muted"
                label={t("evidence.reorder", { item: label })}
                aria-expanded={moves.isOn}
                onPress={moves.flip}
              />
            </View>
          </GestureDetector>
        )}
        <Fill>
          <TextField
            label={label}
            placeholder={t("evidence.add")}
            multiline
            value={text}
            onChangeText={(next) => write(id, next)}
          />
        </Fill>
        {!isBlank && <RemoveButton item={label} onPress={() => remove(id)} />}
      </Line>
      {isMovable && moves.isOn && (
        <Wrap isSpread>
          <TextButton
            icon="north"
            label={t("evidence.moveUp")}
            disabled={index === 0}
            onPress={() => move(id, index - 1)}
          />
          <TextButton
            icon="south"
            label={t("evidence.moveDown")}
            disabled={index === count - 1}
            onPress={() => move(id, index + 1)}
          />
        </Wrap>
      )}
      {isGuessHinted && cuesOf(text).isGuess && (
        <Hint text={t("evidence.guess")} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingBottom: 8 },
  line: { alignItems: "flex-start" },
  handle: { marginLeft: -14, marginRight: -8 },
});
