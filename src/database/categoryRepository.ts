import type { CalendarDate } from '../domain/calendarDate';
import type { Category } from '../domain/category';
import type { SqlConnection } from '../services/database';
import { upsertRows, type ColumnValues } from './sql';

type CategoryRow = Omit<Category, 'isPreset' | 'archived'> & {
  isPreset: number;
  archived: number;
};

interface UsageCounts {
  usageCount: number;
  /** The series that are still running or still have an occurrence. */
  seriesCount: number;
}

const COLUMNS: ColumnValues<Category> = {
  id: category => category.id,
  name: category => category.name,
  kind: category => category.kind,
  icon: category => category.icon,
  color: category => category.color,
  is_preset: category => Number(category.isPreset),
  archived: category => Number(category.archived),
  created_at: category => category.createdAt,
};

const FIELDS =
  'id, name, kind, icon, color, is_preset AS isPreset, archived, created_at AS createdAt';

function toCategory(row: CategoryRow): Category {
  return { ...row, isPreset: row.isPreset === 1, archived: row.archived === 1 };
}

/** The presets, then the custom categories in order of creation. */
export async function selectCategories(
  connection: SqlConnection,
): Promise<Category[]> {
  const rows = await connection.execute<CategoryRow>(
    `SELECT ${FIELDS} FROM categories ORDER BY rowid`,
  );
  return rows.map(toCategory);
}

export async function selectCategoriesWithUsage(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<(Category & UsageCounts)[]> {
  const rows = await connection.execute<CategoryRow & UsageCounts>(
    `SELECT ${FIELDS},
      (SELECT COUNT(*) FROM transactions WHERE category_id = categories.id)
        + (SELECT COUNT(*) FROM snapshot_lines WHERE category_id = categories.id) AS usageCount,
      (SELECT COUNT(*) FROM series WHERE category_id = categories.id AND (
        end_date IS NULL OR end_date > ? OR EXISTS (SELECT 1 FROM transactions WHERE series_id = series.id)
      )) AS seriesCount
    FROM categories ORDER BY rowid`,
    [today],
  );
  return rows.map(row => ({ ...row, ...toCategory(row) }));
}

export function upsertCategories(
  connection: SqlConnection,
  categories: Category[],
): Promise<void> {
  return upsertRows(connection, 'categories', COLUMNS, categories);
}

/** Also deletes the category's series that have no occurrence. */
export async function deleteCategoryRow(
  connection: SqlConnection,
  id: string,
): Promise<void> {
  await connection.execute(
    'DELETE FROM series WHERE category_id = ? AND NOT EXISTS (SELECT 1 FROM transactions WHERE series_id = series.id)',
    [id],
  );
  await connection.execute('DELETE FROM categories WHERE id = ?', [id]);
}
