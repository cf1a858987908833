import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionPicker } from '../../components/pickers/useOptionPicker';
import { SettingsRow } from '../../components/SettingsRow';
import { LANGUAGES } from '../../domain/language';
import { LANGUAGE_NAMES } from '../../i18n/translations';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { useUpdateSettings } from './useUpdateSettings';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const updateSettings = useUpdateSettings();
  const pickOption = useOptionPicker();

  async function changeLanguage(): Promise<void> {
    const language = await pickOption({
      title: t('common.language'),
      options: LANGUAGES.map(value => ({
        value,
        label: LANGUAGE_NAMES[value],
      })),
      selectedValue: settings.language,
    });
    if (language) {
      await updateSettings({ language });
    }
  }

  return (
    <SettingsRow
      icon={Languages}
      label={t('common.language')}
      value={LANGUAGE_NAMES[settings.language]}
      onPress={changeLanguage}
    />
  );
}
