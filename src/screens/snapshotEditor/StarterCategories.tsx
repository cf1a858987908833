import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { BalanceKind } from '../../domain/snapshot';
import { useCategories } from '../../hooks/useCategories';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { radii, sizes, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface StarterCategoriesProps {
  kind: BalanceKind;
  hasHint: boolean;
  onSelect(categoryId: string): void;
}

/** Below this `useScaledWidth`, two buttons fit in a row only without the icon. */
const MIN_WIDTH_WITH_PLUS_ICON = 384;

/** One button per category, each of which adds a line. */
export function StarterCategories({
  kind,
  hasHint,
  onSelect,
}: StarterCategoriesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasPlusIcon = useScaledWidth() >= MIN_WIDTH_WITH_PLUS_ICON;
  const categories = useCategories().categories.filter(
    category => category.kind === kind && !category.archived,
  );
  return (
    <>
      {hasHint && (
        <AppText color="textSecondary">
          {t(`snapshots.editor.starterHint.${kind}`)}
        </AppText>
      )}
      <View style={styles.buttons}>
        {categories.map(category => (
          <Touchable
            key={category.id}
            aria-label={t('snapshots.editor.addCategory', {
              name: category.displayName,
            })}
            onPress={() => onSelect(category.id)}
            style={styles.button}
          >
            <CategoryBadge category={category} size={32} />
            <AppText weight="medium" numberOfLines={1} style={styles.name}>
              {category.displayName}
            </AppText>
            {hasPlusIcon && (
              <Icon icon={Plus} size={16} color="textSecondary" />
            )}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: {
    flexGrow: 1,
    minWidth: '48.5%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  name: { flexGrow: 1, flexShrink: 1 },
}));
