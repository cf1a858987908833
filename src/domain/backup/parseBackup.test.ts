import fc from 'fast-check';
import { readVersion1File } from '../../../dev/fixtures/version1';
import { parseBackup } from './parseBackup';

const text = readVersion1File('backup.jsonl');

function replaceInLine(lineNumber, searchValue, replacement) {
  const lines = text.split('\n');
  lines[lineNumber - 1] = lines[lineNumber - 1].replace(
    searchValue,
    replacement,
  );
  return lines.join('\n');
}

function findProblem(fileText) {
  return parseBackup(fileText).then(
    () => null,
    error => error.problem,
  );
}

test('reads each value into the field that the table header names', async () => {
  const { records } = await parseBackup(text);

  expect(records.rates[0]).toEqual({
    base: 'KWD',
    quote: 'EUR',
    date: '2026-05-07',
    rate: '2.96',
    rateDate: '2026-05-07',
    isProvisional: false,
    isManual: true,
    fetchedAt: '2026-05-15T09:00:00.000Z',
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['Windows line endings', text.replaceAll('\n', '\r\n')],
  ['no final line break', text.trimEnd()],
  ['blank lines at the end', `${text}\n\n`],
])('a file with %s reads like the original', async (_name, fileText) => {
  expect(await parseBackup(fileText)).toEqual(await parseBackup(text));
});

test.each([
  ['an empty file', ''],
  ['a CSV file', 'date,amount\n2026-05-01,4.35\n'],
  ['the JSON of another app', '{"format":"other","version":1}'],
])('%s is not a backup', async (_name, fileText) => {
  expect(await findProblem(fileText)).toEqual({ cause: 'notBackup' });
});

test('a newer version is recognized whatever follows it', async () => {
  expect(
    await findProblem('{"format":"dotworth-backup","version":2}\nunknown'),
  ).toEqual({ cause: 'newerVersion' });
});

test('a file cut off anywhere after its format name is incomplete', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({
        min: '{"format":"dotworth-backup"'.length,
        max: text.length - 2,
      }),
      async length => {
        expect(await findProblem(text.slice(0, length))).toEqual({
          cause: 'incomplete',
        });
      },
    ),
  ));

test.each([
  ['its last record', text.replace(/^\["april".*\n/m, '')],
  ['a whole table', text.replace(/^\{"table":"series".*\n.*\n/m, '')],
  [
    'a preset category',
    replaceInLine(2, '27', '26').replace(/^\["asset-cash".*\n/m, ''),
  ],
  [
    'the lines of a snapshot',
    replaceInLine(39, '6', '3').replace(/^.*"2026-04-30","final"\]\n/gm, ''),
  ],
])('a file without %s is incomplete', async (_name, fileText) => {
  expect(await findProblem(fileText)).toEqual({ cause: 'incomplete' });
});

test('a line after the last table is invalid', async () => {
  expect(await findProblem(text + text)).toEqual({
    cause: 'invalidLine',
    lineNumber: 59,
  });
});

const EDITS_BY_CAUSE = {
  invalidLine: [
    ['an unknown display currency', 1, 'EUR', 'XXX'],
    ['a preset of another kind', 3, '"asset",', '"income",'],
    ['a custom category without a name', 29, '"Bonds"', 'null'],
    ['a rate of zero', 31, '2.96', '0'],
    ['a day that does not exist', 37, '2026-03-31', '2026-02-30'],
    ['a negative balance', 40, '1000000', '-1000000'],
    ['broken JSON', 51, ']', ''],
    ['a fractional amount', 51, '300000', '3000.5'],
    ['an amount as text', 51, '300000', '"300000"'],
    ['a missing value', 51, '"May salary",', ''],
  ],
  duplicateRecord: [
    ['a category id', 4, 'asset-savings', 'asset-cash'],
    ['a category name in another case', 28, 'null', '"FOOD"'],
    ['the pair and date of a rate', 33, '2026-04-30', '2026-03-31'],
    ['a snapshot date', 38, '2026-04-30', '2026-03-31'],
    ['a holding within one snapshot', 42, '"loan"', '"savings"'],
    ['a transaction id', 52, '"tea"', '"salary"'],
  ],
  missingReference: [
    ['the snapshot of a line', 40, /"\w+","savings"/, '"unknown","savings"'],
    ['the category of a series', 47, 'expense-housing', 'unknown'],
    ['the series of an occurrence', 50, '"rent"', '"unknown"'],
    ['the category of a transaction', 51, 'income-salary', 'unknown'],
  ],
  wrongCategoryKind: [
    ['a balance in an income category', 40, 'asset-savings', 'income-salary'],
    ['a series in an asset category', 47, 'expense-housing', 'asset-cash'],
    ['income in an expense category', 51, 'income-salary', 'expense-other'],
  ],
  wrongConversion: [
    ['a changed digit in a balance', 40, '1000000', '7000000'],
    ['a changed digit in a foreign amount', 53, '7125', '7625'],
    ['a final status without a rate', 54, 'missing', 'final'],
  ],
};

describe.each(Object.entries(EDITS_BY_CAUSE))('%s', (cause, edits) => {
  test.each(edits)(
    'is reported with its line for %s',
    async (_name, lineNumber, searchValue, replacement) => {
      expect(
        await findProblem(replaceInLine(lineNumber, searchValue, replacement)),
      ).toEqual({ cause, lineNumber });
    },
  );
});
