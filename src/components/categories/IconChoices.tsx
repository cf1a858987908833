import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CATEGORY_ICONS,
  isBalanceKind,
  type CategoryIcon,
  type CategoryKind,
} from '../../domain/category';
import { splitIntoBatches } from '../../domain/collections';
import { radii, sizes, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { CATEGORY_ICON_COMPONENTS } from '../categoryIcons';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Touchable } from '../Touchable';

export interface IconChoicesProps {
  kind: CategoryKind;
  selectedIcon: CategoryIcon;
  onSelect(icon: CategoryIcon): void;
}

const COLUMN_COUNT = 6;
const BALANCE_ICON_ROWS = splitIntoBatches([...CATEGORY_ICONS], COLUMN_COUNT);
const TRANSACTION_ICON_ROWS = [...BALANCE_ICON_ROWS].reverse();

export function IconChoices({
  kind,
  selectedIcon,
  onSelect,
}: IconChoicesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Section title={t('categories.form.icon')} variant="minor">
      <View
        role="radiogroup"
        aria-label={t('categories.form.icon')}
        style={styles.grid}
      >
        {(isBalanceKind(kind) ? BALANCE_ICON_ROWS : TRANSACTION_ICON_ROWS).map(
          icons => (
            <View key={icons[0]} style={styles.row}>
              {icons.map(icon => (
                <Touchable
                  key={icon}
                  role="radio"
                  aria-label={t(`categories.icons.${icon}`)}
                  aria-checked={icon === selectedIcon}
                  onPress={() => onSelect(icon)}
                  style={[
                    styles.choice,
                    icon === selectedIcon && styles.selectedChoice,
                  ]}
                >
                  <Icon
                    icon={CATEGORY_ICON_COMPONENTS[icon]}
                    color={icon === selectedIcon ? 'onPrimary' : 'textPrimary'}
                  />
                </Touchable>
              ))}
            </View>
          ),
        )}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  choice: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChoice: { backgroundColor: colors.primary },
}));
