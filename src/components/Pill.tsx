import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { CONTROL_COLORS, type ControlVariant } from './controlVariant';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface PillProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  label: string;
  /** Without it the pill is a static label. */
  onPress?(): void;
  variant?: ControlVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shown after the label. */
  children?: ReactNode;
}

const PILL_HEIGHT = 32;
const TOUCH_PADDING = (sizes.touchTarget - PILL_HEIGHT) / 2;

export function Pill({
  label,
  onPress,
  variant = 'muted',
  icon,
  trailingIcon,
  children,
  ...accessibilityProps
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = CONTROL_COLORS[variant];
  const content = (
    <View
      style={[
        styles.pill,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {icon && <Icon icon={icon} size={15} color={foreground} />}
      <AppText variant="caption" weight="medium" color={foreground} shrinkToFit>
        {label}
      </AppText>
      {children}
      {trailingIcon && (
        <Icon icon={trailingIcon} size={15} color={foreground} />
      )}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
  },
  pill: {
    minHeight: PILL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
});
