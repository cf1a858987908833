import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '../../components/NavigationBar';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import {
  DateFormatRow,
  LanguageRow,
  NumberFormatRow,
} from '../../components/settings/formatRows';
import { SettingsRow } from '../../components/SettingsRow';
import { BackupRow } from '../backup/BackupRow';
import { useCsvExport } from '../csvExport/useCsvExport';
import { AppLockRow } from '../lock/AppLockRow';
import { AiConsentRow } from '../premium/AiConsentRow';
import { SubscriptionCard } from '../premium/SubscriptionCard';
import { CurrencyRow } from './CurrencyRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCsvExport = useCsvExport();
  return (
    <Screen>
      <NavigationBar title={t('settings.title')} />
      <ScreenScrollView>
        <SubscriptionCard />
        <Section title={t('settings.groups.display')} variant="minor">
          <RowGroup>
            <CurrencyRow />
            <NumberFormatRow />
            <DateFormatRow />
            <LanguageRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.groups.privacy')} variant="minor">
          <RowGroup>
            <AppLockRow />
            <AiConsentRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.groups.data')} variant="minor">
          <RowGroup>
            <SettingsRow
              icon={Tags}
              label={t('categories.title')}
              onPress={() => navigation.navigate('Categories')}
            />
            <SettingsRow
              icon={Share}
              label={t('csvExport.title')}
              onPress={openCsvExport}
            />
            <SettingsRow
              icon={Download}
              label={t('csvImport.introduction.title')}
              onPress={() => navigation.navigate('CsvImport')}
            />
            <BackupRow />
          </RowGroup>
        </Section>
        <RowGroup>
          <SettingsRow
            icon={Info}
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
