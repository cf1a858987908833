import type { z } from 'zod';
import { BackupError, type LineCause } from './backupProblem';

/** Reads JSON Lines in order. Its errors name the line that was read last. */
export interface LineReader {
  readJson(): unknown;
  parseValue<Output>(schema: z.ZodType<Output>, value: unknown): Output;
  createError(cause: LineCause): BackupError;
  isAtEnd(): boolean;
  /** The fraction of the lines that has been read. */
  getProgress(): number;
}

export function createLineReader(text: string): LineReader {
  // trim also removes a byte-order mark, and JSON.parse ignores the \r of a CRLF.
  const lines = text.trim().split('\n');
  let lineNumber = 0;

  const reader: LineReader = {
    readJson() {
      lineNumber += 1;
      try {
        return JSON.parse(lines[lineNumber - 1] ?? '');
      } catch {
        throw reader.isAtEnd()
          ? new BackupError({ cause: 'incomplete' })
          : reader.createError('invalidLine');
      }
    },
    parseValue(schema, value) {
      const result = schema.safeParse(value);
      if (!result.success) {
        throw reader.createError('invalidLine');
      }
      return result.data;
    },
    createError: cause => new BackupError({ cause, lineNumber }),
    isAtEnd: () => lineNumber >= lines.length,
    getProgress: () => lineNumber / lines.length,
  };
  return reader;
}
