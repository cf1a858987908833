import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { IncompleteTag } from '../../components/IncompleteTag';
import { useRateSheet } from '../../components/rates/useRateSheet';
import { listActiveLines } from '../../domain/snapshotDraft';
import {
  sumDraftLines,
  type DraftTotals,
} from '../../domain/snapshotDraftTotals';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import type { LiveRates } from '../../store/useRates';
import { spacing } from '../../styles/tokens';
import { useDraftSelector } from './draftStore';
import { RunningTotals, Total } from './RunningTotals';

export interface EditorFooterProps extends Pick<ViewProps, 'onLayout'> {
  liveRates: LiveRates;
  failureMessage: string | null;
  isValidated: boolean;
  onSave(): Promise<void>;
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
  const isKeyboardVisible = useKeyboardVisibility();
  const lines = useDraftSelector(draft => draft.lines);
  const totals = sumDraftLines({ lines, numberFormat }, displayCurrency, rates);
  const isLoading =
    isRefreshing &&
    totals.currenciesWithoutRate.some(currency => !(currency in rates));
  const isIncomplete = totals.isIncomplete && !isLoading;
  const errorMessage =
    isValidated && listActiveLines({ lines }).length === 0
      ? t('snapshots.editor.noLines')
      : failureMessage;

  return (
    <Footer isRaised onLayout={onLayout}>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      {isKeyboardVisible ? (
        <View style={styles.row}>
          <View style={styles.summary}>
            <Total
              name="netWorth"
              layout="start"
              totals={totals}
              isLoading={isLoading}
            />
            {isIncomplete && <IncompleteTag />}
          </View>
          <Button
            label={t('common.save')}
            onPress={onSave}
            style={styles.inlineButton}
          />
        </View>
      ) : (
        <>
          {isIncomplete && (
            <ExclusionNotice totals={totals} isRefreshing={isRefreshing} />
          )}
          <RunningTotals totals={totals} isLoading={isLoading} />
          <Button label={t('snapshots.editor.save')} onPress={onSave} />
        </>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.xs,
  },
  inlineButton: { minWidth: 112 },
});
