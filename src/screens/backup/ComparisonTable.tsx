import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { excludePresets } from '../../domain/backup/backupContents';
import type { TableCounts } from '../../domain/backup/backupFormat';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { LISTED_TABLES } from './listedTables';

export interface ComparisonTableProps {
  currentCounts: TableCounts;
  backupCounts: TableCounts;
}

const ARROW_SIZE = 14;

/** What the phone holds beside what the backup would put in its place. */
export function ComparisonTable({
  currentCounts,
  backupCounts,
}: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const rows = LISTED_TABLES.map(({ table }) => ({
    name: t(`backup.tables.${table}`),
    currentCount: excludePresets(currentCounts)[table],
    backupCount: excludePresets(backupCounts)[table],
  }));
  const header = (
    <View aria-hidden style={[styles.row, styles.header]}>
      <View style={styles.count}>
        <AppText variant="caption" color="textSecondary" shrinkToFit>
          {t('backup.preview.current')}
        </AppText>
      </View>
      <View style={styles.arrow} />
      <View style={styles.count}>
        <AppText variant="caption" weight="semiBold" shrinkToFit>
          {t('backup.preview.backup')}
        </AppText>
      </View>
    </View>
  );
  return (
    <RowGroup variant="inset" header={header}>
      {rows.map(row => (
        <View
          key={row.name}
          accessible
          role="group"
          aria-label={t('backup.preview.comparison', row)}
          style={styles.row}
        >
          <View style={styles.name}>
            <AppText weight="medium" shrinkToFit>
              {row.name}
            </AppText>
          </View>
          <View style={styles.count}>
            <AppText color="textSecondary" shrinkToFit>
              {formatCount(row.currentCount)}
            </AppText>
          </View>
          <View style={styles.arrow}>
            <Icon icon={ArrowRight} size={ARROW_SIZE} color="textSecondary" />
          </View>
          <View style={styles.count}>
            <AppText weight="semiBold" shrinkToFit>
              {formatCount(row.backupCount)}
            </AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  header: { justifyContent: 'flex-end', paddingBottom: 0 },
  name: { flex: 1 },
  count: { width: '22%', alignItems: 'flex-end' },
  arrow: { width: ARROW_SIZE, marginLeft: spacing.sm },
});
