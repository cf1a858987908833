import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';
import { CONTROL_COLORS, type ControlVariant } from './controlVariant';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = CONTROL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
