import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CategoryBadge } from '../../components/CategoryBadge';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import { useRateSheet } from '../../components/rates/useRateSheet';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TextField } from '../../components/TextField';
import type { CalendarDate } from '../../domain/calendarDate';
import type { LineChanges } from '../../domain/snapshotDraft';
import type { DraftLine } from '../../domain/snapshotDraftLine';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { useRates } from '../../store/useRates';
import { spacing } from '../../styles/tokens';
import { useLinePickers } from './useLinePickers';

export interface LineSheetProps {
  initialLine: DraftLine;
  date: CalendarDate;
  /** Called on every change, so that dismissing the sheet loses nothing. */
  onChange(changes: LineChanges): void;
  onRemove(): void;
  onClose(): void;
}

export function LineSheet({
  initialLine,
  date,
  onChange,
  onRemove,
  onClose,
}: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRate } = useFormatter();
  const { displayCurrency } = useAppSelector(selectSettings);
  const showRate = useRateSheet();
  // Overlays render outside the draft's provider, so the sheet keeps its own copy of the line.
  const [line, setLine] = useState(initialLine);
  const { currency } = line;
  const category = useCategories().getCategory(line.categoryId);
  const rateUsed = useRates([currency], date).rates[currency]?.rateUsed;
  const pickers = useLinePickers(line, editLine);

  function editLine(changes: LineChanges): void {
    setLine(current => ({ ...current, ...changes }));
    onChange(changes);
  }

  return (
    <Sheet title={t(`snapshots.line.title.${line.kind}`)}>
      <SheetBody
        footer={
          <>
            <Button label={t('common.done')} onPress={onClose} />
            <Button
              label={t('snapshots.line.remove')}
              variant="destructiveText"
              onPress={onRemove}
            />
          </>
        }
      >
        <View style={styles.labelRow}>
          <CategoryBadge category={category} size={48} />
          <View style={styles.labelField}>
            <TextField
              aria-label={t('snapshots.line.label')}
              placeholder={t('snapshots.line.labelPlaceholder')}
              value={line.label}
              returnKeyType="done"
              onChangeText={label => editLine({ label })}
            />
          </View>
        </View>
        <RowGroup variant="inset">
          <SettingsRow
            icon={Tags}
            label={t('common.category')}
            value={category.displayName}
            onPress={pickers.changeCategory}
          />
          <SettingsRow
            icon={Coins}
            label={t('common.currency')}
            value={currency}
            onPress={pickers.changeCurrency}
          />
          {currency !== displayCurrency && (
            <SettingsRow
              icon={ArrowLeftRight}
              label={t('rates.title')}
              value={rateUsed ? formatRate(rateUsed) : t('common.ratePending')}
              onPress={() => showRate({ currency, date })}
            />
          )}
          <SettingsRow
            icon={ArrowDownUp}
            label={t(`snapshots.line.move.${line.kind}`)}
            description={t(`snapshots.line.moveHint.${line.kind}`)}
            onPress={pickers.moveToOppositeKind}
          />
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelField: { flex: 1 },
});
