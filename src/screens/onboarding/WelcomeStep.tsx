import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { PrivacyNote } from '../../components/PrivacyNote';
import { RowGroup } from '../../components/RowGroup';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { spacing } from '../../styles/tokens';
import { StepLayout, type StepProps } from './StepLayout';

const FEATURES = [
  { key: 'snapshots', icon: Layers, color: 'violet' },
  { key: 'estimates', icon: TrendingUp, color: 'green' },
  { key: 'currencies', icon: Globe, color: 'cyan' },
] as const;

export function WelcomeStep({
  onComplete,
  ...stepProps
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useCompactDisplay();
  return (
    <StepLayout
      {...stepProps}
      illustration={
        <View style={[styles.brand, isShort && styles.inlineBrand]}>
          <Logo size={isShort ? 44 : 88} />
          <AppText variant="title" color="onHeader">
            {t('common.appName')}
          </AppText>
        </View>
      }
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
      footer={
        <Button label={t('onboarding.welcome.start')} onPress={onComplete} />
      }
    >
      <RowGroup>
        {FEATURES.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            leading={<IconBadge icon={icon} color={color} />}
            title={t(`onboarding.welcome.${key}.title`)}
            subtitle={t(`onboarding.welcome.${key}.message`)}
          />
        ))}
      </RowGroup>
      <PrivacyNote />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm },
  inlineBrand: { flexDirection: 'row', justifyContent: 'center' },
});
