import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon, { type IconName } from "@/components/Icon";
import { TYPE } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";
import type { TabRoutes } from "@/types/routes";
import JournalScreen from "./journal/JournalScreen";
import { later } from "./later";

const BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabRoutes>();
const Reframes = later((screens) => screens.ReframesScreen);
const Settings = later((screens) => screens.SettingsScreen);

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? "accent" : "muted"} />
    ),
  };
}

export default function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { muted } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Journal"
        component={JournalScreen}
        options={tab(t("journal.title"), "menu-book")}
      />
      <Tabs.Screen
        name="Reframes"
        component={Reframes}
        options={tab(t("reframes.title"), "balance")}
      />
      <Tabs.Screen
        name="Settings"
        component={Settings}
        options={tab(t("settings.title"), "settings")}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ label: TYPE.tab });
