import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import ErrorBoundary from "@/components/ErrorBoundary";
import Frame from "@/components/Frame";
import { KeyboardProvider } from "@/components/keyboard";
import { useLaunch } from "@/hooks/welcome/useLaunch";
import { later } from "./later";
import OpenJournal from "./OpenJournal";

const ClosedJournalScreen = later((screens) => screens.ClosedJournalScreen);

export default function App(): ReactElement {
  const { state, relaunch } = useLaunch();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ErrorBoundary>
          {state.phase === "opening" && <Frame />}
          {state.phase === "elsewhere" && (
            <ClosedJournalScreen reason="elsewhere" onRetry={relaunch} />
          )}
          {state.phase === "failed" && (
            <ClosedJournalScreen reason={state.reason} onRetry={relaunch} />
          )}
          {state.phase === "ready" && (
            <Provider store={state.store}>
              <OpenJournal />
            </Provider>
          )}
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
