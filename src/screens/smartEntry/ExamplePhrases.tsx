import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../store/hooks';
import { selectPremium } from '../../store/premiumSlice';
import { spacing } from '../../styles/tokens';
import { useAiGuard } from '../premium/useAiGuard';

export interface ExamplePhrasesProps {
  onSelect(phrase: string): void;
}

const EXAMPLES = ['several', 'currency', 'recurring'] as const;

export function ExamplePhrases({
  onSelect,
}: ExamplePhrasesProps): ReactElement {
  const { t } = useTranslation();
  const { requestPremium } = useAiGuard();
  const isFree = useAppSelector(selectPremium).status === 'free';
  const phrases = EXAMPLES.map(key => t(`smartEntry.examples.${key}`));
  return (
    <Section title={t('smartEntry.examples.title')} variant="minor">
      <View style={styles.phrases}>
        {phrases.map(phrase => (
          <Pill
            key={phrase}
            label={phrase}
            onPress={isFree ? requestPremium : () => onSelect(phrase)}
          />
        ))}
      </View>
      {isFree && (
        <Button
          label={t('premium.unlock')}
          onPress={requestPremium}
          style={styles.unlockButton}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  phrases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
  },
  unlockButton: { marginTop: spacing.sm },
});
