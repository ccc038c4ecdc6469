import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { MAX_PAGE_WIDTH } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";

interface FrameProps {
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean;
  children?: ReactNode;
}

// The ground of every screen: clear of the system bars, and no wider than is easy to read.
export default function Frame({ isTab, children }: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView
      edges={isTab ? ["top", "left", "right"] : undefined}
      style={styles.ground}
    >
      <View role="main" style={styles.page}>
        {children}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    ground: { flex: 1, backgroundColor: colors.ground },
    page: {
      flex: 1,
      width: "100%",
      maxWidth: MAX_PAGE_WIDTH,
      alignSelf: "center",
    },
  }),
);
