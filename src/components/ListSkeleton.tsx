import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../styles/tokens';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

export interface ListSkeletonProps {
  rowCount: number;
}

export function ListSkeleton({ rowCount }: ListSkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <ListRow
          key={index}
          leading={<Skeleton width={40} height={40} radius={radii.round} />}
          title={
            <View style={styles.lines}>
              <Skeleton width="70%" height={13} />
              <Skeleton width="40%" height={11} />
            </View>
          }
          trailing={<Skeleton width={64} height={14} />}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.xs } });
