export type LedgerErrorCode =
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
