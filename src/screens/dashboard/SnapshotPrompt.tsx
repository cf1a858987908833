import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { countDaysBetween } from '../../domain/calendarDate';
import type { NetWorth } from '../../domain/netWorth';
import { isSnapshotOverdue } from '../../domain/snapshot';
import { spacing } from '../../styles/tokens';

export interface SnapshotPromptProps {
  netWorth: NetWorth | null;
}

interface PromptCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  buttonLabel: string;
}

function PromptCard({
  icon,
  title,
  message,
  buttonLabel,
}: PromptCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon={icon} color="accent" size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="emphasis">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button
        label={buttonLabel}
        onPress={() => navigation.navigate('SnapshotEditor')}
      />
    </Card>
  );
}

/** Asks for the first snapshot, or for a new one when the last is overdue. */
export function SnapshotPrompt({ netWorth }: SnapshotPromptProps): ReactNode {
  const { t } = useTranslation();
  if (!netWorth) {
    return (
      <PromptCard
        icon={Layers}
        title={t('dashboard.empty.title')}
        message={t('dashboard.noSnapshot.message')}
        buttonLabel={t('dashboard.empty.addSnapshot')}
      />
    );
  }
  const { snapshot, date } = netWorth;
  return (
    isSnapshotOverdue(snapshot.date, date) && (
      <PromptCard
        icon={CalendarClock}
        title={t('dashboard.overdue.title')}
        message={t('dashboard.overdue.message', {
          dayCount: countDaysBetween(snapshot.date, date),
        })}
        buttonLabel={t('dashboard.updateBalances')}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
