import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getLineName } from '../../components/balances/lineName';
import { CategoryBadge } from '../../components/CategoryBadge';
import { FieldError } from '../../components/FieldError';
import { Touchable } from '../../components/Touchable';
import {
  parseLineAmount,
  type DraftLine,
} from '../../domain/snapshotDraftLine';
import { useCategories } from '../../hooks/useCategories';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useFormatter } from '../../hooks/useFormatter';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import type { LiveRates } from '../../store/useRates';
import { sizes, spacing } from '../../styles/tokens';
import { useDraftSelector } from './draftStore';
import type { FieldFocus } from './fieldFocus';
import { LineAmountField } from './LineAmountField';
import { LineCaption } from './LineCaption';
import { NegativeAmountNotice } from './NegativeAmountNotice';
import { useLineActions } from './useLineActions';
import { useRowFocus } from './useRowFocus';

export interface LineRowProps extends LiveRates {
  holdingId: string;
  fieldFocus: FieldFocus;
  /** Whether an amount that is empty or half typed is reported as an error. */
  isValidated: boolean;
  /** The height of the footer, above which Undo is shown. */
  snackbarOffset: number;
}

interface LineContentProps extends LineRowProps {
  line: DraftLine;
}

/** With less room than this for the name, the amount wraps onto its own line. */
const MIN_NAME_WIDTH = 116;

/** Below this `useScaledWidth`, the name needs the badge's room, unless it has a line of its own. */
const MIN_WIDTH_WITH_BADGE = 384;

function LineContent({
  line,
  rates,
  isRefreshing,
  fieldFocus,
  isValidated,
  snackbarOffset,
}: LineContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmountError } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useCompactDisplay();
  const hasBadge = useScaledWidth() >= MIN_WIDTH_WITH_BADGE || isNarrow;
  const { rowRef, isFocused, setIsFocused } = useRowFocus(fieldFocus);
  const numberFormat = useDraftSelector(draft => draft.numberFormat);
  const category = useCategories().getCategory(line.categoryId);
  const name = getLineName(line, category);
  const actions = useLineActions(line, name, snackbarOffset);

  const amount = parseLineAmount(line, numberFormat);
  const amountError = 'error' in amount ? amount.error : null;
  const isPartialInput =
    amountError === 'empty' || (amountError === 'invalid' && isFocused);
  const error = isPartialInput && !isValidated ? null : amountError;

  return (
    <View ref={rowRef} style={styles.row}>
      <View style={styles.nameAndAmount}>
        <Touchable
          aria-label={t('snapshots.line.edit', { name })}
          onPress={actions.editDetails}
          style={[styles.details, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
        >
          {hasBadge && <CategoryBadge category={category} size={36} />}
          <View style={styles.names}>
            <AppText weight="medium" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {line.label.trim()
                ? category.displayName
                : t('snapshots.line.addLabel')}
            </AppText>
          </View>
        </Touchable>
        <LineAmountField
          line={line}
          name={name}
          fieldFocus={fieldFocus}
          isFocused={isFocused}
          isInvalid={error !== null}
          onFocusChange={setIsFocused}
          onChangeCurrency={actions.changeCurrency}
        />
      </View>
      {error === null && (
        <LineCaption
          line={line}
          rate={rates[line.currency]}
          isRefreshing={isRefreshing}
        />
      )}
      {error === 'negative' && (
        <NegativeAmountNotice
          kind={line.kind}
          onMove={actions.moveToOppositeKind}
        />
      )}
      {error !== null && error !== 'negative' && (
        <FieldError
          message={formatAmountError(error, line.currency)}
          align="right"
        />
      )}
    </View>
  );
}

export const LineRow = memo(function ConnectedLineRow(
  props: LineRowProps,
): ReactElement | null {
  const line = useDraftSelector(draft =>
    draft.lines.find(({ holdingId }) => holdingId === props.holdingId),
  );
  return line ? <LineContent {...props} line={line} /> : null;
});

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingTop: 10, paddingBottom: spacing.xs },
  nameAndAmount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  details: {
    // Takes nearly all the spare width beside the amount, which fills the row only once it has wrapped.
    flexGrow: 1000,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  names: { flex: 1 },
});
