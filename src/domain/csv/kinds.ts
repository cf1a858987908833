import { CATEGORY_KINDS, type CategoryKind } from '../category';
import type { RecordType } from './exportFormat';
import { KIND_PATTERNS } from './vocabulary';

export const RECORD_TYPE_BY_KIND: Record<CategoryKind, RecordType> = {
  asset: 'snapshots',
  liability: 'snapshots',
  income: 'transactions',
  expense: 'transactions',
};

export function parseKind(text: string): CategoryKind | undefined {
  return CATEGORY_KINDS.find(kind => KIND_PATTERNS[kind].test(text));
}

/** Whether an amount of this kind lowers net worth. */
export function isDebitKind(kind: CategoryKind | undefined): boolean {
  return kind === 'liability' || kind === 'expense';
}
