import type { CalendarDate } from '../../src/domain/calendarDate';
import type { TransactionInput } from '../../src/domain/transaction';

/** An entry in euros: income in a preset income category, and otherwise an expense. */
export function createEntry(
  note: string,
  categoryId: string,
  amountMinor: number,
  date: CalendarDate,
  overrides: Partial<TransactionInput> = {},
): TransactionInput {
  const type = categoryId.startsWith('income-') ? 'income' : 'expense';
  return {
    type,
    note,
    categoryId,
    amountMinor,
    date,
    currency: 'EUR',
    ...overrides,
  };
}
