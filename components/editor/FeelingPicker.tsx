import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { Wrap } from "@/components/Layout";
import TextButton from "@/components/TextButton";
import TextField from "@/components/TextField";
import Touchable from "@/components/Touchable";
import { useFeelingPicker } from "@/hooks/editor/useFeelingPicker";
import { themed } from "@/hooks/useTheme";

interface FeelingPickerProps {
  isAddedAfterwards: boolean;
  startsOpen: boolean;
}

export default function FeelingPicker({
  isAddedAfterwards,
  startsOpen,
}: FeelingPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(startsOpen);
  const { offered, typed, add, type, finishTyping } =
    useFeelingPicker(isAddedAfterwards);
  const title = t(isAddedAfterwards ? "afterwards.add" : "emotions.add");
  if (!isOpen)
    return (
      <TextButton icon="add" label={title} onPress={() => setIsOpen(true)} />
    );
  return (
    <>
      <Wrap role="group" aria-label={title}>
        {offered.map((name) => (
          <Touchable key={name} onPress={() => add(name)} style={styles.target}>
            <View style={styles.chip}>
              <AppText variant="small">{name}</AppText>
            </View>
          </Touchable>
        ))}
      </Wrap>
      <TextField
        label={isAddedAfterwards ? t("record.newFeeling") : t("emotions.own")}
        placeholder={t("emotions.own")}
        enterKeyHint="done"
        value={typed}
        onChangeText={type}
        onBlur={finishTyping}
      />
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    target: { justifyContent: "center", paddingVertical: 4 },
    chip: {
      paddingHorizontal: 14,
      paddingVertical: 7,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 18,
    },
  }),
);
