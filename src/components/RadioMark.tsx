import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';

export interface RadioMarkProps {
  isSelected: boolean;
}

/** The circle of a radio button. The row around it has the role and handles the press. */
export function RadioMark({ isSelected }: RadioMarkProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.mark, isSelected && styles.selectedMark]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.round,
  },
  selectedMark: { borderWidth: 7, borderColor: colors.primary },
}));
