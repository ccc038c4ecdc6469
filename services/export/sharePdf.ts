import { File } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { withTimeout } from "@/services/withTimeout";

import { renderHtml } from "./html";
import { PAGE_MARGIN, paperSize, PRINT_TIMEOUT_MS } from "./paper";
import { shareNewFile } from "./shareSheet";
import type { Outline } from "./types";

// Prints to a file of the library's own naming.
async function print(outline: Outline): Promise<File> {
  // iOS takes its margins as an option and Android from CSS. Both at once could add up.
  const isIos = Platform.OS === "ios";
  const margins = {
    top: PAGE_MARGIN,
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    left: PAGE_MARGIN,
  };
  const printing = printToFileAsync({
    html: renderHtml(outline, { hasPageMargins: !isIos }),
    margins: isIos ? margins : undefined,
    ...paperSize(getLocales()[0].regionCode),
  });
  return new File((await withTimeout(printing, PRINT_TIMEOUT_MS)).uri);
}

// Hands a record to the share sheet as a PDF.
export function sharePdf(outline: Outline): Promise<void> {
  return shareNewFile(
    `${outline.name}.pdf`,
    "application/pdf",
    async (file) => {
      const printed = await print(outline);
      await printed.move(file);
    },
  );
}
