import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Confirmation from "@/components/Confirmation";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import Group from "@/components/settings/Group";
import SubscriptionCard from "@/components/settings/SubscriptionCard";
import SwitchRow from "@/components/settings/SwitchRow";
import { useLastBackup } from "@/hooks/settings/useLastBackup";
import { useSettings } from "@/hooks/settings/useSettings";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { LANGUAGE_NAMES } from "@/locales/names";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const lastBackup = useLastBackup();
  const {
    settings,
    hasCloud,
    lock = "available",
    hasFailed,
    consent,
    wipeQuestion,
    toggleCloud,
    acceptCloud,
    toggleLock,
    wipe,
  } = useSettings();
  const { cloudAiEnabled, isLockEnabled, languageOverride } = settings;

  return (
    <Screen
      isTab
      title={t("settings.title")}
      footer={
        hasFailed && <Notice isError message={t("common.changeFailed")} />
      }
    >
      <Group title={t("settings.privacy")}>
        <SwitchRow
          icon="cloud-queue"
          label={t("cloud.title")}
          detail={t(hasCloud ? "cloud.summary" : "cloud.unavailable")}
          isOn={cloudAiEnabled}
          disabled={!hasCloud && !cloudAiEnabled}
          onPress={toggleCloud}
        />
        <SwitchRow
          icon="lock-outline"
          label={t("lock.title")}
          detail={t(lock === "available" ? "lock.summary" : `lock.${lock}`)}
          isOn={isLockEnabled}
          disabled={lock !== "available" && !isLockEnabled}
          onPress={toggleLock}
        />
        <Row
          icon="shield"
          label={t("privacy.title")}
          onPress={() => navigate("Privacy")}
        />
      </Group>
      <Group>
        <Row
          icon="translate"
          label={t("settings.language")}
          detail={
            languageOverride
              ? LANGUAGE_NAMES[languageOverride]
              : t("settings.systemLanguage")
          }
          onPress={() => navigate("Language")}
        />
      </Group>
      <Group title={t("backup.title")} note={t("backup.warning")}>
        <Row
          icon="save-alt"
          label={t("backup.open")}
          detail={lastBackup}
          onPress={() => navigate("Backup")}
        />
        <Row
          icon="restore"
          label={t("restore.title")}
          onPress={() => navigate("Restore")}
        />
      </Group>
      <SubscriptionCard />
      <Group title={t("settings.support")} note={t("record.notTherapy")}>
        <Row
          icon="support"
          label={t("crisis.title")}
          onPress={() => navigate("CrisisHelp")}
        />
        <Row
          icon="info-outline"
          label={t("settings.disclaimer")}
          onPress={() => navigate("Disclaimer")}
        />
      </Group>
      <Group>
        <Row
          icon="delete-outline"
          color="danger"
          label={t("settings.deleteAll")}
          onPress={wipeQuestion.turnOn}
        />
      </Group>

      <Confirmation
        toggle={consent}
        kind="filled"
        title={t("cloud.consentTitle")}
        paragraphs={[
          t("cloud.consentSent"),
          t("cloud.consentKept"),
          t("cloud.consentNever"),
        ]}
        confirmLabel={t("cloud.accept")}
        onConfirm={acceptCloud}
      />
      <Confirmation
        toggle={wipeQuestion}
        title={t("settings.deleteAllTitle")}
        paragraphs={[t("settings.deleteAllBody")]}
        confirmLabel={t("common.delete")}
        onConfirm={wipe}
      />
    </Screen>
  );
}
