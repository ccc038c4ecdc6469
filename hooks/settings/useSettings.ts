import { useTranslation } from "react-i18next";
import { useAttempt } from "@/hooks/useAttempt";
import { useRead } from "@/hooks/useRead";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useToggle, type Toggle } from "@/hooks/useToggle";
import { RELAY_URL } from "@/services/cloud/relayUrl";
import { checkLock, unlock } from "@/services/lock/lock";
import type { LockAvailability } from "@/services/lock/types";
import { deleteAllData } from "@/store/deleting";
import { changeSettings } from "@/store/settings";
import type { Settings } from "@/types/appState";

interface SettingsEditing {
  settings: Settings;
  hasCloud: boolean;
  lock: LockAvailability | undefined;
  hasFailed: boolean;
  consent: Toggle;
  wipeQuestion: Toggle;
  toggleCloud: () => unknown;
  acceptCloud: () => Promise<void>;
  toggleLock: () => Promise<void>;
  wipe: () => Promise<void>;
}

export function useSettings(): SettingsEditing {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { value: lock } = useRead(checkLock);
  const { hasFailed, attempt } = useAttempt();
  const consent = useToggle();
  const wipeQuestion = useToggle();

  // Asks either way: to prove that the lock will open, and so that a borrower cannot remove it.
  async function toggleLock(): Promise<void> {
    if (await unlock(t("lock.title")))
      await dispatch(
        changeSettings({ isLockEnabled: !settings.isLockEnabled }),
      );
  }

  return {
    settings,
    hasCloud: RELAY_URL !== null,
    lock,
    hasFailed,
    consent,
    wipeQuestion,
    toggleCloud: settings.cloudAiEnabled
      ? () => attempt(() => dispatch(changeSettings({ cloudAiEnabled: false })))
      : consent.turnOn,
    acceptCloud: () => dispatch(changeSettings({ cloudAiEnabled: true })),
    toggleLock: () => attempt(toggleLock),
    wipe: () => dispatch(deleteAllData()),
  };
}
