import { type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, MAX_PAGE_WIDTH } from "@/constants/theme";
import { useIsCovered } from "@/hooks/useIsCovered";
import { themed } from "@/hooks/useTheme";
import AppText from "./AppText";
import Button from "./Button";

export interface DialogProps {
  isOpen: boolean;
  title: string;
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

// A sheet at the foot of the screen, within reach of a thumb.
export default function Dialog({
  isOpen,
  title,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearOfHomeBar = { paddingBottom: useSafeAreaInsets().bottom + GUTTER };
  // A dialog would float above the lock screen.
  const isCovered = useIsCovered();
  if (!isOpen || isCovered) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <View
          aria-hidden
          style={styles.outside}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, clearOfHomeBar]}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="heading" level={2}>
              {title}
            </AppText>
            {children}
          </ScrollView>
          <Button
            kind="outlined"
            label={closeLabel ?? t("common.cancel")}
            onPress={onClose}
            style={styles.close}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    outside: { flexGrow: 1, minHeight: 64 },
    sheet: {
      flexShrink: 1,
      width: "100%",
      maxWidth: MAX_PAGE_WIDTH,
      alignSelf: "center",
      borderTopLeftRadius: 16,
      borderTopRightRadius: 16,
      backgroundColor: colors.card,
    },
    content: { gap: 12, padding: GUTTER, paddingTop: 24, paddingBottom: 12 },
    close: { marginHorizontal: GUTTER },
  }),
);
