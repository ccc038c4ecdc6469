import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Dialog from "@/components/Dialog";
import IconButton from "@/components/IconButton";
import { useToggle } from "@/hooks/useToggle";
import { isFilled } from "@/services/record/record";

// A header action that shows the reflection as it was spoken or typed.
export default function OriginalWords({
  text,
}: {
  text: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useToggle();
  if (!isFilled(text)) return null;
  const title = t("record.originalWords");
  return (
    <>
      <IconButton
        icon="format-quote"
        color="accent"
        label={title}
        onPress={sheet.turnOn}
      />
      <Dialog
        isOpen={sheet.isOn}
        title={title}
        closeLabel={t("common.close")}
        onClose={sheet.turnOff}
      >
        <AppText selectable>{text}</AppText>
      </Dialog>
    </>
  );
}
