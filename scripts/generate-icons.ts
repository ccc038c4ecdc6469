// Renders every app image from assets/images/icon.svg: npx tsx scripts/generate-icons.ts
import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./chromium";

const FOLDER = path.join(__dirname, "../assets/images");
const BLUE_ON_DARK = "#85B3FF";

interface Picture {
  name: string;
  size: number;
  /** The drawing's share of the picture's width. */
  scale: number;
  color?: string;
  /** Transparent unless given. */
  ground?: string;
}

// Android crops adaptive icons and splash images to a circle, hence their margins.
const PICTURES: Picture[] = [
  { name: "icon", size: 1024, scale: 0.68, ground: "white" },
  { name: "adaptive-icon", size: 1024, scale: 0.46 },
  { name: "splash", size: 1024, scale: 0.6 },
  { name: "splash-dark", size: 1024, scale: 0.6, color: BLUE_ON_DARK },
  { name: "favicon", size: 48, scale: 1 },
];

/** Centres the drawing on a page of its own. */
function toPage(svg: string, { scale, color, ground }: Picture): string {
  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground ?? "none"} }
    svg { width: ${scale * 100}vw; ${color ? `color: ${color}` : ""} }
  </style>${svg}`;
}

/** Writes each picture as a PNG beside the drawing. */
async function generateIcons(): Promise<void> {
  const svg = readFileSync(path.join(FOLDER, "icon.svg"), "utf8");
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      await page.setViewportSize({ width: picture.size, height: picture.size });
      await page.setContent(toPage(svg, picture));
      await page.screenshot({
        path: path.join(FOLDER, `${picture.name}.png`),
        omitBackground: !picture.ground,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
