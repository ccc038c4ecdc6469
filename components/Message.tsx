import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { themed } from "@/hooks/useTheme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

interface MessageProps {
  icon: IconName;
  title?: string;
  body?: string;
  children?: ReactNode;
}

// Fills a screen that has one thing to say.
export default function Message({
  icon,
  title,
  body,
  children,
}: MessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.disc}>
        <Icon name={icon} color="accent" size={36} />
      </View>
      {title && (
        <AppText variant="title" level={2} isCentered>
          {title}
        </AppText>
      )}
      {body && (
        <AppText color="muted" isCentered style={styles.body}>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    message: {
      flexGrow: 1,
      justifyContent: "center",
      gap: 12,
      paddingVertical: 8,
    },
    body: { marginBottom: 8 },
    disc: {
      alignSelf: "center",
      padding: 18,
      borderRadius: 36,
      backgroundColor: colors.accentSoft,
    },
  }),
);
