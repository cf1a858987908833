import FileCheck from 'lucide-react-native/icons/file-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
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
  if (plan.recordCount === 0) {
    return (
      <EmptyState
        icon={plan.problems.length > 0 ? FileX : FileCheck}
        title={t('csvImport.preview.nothingNew')}
        message={fileName}
      />
    );
  }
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
        {t(COUNT_KEYS[plan.recordType], { count: plan.recordCount })}
      </AppText>
      <AppText color="onHeader">{formatDateRange(plan.dateRange)}</AppText>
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
