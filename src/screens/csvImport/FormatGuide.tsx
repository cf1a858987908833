import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { CsvFormat } from '../../domain/csv/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { ExampleTable } from './ExampleTable';

const FORMATS = ['spreadsheet', 'snapshots', 'transactions'] as const;

/** The accepted shapes of file, each with an example. */
export function FormatGuide(): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatter();
  const [format, setFormat] = useState<CsvFormat>('spreadsheet');
  const examples: Record<CsvFormat, string[][]> = {
    spreadsheet: [
      [
        t('common.date'),
        t('presets.asset-cash'),
        t('presets.asset-savings'),
        t('presets.liability-loans'),
      ],
      [
        formatDate('2025-01-31', 'numeric'),
        ...[3090, 8000, 4200].map(formatCount),
      ],
      [
        formatDate('2025-02-28', 'numeric'),
        ...[2885, 8450, 3900].map(formatCount),
      ],
    ],
    snapshots: [
      ['date', 'kind', 'category', 'amount', 'currency'],
      ['2025-01-31', 'asset', t('presets.asset-cash'), '3090.50', 'EUR'],
      [
        '2025-01-31',
        'liability',
        t('presets.liability-loans'),
        '4200.00',
        'GBP',
      ],
    ],
    transactions: [
      ['date', 'type', 'amount', 'currency', 'category'],
      ['2025-02-01', 'income', '3200.00', 'EUR', t('presets.income-salary')],
      ['2025-02-03', 'expense', '48.20', 'USD', t('presets.expense-travel')],
    ],
  };
  return (
    <Section title={t('csvImport.introduction.formats')} variant="minor">
      <SegmentedControl
        label={t('csvImport.introduction.formats')}
        segments={FORMATS.map(value => ({
          value,
          label: t(`csvImport.formats.${value}.name`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <Card style={styles.card}>
        <ExampleTable rows={examples[format]} />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.description}
        >
          {t(`csvImport.formats.${format}.description`)}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  description: { padding: spacing.xs, paddingTop: spacing.sm },
});
