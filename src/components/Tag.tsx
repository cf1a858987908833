import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './tone';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <AppText
        variant="caption"
        weight="medium"
        color={foreground}
        shrinkToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
  label: { fontSize: 12 },
});
