import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { radii, sizes, spacing } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './tone';
import { Touchable } from './Touchable';

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): unknown };
}

export function Banner({
  message,
  tone = 'warning',
  icon,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isRunning } = useExclusiveAction(() => action?.onPress());
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.content}>
        <Icon
          icon={icon ?? (tone === 'neutral' ? Info : CircleAlert)}
          size={18}
          color={foreground}
        />
        <AppText
          variant="caption"
          weight="medium"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        // Yoga ignores the top margin of a direct child of a wrapping row.
        <View>
          <Touchable
            aria-label={action.label}
            aria-busy={isRunning}
            onPress={runAction}
            style={styles.action}
          >
            {isRunning ? (
              <ActivityIndicator aria-hidden color={colors[foreground]} />
            ) : (
              <AppText
                variant="caption"
                weight="bold"
                color={foreground}
                align="right"
              >
                {action.label}
              </AppText>
            )}
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  // A long action label moves below the message.
  content: { flexGrow: 1, flexBasis: '75%', flexDirection: 'row', gap: 10 },
  message: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
