import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Footer } from '../../components/Footer';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { radii, sizes, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface StepProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
  onComplete(): Promise<void>;
}

export interface StepLayoutProps extends Omit<StepProps, 'onComplete'> {
  /** Shown on the gradient. */
  illustration: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function StepLayout({
  stepIndex,
  stepCount,
  onBack,
  illustration,
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isShort } = useCompactDisplay();
  const header = (
    <GradientHeader>
      <View style={styles.topRow}>
        <View style={styles.side}>
          {stepIndex > 0 && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              variant="header"
              onPress={onBack}
            />
          )}
        </View>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.step', {
            stepNumber: stepIndex + 1,
            stepCount,
          })}
          style={styles.markers}
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[styles.marker, index > stepIndex && styles.laterMarker]}
            />
          ))}
        </View>
        <View style={styles.side} />
      </View>
      <View style={!isShort && styles.illustration}>{illustration}</View>
    </GradientHeader>
  );
  return (
    <Screen>
      <ScreenScrollView header={header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </ScreenScrollView>
      <Footer isRaised={isShort}>{footer}</Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  side: { width: sizes.touchTarget, height: sizes.touchTarget },
  markers: { flexDirection: 'row', gap: 6 },
  marker: {
    width: 28,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.onHeader,
  },
  laterMarker: { opacity: 0.2 },
  // Gives every step a header of the same height.
  illustration: {
    minHeight: 150,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  titles: { gap: spacing.xs, marginTop: spacing.xs },
}));
