import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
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

export function Illustration({
  icon,
  ringIcons = [],
}: IllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={styles.ring}>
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
      <IconBadge icon={icon} color="accent" size={76} />
      {ringIcons.map((ringIcon, index) => (
        <View
          key={index}
          style={[styles.ringBadge, RING_BADGES[index].position]}
        >
          <IconBadge
            icon={ringIcon}
            color={RING_BADGES[index].color}
            size={44}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: {
    width: WIDTH,
    height: HEIGHT,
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
