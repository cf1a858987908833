import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import {
  TRANSACTION_TYPES,
  type TransactionType,
} from '../../domain/transaction';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import type { UpdateEntryValues } from './useEntryForm';

export interface TypeSelectorProps {
  type: TransactionType;
  onChange: UpdateEntryValues;
}

export const TypeSelector = memo(function TypeSelectorView({
  type,
  onChange,
}: TypeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectType(nextType: TransactionType): void {
    if (nextType !== type) {
      haptics.trigger('selection');
      // A category belongs to one type.
      onChange({ type: nextType, categoryId: null });
    }
  }

  return (
    <View role="radiogroup" aria-label={t('entry.type')} style={styles.row}>
      {TRANSACTION_TYPES.map(option => (
        <Pill
          key={option}
          role="radio"
          aria-checked={option === type}
          label={t(`entry.types.${option}`)}
          variant={option === type ? 'primary' : 'muted'}
          onPress={() => selectType(option)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxs,
  },
});
