import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import CardList from "@/components/CardList";
import CrisisLink from "@/components/CrisisLink";
import Frame from "@/components/Frame";
import Header from "@/components/Header";
import IconButton from "@/components/IconButton";
import EntryCard from "@/components/journal/EntryCard";
import SearchField from "@/components/journal/SearchField";
import Message from "@/components/Message";
import Notice from "@/components/Notice";
import { GUTTER } from "@/constants/theme";
import { useJournal } from "@/hooks/journal/useJournal";
import { themed } from "@/hooks/useTheme";

export default function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    list,
    counter,
    search,
    isEmpty,
    hasOpenFailed,
    setSearch,
    startEntry,
    openEntry,
  } = useJournal();
  const hasList = !isEmpty && (list.items !== undefined || list.hasFailed);

  const empty = isEmpty ? (
    <Message
      icon="edit-note"
      title={t("journal.emptyTitle")}
      body={t("journal.emptyBody")}
    >
      <Button icon="add" label={t("journal.newEntry")} onPress={startEntry} />
    </Message>
  ) : (
    <AppText role="status" color="muted" isCentered>
      {search !== "" && t("journal.noMatches")}
    </AppText>
  );

  return (
    <Frame isTab>
      <Header
        title={t("journal.title")}
        subtitle={counter}
        actions={
          <View style={styles.help}>
            <CrisisLink />
          </View>
        }
      />
      {hasList && <SearchField search={search} onChange={setSearch} />}
      {/* Before the list, so that a keyboard or screen reader need not pass every card to reach it. */}
      {hasList && (
        <IconButton
          icon="add"
          size={28}
          color="onAccent"
          label={t("journal.newEntry")}
          onPress={startEntry}
          style={styles.add}
        />
      )}
      <CardList
        list={list}
        empty={empty}
        notice={
          hasOpenFailed && <Notice isError message={t("common.readFailed")} />
        }
        renderItem={({ item }) => (
          <EntryCard summary={item} onOpen={openEntry} />
        )}
      />
    </Frame>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    help: { maxWidth: "45%", paddingHorizontal: 12 },
    add: {
      position: "absolute",
      zIndex: 1,
      right: GUTTER,
      bottom: GUTTER,
      width: 56,
      height: 56,
      borderRadius: 28,
      backgroundColor: colors.accent,
      boxShadow: "0 2px 8px rgba(0, 0, 0, 0.25)",
    },
  }),
);
