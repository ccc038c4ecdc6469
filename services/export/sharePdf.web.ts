import { withTimeout } from "@/services/withTimeout";

import { renderHtml } from "./html";
import { PRINT_TIMEOUT_MS } from "./paper";
import { loadPrintFrame } from "./printFrame";
import { inTurn } from "./turns";
import type { Outline } from "./types";

// Opens the print dialog. The frame stays, as some browsers return before they have read it.
async function print(outline: Outline): Promise<void> {
  const html = renderHtml(outline, { hasPageMargins: true });
  const frame = await withTimeout(loadPrintFrame(html), PRINT_TIMEOUT_MS);
  // Browsers name the file after the frame's title or after the page's.
  const pageTitle = document.title;
  document.title = outline.name;
  try {
    frame.contentWindow?.print();
  } finally {
    document.title = pageTitle;
  }
}

// Prints a record. The browser's dialog offers the region's paper and "Save as PDF".
export function sharePdf(outline: Outline): Promise<void> {
  return inTurn(() => print(outline));
}
