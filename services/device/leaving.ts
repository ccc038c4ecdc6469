import { AppState } from "react-native";

// Calls back as the app goes out of sight, and returns a way to stop watching.
export function watchLeaving(onLeave: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") onLeave();
  });
  return () => subscription.remove();
}
