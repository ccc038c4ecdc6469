import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { Fill } from "@/components/Layout";

// One quiet line that can be ignored.
export default function Hint({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Animated.View entering={FadeIn} style={styles.hint}>
      <Icon name="lightbulb-outline" color="muted" size={20} />
      <Fill>
        <AppText variant="small" color="muted" aria-live="polite">
          {text}
        </AppText>
        {children}
      </Fill>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ hint: { flexDirection: "row", gap: 6 } });
