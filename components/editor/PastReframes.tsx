import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { Card } from "@/components/Layout";
import ReadFailure from "@/components/ReadFailure";
import ReframeText from "@/components/reframes/ReframeText";
import TextButton from "@/components/TextButton";
import { usePastReframes } from "@/hooks/editor/usePastReframes";

export default function PastReframes(): ReactElement | null {
  const { t } = useTranslation();
  const { reframes, usedIds, hasFailed, retry, reuse } = usePastReframes();
  if (hasFailed) return <ReadFailure onRetry={retry} />;
  if (reframes.length === 0) return null;
  return (
    <Card style={styles.panel}>
      <AppText variant="label" color="muted" level={3}>
        {t("balanced.pastReframes")}
      </AppText>
      {reframes.map((reframe) => {
        const isUsed = usedIds.includes(reframe.id);
        return (
          <View key={reframe.id}>
            <ReframeText reframe={reframe} />
            <TextButton
              icon={isUsed ? "check" : "add"}
              label={t(isUsed ? "balanced.reused" : "balanced.reuse")}
              disabled={isUsed}
              onPress={() => reuse(reframe)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { paddingBottom: 4 } });
