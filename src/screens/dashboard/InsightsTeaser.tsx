import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import type { Period } from '../../domain/period';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/dateFormatter';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface InsightsTeaserProps {
  month: Period;
}

export function InsightsTeaser({ month }: InsightsTeaserProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();

  function openInsights(): void {
    navigation.navigate('Tabs', {
      screen: 'Analytics',
      params: { segment: 'insights' },
    });
  }

  return (
    <Touchable onPress={openInsights} style={styles.card}>
      <IconBadge icon={Sparkles} color="accent" size={44} />
      <View style={styles.text}>
        <AppText variant="emphasis" color="onSurfaceStrong">
          {t('dashboard.insights.title', {
            month: capitalizeText(formatDate(month.startDate, 'month')),
          })}
        </AppText>
        <AppText variant="caption" color="onSurfaceStrongSecondary">
          {t('dashboard.insights.message')}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="onSurfaceStrong" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceStrong,
  },
  text: { flex: 1 },
}));
