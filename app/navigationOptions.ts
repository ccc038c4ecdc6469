import type { NavigationContainerProps } from "@react-navigation/native";

// Phones bring their own Back button and screen reader focus.
export const PLATFORM_NAVIGATION: Omit<NavigationContainerProps, "children"> =
  {};
