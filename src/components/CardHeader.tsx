import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { IconBadge, type IconBadgeProps } from './IconBadge';

export interface CardHeaderProps extends IconBadgeProps {
  title: string;
  message: string;
}

/** A badge beside a heading and a message of any length. */
export function CardHeader({
  title,
  message,
  ...badgeProps
}: CardHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge {...badgeProps} />
      <View style={styles.text}>
        <AppText role="heading" variant="emphasis">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
