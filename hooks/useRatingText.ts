import { useTranslation } from "react-i18next";

// A rating in words: its number, the app's suggestion, or that there is none.
export function useRatingText(
  value: number | null,
  isSuggested = false,
): { text: string; isRated: boolean } {
  const { t } = useTranslation();
  if (value === null) return { text: t("record.notRated"), isRated: false };
  return {
    text: isSuggested ? t("editor.suggested", { value }) : String(value),
    isRated: !isSuggested,
  };
}
