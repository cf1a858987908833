import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { spacing } from '../../styles/tokens';

export interface ExamplePhrasesProps {
  onSelect(phrase: string): void;
}

const EXAMPLES = ['several', 'currency', 'recurring'] as const;

export function ExamplePhrases({
  onSelect,
}: ExamplePhrasesProps): ReactElement {
  const { t } = useTranslation();
  const phrases = EXAMPLES.map(key => t(`smartEntry.examples.${key}`));
  return (
    <Section title={t('smartEntry.examples.title')} variant="minor">
      <View style={styles.phrases}>
        {phrases.map(phrase => (
          <Pill key={phrase} label={phrase} onPress={() => onSelect(phrase)} />
        ))}
      </View>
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
});
