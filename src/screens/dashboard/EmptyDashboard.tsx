import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PrivacyNote } from '../../components/PrivacyNote';
import { useEntrySheet } from '../entry/useEntrySheet';

export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openNewEntry } = useEntrySheet();
  return (
    <>
      <Card>
        <EmptyState
          icon={Layers}
          ringIcons={[House, TrendingUp, PiggyBank, CreditCard]}
          title={t('dashboard.empty.title')}
          message={t('dashboard.empty.message')}
        >
          <Button
            label={t('dashboard.empty.addSnapshot')}
            onPress={() => navigation.navigate('SnapshotEditor')}
          />
          <Button
            variant="secondary"
            label={t('common.addTransaction')}
            onPress={openNewEntry}
          />
        </EmptyState>
      </Card>
      <View>
        <Button
          variant="text"
          icon={History}
          label={t('backup.empty.title')}
          onPress={() => navigation.navigate('Backup')}
        />
        <PrivacyNote />
      </View>
    </>
  );
}
