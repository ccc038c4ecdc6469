import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import AppText from "@/components/AppText";
import { Card } from "@/components/Layout";
import Screen from "@/components/Screen";
import { useRootNavigation } from "@/hooks/useRootNavigation";

const PLACES = [
  [
    "privacy.entriesTitle",
    Platform.OS === "web" ? "privacy.entriesInBrowser" : "privacy.entries",
  ],
  ["privacy.voiceTitle", "privacy.voice"],
  ["cloud.title", "privacy.cloud"],
  ["privacy.filesTitle", "privacy.files"],
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useRootNavigation();
  return (
    <Screen title={t("privacy.title")} onBack={goBack}>
      {PLACES.map(([title, body]) => (
        <Card key={title}>
          <AppText variant="strong" level={2}>
            {t(title)}
          </AppText>
          <AppText>{t(body)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
