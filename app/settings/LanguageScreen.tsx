import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Choices from "@/components/Choices";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { useLanguageChoice } from "@/hooks/settings/useLanguageChoice";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { LANGUAGE_CHOICES } from "@/locales/names";

export default function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useRootNavigation();
  const { chosen, hasFailed, choose } = useLanguageChoice();
  const title = t("settings.language");
  return (
    <Screen
      title={title}
      onBack={goBack}
      footer={
        hasFailed && <Notice isError message={t("common.changeFailed")} />
      }
    >
      <Choices
        label={title}
        choices={[
          { value: null, label: t("settings.systemLanguage") },
          ...LANGUAGE_CHOICES,
        ]}
        chosen={chosen}
        onChoose={choose}
      />
    </Screen>
  );
}
