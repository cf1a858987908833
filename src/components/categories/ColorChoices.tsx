import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_COLORS, type CategoryColor } from '../../domain/category';
import { radii, sizes } from '../../styles/tokens';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { Section } from '../Section';
import { Touchable } from '../Touchable';

export interface ColorChoicesProps {
  selectedColor: CategoryColor;
  onSelect(color: CategoryColor): void;
}

export function ColorChoices({
  selectedColor,
  onSelect,
}: ColorChoicesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  return (
    <Section title={t('categories.form.color')} variant="minor">
      <View
        role="radiogroup"
        aria-label={t('categories.form.color')}
        style={styles.row}
      >
        {CATEGORY_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`categories.colors.${color}`)}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.ring,
                color === selectedColor && styles.selectedRing,
              ]}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: categoryColors[color].fill },
                ]}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', margin: -6 },
  touchTarget: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: '100%',
    maxWidth: 40,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  selectedRing: { borderColor: colors.textPrimary },
  swatch: { width: '100%', aspectRatio: 1, borderRadius: radii.round },
}));
