import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import type { Summary } from '../../domain/summary';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

export interface SummaryTextProps {
  summary: Summary;
}

export function SummaryText({ summary }: SummaryTextProps): ReactNode {
  const { t } = useTranslation();
  const { areAmountsHidden } = useAppSelector(selectSettings);
  const updateSettings = useUpdateSettings();
  if (areAmountsHidden) {
    return (
      <Banner
        tone="neutral"
        icon={EyeOff}
        message={t('insights.hidden.message')}
        action={{
          label: t('insights.hidden.action'),
          onPress: () => updateSettings({ areAmountsHidden: false }),
        }}
      />
    );
  }
  return summary.text.split(/\n\s*\n/).map((paragraph, index) => (
    <AppText
      key={index}
      selectable
      accessibilityLanguage={summary.language}
      style={styles.paragraph}
    >
      {paragraph}
    </AppText>
  ));
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 23 } });
