import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "@/components/Button";
import ConfirmedAction from "@/components/ConfirmedAction";
import { Line, Wrap } from "@/components/Layout";
import Notice from "@/components/Notice";
import TextButton from "@/components/TextButton";
import { useEntryActions } from "@/hooks/journal/useEntryActions";
import { useToggle } from "@/hooks/useToggle";
import type { Entry } from "@/types/record";

interface EntryActionsProps {
  getEntry: () => Entry;
  /** Further actions, shown first. */
  children?: ReactNode;
}

// The formats unfold in place: iOS cannot open its share sheet while a dialog closes.
export default function EntryActions({
  getEntry,
  children,
}: EntryActionsProps): ReactElement {
  const { t } = useTranslation();
  const { hasExportFailed, exportAs, remove } = useEntryActions(getEntry);
  const formats = useToggle();
  return (
    <>
      <Wrap isSpread>
        {children}
        <TextButton
          icon="ios-share"
          label={t("detail.export")}
          aria-expanded={formats.isOn}
          onPress={formats.flip}
        />
        <ConfirmedAction
          icon="delete-outline"
          label={t("common.delete")}
          title={t("detail.deleteTitle")}
          warning={t("detail.deleteBody")}
          onConfirm={remove}
        />
      </Wrap>
      {formats.isOn && (
        <Line>
          <Button
            kind="outlined"
            label={t("detail.pdf")}
            onPress={() => exportAs("pdf")}
            style={styles.format}
          />
          <Button
            kind="outlined"
            label={t("detail.text")}
            onPress={() => exportAs("text")}
            style={styles.format}
          />
        </Line>
      )}
      {hasExportFailed && <Notice isError message={t("detail.exportFailed")} />}
    </>
  );
}

const styles = StyleSheet.create({ format: { flex: 1 } });
