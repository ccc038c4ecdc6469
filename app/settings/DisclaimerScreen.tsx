import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import CrisisLink from "@/components/CrisisLink";
import Message from "@/components/Message";
import Screen from "@/components/Screen";
import { useRootNavigation } from "@/hooks/useRootNavigation";

export default function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useRootNavigation();
  return (
    <Screen title={t("settings.disclaimer")} onBack={goBack}>
      <Message
        icon="favorite-border"
        title={t("onboarding.noticeTitle")}
        body={t("onboarding.noticeBody")}
      >
        <CrisisLink isCentered />
      </Message>
    </Screen>
  );
}
