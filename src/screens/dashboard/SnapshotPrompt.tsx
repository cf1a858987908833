import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader, type CardHeaderProps } from '../../components/CardHeader';
import { countDaysBetween } from '../../domain/calendarDate';
import type { NetWorth } from '../../domain/netWorth';
import { isSnapshotOverdue } from '../../domain/snapshot';
import { spacing } from '../../styles/tokens';

export interface SnapshotPromptProps {
  netWorth: NetWorth | null;
}

interface PromptCardProps extends Omit<CardHeaderProps, 'color'> {
  buttonLabel: string;
}

function PromptCard({
  buttonLabel,
  ...headerProps
}: PromptCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <CardHeader {...headerProps} color="accent" />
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

const styles = StyleSheet.create({ card: { gap: spacing.md } });
