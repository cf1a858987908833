import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends AppTextInputProps {
  /** Shown under the field. */
  error?: string;
  /** Marks the field as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** An input in a frame that shows focus and errors. */
export function TextField({
  error,
  isInvalid = error !== undefined,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.frame,
          frameStyle,
          isFocused && styles.focusedFrame,
          isInvalid && styles.invalidFrame,
        ]}
      >
        {leading}
        <AppTextInput
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInset,
  },
  focusedFrame: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  invalidFrame: { borderColor: colors.negative },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
