import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Dialog } from '../../components/overlays/Dialog';
import {
  MAX_SUMMARY_NOTE_LENGTH,
  TOP_TRANSACTION_COUNT,
} from '../../domain/summary';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { spacing } from '../../styles/tokens';
import { AI_FEATURES } from './aiFeatures';

export interface ConsentDialogProps {
  onDecide(isAccepted: boolean): void;
}

export function ConsentDialog({ onDecide }: ConsentDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useCompactDisplay();
  return (
    <Dialog
      title={t('premium.consent.title')}
      message={t('premium.consent.message')}
      actions={
        <>
          <Button
            label={t('premium.consent.accept')}
            onPress={() => onDecide(true)}
          />
          <Button
            label={t('premium.consent.decline')}
            variant="secondary"
            onPress={() => onDecide(false)}
          />
        </>
      }
    >
      {AI_FEATURES.map(({ key, icon, color }) => (
        <View key={key} style={styles.row}>
          {!isNarrow && <IconBadge icon={icon} color={color} size={36} />}
          <View style={styles.text}>
            <AppText weight="semiBold">
              {t(`premium.consent.${key}.title`)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`premium.consent.${key}.message`, {
                transactionCount: TOP_TRANSACTION_COUNT,
                characterCount: MAX_SUMMARY_NOTE_LENGTH,
              })}
            </AppText>
          </View>
        </View>
      ))}
      <AppText variant="caption" weight="medium">
        {t('premium.consent.footnote')}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
