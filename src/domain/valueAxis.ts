export interface ValueAxis {
  minMinor: number;
  maxMinor: number;
  /** Round values between the two bounds, ascending. */
  ticksMinor: number[];
}

const STEP_FACTORS = [1, 2, 2.5, 5];
const MAX_LINE_STEP_COUNT = 6;
const MAX_BAR_STEP_COUNT = 4;

/** Keeps the steps of tiny or zero values at whole amounts. */
const MIN_SPAN_MINOR = 3000;

/** Fractions of the largest absolute value. The minimum keeps labels short and a small expense from filling the chart. */
const MIN_SPAN_RATIO = 0.005;
const FLAT_SPAN_RATIO = 0.2;

/** Fractions of the span. */
const TOP_PADDING_RATIO = 0.1;
const BOTTOM_PADDING_RATIO = 0.2;

function buildAxis(
  minMinor: number,
  maxMinor: number,
  maxStepCount: number,
): ValueAxis {
  const minStep = (maxMinor - minMinor) / maxStepCount;
  const power = 10 ** Math.floor(Math.log10(minStep));
  const step =
    power * (STEP_FACTORS.find(factor => factor * power >= minStep) ?? 10);
  const firstIndex = Math.ceil(minMinor / step);
  const ticksMinor = Array.from(
    { length: Math.floor(maxMinor / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
  return { minMinor, maxMinor, ticksMinor };
}

/** Fits `valuesMinor` with some padding. It goes below zero only when a value does. */
export function buildLineAxis(valuesMinor: number[]): ValueAxis {
  const lowest = Math.min(...valuesMinor);
  const highest = Math.max(...valuesMinor);
  const magnitude = Math.max(-lowest, highest);
  const span = Math.max(
    highest - lowest,
    magnitude * (lowest === highest ? FLAT_SPAN_RATIO : MIN_SPAN_RATIO),
    MIN_SPAN_MINOR,
  );
  const paddedMin = (lowest + highest - span) / 2 - span * BOTTOM_PADDING_RATIO;
  const paddedMax = (lowest + highest + span) / 2 + span * TOP_PADDING_RATIO;
  return buildAxis(
    lowest < 0 ? paddedMin : Math.max(paddedMin, 0),
    paddedMax,
    MAX_LINE_STEP_COUNT,
  );
}

/** From zero to the highest of `valuesMinor`. */
export function buildBarAxis(valuesMinor: number[]): ValueAxis {
  return buildAxis(
    0,
    Math.max(...valuesMinor, MIN_SPAN_MINOR),
    MAX_BAR_STEP_COUNT,
  );
}

/** The distance of `valueMinor` from the top of a plot that is `height` tall. */
export function getValueOffset(
  { minMinor, maxMinor }: ValueAxis,
  valueMinor: number,
  height: number,
): number {
  return ((maxMinor - valueMinor) / (maxMinor - minMinor)) * height;
}
