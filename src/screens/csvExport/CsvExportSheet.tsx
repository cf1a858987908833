import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useGetExportCountsQuery } from '../../store/csvExportApi';
import { ExportOptions } from './ExportOptions';

export function CsvExportSheet(): ReactElement {
  const { t } = useTranslation();
  const countsQuery = useGetExportCountsQuery();
  return (
    <Sheet title={t('csvExport.title')}>
      <SheetBody>
        <QueryBoundary
          query={countsQuery}
          skeleton={<ListSkeleton rowCount={2} />}
        >
          {counts =>
            counts.snapshotCount + counts.transactionCount > 0 ? (
              <ExportOptions counts={counts} />
            ) : (
              <EmptyState
                icon={FileSpreadsheet}
                ringIcons={[Layers, ReceiptText, Table, Share]}
                title={t('csvExport.empty.title')}
                message={t('csvExport.empty.message')}
              />
            )
          }
        </QueryBoundary>
      </SheetBody>
    </Sheet>
  );
}
