import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import CrisisLink from "@/components/CrisisLink";
import Frame from "@/components/Frame";
import Header from "@/components/Header";
import { Card, Line } from "@/components/Layout";
import Message from "@/components/Message";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import StepNumber from "@/components/StepNumber";
import TextButton from "@/components/TextButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { PANELS, useOnboarding } from "@/hooks/welcome/useOnboarding";
import { SECTIONS } from "@/types/record";

const ICONS = {
  method: "balance",
  privacy: "lock-outline",
  notice: "favorite-border",
} as const;

export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, panel, hasFailed, goBack, goOn, accept, restore } =
    useOnboarding();
  const title = t(`onboarding.${panel}Title`);
  const isLast = panel === "notice";
  useAnnouncement(title);

  return (
    <Frame>
      <Header
        title="CBT Journaling"
        subtitle={t("onboarding.step", { step, total: PANELS.length })}
        onBack={goBack}
      />
      <Page
        key={panel}
        footer={
          <>
            {hasFailed && <Notice isError message={t("common.changeFailed")} />}
            <Button
              label={t(isLast ? "onboarding.accept" : "onboarding.next")}
              onPress={isLast ? accept : goOn}
            />
          </>
        }
      >
        <Message
          icon={ICONS[panel]}
          title={title}
          body={t(`onboarding.${panel}Body`)}
        >
          {panel === "method" && (
            <Card>
              {SECTIONS.map((section, index) => (
                <Line key={section}>
                  <StepNumber number={index + 1} isFilled />
                  <AppText>{t(`sections.${section}`)}</AppText>
                </Line>
              ))}
            </Card>
          )}
          {panel === "privacy" && (
            <>
              <AppText color="muted" isCentered>
                {t("backup.warning")}
              </AppText>
              <TextButton
                isCentered
                icon="restore"
                label={t("restore.title")}
                onPress={restore}
              />
            </>
          )}
          {isLast && <CrisisLink isCentered />}
        </Message>
      </Page>
    </Frame>
  );
}
