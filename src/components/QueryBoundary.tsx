import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

export interface QueryBoundaryProps<Data> {
  query: { data?: Data; isError: boolean; refetch(): unknown };
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

export function LoadFailure({ onRetry }: { onRetry(): unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={CircleAlert}
        title={t('common.loadFailure.title')}
        message={t('common.loadFailure.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}

/** Renders the loading, failure or loaded state of a store query. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError) {
    return <LoadFailure onRetry={query.refetch} />;
  }
  return query.data === undefined ? skeleton : children(query.data);
}
