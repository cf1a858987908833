import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  value?: string;
  onPress?(): void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** A compact row of an icon, a label and a value, for settings and forms. */
export function SettingsRow({
  icon,
  label,
  description,
  value,
  onPress,
  children,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <Icon icon={icon} />
      <View style={styles.text}>
        <View style={styles.labelAndValue}>
          <AppText weight="medium" style={styles.wrappingText}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.wrappingText}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingText: { flexShrink: 1 },
  chevron: { marginLeft: -6, marginRight: -2 },
});
