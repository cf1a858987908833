/** A span of a track, as fractions of the track's width. */
export interface WaterfallBar {
  offset: number;
  length: number;
}

/** One bar per part, each starting where the previous one ends. The track spans zero and every running total. */
export function buildWaterfall(partsMinor: number[]): WaterfallBar[] {
  const runningTotals = [0];
  partsMinor.forEach((partMinor, index) =>
    runningTotals.push(runningTotals[index] + partMinor),
  );
  const minimum = Math.min(...runningTotals);
  const range = Math.max(...runningTotals) - minimum || 1;
  return partsMinor.map((partMinor, index) => ({
    offset:
      (Math.min(runningTotals[index], runningTotals[index + 1]) - minimum) /
      range,
    length: Math.abs(partMinor) / range,
  }));
}
