import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import TextButton from "./TextButton";

export default function CrisisLink({
  isCentered,
}: {
  isCentered?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <TextButton
      icon="support"
      label={t("crisis.title")}
      isCentered={isCentered}
      onPress={() => navigation.navigate("CrisisHelp")}
    />
  );
}
