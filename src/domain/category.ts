import { z } from 'zod';
import { foldCase } from './text';

export const CATEGORY_KINDS = [
  'asset',
  'liability',
  'income',
  'expense',
] as const;

export type CategoryKind = (typeof CATEGORY_KINDS)[number];

/** Whether categories of `kind` hold snapshot lines, not transactions. */
export function isBalanceKind(
  kind: CategoryKind,
): kind is 'asset' | 'liability' {
  return kind === 'asset' || kind === 'liability';
}

export const CATEGORY_COLORS = [
  'green',
  'cyan',
  'violet',
  'amber',
  'lime',
  'coral',
  'blue',
  'gray',
] as const;

export type CategoryColor = (typeof CATEGORY_COLORS)[number];

/** Lucide icon names: first those that suit balances, then those that suit transactions. */
export const CATEGORY_ICONS = [
  'wallet',
  'piggy-bank',
  'landmark',
  'trending-up',
  'bitcoin',
  'coins',
  'house',
  'building-2',
  'car',
  'sailboat',
  'gem',
  'watch',
  'briefcase',
  'palette',
  'sprout',
  'graduation-cap',
  'hand-coins',
  'gift',
  'umbrella',
  'credit-card',
  'key-round',
  'laptop',
  'undo-2',
  'repeat',
  'shopping-basket',
  'utensils',
  'tram-front',
  'shopping-bag',
  'dumbbell',
  'plane',
  'zap',
  'ticket',
  'heart-pulse',
  'paw-print',
  'baby',
  'ellipsis',
] as const;

export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export interface Category {
  id: string;
  /** `null` while a preset follows the app's language. */
  name: string | null;
  kind: CategoryKind;
  icon: CategoryIcon;
  color: CategoryColor;
  isPreset: boolean;
  archived: boolean;
  createdAt: string;
}

export const PRESET_CATEGORIES = [
  { id: 'asset-cash', kind: 'asset', icon: 'wallet', color: 'amber' },
  { id: 'asset-savings', kind: 'asset', icon: 'piggy-bank', color: 'green' },
  {
    id: 'asset-investments',
    kind: 'asset',
    icon: 'trending-up',
    color: 'cyan',
  },
  { id: 'asset-real-estate', kind: 'asset', icon: 'house', color: 'violet' },
  { id: 'asset-pension', kind: 'asset', icon: 'umbrella', color: 'blue' },
  {
    id: 'liability-credit-cards',
    kind: 'liability',
    icon: 'credit-card',
    color: 'amber',
  },
  {
    id: 'liability-loans',
    kind: 'liability',
    icon: 'hand-coins',
    color: 'violet',
  },
  {
    id: 'liability-mortgages',
    kind: 'liability',
    icon: 'key-round',
    color: 'coral',
  },
  { id: 'income-salary', kind: 'income', icon: 'briefcase', color: 'green' },
  { id: 'income-freelance', kind: 'income', icon: 'laptop', color: 'violet' },
  {
    id: 'income-investment-income',
    kind: 'income',
    icon: 'trending-up',
    color: 'cyan',
  },
  { id: 'income-gifts', kind: 'income', icon: 'gift', color: 'coral' },
  { id: 'income-refunds', kind: 'income', icon: 'undo-2', color: 'amber' },
  { id: 'income-other', kind: 'income', icon: 'ellipsis', color: 'gray' },
  {
    id: 'expense-groceries',
    kind: 'expense',
    icon: 'shopping-basket',
    color: 'lime',
  },
  {
    id: 'expense-eating-out',
    kind: 'expense',
    icon: 'utensils',
    color: 'amber',
  },
  {
    id: 'expense-transport',
    kind: 'expense',
    icon: 'tram-front',
    color: 'cyan',
  },
  { id: 'expense-housing', kind: 'expense', icon: 'house', color: 'violet' },
  { id: 'expense-utilities', kind: 'expense', icon: 'zap', color: 'green' },
  { id: 'expense-health', kind: 'expense', icon: 'dumbbell', color: 'coral' },
  {
    id: 'expense-shopping',
    kind: 'expense',
    icon: 'shopping-bag',
    color: 'blue',
  },
  {
    id: 'expense-entertainment',
    kind: 'expense',
    icon: 'ticket',
    color: 'violet',
  },
  {
    id: 'expense-subscriptions',
    kind: 'expense',
    icon: 'repeat',
    color: 'cyan',
  },
  { id: 'expense-travel', kind: 'expense', icon: 'plane', color: 'green' },
  {
    id: 'expense-education',
    kind: 'expense',
    icon: 'graduation-cap',
    color: 'blue',
  },
  { id: 'expense-other', kind: 'expense', icon: 'ellipsis', color: 'gray' },
] as const satisfies readonly Pick<
  Category,
  'id' | 'kind' | 'icon' | 'color'
>[];

export type PresetCategoryId = (typeof PRESET_CATEGORIES)[number]['id'];

export function isPresetCategoryId(id: string): id is PresetCategoryId {
  return PRESET_CATEGORIES.some(preset => preset.id === id);
}

export const MAX_CATEGORY_NAME_LENGTH = 40;

export type CategoryNameError = 'empty' | 'tooLong' | 'duplicate';

/** `otherNames` are the displayed names of the kind's other categories, archived ones included. */
export function validateCategoryName(
  name: string,
  otherNames: string[],
): CategoryNameError | null {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'empty';
  }
  if (trimmedName.length > MAX_CATEGORY_NAME_LENGTH) {
    return 'tooLong';
  }
  return otherNames.map(foldCase).includes(foldCase(trimmedName))
    ? 'duplicate'
    : null;
}

/** Whether a custom or renamed category of `kind` is called `name`, ignoring case. */
export function hasStoredName(
  categories: Category[],
  kind: CategoryKind,
  name: string,
): boolean {
  return categories.some(
    category =>
      category.kind === kind &&
      category.name !== null &&
      foldCase(category.name) === foldCase(name),
  );
}

export const categoryInputSchema = z
  .object({
    /** Absent for a new category. */
    id: z.string().optional(),
    kind: z.enum(CATEGORY_KINDS),
    /** `null` lets a preset follow the app's language. */
    name: z.string().trim().min(1).max(MAX_CATEGORY_NAME_LENGTH).nullable(),
    icon: z.enum(CATEGORY_ICONS),
    color: z.enum(CATEGORY_COLORS),
  })
  .refine(({ id = '', name }) => name !== null || isPresetCategoryId(id), {
    path: ['name'],
  });

export type CategoryInput = z.input<typeof categoryInputSchema>;

export interface CategoryWithUsage extends Category {
  /** The number of transactions or snapshot lines in the category. */
  usageCount: number;
  /** True for a custom category that no transaction, line or series uses. */
  canDelete: boolean;
  /** The category's total in the latest snapshot; `null` when it has no line there. */
  latestBalance: { totalMinor: number; excludedCount: number } | null;
}

/** Most used first; categories that are used equally keep their order. */
export function sortByUsage(
  categories: CategoryWithUsage[],
): CategoryWithUsage[] {
  return [...categories].sort(
    (first, second) => second.usageCount - first.usageCount,
  );
}

export const DEFAULT_CATEGORY_ICONS: Record<CategoryKind, CategoryIcon> = {
  asset: 'landmark',
  liability: 'hand-coins',
  income: 'coins',
  expense: 'shopping-bag',
};

/** A new category starts with the color that its kind uses least. Gray is left to "Other". */
export function suggestAppearance(
  kind: CategoryKind,
  otherCategories: Category[],
): Pick<Category, 'icon' | 'color'> {
  const countUses = (color: CategoryColor): number =>
    otherCategories.filter(other => other.color === color).length;
  const [color] = CATEGORY_COLORS.filter(
    candidate => candidate !== 'gray',
  ).sort((first, second) => countUses(first) - countUses(second));
  return { icon: DEFAULT_CATEGORY_ICONS[kind], color };
}
