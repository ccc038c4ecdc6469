import { PAGE_MARGIN } from "./paper";
import type { Outline, OutlineItem, OutlineSection } from "./types";

// System fonts only: one that has to load can print blank.
const STYLE = `
  html { color: #111; font: 11pt/1.5 -apple-system, Roboto, "Segoe UI", sans-serif; -webkit-text-size-adjust: none; }
  body { margin: 0; overflow-wrap: anywhere; }
  h1, h2, h3, p, ul { margin: 0; }
  h1 { font-size: 20pt; }
  h2 { margin-top: 16pt; font-size: 13pt; color: #0051d5; }
  h3 { margin-top: 8pt; font-size: 11pt; }
  h2, h3 { break-after: avoid; }
  ul { padding-left: 16pt; }
  p, li { margin-top: 3pt; white-space: pre-wrap; orphans: 2; widows: 2; }
  header { padding-bottom: 8pt; border-bottom: 0.5pt solid #bbb; }
  footer { margin-top: 20pt; padding-top: 8pt; border-top: 0.5pt solid #bbb; font-size: 9pt; break-before: avoid; break-inside: avoid; }
  footer, .quiet { color: #555; }
  .notes { display: inline-block; font-size: 10pt; }
`;

// Keeps markup in a person's words from being read as markup.
function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

// Renders an item as a paragraph or as a row of a list.
function renderItem(
  { label, text, notes }: OutlineItem,
  tag: "p" | "li",
): string {
  const heading = label ? `<h3>${escapeHtml(label)}</h3>` : "";
  const aside =
    notes.length > 0
      ? ` <span class="quiet notes">— ${escapeHtml(notes.join(" · "))}</span>`
      : "";
  return `${heading}<${tag}>${escapeHtml(text)}${aside}</${tag}>`;
}

// Renders what stands under one heading.
function renderBody(
  { isList, items }: OutlineSection,
  emptyNote: string,
): string {
  if (items.length === 0)
    return `<p class="quiet">${escapeHtml(emptyNote)}</p>`;
  const rows = items
    .map((item) => renderItem(item, isList ? "li" : "p"))
    .join("");
  return isList ? `<ul>${rows}</ul>` : rows;
}

// Renders a record as a self-contained page to print.
export function renderHtml(
  outline: Outline,
  { hasPageMargins }: { hasPageMargins: boolean },
): string {
  const sections = outline.sections.map(
    (section) =>
      `<h2>${escapeHtml(section.heading)}</h2>${renderBody(section, outline.emptyNote)}`,
  );
  return `<!DOCTYPE html>
<html lang="${outline.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${outline.name}</title>
<style>${hasPageMargins ? `@page { margin: ${PAGE_MARGIN}pt; }` : ""}${STYLE}</style>
</head>
<body>
<header><h1>${escapeHtml(outline.title)}</h1><p class="quiet">${escapeHtml(outline.date)}</p></header>
${sections.join("\n")}
<footer>${escapeHtml(outline.footer)}</footer>
</body>
</html>`;
}
