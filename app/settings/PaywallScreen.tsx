import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import CrisisLink from "@/components/CrisisLink";
import Icon from "@/components/Icon";
import { Card, Line, Stack } from "@/components/Layout";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import TextButton from "@/components/TextButton";
import { MONTHLY_AI_ALLOWANCE } from "@/constants/limits";
import { usePaywall } from "@/hooks/settings/usePaywall";

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { offer, notice, isPremium, hasCloud, subscribe, restore, close } =
    usePaywall();
  const benefits = [
    t("premium.unlimited"),
    t("premium.allowance", { count: MONTHLY_AI_ALLOWANCE }),
  ];

  const footer = isPremium ? (
    <Notice message={t("premium.active")} />
  ) : (
    <>
      {notice && (
        <Notice
          isError={notice === "unreachable"}
          message={t(`premium.${notice}`)}
        />
      )}
      {/* Nobody is asked to buy before the price is shown. */}
      <Button
        label={t("premium.subscribe")}
        disabled={!offer.value}
        onPress={subscribe}
      />
      <TextButton isCentered label={t("premium.restore")} onPress={restore} />
    </>
  );

  return (
    <Screen title={t("premium.title")} onBack={close} footer={footer}>
      <Card>
        {benefits.map((benefit) => (
          <Line key={benefit}>
            <Icon name="check" color="accent" />
            <AppText>{benefit}</AppText>
          </Line>
        ))}
        {!hasCloud && (
          <AppText variant="small" color="muted">
            {t("cloud.unavailable")}
          </AppText>
        )}
      </Card>
      {offer.hasFailed ? (
        <Notice isError message={t("premium.unreachable")}>
          <TextButton
            icon="refresh"
            label={t("common.retry")}
            onPress={() => offer.refresh()}
          />
        </Notice>
      ) : (
        <Stack>
          <AppText variant="title">
            {offer.value
              ? t("premium.price", { price: offer.value.price })
              : t("common.loading")}
          </AppText>
          <AppText variant="small" color="muted">
            {t("premium.terms")}
          </AppText>
        </Stack>
      )}
      {offer.value?.isTest && <Notice message={t("premium.test")} />}
      <AppText>{t("premium.alwaysFree")}</AppText>
      <CrisisLink />
    </Screen>
  );
}
