import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import { Card } from "@/components/Layout";

// Keeps the newest words in view.
export default function LiveTranscript({
  text,
}: {
  text: string;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <Card>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        style={styles.transcript}
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({ animated: false })
        }
      >
        <AppText>{text}</AppText>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ transcript: { height: 92 } });
