import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Picker from "@/components/Picker";
import TextButton from "@/components/TextButton";
import type { Voice } from "@/hooks/capture/useVoice";
import { useToggle } from "@/hooks/useToggle";
import { LANGUAGE_CHOICES, LANGUAGE_NAMES } from "@/locales/names";

interface SpeakingLanguageProps {
  voice: Voice;
  isCentered?: boolean;
}

export default function SpeakingLanguage({
  voice,
  isCentered,
}: SpeakingLanguageProps): ReactElement {
  const { t } = useTranslation();
  const picker = useToggle();
  const name = LANGUAGE_NAMES[voice.language];
  return (
    <>
      <TextButton
        icon="translate"
        label={name}
        aria-label={`${t("voice.language")}: ${name}`}
        isCentered={isCentered}
        disabled={voice.isRecording}
        onPress={picker.turnOn}
      />
      <Picker
        toggle={picker}
        label={t("voice.language")}
        choices={LANGUAGE_CHOICES}
        chosen={voice.language}
        onChoose={voice.chooseLanguage}
      />
    </>
  );
}
