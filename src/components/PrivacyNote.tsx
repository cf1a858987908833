import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon icon={ShieldCheck} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('onboarding.privacyNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
