import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Evidence } from "@/types/record";
import AppText from "./AppText";

interface BulletsProps {
  items: Evidence[];
  variant?: "body" | "small";
}

export default function Bullets({
  items,
  variant,
}: BulletsProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ id, text }) => (
        <View key={id} role="listitem" style={styles.item}>
          <AppText
            aria-hidden
            variant={variant}
            color="muted"
            style={styles.bullet}
          >
            •
          </AppText>
          <AppText selectable variant={variant}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  item: { flexDirection: "row", gap: 8 },
  bullet: { flexShrink: 0 },
});
