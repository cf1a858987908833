import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BalanceRow,
  RemovedBalanceRow,
} from '../../components/balances/BalanceRow';
import { KIND_TITLE_KEYS } from '../../components/categories/kindTitles';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { BalanceKind, SnapshotLine } from '../../domain/snapshot';
import type { SnapshotDetail } from '../../domain/snapshotChange';

export interface BalanceSectionProps {
  kind: BalanceKind;
  snapshot: SnapshotDetail;
}

export function BalanceSection({
  kind,
  snapshot,
}: BalanceSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = snapshot.lines
    .filter(line => line.kind === kind)
    .sort(
      (first, second) =>
        (second.convertedMinor ?? 0) - (first.convertedMinor ?? 0),
    );
  const removedLines = snapshot.removedLines.filter(line => line.kind === kind);

  function openCategory({ categoryId }: SnapshotLine): void {
    navigation.navigate('CategoryDetail', { categoryId });
  }

  if (lines.length + removedLines.length === 0) {
    return null;
  }
  return (
    <Section title={t(KIND_TITLE_KEYS[kind])}>
      <RowGroup>
        {lines.map(line => (
          <BalanceRow
            key={line.id}
            line={line}
            onPress={() => openCategory(line)}
            date={snapshot.date}
            isNew={snapshot.previousDate !== null && line.previousLine === null}
          />
        ))}
        {removedLines.map(line => (
          <RemovedBalanceRow
            key={line.id}
            line={line}
            onPress={() => openCategory(line)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
