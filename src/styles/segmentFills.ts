import type { CategoryColor } from '../domain/category';
import type { Theme } from './theme';

/** 55% and 30% opacity as hexadecimal alpha channels. */
const REPEAT_ALPHAS = ['8C', '4D'];

/** A fill for each chart segment. Repeats of a color alternate between two fainter shades, so no neighbours match, even in a ring. */
export function listSegmentFills(
  colors: CategoryColor[],
  { categoryColors }: Theme,
): string[] {
  return colors.map((color, index) => {
    const { fill } = categoryColors[color];
    const earlierCount = colors
      .slice(0, index)
      .filter(earlierColor => earlierColor === color).length;
    return earlierCount === 0
      ? fill
      : fill + REPEAT_ALPHAS[(earlierCount - 1) % REPEAT_ALPHAS.length];
  });
}
