import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { ImportPlan } from '../../domain/csv/importPlan';

export interface SkippedCountsProps {
  plan: ImportPlan;
}

export function SkippedCounts({ plan }: SkippedCountsProps): ReactElement {
  const { t } = useTranslation();
  const { recordType, duplicateCount, conflictCount, incompleteCount } = plan;
  return (
    <>
      {duplicateCount > 0 && (
        <Banner
          tone="neutral"
          icon={CopyCheck}
          message={t(`csvImport.preview.duplicates.${recordType}`, {
            count: duplicateCount,
          })}
        />
      )}
      {conflictCount > 0 && (
        <Banner
          message={t('csvImport.preview.conflicts', { count: conflictCount })}
        />
      )}
      {incompleteCount > 0 && (
        <Banner
          message={t('csvImport.preview.incomplete', {
            count: incompleteCount,
          })}
        />
      )}
    </>
  );
}
