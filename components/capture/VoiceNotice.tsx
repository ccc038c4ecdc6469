import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Wrap } from "@/components/Layout";
import Notice from "@/components/Notice";
import TextButton from "@/components/TextButton";
import type { Voice } from "@/hooks/capture/useVoice";
import SpeakingLanguage from "./SpeakingLanguage";

// Says why there is no recording, with what can be done about it.
export default function VoiceNotice({
  voice,
}: {
  voice: Voice;
}): ReactElement | null {
  const { t } = useTranslation();
  const { notice, download } = voice;
  if (notice === null) return null;
  const message = t(`voice.${notice}`);

  // A page cannot open its browser's settings.
  if (notice === "permissionDenied" && Platform.OS !== "web") {
    return (
      <Notice message={message}>
        <TextButton
          icon="settings"
          label={t("voice.openSettings")}
          onPress={openSettings}
        />
      </Notice>
    );
  }
  if (notice === "downloadable" || notice === "languageUnavailable") {
    return (
      <Notice message={message}>
        <Wrap isSpread>
          {notice === "downloadable" && (
            <TextButton
              icon="download"
              label={t("voice.download")}
              onPress={download}
            />
          )}
          <SpeakingLanguage voice={voice} />
        </Wrap>
      </Notice>
    );
  }
  return <Notice message={message} />;
}
