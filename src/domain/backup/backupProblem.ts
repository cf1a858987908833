/** What is wrong with one line of a damaged backup. */
export type LineCause =
  | 'invalidLine'
  | 'duplicateRecord'
  | 'missingReference'
  | 'wrongCategoryKind'
  | 'wrongConversion';

type FileCause = 'notUtf8' | 'notBackup' | 'newerVersion' | 'incomplete';

/** Why a file cannot be restored. */
export type BackupProblem =
  { cause: FileCause } | { cause: LineCause; lineNumber: number };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The backup is invalid, with cause "${problem.cause}"`);
    this.name = 'BackupError';
    this.problem = problem;
  }
}
