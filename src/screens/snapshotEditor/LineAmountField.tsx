import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { TextInputHandle } from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { applyAmountEdit } from '../../domain/amountInput';
import { getNextHoldingId } from '../../domain/snapshotDraft';
import type { DraftLine } from '../../domain/snapshotDraftLine';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { HIDDEN_AMOUNT } from '../../i18n/numberFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { fontFamilies, sizes, typography } from '../../styles/tokens';
import { draftActions, useDraftSelector, useDraftStore } from './draftStore';
import type { FieldFocus } from './fieldFocus';

export interface LineAmountFieldProps {
  line: DraftLine;
  name: string;
  fieldFocus: FieldFocus;
  isFocused: boolean;
  isInvalid: boolean;
  onFocusChange(isFocused: boolean): void;
  onChangeCurrency(): void;
}

const MIN_WIDTH = 164;
/** The frame's borders and padding, the chevron and the caret. */
const FRAME_WIDTH = 44;

/** Below 1 when even the field's full width is too narrow for its text. */
function getTextScale(textWidth: number, fieldWidth: number): number {
  return textWidth > 0 && fieldWidth > 0
    ? Math.min(1, (fieldWidth - FRAME_WIDTH) / textWidth)
    : 1;
}

export function LineAmountField({
  line: { holdingId, currency, amountText, isEdited },
  name,
  fieldFocus,
  isFocused,
  isInvalid,
  onFocusChange,
  onChangeCurrency,
}: LineAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useDraftStore();
  const textSize = useLayoutSize();
  const fieldSize = useLayoutSize();
  const textScale = getTextScale(textSize.width, fieldSize.width);
  const { numberFormat, areAmountsHidden } = useAppSelector(selectSettings);
  const nextHoldingId = useDraftSelector(draft =>
    getNextHoldingId(draft, holdingId),
  );
  const inputRef = useRef<TextInputHandle>(null);
  const [isInitiallyFocused] = useState(() =>
    fieldFocus.isFocusPending(holdingId),
  );
  const isMasked = areAmountsHidden && !isFocused && !isEdited;

  useEffect(() => {
    fieldFocus.registerInput(holdingId, inputRef.current);
    return () => fieldFocus.registerInput(holdingId, null);
  }, [fieldFocus, holdingId]);

  function editAmount(text: string): void {
    const changes = {
      amountText: applyAmountEdit(amountText, text, currency, numberFormat),
    };
    dispatch(draftActions.editLine({ holdingId, changes }));
  }

  return (
    <View
      onLayout={fieldSize.onLayout}
      style={[
        styles.field,
        // Not `flexBasis`, whose changes the native renderer ignores.
        { width: Math.max(MIN_WIDTH, textSize.width + FRAME_WIDTH) },
      ]}
    >
      {/* An input cannot fit itself to its text, so its width and font size come from this invisible copy. */}
      <View aria-hidden style={styles.measurement}>
        <AppText
          variant="emphasis"
          numberOfLines={1}
          onLayout={textSize.onLayout}
        >
          {isMasked ? currency : currency + amountText}
        </AppText>
      </View>
      <TextField
        ref={inputRef}
        aria-label={t('snapshots.line.amount', { name })}
        aria-hidden={isMasked}
        value={amountText}
        placeholder={t('snapshots.line.amountPlaceholder')}
        isInvalid={isInvalid}
        // Android's `decimal-pad` drops a typed or pasted minus sign. On iOS the two types are the same keypad.
        keyboardType="numeric"
        autoComplete="off"
        // Android runs a `focus()` from the mounting frame before it attaches the view, and shows no keyboard.
        autoFocus={isInitiallyFocused}
        // While this is set, Android also selects everything when typing widens the field.
        selectTextOnFocus={!isFocused}
        returnKeyType={nextHoldingId ? 'next' : 'done'}
        inputAccessoryViewButtonLabel={t(
          nextHoldingId ? 'snapshots.editor.next' : 'common.done',
        )}
        submitBehavior="submit"
        onSubmitEditing={() =>
          nextHoldingId
            ? fieldFocus.focusAmount(nextHoldingId)
            : Keyboard.dismiss()
        }
        onChangeText={editAmount}
        onFocus={() => onFocusChange(true)}
        onBlur={() => {
          onFocusChange(false);
          dispatch(draftActions.normalizeLineAmount(holdingId));
        }}
        frameStyle={styles.frame}
        // The font is the same under the mask, because iOS drops the selection when it changes.
        style={[
          styles.input,
          { fontSize: typography.emphasis.fontSize * textScale },
          isMasked && styles.maskedInput,
        ]}
        leading={
          <Touchable
            aria-label={t('snapshots.line.currency', { name, currency })}
            onPress={onChangeCurrency}
            style={styles.currency}
          >
            <AppText
              variant="caption"
              weight="semiBold"
              color="textSecondary"
              style={{ fontSize: typography.caption.fontSize * textScale }}
            >
              {currency}
            </AppText>
            <Icon icon={ChevronDown} size={13} color="textSecondary" />
          </Touchable>
        }
        trailing={
          isMasked && (
            <Touchable
              aria-label={t('snapshots.line.showAmount', { name })}
              onPress={() => fieldFocus.focusAmount(holdingId)}
              style={styles.mask}
            >
              <AppText variant="emphasis">{HIDDEN_AMOUNT}</AppText>
            </Touchable>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  measurement: {
    position: 'absolute',
    width: 600,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
  frame: { gap: 0, paddingLeft: 0, paddingRight: 10 },
  input: { fontFamily: fontFamilies.semiBold, textAlign: 'right' },
  // Android does not focus a view without a width.
  maskedInput: { maxWidth: 1, opacity: 0 },
  mask: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  currency: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
  },
});
