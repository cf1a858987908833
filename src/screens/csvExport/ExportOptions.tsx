import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FailureBanner } from '../../components/FailureBanner';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import type { ExportCounts } from '../../database/csvRepository';
import { RECORD_TYPES, type RecordType } from '../../domain/csv/exportFormat';
import { shareCsvExport } from '../../store/csvExportApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

export interface ExportOptionsProps {
  counts: ExportCounts;
}

const BADGES = {
  snapshots: { icon: Layers, color: 'violet' },
  transactions: { icon: ReceiptText, color: 'cyan' },
} as const;

export function ExportOptions({ counts }: ExportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useAppSelector(selectSettings);
  const [progress, setProgress] = useState<number | null>(null);
  const [failedType, setFailedType] = useState<RecordType | null>(null);

  async function shareRecords(recordType: RecordType): Promise<void> {
    setFailedType(null);
    setProgress(0);
    const result = await dispatch(
      shareCsvExport({ recordType, language, onProgress: setProgress }),
    );
    setFailedType(shareCsvExport.rejected.match(result) ? recordType : null);
    setProgress(null);
  }

  const options = {
    snapshots: {
      title: t('common.tabs.Snapshots'),
      isEmpty: counts.snapshotCount === 0,
      summary: [
        t('csvExport.snapshotCount', { count: counts.snapshotCount }),
        t('csvExport.lineCount', { count: counts.lineCount }),
      ].join(' · '),
    },
    transactions: {
      title: t('common.tabs.Transactions'),
      isEmpty: counts.transactionCount === 0,
      summary: t('csvExport.transactionCount', {
        count: counts.transactionCount,
      }),
    },
  };

  return (
    <>
      <AppText color="textSecondary">{t('csvExport.description')}</AppText>
      <RowGroup variant="inset">
        {RECORD_TYPES.map(recordType => {
          const { title, isEmpty, summary } = options[recordType];
          return (
            <ListRow
              key={recordType}
              leading={<IconBadge {...BADGES[recordType]} />}
              title={title}
              subtitle={isEmpty ? t('csvExport.noRecords') : summary}
              trailing={<Icon icon={Share} />}
              disabled={isEmpty || progress !== null}
              onPress={() => shareRecords(recordType)}
            />
          );
        })}
      </RowGroup>
      {failedType !== null && (
        <FailureBanner
          message={t('csvExport.failure')}
          action={{
            label: t('common.retry'),
            onPress: () => shareRecords(failedType),
          }}
        />
      )}
      {progress === null ? (
        <AppText variant="caption" color="textSecondary">
          {t('csvExport.privacyNote')}
        </AppText>
      ) : (
        <ProgressBar label={t('csvExport.progress')} fraction={progress} />
      )}
    </>
  );
}
