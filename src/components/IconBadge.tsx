import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CategoryColor } from '../domain/category';
import { radii } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';
import { Gradient } from './Gradient';

export interface IconBadgeProps {
  icon: LucideIcon;
  /** `accent` puts the icon on the accent gradient. */
  color: CategoryColor | 'accent';
  size?: number;
}

export function IconBadge({
  icon: Glyph,
  color,
  size = 40,
}: IconBadgeProps): ReactElement {
  const { colors, categoryColors } = useTheme();
  const palette = color === 'accent' ? undefined : categoryColors[color];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: palette?.tint },
      ]}
    >
      {color === 'accent' && <Gradient name="accent" />}
      <View>
        <Glyph
          size={Math.round(size * 0.48)}
          color={palette?.icon ?? colors.onAccent}
          strokeWidth={1.9}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
