import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { SubscriptionDetails } from './SubscriptionDetails';

export function SubscriptionSuccessScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  return (
    <Screen>
      <Gradient name="header" />
      <ScreenScrollView
        contentStyle={[styles.content, { paddingTop: insets.top + spacing.md }]}
      >
        <View style={styles.ring}>
          <View style={styles.badge}>
            <Icon icon={Check} size={48} color="onTile" strokeWidth={2.2} />
          </View>
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            align="center"
          >
            {t('premium.success.title')}
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            {t('premium.success.message')}
          </AppText>
        </View>
        <SubscriptionDetails />
      </ScreenScrollView>
      <Footer>
        <Button label={t('common.continue')} onPress={navigation.goBack} />
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { justifyContent: 'center' },
  ring: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: radii.round,
    backgroundColor: colors.headerControl,
  },
  badge: {
    padding: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.tile,
  },
  titles: { gap: spacing.xs, marginBottom: spacing.md },
}));
