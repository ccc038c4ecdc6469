import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import TextField from "@/components/TextField";
import { GUTTER, TOUCH_SIZE } from "@/constants/theme";

interface SearchFieldProps {
  search: string;
  onChange: (search: string) => void;
}

export default function SearchField({
  search,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <TextField
        label={t("journal.search")}
        placeholder={t("journal.search")}
        value={search}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.field}
      />
      <View style={styles.icon}>
        <Icon name="search" color="muted" />
      </View>
      {search !== "" && (
        <IconButton
          icon="close"
          size={20}
          color="muted"
          label={t("journal.clearSearch")}
          onPress={() => onChange("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    justifyContent: "center",
    marginHorizontal: GUTTER,
    marginTop: 12,
    marginBottom: 4,
  },
  field: { paddingLeft: TOUCH_SIZE, paddingRight: TOUCH_SIZE },
  icon: { position: "absolute", left: 12, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
