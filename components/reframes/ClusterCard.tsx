import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import { Card, Wrap } from "@/components/Layout";
import TextButton from "@/components/TextButton";
import Touchable from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/theme";
import type { Clusters } from "@/hooks/reframes/useClusters";
import { themed } from "@/hooks/useTheme";
import type { ThoughtCluster } from "@/types/record";
import ReframeText from "./ReframeText";

interface ClusterCardProps {
  cluster: ThoughtCluster;
  clusters: Clusters;
}

export default function ClusterCard({
  cluster,
  clusters,
}: ClusterCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { representative, count, isHidden, bestReframes } = cluster;
  return (
    <Card>
      <View>
        <AppText variant="strong" level={2}>
          {representative}
        </AppText>
        <Wrap isSpread>
          <AppText variant="small" color="muted">
            {t("reframes.count", { count })}
          </AppText>
          <TextButton
            label={t(isHidden ? "reframes.show" : "reframes.hide")}
            onPress={() => clusters.toggleHidden(cluster)}
          />
        </Wrap>
      </View>
      {bestReframes.map((reframe) => (
        <View key={reframe.id} style={styles.reframe}>
          <Touchable
            onPress={() => clusters.openSource(reframe)}
            style={styles.text}
          >
            <ReframeText reframe={reframe} />
          </Touchable>
          <IconButton
            icon={reframe.isPinned ? "bookmark" : "bookmark-border"}
            color={reframe.isPinned ? "accent" : "muted"}
            label={t(reframe.isPinned ? "reframes.unpin" : "reframes.pin")}
            onPress={() => clusters.togglePinned(reframe)}
          />
        </View>
      ))}
      {bestReframes.length === 0 && (
        <AppText variant="small" color="muted">
          {t("reframes.none")}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    reframe: {
      flexDirection: "row",
      alignItems: "flex-start",
      borderRadius: CONTROL_RADIUS,
      backgroundColor: colors.field,
    },
    text: { flex: 1, gap: 4, padding: 12, paddingRight: 0 },
  }),
);
