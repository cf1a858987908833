import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../domain/language';
import { NUMBER_FORMATS } from '../../domain/numberFormat';
import { DATE_FORMATS } from '../../domain/settings';
import { formatExampleDate } from '../../i18n/dateFormatter';
import { LANGUAGE_NAMES } from '../../i18n/translations';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import { useOptionPicker } from '../pickers/useOptionPicker';
import { SettingsRow } from '../SettingsRow';
import { useUpdateSettings } from './useUpdateSettings';

interface ChoiceRowProps {
  settingName: 'numberFormat' | 'dateFormat' | 'language';
  icon: LucideIcon;
  label: string;
  options: { value: string; label: string; description?: string }[];
}

function ChoiceRow({
  settingName,
  icon,
  label,
  options,
}: ChoiceRowProps): ReactElement {
  const selectedValue = useAppSelector(selectSettings)[settingName];
  const updateSettings = useUpdateSettings();
  const pickOption = useOptionPicker();

  async function changeSetting(): Promise<void> {
    const value = await pickOption({ title: label, options, selectedValue });
    if (value) {
      await updateSettings({ [settingName]: value });
    }
  }

  return (
    <SettingsRow
      icon={icon}
      label={label}
      value={options.find(option => option.value === selectedValue)?.label}
      onPress={changeSetting}
    />
  );
}

export function NumberFormatRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      settingName="numberFormat"
      icon={Hash}
      label={t('settings.numberFormat')}
      options={NUMBER_FORMATS.map(value => ({ value, label: value }))}
    />
  );
}

export function DateFormatRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const options = DATE_FORMATS.map(value => ({
    value,
    label: formatExampleDate(today, value, language),
    description: t(`settings.dateFormats.${value}`),
  }));
  return (
    <ChoiceRow
      settingName="dateFormat"
      icon={Calendar}
      label={t('settings.dateFormat')}
      options={options}
    />
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      settingName="language"
      icon={Languages}
      label={t('common.language')}
      options={LANGUAGES.map(value => ({
        value,
        label: LANGUAGE_NAMES[value],
      }))}
    />
  );
}
