import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { areRowPropsEqual } from '../../components/areRowPropsEqual';
import { ChangeText } from '../../components/ChangeText';
import { IncompleteTag } from '../../components/IncompleteTag';
import { ListRow } from '../../components/ListRow';
import type { SnapshotListItem } from '../../domain/snapshot';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/dateFormatter';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface SnapshotRowProps {
  snapshot: SnapshotListItem;
}

/** A net worth of six digits and two decimals, at the default text size. */
const AMOUNT_WIDTH = 98;

export const SnapshotRow = memo(function SnapshotRowView({
  snapshot,
}: SnapshotRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { isNarrow } = useCompactDisplay();
  const { fontScale } = useWindowDimensions();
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
      title={
        <View style={styles.content}>
          <View
            style={[styles.summary, { flexBasis: AMOUNT_WIDTH * fontScale }]}
          >
            <AmountText amountMinor={snapshot.netWorthMinor} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {note ?? t('snapshots.balanceCount', { count: lineCount })}
            </AppText>
          </View>
          {snapshot.isIncomplete && <IncompleteTag />}
          {changeMinor !== null && (
            <ChangeText
              amountMinor={changeMinor}
              variant="body"
              weight="medium"
            />
          )}
        </View>
      }
      hasChevron={!isNarrow}
      onPress={() => navigation.navigate('SnapshotDetail', { snapshotId: id })}
    />
  );
}, areRowPropsEqual);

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
  // The change wraps below the net worth instead of squeezing it.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  summary: { flexGrow: 1, minWidth: 0 },
  day: { fontSize: 18 },
}));
