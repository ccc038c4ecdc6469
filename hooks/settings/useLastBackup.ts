import { useTranslation } from "react-i18next";
import { useAppSelector } from "@/hooks/useStore";

export function useLastBackup(): string {
  const { t } = useTranslation();
  const date = useAppSelector((state) => state.settings.lastBackupAt);
  return date === null ? t("backup.never") : t("backup.last", { date });
}
