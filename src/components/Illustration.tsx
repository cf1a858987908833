import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useCompactDisplay } from '../hooks/useCompactDisplay';
import { radii } from '../styles/tokens';
import { createThemedStyles, useTheme } from '../styles/useTheme';
import { IconBadge } from './IconBadge';

export interface IllustrationProps {
  icon: LucideIcon;
  /** Up to four smaller icons on the ring around `icon`. */
  ringIcons?: LucideIcon[];
}

const WIDTH = 180;
const HEIGHT = 152;
const RING_RADIUS = 74;
const RING_BADGES = [
  { color: 'violet', position: { left: 0, top: 8 } },
  { color: 'cyan', position: { right: 0, top: 8 } },
  { color: 'green', position: { left: 0, bottom: 4 } },
  { color: 'amber', position: { right: 0, bottom: 4 } },
] as const;

/** Keeps the button below the illustration on a small phone's screen. */
const SHORT_DISPLAY_SCALE = 0.75;

export function Illustration({
  icon,
  ringIcons = [],
}: IllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useCompactDisplay().isShort ? SHORT_DISPLAY_SCALE : 1;
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  return (
    <View aria-hidden style={[styles.illustration, size]}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.ring}>
        <Circle
          cx={WIDTH / 2}
          cy={HEIGHT / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="5 6"
        />
      </Svg>
      <IconBadge icon={icon} color="accent" size={76 * scale} />
      {ringIcons.map((ringIcon, index) => (
        <View
          key={index}
          style={[styles.ringBadge, RING_BADGES[index].position]}
        >
          <IconBadge
            icon={ringIcon}
            color={RING_BADGES[index].color}
            size={44 * scale}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute' },
  ringBadge: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
