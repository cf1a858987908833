import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface ExampleTableProps {
  /** The first row is the header. */
  rows: string[][];
}

export function ExampleTable({ rows }: ExampleTableProps): ReactElement {
  const styles = useStyles();
  const [header, ...dataRows] = rows;
  return (
    <ScrollView
      horizontal
      bounces={false}
      style={styles.frame}
      contentContainerStyle={styles.table}
    >
      {header.map((name, columnIndex) => (
        <View
          key={name}
          accessible
          style={[styles.column, columnIndex > 0 && styles.laterColumn]}
        >
          <AppText
            variant="label"
            weight="bold"
            style={[styles.cell, styles.headerCell]}
          >
            {name}
          </AppText>
          {dataRows.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.dataRow}>
              <AppText variant="label" style={styles.cell}>
                {row[columnIndex]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  table: { flexGrow: 1 },
  column: { flexGrow: 1 },
  laterColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  dataRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { paddingVertical: spacing.xs, paddingHorizontal: 5 },
  headerCell: { backgroundColor: colors.surfaceMuted },
}));
