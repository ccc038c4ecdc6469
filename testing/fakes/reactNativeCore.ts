// The two parts of React Native that the phone's services use, for tests in plain Node.
const listeners = new Set<(state: string) => void>();

export const Platform = { OS: "ios", Version: "18.0" as string | number };

export const AppState = {
  currentState: "active",
  addEventListener(_name: "change", listener: (state: string) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function setAppState(state: "active" | "inactive" | "background") {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

export function setPhone(OS: "ios" | "android", apiLevel = 34) {
  Object.assign(Platform, { OS, Version: OS === "ios" ? "18.0" : apiLevel });
  AppState.currentState = "active";
  listeners.clear();
}
