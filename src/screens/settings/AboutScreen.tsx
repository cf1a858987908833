import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardHeader } from '../../components/CardHeader';
import { Logo } from '../../components/Logo';
import { NavigationBar } from '../../components/NavigationBar';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';

const SECTIONS = [
  {
    key: 'privacy',
    topics: [
      { key: 'records', icon: Smartphone, color: 'green' },
      { key: 'rateRequests', icon: ArrowLeftRight, color: 'cyan' },
      { key: 'ai', icon: Sparkles, color: 'violet' },
      { key: 'tracking', icon: EyeOff, color: 'amber' },
    ],
  },
  {
    key: 'credits',
    topics: [
      { key: 'rateSources', icon: Landmark, color: 'blue' },
      { key: 'design', icon: Palette, color: 'coral' },
      { key: 'translations', icon: Languages, color: 'lime' },
    ],
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <Screen>
      <NavigationBar title={t('settings.about.title')} />
      <ScreenScrollView>
        <View style={styles.brand}>
          <Logo size={72} />
          <AppText color="textSecondary">
            {t('settings.about.version', {
              version: deviceInfo.getAppVersion(),
            })}
          </AppText>
        </View>
        {SECTIONS.map(section => (
          <Section
            key={section.key}
            title={t(`settings.about.${section.key}`)}
            variant="minor"
          >
            <RowGroup>
              {section.topics.map(({ key, icon, color }) => (
                <View key={key} style={styles.topic}>
                  <CardHeader
                    icon={icon}
                    color={color}
                    title={t(`settings.about.${key}.title`)}
                    message={t(`settings.about.${key}.message`)}
                  />
                </View>
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs },
  topic: { paddingVertical: 14 },
});
