import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import ErrorBoundary from "@/components/ErrorBoundary";
import { useAppSelector } from "@/hooks/useStore";
import { useColors, useScheme } from "@/hooks/useTheme";
import type { RootRoutes } from "@/types/routes";
import { later } from "./later";
import { PLATFORM_NAVIGATION } from "./navigationOptions";
import TabNavigator from "./TabNavigator";
import OnboardingScreen from "./welcome/OnboardingScreen";

const Root = createNativeStackNavigator<RootRoutes>();

const Capture = later((screens) => screens.CaptureScreen);
const Structuring = later((screens) => screens.StructuringScreen);
const Editor = later((screens) => screens.EditorScreen);
const EntryDetail = later((screens) => screens.EntryDetailScreen);
const HiddenThoughts = later((screens) => screens.HiddenThoughtsScreen);
const Paywall = later((screens) => screens.PaywallScreen);
const CrisisHelp = later((screens) => screens.CrisisHelpScreen);
const Language = later((screens) => screens.LanguageScreen);
const Backup = later((screens) => screens.BackupScreen);
const Restore = later((screens) => screens.RestoreScreen);
const Privacy = later((screens) => screens.PrivacyScreen);
const Disclaimer = later((screens) => screens.DisclaimerScreen);

export default function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(
    (state) => state.settings.disclaimerAcceptedAt !== null,
  );
  const { accent, ground, text, hairline } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === "dark",
    colors: {
      ...DefaultTheme.colors,
      primary: accent,
      background: ground,
      card: ground,
      text,
      border: hairline,
    },
  };
  return (
    <NavigationContainer theme={theme} {...PLATFORM_NAVIGATION}>
      <Root.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary
            onBack={navigation.canGoBack() ? navigation.goBack : undefined}
          >
            {children}
          </ErrorBoundary>
        )}
      >
        {isOnboarded ? (
          <Root.Group>
            <Root.Screen name="Tabs" component={TabNavigator} />
            <Root.Screen name="Capture" component={Capture} />
            <Root.Screen name="Structuring" component={Structuring} />
            <Root.Screen name="Editor" component={Editor} />
            <Root.Screen name="EntryDetail" component={EntryDetail} />
            <Root.Screen name="HiddenThoughts" component={HiddenThoughts} />
            <Root.Screen name="Paywall" component={Paywall} />
            <Root.Screen name="Language" component={Language} />
            <Root.Screen name="Backup" component={Backup} />
            <Root.Screen name="Privacy" component={Privacy} />
            <Root.Screen name="Disclaimer" component={Disclaimer} />
          </Root.Group>
        ) : (
          <Root.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Root.Screen name="CrisisHelp" component={CrisisHelp} />
        <Root.Screen name="Restore" component={Restore} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
