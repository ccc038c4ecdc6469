import { useColorScheme } from "react-native";
import { PALETTES, type Colors } from "@/constants/theme";

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

// Builds a style sheet once per theme, and returns the hook that picks between them.
export function themed<Styles>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: build(PALETTES.light), dark: build(PALETTES.dark) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
