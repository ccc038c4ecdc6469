import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Fill, Line, Wrap } from "@/components/Layout";
import TextButton from "@/components/TextButton";
import TextField from "@/components/TextField";
import type { GrowingList } from "@/hooks/editor/useGrowingList";
import { useThought } from "@/hooks/editor/useThought";
import Checkbox from "./Checkbox";
import Hint from "./Hint";
import Rating from "./Rating";
import RemoveButton from "./RemoveButton";

interface ThoughtCardProps {
  id: string;
  number: number;
  thoughts: GrowingList;
}

export default function ThoughtCard({
  id,
  number,
  thoughts,
}: ThoughtCardProps): ReactElement {
  const { t } = useTranslation();
  const { thought, isQuestion, rate, toggleHot, moveToSituation } =
    useThought(id);
  const label = t("thoughts.label", { number });
  return (
    <Card role="group" style={thought ? styles.card : styles.blank}>
      <Line style={styles.line}>
        <Fill>
          <TextField
            label={label}
            placeholder={t("thoughts.add")}
            multiline
            value={thought?.text ?? ""}
            onChangeText={(text) => thoughts.write(id, text)}
          />
        </Fill>
        {thought && (
          <RemoveButton item={label} onPress={() => thoughts.remove(id)} />
        )}
      </Line>
      {isQuestion && <Hint text={t("thoughts.fearedAnswer")} />}
      {thought && (
        <View>
          <Rating
            caption={t("record.belief")}
            label={t("thoughts.belief", { number })}
            value={thought.beliefBefore}
            isSuggested={!thought.isRated}
            onChange={rate}
          />
          <Wrap isSpread>
            <Checkbox
              label={t("record.hotThought")}
              color="warm"
              isChecked={thought.isHot}
              onToggle={toggleHot}
            />
            <TextButton
              icon="north"
              label={t("thoughts.move")}
              onPress={moveToSituation}
            />
          </Wrap>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: 4 },
  blank: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    backgroundColor: "transparent",
  },
  line: { alignItems: "flex-start" },
});
