import { isFilled } from "./record";

// Adds text after what is already written, never over it.
export function appendText(written: string, added: string): string {
  return isFilled(written)
    ? `${written.trimEnd()}\n${added.trim()}`
    : added.trim();
}

// Takes a span out of a text and closes the gap, keeping a line break if there was one.
export function cutSpan(text: string, start: number, end: number): string {
  const before = text.slice(0, start).trimEnd();
  const after = text.slice(end).trimStart();
  const gapBefore = text.slice(before.length, start);
  const gapAfter = text.slice(end, text.length - after.length);
  if (!before || !after) return before + after;
  return (
    before +
    (gapAfter.includes("\n") ? gapAfter : gapBefore || gapAfter) +
    after
  );
}

// Where a dragged row lands: past each neighbour that it has half covered.
export function indexAfterDrag(
  heights: number[],
  from: number,
  distance: number,
): number {
  const step = Math.sign(distance);
  let left = Math.abs(distance);
  let index = from;
  for (
    let next = heights[index + step];
    next && left > next / 2;
    next = heights[index + step]
  ) {
    left -= next;
    index += step;
  }
  return index;
}
