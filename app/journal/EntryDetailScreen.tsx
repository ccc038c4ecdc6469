import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import EntryActions from "@/components/journal/EntryActions";
import OriginalWords from "@/components/journal/OriginalWords";
import RecordSection from "@/components/journal/RecordSection";
import Message from "@/components/Message";
import ReadFailure from "@/components/ReadFailure";
import Screen from "@/components/Screen";
import TextButton from "@/components/TextButton";
import { useEntryDetail } from "@/hooks/journal/useEntryDetail";
import { formatEntryDate } from "@/services/record/dates";
import { SECTIONS } from "@/types/record";

export default function EntryDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { entry, hasFailed, retry, edit, goBack } = useEntryDetail();
  const footer = entry && (
    <EntryActions getEntry={() => entry}>
      <TextButton icon="edit" label={t("detail.edit")} onPress={edit} />
    </EntryActions>
  );
  return (
    <Screen
      title={t("record.title")}
      onBack={goBack}
      actions={entry && <OriginalWords text={entry.rawText} />}
      footer={footer}
    >
      {hasFailed && <ReadFailure onRetry={retry} />}
      {entry === null && (
        <Message icon="delete-outline" body={t("detail.missing")} />
      )}
      {entry && (
        <>
          <AppText variant="small" color="muted">
            {formatEntryDate(entry, t)}
          </AppText>
          <View style={styles.sections}>
            {SECTIONS.map((section) => (
              <RecordSection key={section} entry={entry} section={section} />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: 24 } });
