import { parseRows } from './csvRows';

function parseText(text) {
  return parseRows(text, ',', async () => {});
}

test('line numbers count empty rows and line breaks inside cells', async () => {
  expect(await parseText('a,"b\nc"\n\n,\nd,e')).toEqual([
    { lineNumber: 1, cells: ['a', 'b\nc'] },
    { lineNumber: 5, cells: ['d', 'e'] },
  ]);
});

test('a file may mix CRLF and LF', async () => {
  const rows = await parseText('a,"b"\r\nc,d\ne,f\r\n');

  expect(rows.map(row => row.cells)).toEqual([
    ['a', 'b'],
    ['c', 'd'],
    ['e', 'f'],
  ]);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'a quoted cell survives a chunk boundary at offset %i',
  async offset => {
    const rows = await parseText(
      `${' '.repeat(offset)}\r\n${'a,"b""\nc"\r\n'.repeat(10_000)}`,
    );

    expect(rows.filter(row => row.cells.join() === 'a,b"\nc')).toHaveLength(
      10_000,
    );
  },
);

test('an unmatched quote is reported with its line', async () => {
  expect(await parseText('a,b\nc,"d\ne,f')).toEqual({
    cause: 'unmatchedQuote',
    lineNumber: 2,
  });
});
