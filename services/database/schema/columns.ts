import { customType, integer } from "drizzle-orm/sqlite-core";

// SQLite's bindings cut text at a NUL, drop a leading BOM and replace lone
// surrogates, each platform in its own way. U+0001 introduces an escape.
// Whole pairs are matched only to be skipped: Babel mistranslates the u flag here.
const FRAGILE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\u0001\uFEFF\uD800-\uDFFF]/g;
const ESCAPED = /\u0001([0-9a-f]{4})/g;

// Writes fragile characters as escapes that every platform stores unchanged.
export function escapeText(text: string): string {
  return text.replace(FRAGILE, (unit) =>
    unit.length > 1
      ? unit
      : `\u0001${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

// Reverses escapeText.
function unescapeText(stored: string): string {
  return stored.replace(ESCAPED, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** A column for a person's words, which come back exactly as written. */
export const exactText = customType<{ data: string; driverData: string }>({
  dataType: () => "text",
  toDriver: escapeText,
  fromDriver: unescapeText,
});

// A boolean column that always has a value.
export function flag() {
  return integer({ mode: "boolean" }).notNull();
}
