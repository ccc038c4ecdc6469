/** In points. */
export const PAGE_MARGIN = 54;
export const PRINT_TIMEOUT_MS = 30_000;

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

// Gives the size, in points, of the paper that printers hold in a region.
export function paperSize(region: string | null | undefined): {
  width: number;
  height: number;
} {
  return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}
