import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { Wrap } from "@/components/Layout";
import Notice from "@/components/Notice";
import TextButton from "@/components/TextButton";
import { useSubscription } from "@/hooks/settings/useSubscription";
import { useRights } from "@/hooks/useRights";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import Group from "./Group";

export default function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isPremium, counter } = useRights();
  const { notice, restore } = useSubscription();
  return (
    <>
      <Group title={t("premium.subscription")}>
        <View style={styles.status}>
          {isPremium && (
            <AppText variant="strong" aria-live="polite">
              {t("premium.active")}
            </AppText>
          )}
          <AppText>{counter}</AppText>
          {isPremium && (
            <AppText variant="small" color="muted">
              {t("premium.terms")}
            </AppText>
          )}
        </View>
        <Wrap style={styles.actions}>
          {!isPremium && (
            <TextButton
              label={t("premium.subscribe")}
              onPress={() => navigation.navigate("Paywall")}
            />
          )}
          <TextButton label={t("premium.restore")} onPress={restore} />
        </Wrap>
      </Group>
      {notice && (
        <Notice
          isError={notice === "unreachable"}
          message={t(`premium.${notice}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: 2, paddingTop: 8 },
  actions: { columnGap: 24 },
});
