import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useRateSheet } from '../../components/rates/useRateSheet';
import { Skeleton } from '../../components/Skeleton';
import { listActiveLines } from '../../domain/snapshotDraft';
import {
  sumDraftLines,
  type DraftTotals,
} from '../../domain/snapshotDraftTotals';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import type { LiveRates } from '../../store/useRates';
import { spacing, typography } from '../../styles/tokens';
import { useDraftSelector } from './draftStore';

export interface EditorFooterProps extends Pick<ViewProps, 'onLayout'> {
  liveRates: LiveRates;
  failureMessage: string | null;
  isValidated: boolean;
  onSave(): Promise<void>;
}

interface TotalProps {
  label: string;
  amountMinor: number;
  isLoading: boolean;
  variant?: 'emphasis' | 'section';
  align?: 'left' | 'right';
}

function Total({
  label,
  amountMinor,
  isLoading,
  variant = 'emphasis',
  align,
}: TotalProps): ReactElement {
  return (
    <View
      accessible
      style={[styles.total, align === 'right' && styles.rightTotal]}
    >
      <AppText variant="caption" color="textSecondary" shrinkToFit>
        {label}
      </AppText>
      {isLoading ? (
        <Skeleton width={80} height={typography[variant].lineHeight} />
      ) : (
        <AmountText amountMinor={amountMinor} variant={variant} />
      )}
    </View>
  );
}

interface ExclusionNoticeProps {
  totals: DraftTotals;
  isRefreshing: boolean;
}

function ExclusionNotice({
  totals,
  isRefreshing,
}: ExclusionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const showRate = useRateSheet();
  const date = useDraftSelector(draft => draft.date);
  const { excludedCount: count, currenciesWithoutRate } = totals;
  const [currency] = currenciesWithoutRate;
  const summary = t('snapshots.editor.excluded', { count });
  if (!currency) {
    return <Banner message={summary} />;
  }
  const reason = t(
    isRefreshing
      ? 'snapshots.editor.loadingRate'
      : 'snapshots.editor.missingRate',
    {
      currencies: currenciesWithoutRate.join(', '),
    },
  );
  return (
    <Banner
      tone={isRefreshing ? 'neutral' : 'warning'}
      message={`${reason} ${summary}`}
      action={{
        label: t('snapshots.enterRate'),
        onPress: () => showRate({ currency, date }),
      }}
    />
  );
}

/** The running totals and Save. Above a keyboard they share one row, which leaves the room to the amounts. */
export function EditorFooter({
  liveRates: { rates, isRefreshing },
  failureMessage,
  isValidated,
  onSave,
  onLayout,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency, numberFormat } = useAppSelector(selectSettings);
  const isCompact = useKeyboardVisibility();
  const lines = useDraftSelector(draft => draft.lines);
  const totals = sumDraftLines({ lines, numberFormat }, displayCurrency, rates);
  const isLoading =
    isRefreshing &&
    totals.currenciesWithoutRate.some(currency => !(currency in rates));
  const errorMessage =
    isValidated && listActiveLines({ lines }).length === 0
      ? t('snapshots.editor.noLines')
      : failureMessage;

  return (
    <Footer isRaised onLayout={onLayout}>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      {totals.isIncomplete && !isLoading && (
        <ExclusionNotice totals={totals} isRefreshing={isRefreshing} />
      )}
      <View style={isCompact ? styles.row : styles.column}>
        <View style={[styles.row, styles.totals]}>
          {!isCompact && (
            <>
              <Total
                label={t('common.assets')}
                amountMinor={totals.assetsMinor}
                isLoading={isLoading}
              />
              <Total
                label={t('common.liabilities')}
                amountMinor={totals.liabilitiesMinor}
                isLoading={isLoading}
              />
            </>
          )}
          <Total
            label={t('common.netWorth')}
            amountMinor={totals.netWorthMinor}
            isLoading={isLoading}
            variant="section"
            align={isCompact ? 'left' : 'right'}
          />
        </View>
        <Button
          label={t(isCompact ? 'common.save' : 'snapshots.editor.save')}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  totals: { flexShrink: 1, alignItems: 'stretch' },
  total: {
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  rightTotal: { alignItems: 'flex-end' },
  saveButton: { minWidth: 128 },
});
