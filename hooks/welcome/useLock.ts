import { useEffect, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { useAppSelector } from "@/hooks/useStore";

// Locks at launch and on leaving the app. The screens stay mounted below, so no draft is lost.
export function useLock(): { isLocked: boolean; open: () => void } {
  const isEnabled = useAppSelector((state) => state.settings.isLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  // Android leaves the app to ask for the passcode that turns the lock off.
  if (isLocked && !isEnabled) setIsLocked(false);

  useEffect(() => {
    if (!isEnabled) return;
    // Not on "inactive", which the system's own unlock prompt causes.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "background") return;
      Keyboard.dismiss();
      setIsLocked(true);
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked, open: () => setIsLocked(false) };
}
