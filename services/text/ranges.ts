import type { Range } from "./tokens";

// Lists the positions of the tokens that some ranges cover.
function positionsIn(ranges: Range[]): Set<number> {
  const positions = new Set<number>();
  ranges.forEach(({ from, to }) => {
    for (let at = from; at < to; at++) positions.add(at);
  });
  return positions;
}

// Leaves out each range that shares a token with an exception.
export function withoutOverlaps<Item extends Range>(
  ranges: Item[],
  exceptions: Range[],
): Item[] {
  if (ranges.length === 0 || exceptions.length === 0) return ranges;
  const barred = positionsIn(exceptions);
  return ranges.filter(({ from, to }) => {
    for (let at = from; at < to; at++) if (barred.has(at)) return false;
    return true;
  });
}

// Of ranges in a matcher's order, leaves out those inside a longer one. The first of equals stays.
export function keepLongest<Item extends Range>(ranges: Item[]): Item[] {
  if (ranges.length < 2) return ranges;
  const kept: Item[] = [];
  ranges.forEach((range) => {
    const last = kept[kept.length - 1];
    if (last && range.to <= last.to) return;
    if (last?.from === range.from) kept.pop();
    kept.push(range);
  });
  return kept;
}
