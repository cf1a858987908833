import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { CategoryColor } from '../../domain/category';
import type { Period, PeriodType } from '../../domain/period';
import { getSummaryPeriod, type Summary } from '../../domain/summary';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

export interface EarlierSummariesProps {
  summaries: Summary[];
  onSelect(period: Period): void;
}

const PAGE_SIZE = 12;

const PERIOD_COLORS: Record<PeriodType, CategoryColor> = {
  day: 'amber',
  week: 'blue',
  month: 'violet',
  quarter: 'cyan',
  half: 'lime',
  year: 'green',
};

export function EarlierSummaries({
  summaries,
  onSelect,
}: EarlierSummariesProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatter();
  const { areAmountsHidden } = useAppSelector(selectSettings);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function renderRow(summary: Summary): ReactElement {
    const period = getSummaryPeriod(summary);
    return (
      <ListRow
        key={summary.id}
        aria-label={formatPeriod(period)}
        leading={
          <IconBadge icon={Calendar} color={PERIOD_COLORS[period.periodType]} />
        }
        title={
          <>
            <AppText weight="medium">{formatPeriod(period)}</AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {areAmountsHidden
                ? t(`common.periodTypes.${period.periodType}`)
                : summary.text}
            </AppText>
          </>
        }
        hasChevron
        onPress={() => onSelect(period)}
      />
    );
  }

  return (
    <Section title={t('insights.earlier')}>
      <RowGroup>{summaries.slice(0, rowCount).map(renderRow)}</RowGroup>
      {summaries.length > rowCount && (
        <Button
          label={t('insights.showMore')}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
