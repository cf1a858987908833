import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, radii, sizes, spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Touchable } from './Touchable';

export interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'icon' | 'label' | 'description'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 20;

/** The thumb follows `isOn` alone, so it stays put while a prompt decides whether the change happens. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.short,
        }),
      },
    ],
  }));
  return (
    <SettingsRow {...rowProps}>
      <Touchable
        role="switch"
        aria-label={rowProps.label}
        aria-checked={isOn}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={styles.touchTarget}
      >
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </Touchable>
    </SettingsRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.xs,
  },
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.switchTrack },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.switchThumb,
  },
}));
