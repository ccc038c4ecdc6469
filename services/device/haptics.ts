import * as Haptics from "expo-haptics";

const EFFECTS = {
  tick: () => Haptics.selectionAsync(),
  recording: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  warning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  saved: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

// A device with no vibration motor simply stays still.
export function playHaptic(effect: keyof typeof EFFECTS): void {
  EFFECTS[effect]().catch(() => {});
}
