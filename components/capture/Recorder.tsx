import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import { useElapsed } from "@/hooks/capture/useElapsed";
import type { Voice } from "@/hooks/capture/useVoice";
import { themed } from "@/hooks/useTheme";
import SpeakingLanguage from "./SpeakingLanguage";

export default function Recorder({ voice }: { voice: Voice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRecording, startedAt, start, stop } = voice;
  const { elapsed, isEndingSoon } = useElapsed(startedAt);
  const status = isEndingSoon ? "voice.endingSoon" : "voice.listening";
  // No live regions here: whatever a screen reader said would be transcribed.
  return (
    <View style={styles.recorder}>
      <AppText variant="timer" maxFontSizeMultiplier={1.2}>
        {elapsed}
      </AppText>
      <AppText
        variant="small"
        color={isEndingSoon ? "danger" : "muted"}
        isCentered
      >
        {t(startedAt === null ? "voice.idle" : status)}
      </AppText>
      <IconButton
        icon={isRecording ? "stop" : "mic"}
        size={36}
        color="onAccent"
        label={t(isRecording ? "voice.stop" : "voice.start")}
        onPress={isRecording ? stop : start}
        style={[styles.mic, isRecording && styles.recording]}
      />
      <SpeakingLanguage voice={voice} isCentered />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    recorder: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "flex-end",
      gap: 4,
    },
    mic: {
      width: 80,
      height: 80,
      marginTop: 12,
      borderRadius: 40,
      backgroundColor: colors.accent,
    },
    recording: { backgroundColor: colors.danger },
  }),
);
