import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import ConfirmedAction from "@/components/ConfirmedAction";
import EntryActions from "@/components/journal/EntryActions";
import { GUTTER } from "@/constants/theme";
import { useEntry } from "@/hooks/editor/useEditorTools";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { themed } from "@/hooks/useTheme";
import {
  canComplete,
  emptySections,
  hasContent,
} from "@/services/record/record";
import { draftActions, selectEntry } from "@/store/draft";

// The foot of the page: what is still empty, and the actions on the entry as a whole.
export default function EditorEnd(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const isDraft = useEntry((entry) => entry.status === "draft");
  const isStarted = useEntry(hasContent);
  const hasOriginalWords = useEntry((entry) => entry.rawText !== "");
  const isChanged = useAppSelector(({ draft }) => draft.entry !== draft.opened);
  const sections = useEntry((entry) =>
    canComplete(entry)
      ? emptySections(entry)
          .map((section) => t(`sections.${section}`))
          .join(", ")
      : "",
  );
  return (
    <View style={styles.end}>
      {sections !== "" && (
        <AppText variant="small" color="muted">
          {t("editor.stillEmpty", { sections })}
        </AppText>
      )}
      {isDraft && isStarted && (
        <EntryActions getEntry={() => selectEntry(store.getState())} />
      )}
      {!isDraft && isChanged && (
        <ConfirmedAction
          icon="undo"
          label={t("editor.discard")}
          warning={t("editor.discardBody")}
          onConfirm={() => store.dispatch(draftActions.changesDiscarded())}
        />
      )}
      {hasOriginalWords && (
        <ConfirmedAction
          icon="format-clear"
          label={t("editor.erase")}
          warning={t("editor.eraseBody")}
          onConfirm={() =>
            store.dispatch(draftActions.entryChanged({ rawText: "" }))
          }
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    end: {
      gap: 4,
      padding: GUTTER,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
  }),
);
