import type { Outline, OutlineItem, OutlineSection } from "./types";

// Renders an item. In a list, its later lines are indented to stay under the dash.
function renderItem(
  { label, text, notes }: OutlineItem,
  isList: boolean,
): string {
  const line = notes.length > 0 ? `${text} — ${notes.join(" · ")}` : text;
  if (isList) return `- ${line.replaceAll("\n", "\n  ")}`;
  return label ? `${label}\n${line}` : line;
}

// Renders a heading and what stands under it.
function renderSection(
  { heading, isList, items }: OutlineSection,
  emptyNote: string,
): string {
  const body = items
    .map((item) => renderItem(item, isList))
    .join(isList ? "\n" : "\n\n");
  return `${heading}\n${body || emptyNote}`;
}

// Renders a record as plain text.
export function renderPlainText({
  title,
  date,
  sections,
  emptyNote,
  footer,
}: Outline): string {
  const blocks = [
    `${title}\n${date}`,
    ...sections.map((section) => renderSection(section, emptyNote)),
    footer,
  ];
  return `${blocks.join("\n\n")}\n`;
}
