import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Pill } from '../../components/Pill';
import type { BalanceKind } from '../../domain/snapshot';
import { spacing } from '../../styles/tokens';

export interface NegativeAmountNoticeProps {
  kind: BalanceKind;
  onMove(): void;
}

export function NegativeAmountNotice({
  kind,
  onMove,
}: NegativeAmountNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <FieldError message={t(`snapshots.line.negative.${kind}`)} />
      <Pill
        icon={ArrowDownUp}
        label={t(`snapshots.line.move.${kind}`)}
        onPress={onMove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: 6 },
});
