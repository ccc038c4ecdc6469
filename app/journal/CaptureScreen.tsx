import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import LengthNotice from "@/components/capture/LengthNotice";
import LiveTranscript from "@/components/capture/LiveTranscript";
import Recorder from "@/components/capture/Recorder";
import VoiceNotice from "@/components/capture/VoiceNotice";
import CrisisBanner from "@/components/CrisisBanner";
import Frame from "@/components/Frame";
import Header from "@/components/Header";
import DraftKeeper from "@/components/journal/DraftKeeper";
import { Wrap } from "@/components/Layout";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import TextButton from "@/components/TextButton";
import TextField from "@/components/TextField";
import { useCapture } from "@/hooks/capture/useCapture";
import { isFilled } from "@/services/record/record";

export default function CaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    text,
    field,
    voice,
    mode,
    isCrisis,
    needsWords,
    hasFailed,
    write,
    switchMode,
    proceed,
    startBlank,
    goBack,
  } = useCapture();
  const isVoice = mode === "voice";
  const hasField = !voice.isRecording && (mode === "text" || text !== "");

  return (
    <Frame>
      <Header title={t("journal.newEntry")} onBack={goBack} />
      {isCrisis && <CrisisBanner isSilent={voice.isRecording} />}
      <Page
        footer={
          <>
            <DraftKeeper
              beforeLeaving={voice.isRecording ? voice.stop : undefined}
            />
            {hasFailed && <Notice isError message={t("common.changeFailed")} />}
            {needsWords && <Notice isError message={t("capture.needsWords")} />}
            <LengthNotice length={text.length} />
            <Button label={t("common.continue")} onPress={proceed} />
          </>
        }
      >
        <AppText variant="heading">{t("capture.prompt")}</AppText>
        {voice.isRecording && <LiveTranscript text={text} />}
        {hasField && (
          <TextField
            ref={field}
            label={t("capture.reflection")}
            placeholder={t("capture.reflection")}
            multiline
            value={text}
            onChangeText={write}
            lines={6}
          />
        )}
        <VoiceNotice voice={voice} />
        {isVoice && <Recorder voice={voice} />}
        <Wrap isSpread>
          {(voice.availability === "available" || mode === null) && (
            <TextButton
              icon={mode === "text" ? "mic" : "keyboard"}
              label={t(
                mode === "text"
                  ? "capture.speakInstead"
                  : "capture.writeInstead",
              )}
              onPress={switchMode}
            />
          )}
          {!isFilled(text) && !voice.isRecording && (
            <TextButton label={t("capture.blank")} onPress={startBlank} />
          )}
        </Wrap>
      </Page>
    </Frame>
  );
}
