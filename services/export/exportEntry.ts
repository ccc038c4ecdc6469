import type { TFunction } from "i18next";

import type { Language } from "@/types/language";
import type { Entry } from "@/types/record";

import { outlineEntry } from "./outline";
import { renderPlainText } from "./plainText";
import { shareFile } from "./shareFile";
import { sharePdf } from "./sharePdf";
import type { ExportFormat } from "./types";

// Shares one record as a file. `language` is the one that `t` speaks.
export async function exportEntry(
  entry: Entry,
  format: ExportFormat,
  t: TFunction,
  language: Language,
): Promise<void> {
  const outline = outlineEntry(entry, t, language);
  if (format === "pdf") return sharePdf(outline);
  return shareFile({
    name: `${outline.name}.txt`,
    mimeType: "text/plain",
    content: renderPlainText(outline),
  });
}
