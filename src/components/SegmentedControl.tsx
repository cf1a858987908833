import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { radii, sizes } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Read by screen readers instead of an abbreviated `label`. */
  accessibilityLabel?: string;
}

export interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  variant?: 'muted' | 'header';
  /** Gives a longer label a wider segment, so that labels which barely fit keep one text size. */
  isProportional?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  variant = 'muted',
  isProportional = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const unselectedColor = variant === 'header' ? 'onHeader' : 'textSecondary';
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, styles[variant]]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-selected={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onChange(segment.value);
            }}
            style={[
              styles.touchTarget,
              isProportional ? styles.proportionalWidth : styles.equalWidth,
            ]}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'textPrimary' : unselectedColor}
                shrinkToFit
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.control,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.headerTrack },
  touchTarget: {
    height: sizes.touchTarget,
    paddingVertical: TRACK_PADDING,
  },
  equalWidth: { flex: 1 },
  proportionalWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.control - 2,
  },
  selectedSegment: {
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  label: { fontSize: 14 },
}));
