import regular from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";
import semibold from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
import bold from "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf";
import { Asset } from "expo-asset";

// Adds Inter as one family; text shows in the system font until it arrives.
export function loadFonts(): void {
  const files = { 400: regular, 600: semibold, 700: bold };
  for (const [weight, file] of Object.entries(files)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(
      new FontFace("Inter", source, { weight, display: "swap" }),
    );
  }
}
