import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "./keyboard";

interface PageProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  footer?: ReactNode;
}

// Scrolling content, with a footer that rides above the keyboard and a caret that stays above both.
export default function Page({
  footer,
  contentContainerStyle,
  ...props
}: PageProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        // Lets a keyboard scroll a page that has no controls.
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        {...props}
        contentContainerStyle={contentContainerStyle ?? styles.content}
      />
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
    footer: {
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingVertical: 8,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
      backgroundColor: colors.ground,
    },
  }),
);
