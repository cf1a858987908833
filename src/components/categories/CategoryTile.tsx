import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { AppText } from '../AppText';
import { CategoryBadge } from '../CategoryBadge';
import { IconBadge } from '../IconBadge';
import { Skeleton } from '../Skeleton';
import { Touchable, type TouchableProps } from '../Touchable';
import type { Category } from '../../domain/category';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

interface TileProps extends Pick<TouchableProps, 'role' | 'aria-label'> {
  badge: ReactElement;
  label: string;
  caption?: string;
  isSelected?: boolean;
  onPress(): void;
}

export interface CategoryTileProps extends Omit<
  TileProps,
  'badge' | 'caption'
> {
  category: Category;
}

const BADGE_SIZE = 46;
/** A longer line would shrink until it is unreadable, so it is truncated instead. */
const MAX_LINE_LENGTH = 15;

/** Breaks a long `label` at its first space. Automatic wrapping would also break inside a word that is wider than the tile. */
function splitLabel(label: string): string[] {
  const spaceIndex = label.indexOf(' ');
  return label.length > MAX_LINE_LENGTH && spaceIndex > 0
    ? [label.slice(0, spaceIndex), label.slice(spaceIndex + 1)]
    : [label];
}

function Tile({
  badge,
  label,
  caption,
  isSelected,
  onPress,
  ...accessibilityProps
}: TileProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const { isNarrow } = useCompactDisplay();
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
        {badge}
      </View>
      {splitLabel(label).map((line, index) => (
        <AppText
          key={index}
          variant={isNarrow ? 'label' : 'caption'}
          weight={isSelected ? 'bold' : 'regular'}
          shrinkToFit={line.length <= MAX_LINE_LENGTH}
          numberOfLines={1}
          style={styles.label}
        >
          {line}
        </AppText>
      ))}
      {caption !== undefined && (
        <AppText variant="label" color="textSecondary" shrinkToFit>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

export function CategoryTile({
  category,
  ...tileProps
}: CategoryTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tile
      {...tileProps}
      badge={<CategoryBadge category={category} size={BADGE_SIZE} />}
      caption={category.archived ? t('entry.category.archived') : undefined}
    />
  );
}

export function MoreCategoriesTile({
  onPress,
}: Pick<TileProps, 'onPress'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Tile
      aria-label={t('entry.category.moreLabel')}
      badge={<IconBadge icon={LayoutGrid} color="gray" size={BADGE_SIZE} />}
      label={t('entry.category.more')}
      onPress={onPress}
    />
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
