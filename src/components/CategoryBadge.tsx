import type { ReactElement } from 'react';
import type { Category } from '../domain/category';
import { CATEGORY_ICON_COMPONENTS } from './categoryIcons';
import { IconBadge } from './IconBadge';

export interface CategoryBadgeProps {
  category: Pick<Category, 'icon' | 'color'>;
  size?: number;
}

export function CategoryBadge({
  category,
  size,
}: CategoryBadgeProps): ReactElement {
  return (
    <IconBadge
      icon={CATEGORY_ICON_COMPONENTS[category.icon]}
      color={category.color}
      size={size}
    />
  );
}
