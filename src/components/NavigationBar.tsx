import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface NavigationBarProps {
  title: string;
  dismissal?: 'back' | 'close';
  /** A `header` bar lies inside a `GradientHeader`, which supplies the insets. */
  variant?: 'muted' | 'header';
  /** An icon button at the end of the bar. */
  action?: ReactNode;
}

export function NavigationBar({
  title,
  dismissal = 'back',
  variant = 'muted',
  action,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        variant === 'muted' && [
          styles.standalone,
          { paddingTop: insets.top + spacing.xs },
        ],
      ]}
    >
      <IconButton
        icon={dismissal === 'back' ? ChevronLeft : X}
        label={t(`common.${dismissal}`)}
        variant={variant}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="emphasis"
        align="center"
        shrinkToFit
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  standalone: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxs },
  title: { flex: 1, fontSize: 17 },
  action: { minWidth: sizes.touchTarget },
});
