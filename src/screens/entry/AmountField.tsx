import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  AppTextInput,
  type TextInputHandle,
} from '../../components/AppTextInput';
import { useCurrencyPicker } from '../../components/pickers/useCurrencyPicker';
import { Pill } from '../../components/Pill';
import { applyAmountEdit } from '../../domain/amountInput';
import { getCurrencySymbol } from '../../domain/currency';
import { NO_BREAK_SPACE } from '../../domain/numberFormat';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { durationsMs, fontFamilies, spacing } from '../../styles/tokens';
import type { UpdateEntryValues } from './useEntryForm';

export interface AmountFieldProps {
  amountText: string;
  currency: string;
  onChange: UpdateEntryValues;
}

const PLACEHOLDER = '0';
const REGULAR_SIZE = { maxFontSize: 48, height: 64 };
/** Leaves room for the categories above the keypad of a short phone. */
const COMPACT_SIZE = { maxFontSize: 36, height: 46 };
const MIN_FONT_SIZE = 12;
const CARET_WIDTH = 4;

/** The large amount with its symbol and currency. An input can neither fit nor shrink to its text, so hidden copies size it. */
export function AmountField({
  amountText,
  currency,
  onChange,
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { numberFormat } = useAppSelector(selectSettings);
  const pickCurrency = useCurrencyPicker();
  const inputRef = useRef<TextInputHandle>(null);
  const [wasInitiallyEmpty] = useState(amountText === '');
  const { maxFontSize, height } = useCompactDisplay().isShort
    ? COMPACT_SIZE
    : REGULAR_SIZE;
  const rowSize = useLayoutSize();
  const pillSize = useLayoutSize();
  const fullTextSize = useLayoutSize();

  // A currency without a symbol of its own is named by the pill alone.
  const symbol = getCurrencySymbol(currency).replace(currency, '');
  const prefix = numberFormat === '1,234.56' ? symbol : '';
  const suffix = symbol && !prefix ? NO_BREAK_SPACE + symbol : '';
  const visibleText = amountText || PLACEHOLDER;

  const availableWidth =
    rowSize.width - pillSize.width - spacing.sm - 2 * CARET_WIDTH;
  const scale =
    rowSize.width > 0 && fullTextSize.width > availableWidth
      ? availableWidth / fullTextSize.width
      : 1;
  const font = {
    fontFamily: fontFamilies.bold,
    fontSize: Math.max(MIN_FONT_SIZE, Math.floor(maxFontSize * scale)),
  };
  const textStyle = { ...font, lineHeight: height };
  const textProps = {
    'aria-hidden': true,
    allowFontScaling: false,
    numberOfLines: 1,
    color: amountText === '' ? 'textSecondary' : 'textPrimary',
  } as const;

  async function changeCurrency(): Promise<void> {
    onChange({ currency: (await pickCurrency(currency)) ?? currency });
    if (amountText === '') {
      // If the picker's keyboard never hides, Android reports no new height for this sheet to rise by.
      setTimeout(() => inputRef.current?.focus(), durationsMs.medium);
    }
  }

  return (
    <View onLayout={rowSize.onLayout} style={[styles.row, { height }]}>
      <View style={styles.measurementArea}>
        <AppText
          {...textProps}
          weight="bold"
          onLayout={fullTextSize.onLayout}
          style={{ fontSize: maxFontSize }}
        >
          {prefix + visibleText + suffix}
        </AppText>
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.amount}
      >
        <AppText {...textProps} style={[textStyle, styles.symbol]}>
          {prefix}
        </AppText>
        <View style={styles.inputFrame}>
          <AppText {...textProps} style={[textStyle, styles.sizingText]}>
            {visibleText}
          </AppText>
          <AppTextInput
            ref={inputRef}
            aria-label={t('entry.amount')}
            value={amountText}
            placeholder={PLACEHOLDER}
            inputMode="decimal"
            autoFocus={wasInitiallyEmpty}
            autoComplete="off"
            allowFontScaling={false}
            onChangeText={text =>
              onChange({
                amountText: applyAmountEdit(
                  amountText,
                  text,
                  currency,
                  numberFormat,
                ),
              })
            }
            style={[font, styles.input]}
          />
        </View>
        <AppText {...textProps} style={[textStyle, styles.symbol]}>
          {suffix}
        </AppText>
      </Pressable>
      <View onLayout={pillSize.onLayout}>
        <Pill
          label={currency}
          aria-label={t('entry.currencyLabel', { currency })}
          trailingIcon={ChevronDown}
          onPress={changeCurrency}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  measurementArea: {
    position: 'absolute',
    right: 0,
    width: 4000,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
  amount: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  symbol: { flexShrink: 0 },
  // The input draws a typed digit before the layout follows, and would scroll sideways without spare width.
  inputFrame: {
    flexShrink: 1,
    marginRight: CARET_WIDTH - REGULAR_SIZE.maxFontSize,
  },
  // The padding is not the frame's, which Yoga would leave out of the input's 100%.
  sizingText: { paddingRight: REGULAR_SIZE.maxFontSize, opacity: 0 },
  input: { position: 'absolute', inset: 0, width: '100%' },
});
