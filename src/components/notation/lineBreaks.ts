/** In staff units. */
const CAPACITY_STEP = 4;
/** The staff shrinks to this fraction of its preferred size if that saves a line. */
const MIN_SHRINK_RATIO = 0.8;

function fillLines(widths: readonly number[], capacity: number): number[][] {
  const lines: number[][] = [];
  let remaining = -1;
  widths.forEach((width, index) => {
    if (width > remaining) {
      lines.push([]);
      remaining = capacity;
    }
    lines[lines.length - 1].push(index);
    remaining -= width;
  });
  return lines;
}

/** Groups bar indexes into the fewest lines of `capacity`, then evens the lines out. */
function breakIntoLines(barWidths: readonly number[], capacity: number): number[][] {
  let lines = fillLines(barWidths, capacity);
  const widestBar = Math.max(...barWidths);
  for (let reduced = capacity - CAPACITY_STEP; reduced >= widestBar; reduced -= CAPACITY_STEP) {
    const candidate = fillLines(barWidths, reduced);
    if (candidate.length > lines.length) break;
    lines = candidate;
  }
  return lines;
}

/**
 * Chooses the bars of each line and the largest scale, up to `maxScale`, at which they fit
 * `widthDp`. `barWidths` and `signatureWidth`, which every line repeats, are in staff units.
 */
export function fitLines(
  barWidths: readonly number[],
  signatureWidth: number,
  widthDp: number,
  maxScale: number,
): { scale: number; lines: number[][] } {
  const lines = breakIntoLines(barWidths, widthDp / (maxScale * MIN_SHRINK_RATIO) - signatureWidth);
  const lineWidths = lines.map((line) =>
    line.reduce((sum, index) => sum + barWidths[index], signatureWidth),
  );
  return { scale: Math.min(maxScale, widthDp / Math.max(...lineWidths)), lines };
}
