import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { spacing } from '../../styles/tokens';

export interface ChangeRowProps extends Pick<AppTextProps, 'role' | 'weight'> {
  label: string;
  /** The amount. A long one moves below `label`. */
  children: ReactNode;
}

export function ChangeRow({
  label,
  children,
  ...textProps
}: ChangeRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText {...textProps} style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexBasis: 140 },
});
