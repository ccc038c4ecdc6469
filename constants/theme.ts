import { Platform, type TextStyle } from "react-native";

const light = {
  ground: "#FFFFFF",
  card: "#F5F5F5",
  field: "#FFFFFF",
  hairline: "#E6E6E6",
  border: "#8E8E93",
  track: "#D9D9DE",
  text: "#111111",
  muted: "#666666",
  accent: "#0051D5",
  accentSoft: "#E0EBFC",
  onAccent: "#FFFFFF",
  danger: "#C4231A",
  dangerSoft: "#FDEDEC",
  warm: "#8A4A00",
  warmSoft: "#FDEBCF",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: "#121212",
  card: "#1F1F21",
  field: "#121212",
  hairline: "#2E2E31",
  border: "#77777C",
  track: "#3C3C40",
  text: "#ECECEC",
  muted: "#A8A8AD",
  accent: "#85B3FF",
  accentSoft: "#1B2E4E",
  onAccent: "#08172F",
  danger: "#FF958C",
  dangerSoft: "#3A1B19",
  warm: "#F5BE78",
  warmSoft: "#33260F",
  backdrop: "rgba(0, 0, 0, 0.75)",
};

export const PALETTES = { light, dark };

export const GUTTER = 16;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 8;
export const TOUCH_SIZE = 44;
export const MAX_PAGE_WIDTH = 640;

const IS_WEB = Platform.OS === "web";

// Phones scale points by the person's text size; a browser only scales rems.
function scaled(points: number): number {
  return IS_WEB ? (`${points / 16}rem` as unknown as number) : points;
}

function typeface(
  size: number,
  lineHeight: number,
  fontWeight: TextStyle["fontWeight"],
): TextStyle {
  return {
    fontFamily: IS_WEB ? "Inter, system-ui, sans-serif" : "Inter",
    fontSize: scaled(size),
    lineHeight: scaled(lineHeight),
    fontWeight,
  };
}

export const TYPE = {
  timer: { ...typeface(40, 48, "400"), fontVariant: ["tabular-nums"] },
  title: typeface(22, 28, "700"),
  heading: typeface(18, 24, "600"),
  body: typeface(16, 23, "400"),
  strong: typeface(16, 23, "600"),
  small: typeface(14, 20, "400"),
  label: typeface(14, 20, "600"),
  // The bars keep their size, as the platforms' own do, to leave room for the page.
  bar: { ...typeface(22, 28, "700"), fontSize: 22, lineHeight: 28 },
  tab: { ...typeface(12, 16, "600"), fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
