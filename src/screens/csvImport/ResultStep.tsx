import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CATEGORY_ICON_COMPONENTS } from '../../components/categoryIcons';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useFormatter } from '../../hooks/useFormatter';
import type { StepProps } from './useImportFlow';

const TAB_NAMES = {
  snapshots: 'Snapshots',
  transactions: 'Transactions',
} as const;

const RING_ICONS = {
  snapshots: ['house', 'trending-up', 'piggy-bank', 'wallet'],
  transactions: ['ticket', 'tram-front', 'briefcase', 'utensils'],
} as const;

export function ResultStep({
  flow,
  result,
}: StepProps<'result'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const { recordType, recordCount, dateRange, problemCount } = result;
  return (
    <>
      <ScreenScrollView contentStyle={styles.content}>
        <EmptyState
          icon={Check}
          ringIcons={RING_ICONS[recordType].map(
            name => CATEGORY_ICON_COMPONENTS[name],
          )}
          title={t(`csvImport.result.heading.${recordType}`, {
            count: recordCount,
          })}
          message={
            recordCount > 0
              ? formatDateRange(dateRange)
              : t('csvImport.preview.nothingNewNote')
          }
        />
        {problemCount > 0 && (
          <Banner
            message={t('csvImport.result.problems', { count: problemCount })}
          />
        )}
      </ScreenScrollView>
      <Footer>
        <Button
          label={t(`csvImport.result.view.${recordType}`)}
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('Tabs', { screen: TAB_NAMES[recordType] }),
            )
          }
        />
        <Button
          label={t('csvImport.result.importAnother')}
          variant="text"
          onPress={() => flow.showStep({ name: 'introduction' })}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
