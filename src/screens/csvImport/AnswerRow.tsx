import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { radii } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface AnswerRowProps {
  label: string;
  description: string;
  isSelected: boolean;
  isBusy: boolean;
  onPress(): void;
}

/** Unlike an `OptionRow`, it shows that it can be chosen while nothing is selected yet. */
export function AnswerRow({
  label,
  description,
  isSelected,
  isBusy,
  onPress,
}: AnswerRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-busy={isBusy}
      disabled={isBusy}
      leading={
        <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      }
      title={label}
      subtitle={description}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
}));
