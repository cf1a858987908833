import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { spacing } from '../../styles/tokens';

export function DashboardHeader({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areAmountsHidden } = useAppSelector(selectSettings);
  const updateSettings = useUpdateSettings();
  return (
    <GradientHeader overlap={46}>
      <View style={styles.titleRow}>
        <Logo size={36} />
        <AppText
          role="heading"
          variant="section"
          color="onHeader"
          shrinkToFit
          style={styles.title}
        >
          {t('common.appName')}
        </AppText>
        <IconButton
          variant="header"
          icon={areAmountsHidden ? EyeOff : Eye}
          label={t(
            areAmountsHidden
              ? 'dashboard.header.showAmounts'
              : 'dashboard.header.hideAmounts',
          )}
          onPress={() =>
            updateSettings({ areAmountsHidden: !areAmountsHidden })
          }
        />
        <IconButton
          variant="header"
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, marginLeft: 2 },
});
