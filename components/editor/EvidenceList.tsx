import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useEvidence } from "@/hooks/editor/useEvidence";
import type { EvidenceSection } from "@/types/record";
import EvidenceRow from "./EvidenceRow";

interface EvidenceListProps {
  list: EvidenceSection;
  isGuessHinted?: boolean;
}

export default function EvidenceList({
  list,
  isGuessHinted = false,
}: EvidenceListProps): ReactElement {
  const evidence = useEvidence(list);
  return (
    <GestureHandlerRootView style={styles.list}>
      {evidence.ids.map((id, index) => (
        <EvidenceRow
          key={id}
          list={list}
          id={id}
          index={index}
          evidence={evidence}
          isGuessHinted={isGuessHinted}
        />
      ))}
    </GestureHandlerRootView>
  );
}

// Each row carries its own gap, so that its measured height includes it.
const styles = StyleSheet.create({ list: { marginBottom: -8 } });
