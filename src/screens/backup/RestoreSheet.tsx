import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import { isLedgerEmpty } from '../../domain/backup/backupContents';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocalDate } from '../../hooks/useLocalDate';
import { LANGUAGE_NAMES } from '../../i18n/translations';
import type { RestorePreview } from '../../operations/backup/restoreBackup';
import { spacing } from '../../styles/tokens';
import { ComparisonTable } from './ComparisonTable';

export interface RestoreSheetProps {
  preview: RestorePreview;
  onConfirm(): void;
}

export function RestoreSheet({
  preview: { backup, backupCounts, currentCounts, newerEntryCount },
  onConfirm,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const getLocalDate = useLocalDate();
  const { formatDate } = useFormatter();
  const { displayCurrency, language } = backup.settings;
  const date = getLocalDate(backup.createdAt);
  const isReplacing = !isLedgerEmpty(currentCounts);
  const warnings = [
    t('backup.preview.warning'),
    newerEntryCount > 0 &&
      t('backup.preview.newerEntries', { count: newerEntryCount }),
  ].filter(Boolean);
  return (
    <Sheet title={t('backup.preview.title')}>
      <SheetBody
        contentStyle={styles.content}
        footer={
          <Button
            label={t(`backup.preview.${isReplacing ? 'replace' : 'restore'}`)}
            variant={isReplacing ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
        }
      >
        <ListRow
          leading={<IconBadge icon={FileCheck} color="green" />}
          title={t('backup.preview.date', { date: formatDate(date, 'long') })}
          subtitle={`${displayCurrency} · ${LANGUAGE_NAMES[language]}`}
        />
        {isReplacing && <Banner message={warnings.join(' ')} />}
        <ComparisonTable
          currentCounts={currentCounts}
          backupCounts={backupCounts}
        />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
});
