import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import { Stack } from "@/components/Layout";
import TextField from "@/components/TextField";

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
}

export default function CodeField({
  value,
  onChange,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <AppText variant="label" aria-hidden>
        {t("backup.code")}
      </AppText>
      <TextField
        label={t("backup.code")}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        value={value}
        onChangeText={onChange}
      />
    </Stack>
  );
}
