import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { AppText } from '../AppText';
import { CategoryBadge } from '../CategoryBadge';
import { Skeleton } from '../Skeleton';
import { Touchable, type TouchableProps } from '../Touchable';
import type { Category } from '../../domain/category';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface CategoryTileProps extends Pick<
  TouchableProps,
  'role' | 'aria-label'
> {
  category: Pick<Category, 'icon' | 'color' | 'archived'>;
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

const BADGE_SIZE = 46;
/** A longer label would shrink until it is unreadable, so it wraps instead. */
const MAX_SINGLE_LINE_LENGTH = 15;

export function CategoryTile({
  category,
  label,
  isSelected,
  onPress,
  ...accessibilityProps
}: CategoryTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isSingleLine = label.length <= MAX_SINGLE_LINE_LENGTH;
  return (
    <Touchable
      {...accessibilityProps}
      aria-checked={isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <CategoryBadge category={category} size={BADGE_SIZE} />
      </View>
      <AppText
        variant={isSingleLine ? 'caption' : 'label'}
        weight={isSelected ? 'bold' : 'regular'}
        align="center"
        shrinkToFit={isSingleLine}
        numberOfLines={isSingleLine ? 1 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
      {category.archived && (
        <AppText variant="label" color="textSecondary" shrinkToFit>
          {t('entry.category.archived')}
        </AppText>
      )}
    </Touchable>
  );
}

export function CategoryTileSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View style={styles.ring}>
        <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} radius={radii.round} />
      </View>
      <View style={styles.labelSkeleton}>
        <Skeleton width={BADGE_SIZE} height={10} />
      </View>
    </View>
  );
}

/** Lays tiles out in rows of four. */
export function CategoryTileGroup(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} style={useStyles().group} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  tile: { width: '25%', alignItems: 'center', paddingHorizontal: 3 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  selectedRing: { borderColor: colors.primary },
  label: { maxWidth: '100%' },
  labelSkeleton: { paddingVertical: spacing.xxs },
}));
