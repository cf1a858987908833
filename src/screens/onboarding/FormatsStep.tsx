import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroAmount } from '../../components/HeroAmount';
import { useCurrencyPicker } from '../../components/pickers/useCurrencyPicker';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LanguageRow } from '../../components/settings/formatRows';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import { SettingsRow } from '../../components/SettingsRow';
import { NUMBER_FORMATS } from '../../domain/numberFormat';
import { DATE_FORMATS } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { formatExampleDate } from '../../i18n/dateFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import { StepLayout, type StepProps } from './StepLayout';

const EXAMPLE_AMOUNT_MINOR = 1_234_567;

export function FormatsStep({
  onComplete,
  ...stepProps
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getCurrencyName } = useFormatter();
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const updateSettings = useUpdateSettings();
  const pickCurrency = useCurrencyPicker();

  async function changeCurrency(): Promise<void> {
    const displayCurrency = await pickCurrency(settings.displayCurrency);
    if (displayCurrency) {
      await updateSettings({ displayCurrency });
    }
  }

  return (
    <StepLayout
      {...stepProps}
      illustration={
        <Card>
          <AppText variant="caption" color="textSecondary">
            {t('onboarding.formats.example', {
              date: formatDate(today, 'numeric'),
            })}
          </AppText>
          <HeroAmount amountMinor={EXAMPLE_AMOUNT_MINOR} />
        </Card>
      }
      title={t('onboarding.formats.title')}
      message={t('onboarding.formats.message')}
      footer={<Button label={t('common.continue')} onPress={onComplete} />}
    >
      <RowGroup>
        <SettingsRow
          icon={Coins}
          label={t('common.currency')}
          value={`${getCurrencyName(settings.displayCurrency)} · ${settings.displayCurrency}`}
          onPress={changeCurrency}
        />
        <LanguageRow />
      </RowGroup>
      <Section title={t('onboarding.formats.numbers')} variant="minor">
        <SegmentedControl
          label={t('onboarding.formats.numbers')}
          segments={NUMBER_FORMATS.map(value => ({ value, label: value }))}
          value={settings.numberFormat}
          onChange={numberFormat => updateSettings({ numberFormat })}
        />
      </Section>
      <Section title={t('onboarding.formats.dates')} variant="minor">
        <SegmentedControl
          label={t('onboarding.formats.dates')}
          segments={DATE_FORMATS.map(value => ({
            value,
            label: formatExampleDate(today, value, settings.language),
          }))}
          value={settings.dateFormat}
          onChange={dateFormat => updateSettings({ dateFormat })}
        />
      </Section>
    </StepLayout>
  );
}
