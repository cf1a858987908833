import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import type { ColorToken } from '../styles/theme';
import { radii, sizes, spacing } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsBehindOverlay } from './overlays/OverlayHost';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveText';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { background?: ColorToken; foreground: ColorToken }
> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'textPrimary' },
  destructive: { background: 'negative', foreground: 'onNegative' },
  text: { foreground: 'textPrimary' },
  destructiveText: { foreground: 'negative' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isRunning } = useExclusiveAction(onPress);
  const { background, foreground } = VARIANT_COLORS[variant];
  // Behind its own dialog, the action is waiting for the user, not working.
  const isBehindOverlay = useIsBehindOverlay();
  const showsProgress = isBusy || (isRunning && !isBehindOverlay);
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsProgress}
      disabled={isDisabled || showsProgress}
      onPress={runAction}
      style={[
        styles.button,
        background
          ? { backgroundColor: colors[background] }
          : styles.textButton,
        style,
      ]}
    >
      {showsProgress ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <AppText
        variant="emphasis"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  textButton: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
