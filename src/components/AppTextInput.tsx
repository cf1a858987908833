import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  type ComponentRef,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE } from '../styles/tokens';
import { createThemedStyles, useTheme } from '../styles/useTheme';
import { SheetContext } from './overlays/Sheet';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface AppTextInputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInputHandle>;
}

/** A borderless themed input. Inside a sheet it is the sheet's own input, which lifts the sheet above the keyboard. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isInSheet = useContext(SheetContext) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : TextInput
  ) as ComponentType<AppTextInputProps>;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.textPrimary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // The button above iOS's number pads, which have no return key.
      inputAccessoryViewButtonLabel={t('common.done')}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    includeFontPadding: false,
    color: colors.textPrimary,
  },
}));
