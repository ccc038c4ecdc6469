export type ExportFormat = "pdf" | "text";

export type SweepScope = "old" | "all";

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** One paragraph or list item, with its ratings and other remarks. */
export interface OutlineItem {
  /** A small heading of its own. */
  label?: string;
  text: string;
  notes: string[];
}

export interface OutlineSection {
  heading: string;
  isList: boolean;
  items: OutlineItem[];
}

/** A record as words in order, with no format of its own. */
export interface Outline {
  /** The file's name without its extension. */
  name: string;
  language: string;
  title: string;
  date: string;
  sections: OutlineSection[];
  /** Stands under a heading that has no items. */
  emptyNote: string;
  footer: string;
}
