import {
  deleteCategoryRow,
  selectCategories,
  selectCategoriesWithUsage,
  upsertCategories,
} from '../database/categoryRepository';
import { selectCategoryBalances } from '../database/snapshotLineRepository';
import {
  selectLatestSnapshot,
  selectSnapshotBefore,
} from '../database/snapshotRepository';
import { sumBalance, type CategoryHistory } from '../domain/allocation';
import type { CalendarDate } from '../domain/calendarDate';
import {
  categoryInputSchema,
  hasStoredName,
  type Category,
  type CategoryInput,
  type CategoryKind,
  type CategoryWithUsage,
} from '../domain/category';
import { LedgerError, parseInput, requireRecord } from '../domain/ledgerError';
import { compareLines } from '../domain/snapshotChange';
import type { SqlConnection } from '../services/database';
import {
  getCurrentDate,
  getCurrentTimestamp,
  type OperationContext,
} from './context';
import { createId } from './createId';

function getCategoryById<Item extends Category>(
  categories: Item[],
  id: string,
): Item {
  return requireRecord(
    categories.find(category => category.id === id),
    id,
  );
}

export async function loadCategoryKinds(
  connection: SqlConnection,
): Promise<Map<string, CategoryKind>> {
  const categories = await selectCategories(connection);
  return new Map(categories.map(({ id, kind }) => [id, kind]));
}

async function loadCategoryUsage(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<CategoryWithUsage[]> {
  const categories = await selectCategoriesWithUsage(connection, today);
  const latestLines = (await selectLatestSnapshot(connection))?.lines ?? [];
  return categories.map(({ seriesCount, ...category }) => {
    const lines = latestLines.filter(line => line.categoryId === category.id);
    return {
      ...category,
      canDelete: !category.isPreset && category.usageCount + seriesCount === 0,
      latestBalance: lines.length > 0 ? sumBalance(lines) : null,
    };
  });
}

/** Every category, archived ones included: the presets, then the custom ones in order of creation. */
export function listCategories({
  database,
}: OperationContext): Promise<Category[]> {
  return database.read(selectCategories);
}

export function listCategoriesWithUsage(
  context: OperationContext,
): Promise<CategoryWithUsage[]> {
  return context.database.read(connection =>
    loadCategoryUsage(connection, getCurrentDate(context)),
  );
}

export function getCategoryHistory(
  { database }: OperationContext,
  categoryId: string,
): Promise<CategoryHistory> {
  return database.read(async connection => {
    const latest = await selectLatestSnapshot(connection);
    const previous =
      latest && (await selectSnapshotBefore(connection, latest.date));
    const lines = latest?.lines.filter(line => line.categoryId === categoryId);
    return {
      points: await selectCategoryBalances(connection, categoryId),
      holdings: compareLines(lines ?? [], previous?.lines ?? []),
    };
  });
}

/**
 * Adds a category, or updates the one with `input.id`. Only stored names are checked here:
 * a form also passes the presets' translated names to `validateCategoryName`.
 */
export async function saveCategory(
  context: OperationContext,
  input: CategoryInput,
): Promise<Category> {
  const { id, kind, ...appearance } = parseInput(categoryInputSchema, input);
  return context.database.write(async connection => {
    const categories = await selectCategories(connection);
    const category: Category = id
      ? { ...getCategoryById(categories, id), ...appearance }
      : {
          id: createId(),
          kind,
          ...appearance,
          isPreset: false,
          archived: false,
          createdAt: getCurrentTimestamp(context),
        };
    const otherCategories = categories.filter(
      other => other.id !== category.id,
    );
    if (
      category.name !== null &&
      hasStoredName(otherCategories, category.kind, category.name)
    ) {
      throw new LedgerError(
        'duplicateCategoryName',
        `name is already used in kind "${category.kind}"`,
      );
    }
    await upsertCategories(connection, [category]);
    return category;
  });
}

export function setCategoryArchived(
  { database }: OperationContext,
  { id, archived }: Pick<Category, 'id' | 'archived'>,
): Promise<void> {
  return database.write(async connection => {
    const category = getCategoryById(await selectCategories(connection), id);
    await upsertCategories(connection, [{ ...category, archived }]);
  });
}

export function deleteCategory(
  context: OperationContext,
  id: string,
): Promise<void> {
  return context.database.write(async connection => {
    const category = getCategoryById(
      await loadCategoryUsage(connection, getCurrentDate(context)),
      id,
    );
    if (!category.canDelete) {
      throw new LedgerError(
        category.isPreset ? 'categoryIsPreset' : 'categoryInUse',
        `Category "${id}" can only be archived`,
      );
    }
    await deleteCategoryRow(connection, id);
  });
}
