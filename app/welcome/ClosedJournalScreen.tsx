import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import ConfirmedAction from "@/components/ConfirmedAction";
import Frame from "@/components/Frame";
import { Card } from "@/components/Layout";
import Message from "@/components/Message";
import Page from "@/components/Page";
import CrisisHelp from "@/components/settings/CrisisHelp";
import RestoreForm from "@/components/settings/RestoreForm";
import TextButton from "@/components/TextButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToggle } from "@/hooks/useToggle";
import { useRecovery } from "@/hooks/welcome/useRecovery";
import type { StorageFailure } from "@/services/database/errors";

interface ClosedJournalScreenProps {
  reason: StorageFailure | "elsewhere";
  onRetry: () => Promise<void>;
}

export default function ClosedJournalScreen({
  reason,
  onRetry,
}: ClosedJournalScreenProps): ReactElement {
  const { t } = useTranslation();
  const { startFresh, restore } = useRecovery(onRetry);
  const [country, setCountry] = useState<string | null>(null);
  const help = useToggle();
  const restoring = useToggle();
  const body = t(`startup.${reason}`);
  useAnnouncement(body);

  if (help.isOn)
    return (
      <CrisisHelp
        chosenCountry={country}
        chooseCountry={setCountry}
        onBack={help.turnOff}
      />
    );
  if (restoring.isOn)
    return <RestoreForm restore={restore} onBack={restoring.turnOff} />;

  const isElsewhere = reason === "elsewhere";
  const discard = {
    title: t("startup.discardTitle"),
    warning: t("startup.discardBody"),
  };
  return (
    <Frame>
      <Page>
        <Message
          icon={isElsewhere ? "tab" : "error-outline"}
          title={isElsewhere ? undefined : t("startup.title")}
          body={body}
        >
          {!isElsewhere && (
            <Button label={t("common.retry")} onPress={onRetry} />
          )}
          {(reason === "keyUnreadable" || reason === "damaged") && (
            <Card>
              <ConfirmedAction
                {...discard}
                icon="restore"
                label={t("restore.title")}
                onConfirm={restoring.turnOn}
              />
              <ConfirmedAction
                {...discard}
                icon="delete-outline"
                label={t("startup.startFresh")}
                onConfirm={startFresh}
              />
            </Card>
          )}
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
