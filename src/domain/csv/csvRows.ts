import Papa from 'papaparse';
import type { FileProblem } from './importProblems';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  /** Trimmed; at least one is not blank. */
  cells: string[];
}

const SAMPLE_LENGTH = 30_000;
const SAMPLE_ROW_COUNT = 60;
const CHUNK_LENGTH = 100_000;

/** `\n` also ends a CRLF line, whose `\r` is trimmed with the last cell, so a file may mix both. */
function detectLineBreak(text: string): '\r' | '\n' {
  return /\r\n|\r|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
}

function countLines(record: string[]): number {
  return record.join('').split('\n').length;
}

function toRows(
  records: string[][],
  firstLineNumber: number,
): { rows: CsvRow[]; nextLineNumber: number } {
  const rows: CsvRow[] = [];
  let lineNumber = firstLineNumber;
  for (const record of records) {
    const cells = record.map(cell => cell.trim());
    if (cells.some(cell => cell !== '')) {
      rows.push({ lineNumber, cells });
    }
    lineNumber += countLines(record);
  }
  return { rows, nextLineNumber: lineNumber };
}

/** A row that ends early, or a column that the file lacks, gives a blank. */
export function getCell({ cells }: CsvRow, columnIndex: number): string {
  return cells[columnIndex] ?? '';
}

/** The first rows, for testing whether `delimiter` is the file's. */
export function parseSampleRows(text: string, delimiter: string): CsvRow[] {
  const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    newline: detectLineBreak(text),
    preview: SAMPLE_ROW_COUNT,
  });
  return toRows(data, 1).rows;
}

/** Parses `text` in chunks, and awaits `onChunk` with the completed fraction after each. */
export function parseRows(
  text: string,
  delimiter: string,
  onChunk: (progress: number) => Promise<void>,
): Promise<CsvRow[] | FileProblem> {
  const chunks: CsvRow[][] = [];
  let lineNumber = 1;
  return new Promise(resolve => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: detectLineBreak(text),
      chunkSize: CHUNK_LENGTH,
      chunk(
        { data, errors, meta }: Papa.ParseResult<string[]>,
        parser: Papa.Parser,
      ) {
        parser.pause();
        // An error after the last complete record belongs to a row that the next chunk completes.
        const quoteError = errors.find(({ row = 0 }) => row < data.length);
        const { rows, nextLineNumber } = toRows(
          data.slice(0, quoteError?.row),
          lineNumber,
        );
        if (quoteError) {
          // An unmatched quote absorbs the rows after it, so the rest of the file cannot be trusted.
          resolve({ cause: 'unmatchedQuote', lineNumber: nextLineNumber });
          return;
        }
        chunks.push(rows);
        lineNumber = nextLineNumber;
        onChunk(meta.cursor / text.length).then(() => parser.resume());
      },
      complete: () => resolve(chunks.flat()),
    });
  });
}
