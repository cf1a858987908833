import type { z } from 'zod';

export type LedgerErrorCode =
  | 'aiNotAllowed'
  | 'categoryInUse'
  | 'categoryIsPreset'
  | 'duplicateCategoryName'
  | 'duplicateSnapshotDate'
  | 'futureSnapshotDate'
  | 'invalidInput'
  | 'notFound'
  | 'totalOutOfRange'
  | 'writesBlocked';

/** A request that the ledger's rules refuse. `message` never contains an amount or a note. */
export class LedgerError extends Error {
  readonly code: LedgerErrorCode;

  constructor(code: LedgerErrorCode, message: string) {
    super(message);
    this.name = 'LedgerError';
    this.code = code;
  }
}

/** Parses `input`, or throws `invalidInput` naming the fields that `schema` refuses. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const fields = result.error.issues.map(issue => issue.path.join('.'));
    throw new LedgerError(
      'invalidInput',
      `Invalid value for ${fields.join(', ')}`,
    );
  }
  return result.data;
}

/** Returns `record`, or throws `notFound` when the look-up of `id` gave none. */
export function requireRecord<Value>(
  record: Value | null | undefined,
  id: string,
): Value {
  if (record === null || record === undefined) {
    throw new LedgerError('notFound', `No record has id "${id}"`);
  }
  return record;
}
