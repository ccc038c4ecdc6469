import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import AfterwardsSection from "@/components/editor/AfterwardsSection";
import BalancedThoughtSection from "@/components/editor/BalancedThoughtSection";
import EditorEnd from "@/components/editor/EditorEnd";
import {
  EditorCrisisBanner,
  StructuringNotice,
} from "@/components/editor/EditorNotices";
import EmotionsSection from "@/components/editor/EmotionsSection";
import EvidenceAgainstSection from "@/components/editor/EvidenceAgainstSection";
import EvidenceForSection from "@/components/editor/EvidenceForSection";
import HotThoughtBar from "@/components/editor/HotThoughtBar";
import ProgressStrip from "@/components/editor/ProgressStrip";
import SituationSection from "@/components/editor/SituationSection";
import ThoughtsSection from "@/components/editor/ThoughtsSection";
import UndoBar from "@/components/editor/UndoBar";
import Frame from "@/components/Frame";
import Header from "@/components/Header";
import DraftKeeper from "@/components/journal/DraftKeeper";
import OriginalWords from "@/components/journal/OriginalWords";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import ReadFailure from "@/components/ReadFailure";
import { GUTTER } from "@/constants/theme";
import { useEditor } from "@/hooks/editor/useEditor";
import { EditorToolsContext, useEntry } from "@/hooks/editor/useEditorTools";
import { useRoom } from "@/hooks/useRoom";
import type { Section } from "@/types/record";

const BODIES: Record<Section, ComponentType> = {
  situation: SituationSection,
  emotions: EmotionsSection,
  thoughts: ThoughtsSection,
  evidenceFor: EvidenceForSection,
  evidenceAgainst: EvidenceAgainstSection,
  balancedThought: BalancedThoughtSection,
  feelingsAfterwards: AfterwardsSection,
};
const HOT_THOUGHT_INDEX = [3];

export default function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    tools,
    hasLoadFailed,
    scroll,
    needsContent,
    retry,
    complete,
    goBack,
  } = useEditor();
  const { scroller, reach, measure, follow } = scroll;
  const rawText = useEntry((entry) => entry.rawText);
  const { isCramped } = useRoom();

  function renderSection(section: Section): ReactElement {
    const Body = BODIES[section];
    return (
      <View
        style={styles.section}
        onLayout={(event) => measure(section, event)}
        onFocus={() => reach(section)}
      >
        {section === "situation" && <StructuringNotice />}
        <Body />
      </View>
    );
  }

  const footer = (
    <>
      <DraftKeeper />
      <UndoBar />
      {needsContent && <Notice isError message={t("editor.needsContent")} />}
      <Button label={t("editor.save")} onPress={complete} />
    </>
  );

  return (
    <Frame>
      <Header
        title={t("record.title")}
        onBack={goBack}
        actions={<OriginalWords text={rawText} />}
      />
      {hasLoadFailed && <ReadFailure onRetry={retry} />}
      {tools && (
        <EditorToolsContext value={tools}>
          {!isCramped && <ProgressStrip />}
          <EditorCrisisBanner />
          <Page
            ref={scroller}
            footer={footer}
            stickyHeaderIndices={HOT_THOUGHT_INDEX}
            onScroll={follow}
            scrollEventThrottle={48}
            contentContainerStyle={styles.page}
          >
            {renderSection("situation")}
            {renderSection("emotions")}
            {renderSection("thoughts")}
            <View>
              <HotThoughtBar />
            </View>
            {renderSection("evidenceFor")}
            {renderSection("evidenceAgainst")}
            {renderSection("balancedThought")}
            {renderSection("feelingsAfterwards")}
            <EditorEnd />
          </Page>
        </EditorToolsContext>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  section: { gap: 12, padding: GUTTER },
});
