import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useRateText } from '../../components/rates/useRateText';
import { TransactionRow } from '../../components/TransactionRow';
import { countDueOccurrences } from '../../domain/entryForm';
import { applyRate, isRatePending } from '../../domain/exchangeRate';
import type { Draft } from '../../domain/smartEntry';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import { useRates } from '../../store/useRates';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface DraftRowProps {
  draft: Draft;
  onEdit(): void;
  onRemove(): void;
}

function DraftNote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={useStyles().note}>
      {text}
    </AppText>
  );
}

export function DraftRow({
  draft,
  onEdit,
  onRemove,
}: DraftRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const getRateText = useRateText();
  const dueCount = countDueOccurrences(draft, useAppSelector(selectToday));
  const { displayCurrency } = useAppSelector(selectSettings);
  const category = useCategories().getCategory(draft.categoryId);
  const { amountMinor, currency, date } = draft;
  const { rates, isRefreshing } = useRates([currency], date);
  const rate = rates[currency];
  const conversion =
    rate && !(isRefreshing && isRatePending(rate.rateStatus))
      ? applyRate(amountMinor, currency, displayCurrency, rate)
      : undefined;
  return (
    <View style={styles.draft}>
      <View style={styles.row}>
        <View style={styles.transaction}>
          <TransactionRow
            transaction={{ ...draft, ...conversion }}
            showsDate
            onPress={onEdit}
          />
        </View>
        <IconButton
          icon={X}
          variant="plain"
          label={t('smartEntry.drafts.remove', {
            name: draft.note || category.displayName,
          })}
          onPress={onRemove}
        />
      </View>
      {currency !== displayCurrency && conversion?.rateUsed ? (
        <DraftNote
          text={`${formatAmount(amountMinor, { currency })} · ${getRateText({ ...conversion, currency, date })}`}
        />
      ) : null}
      {dueCount > 0 && (
        <DraftNote
          text={t('entry.notices.dueOccurrences', { count: dueCount })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  draft: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  transaction: { flex: 1, marginRight: -6 },
  note: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    backgroundColor: colors.surfaceInset,
  },
}));
