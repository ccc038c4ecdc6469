import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import Button from "@/components/Button";
import Message from "@/components/Message";
import Screen from "@/components/Screen";
import { useStructuring } from "@/hooks/journal/useStructuring";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useTheme";

export default function StructuringScreen(): ReactElement {
  const { t } = useTranslation();
  const { accent } = useColors();
  const skip = useStructuring();
  useAnnouncement(t("structuring.sending"));
  return (
    <Screen
      title={t("cloud.title")}
      footer={
        <Button
          kind="outlined"
          label={t("structuring.useDevice")}
          onPress={skip}
        />
      }
    >
      <Message icon="cloud-queue" title={t("structuring.sending")}>
        <ActivityIndicator color={accent} aria-label={t("common.loading")} />
      </Message>
    </Screen>
  );
}
