import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import Frame from "@/components/Frame";
import Message from "@/components/Message";
import Page from "@/components/Page";
import CrisisHelp from "@/components/settings/CrisisHelp";
import TextButton from "@/components/TextButton";
import { useCrisisCountry } from "@/hooks/settings/useCrisisCountry";
import { useToggle } from "@/hooks/useToggle";
import { useUnlock } from "@/hooks/welcome/useUnlock";

export default function LockScreen({
  onUnlocked,
}: {
  onUnlocked: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const ask = useUnlock(onUnlocked);
  const country = useCrisisCountry();
  const help = useToggle();
  if (help.isOn) return <CrisisHelp {...country} onBack={help.turnOff} />;
  return (
    <Frame>
      <Page>
        <Message icon="lock-outline" title={t("lock.locked")}>
          <Button label={t("lock.unlock")} onPress={ask} />
          <TextButton
            isCentered
            icon="support"
            label={t("crisis.title")}
            onPress={help.turnOn}
          />
        </Message>
      </Page>
    </Frame>
  );
}
