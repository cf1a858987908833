import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingsRow } from '../../components/SettingsRow';
import { excludePresets } from '../../domain/backup/backupContents';
import type { TableCounts } from '../../domain/backup/backupFormat';
import { useFormatter } from '../../hooks/useFormatter';
import { LISTED_TABLES } from './listedTables';

export interface BackupContentsProps {
  counts: TableCounts;
}

export const BackupContents = memo(function BackupContentsView({
  counts,
}: BackupContentsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (
    <>
      <Banner
        tone="neutral"
        icon={LockOpen}
        message={t('backup.contents.privacy')}
      />
      <Section title={t('backup.contents.title')} variant="minor">
        <RowGroup>
          {LISTED_TABLES.map(({ table, icon }) => (
            <SettingsRow
              key={table}
              icon={icon}
              label={t(`backup.tables.${table}`)}
              value={formatCount(excludePresets(counts)[table])}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textSecondary">
          {t('backup.contents.settings')}
        </AppText>
      </Section>
    </>
  );
});
