import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import IconButton from "@/components/IconButton";

export default function RemoveButton({
  item,
  onPress,
}: {
  item: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      size={20}
      color="muted"
      label={t("editor.remove", { item })}
      onPress={onPress}
      style={styles.button}
    />
  );
}

// Lines the cross up with the edge, while its target stays thumb-sized.
const styles = StyleSheet.create({
  button: { marginRight: -12, marginLeft: -8 },
});
