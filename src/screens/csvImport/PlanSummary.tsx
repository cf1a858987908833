import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import type { ImportPlan } from '../../domain/csv/importPlan';
import { useFormatter } from '../../hooks/useFormatter';
import { radii, spacing } from '../../styles/tokens';

export interface PlanSummaryProps {
  plan: ImportPlan;
  fileName: string;
}

const COUNT_KEYS = {
  snapshots: 'csvExport.snapshotCount',
  transactions: 'csvExport.transactionCount',
} as const;

export function PlanSummary({
  plan,
  fileName,
}: PlanSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const hasRecords = plan.recordCount > 0;
  return (
    <View style={styles.card}>
      <Gradient name="header" />
      <View style={styles.file}>
        <Icon icon={FileSpreadsheet} size={16} color="onHeader" />
        <AppText
          variant="caption"
          weight="medium"
          color="onHeader"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}
        >
          {fileName}
        </AppText>
      </View>
      <AppText role="heading" variant="title" color="onHeader" shrinkToFit>
        {hasRecords
          ? t(COUNT_KEYS[plan.recordType], { count: plan.recordCount })
          : t('csvImport.preview.nothingNew')}
      </AppText>
      <AppText color="onHeader">
        {hasRecords
          ? formatDateRange(plan.dateRange)
          : t('csvImport.preview.nothingNewNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card, overflow: 'hidden' },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: spacing.xs,
  },
  fileName: { flex: 1 },
});
