import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import { Fill } from "@/components/Layout";
import TextButton from "@/components/TextButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { draftActions } from "@/store/draft";

// Has no timer: someone upset may take a while to notice what went.
export default function UndoBar(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const item = useAppSelector((state) => state.draft.removals.at(-1)?.item);
  const message = item
    ? t("editor.removed", { item: "name" in item ? item.name : item.text })
    : null;
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Animated.View entering={FadeIn} role="status" style={styles.bar}>
      <Fill>
        <AppText variant="small" numberOfLines={1}>
          {message}
        </AppText>
      </Fill>
      <TextButton
        label={t("editor.undo")}
        onPress={() => dispatch(draftActions.removalUndone())}
      />
      <IconButton
        icon="close"
        size={20}
        color="muted"
        label={t("common.close")}
        onPress={() => dispatch(draftActions.removalsForgotten())}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginVertical: -8,
    marginRight: -12,
  },
});
