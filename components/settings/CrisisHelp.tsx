import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import { Card, Stack } from "@/components/Layout";
import Notice from "@/components/Notice";
import Picker from "@/components/Picker";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import type { CrisisCountry } from "@/hooks/settings/useCrisisCountry";
import { useCrisisHelp } from "@/hooks/settings/useCrisisHelp";
import { useToggle } from "@/hooks/useToggle";

// Needs neither the navigator nor the journal, so that it also opens when they cannot.
export default function CrisisHelp({
  chosenCountry,
  chooseCountry,
  onBack,
}: CrisisCountry & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const picker = useToggle();
  const { country, countries, help, hasCallFailed, call } =
    useCrisisHelp(chosenCountry);
  const countryName = countries.find(({ value }) => value === country)?.label;
  return (
    <Screen
      title={t("crisis.title")}
      onBack={onBack}
      footer={
        hasCallFailed && <Notice isError message={t("crisis.callFailed")} />
      }
    >
      <AppText>{t("crisis.intro")}</AppText>
      <Row
        icon="public"
        label={t("crisis.country")}
        detail={countryName}
        onPress={picker.turnOn}
      />
      <Stack>
        <AppText variant="heading" level={2}>
          {t("crisis.emergency")}
        </AppText>
        {help?.emergency.map(({ kind, phone }) => (
          <Card key={phone}>
            <AppText variant="strong">{t(`crisis.${kind}`)}</AppText>
            <Button
              kind="danger"
              icon="call"
              label={t("crisis.call", { number: phone })}
              onPress={() => call(phone)}
            />
          </Card>
        )) ?? <AppText>{t("crisis.unknownEmergency")}</AppText>}
      </Stack>
      <Stack>
        <AppText variant="heading" level={2}>
          {t("crisis.helplines")}
        </AppText>
        {help?.lines.map(
          ({ name, phone, display, isAllDay, spokenLanguage }) => (
            <Card key={phone}>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="small" color="muted">
                {[
                  t(isAllDay ? "crisis.allDay" : "crisis.checkHours"),
                  spokenLanguage,
                ]
                  .filter(Boolean)
                  .join(" · ")}
              </AppText>
              <Button
                icon="call"
                label={t("crisis.call", { number: display })}
                onPress={() => call(phone)}
              />
            </Card>
          ),
        )}
        {!help?.lines.length && <AppText>{t("crisis.noHelpline")}</AppText>}
      </Stack>
      <Picker
        toggle={picker}
        label={t("crisis.country")}
        choices={countries}
        chosen={country}
        onChoose={chooseCountry}
      />
    </Screen>
  );
}
