import { MAX_DATE, MIN_DATE } from '../domain/calendarDate';
import { foldCase } from '../domain/text';
import type { TransactionFilter } from '../domain/transaction';
import type { SqlValue } from '../services/database';
import { createPlaceholders } from './sql';

/** The condition on `transactions` that selects what the filter matches. */
export function buildFilterCondition({
  type,
  categoryIds = [],
  startDate = MIN_DATE,
  endDate = MAX_DATE,
  searchText = '',
}: TransactionFilter): { condition: string; parameters: SqlValue[] } {
  const conditions = ['date BETWEEN ? AND ?'];
  const parameters: SqlValue[] = [startDate, endDate];
  if (type) {
    conditions.push('transactions.type = ?');
    parameters.push(type);
  }
  if (categoryIds.length > 0) {
    conditions.push(
      `transactions.category_id IN (${createPlaceholders(categoryIds.length)})`,
    );
    parameters.push(...categoryIds);
  }
  if (searchText.trim() !== '') {
    // Unlike LIKE, instr has no wildcards.
    conditions.push('instr(search_text, ?) > 0');
    parameters.push(foldCase(searchText.trim()));
  }
  return { condition: conditions.join(' AND '), parameters };
}
