import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { ChangeText } from '../../components/ChangeText';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import type { SnapshotListItem } from '../../domain/snapshot';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/dateFormatter';
import { radii } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface SnapshotRowProps {
  snapshot: SnapshotListItem;
}

export function SnapshotRow({ snapshot }: SnapshotRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { id, date, note, lineCount, changeMinor } = snapshot;
  return (
    <ListRow
      leading={
        <View style={styles.dateTile}>
          <AppText variant="label" color="onTile">
            {capitalizeText(formatDate(date, 'shortMonth'))}
          </AppText>
          <AppText variant="emphasis" color="onTile" style={styles.day}>
            {formatDate(date, 'day')}
          </AppText>
        </View>
      }
      title={<AmountText amountMinor={snapshot.netWorthMinor} />}
      subtitle={note ?? t('snapshots.balanceCount', { count: lineCount })}
      tags={
        snapshot.isIncomplete && (
          <Tag
            label={t('snapshots.incomplete')}
            tone="warning"
            icon={CircleAlert}
          />
        )
      }
      trailing={
        changeMinor !== null && (
          <ChangeText
            amountMinor={changeMinor}
            variant="body"
            weight="medium"
          />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('SnapshotDetail', { snapshotId: id })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dateTile: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceStrong,
  },
  day: { fontSize: 18 },
}));
