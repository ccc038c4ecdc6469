import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Fill } from "@/components/Layout";
import { CoveredContext } from "@/hooks/useIsCovered";
import { useUpkeep } from "@/hooks/useUpkeep";
import { useLock } from "@/hooks/welcome/useLock";
import { later, loadLaterScreens } from "./later";
import RootNavigator from "./RootNavigator";

// Long enough for the first list to be drawn, and sooner than anyone taps.
const PRELOAD_DELAY_MS = 250;

const LockScreen = later((screens) => screens.LockScreen);

export default function OpenJournal(): ReactElement {
  const { isLocked, open } = useLock();
  useUpkeep();

  useEffect(() => {
    const timer = setTimeout(
      () => loadLaterScreens().catch(() => {}),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <CoveredContext value={isLocked}>
        <Fill aria-hidden={isLocked} collapsable={false}>
          <RootNavigator />
        </Fill>
      </CoveredContext>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen onUnlocked={open} />
        </View>
      )}
    </>
  );
}
