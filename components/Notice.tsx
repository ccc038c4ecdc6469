import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CONTROL_RADIUS } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { themed } from "@/hooks/useTheme";
import AppText from "./AppText";
import IconButton from "./IconButton";

interface NoticeProps {
  message: string;
  isError?: boolean;
  /** Not read aloud, for when the microphone would transcribe it. */
  isSilent?: boolean;
  onClose?: () => void;
  children?: ReactNode;
}

export default function Notice({
  message,
  isError,
  isSilent,
  onClose,
  children,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const role = isError ? "alert" : "status";
  useAnnouncement(isSilent ? null : message);
  return (
    <View
      role={isSilent ? undefined : role}
      style={[styles.notice, isError && styles.error]}
    >
      <View style={styles.body}>
        <AppText
          variant="small"
          color={isError ? "danger" : "text"}
          style={[styles.message, !!children && styles.aboveActions]}
        >
          {message}
        </AppText>
        {children}
      </View>
      {onClose && (
        <IconButton
          icon="close"
          size={20}
          color="muted"
          label={t("common.close")}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    notice: {
      flexDirection: "row",
      alignItems: "flex-start",
      borderRadius: CONTROL_RADIUS,
      backgroundColor: colors.accentSoft,
    },
    error: { backgroundColor: colors.dangerSoft },
    body: { flex: 1, minWidth: 0, paddingHorizontal: 12 },
    message: { paddingVertical: 12 },
    aboveActions: { paddingBottom: 0 },
  }),
);
