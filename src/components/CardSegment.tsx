import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { radii, spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';

export interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** How far the card extends into a neighbouring segment: beyond its corner radius and its shadow's blur. */
const OVERHANG = 40;

/** One row's slice of a card that spans several list items. Each draws a taller card and clips it, so the shadows join. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.clip,
        isFirst && styles.firstClip,
        isLast && styles.lastClip,
      ]}
    >
      <View>
        <View
          style={[
            styles.card,
            isFirst && styles.topEdge,
            isLast && styles.bottomEdge,
          ]}
        />
        {!isFirst && (
          <View style={styles.divider}>
            <Divider />
          </View>
        )}
        <View
          style={[
            styles.content,
            isFirst && styles.topEdge,
            isLast && styles.bottomEdge,
          ]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  clip: { paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  firstClip: { paddingTop: 10 },
  lastClip: { paddingBottom: spacing.md },
  card: {
    position: 'absolute',
    top: -OVERHANG,
    bottom: -OVERHANG,
    left: 0,
    right: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  content: { overflow: 'hidden' },
  topEdge: {
    top: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottomEdge: {
    bottom: 0,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { paddingHorizontal: spacing.md },
}));
