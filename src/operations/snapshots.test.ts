import { createTestContext } from '../../dev/testing/createTestContext';
import { dumpTables } from '../../dev/testing/databaseFaults';
import { addSnapshot, buildLine } from '../../dev/testing/ledgerBuilders';
import { saveManualRate } from './rates';
import { deleteSnapshot, saveSnapshot } from './snapshots';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('savings of 10,000 and a loan of 2,000 are a net worth of 8,000', async () => {
  const snapshot = await addSnapshot(context, '2026-03-01', [
    { categoryId: 'asset-savings', amountMinor: 1_000_000 },
    { categoryId: 'liability-loans', amountMinor: 200_000 },
  ]);

  expect(snapshot.netWorthMinor).toBe(800_000);
});

test('a line may be zero', async () => {
  expect(
    await addSnapshot(context, '2026-03-01', [{ amountMinor: 0 }]),
  ).toMatchObject({ netWorthMinor: 0, lineCount: 1 });
});

test.each([
  ['no line', []],
  ['a negative amount', [{ amountMinor: -1 }]],
  ['an expense category', [{ categoryId: 'expense-other' }]],
  ['one holding twice', [{ holdingId: 'cash' }, { holdingId: 'cash' }]],
])('refuses a snapshot with %s', async (_name, lines) => {
  await expect(addSnapshot(context, '2026-03-01', lines)).rejects.toMatchObject(
    { code: 'invalidInput' },
  );
});

test('refuses a future date', async () => {
  await expect(addSnapshot(context, '2026-12-26')).rejects.toMatchObject({
    code: 'futureSnapshotDate',
  });
});

test('refuses a date that has a snapshot', async () => {
  await addSnapshot(context, '2026-03-01');

  await expect(addSnapshot(context, '2026-03-01')).rejects.toMatchObject({
    code: 'duplicateSnapshotDate',
  });
});

test('refuses a total beyond a safe integer', async () => {
  const lines = Array(91).fill({ amountMinor: 99_999_999_999_900 });

  await expect(addSnapshot(context, '2026-03-01', lines)).rejects.toMatchObject(
    { code: 'totalOutOfRange' },
  );
});

test('an edit replaces the lines, in the order given', async () => {
  const { id, date, lines } = await addSnapshot(context, '2026-03-01', [
    { label: 'Kept' },
    { label: 'Removed' },
  ]);

  const edited = await saveSnapshot(context, {
    id,
    date,
    lines: [buildLine({ label: 'New' }), lines[0]],
  });

  expect(edited.lines).toMatchObject([
    { label: 'New' },
    { label: 'Kept', holdingId: lines[0].holdingId },
  ]);
});

test('a new date converts the lines at its rate', async () => {
  await saveManualRate(context, {
    currency: 'USD',
    date: '2026-04-01',
    rate: '0.8',
  });
  const snapshot = await addSnapshot(context, '2026-03-01', [
    { amountMinor: 1000, currency: 'USD' },
  ]);

  expect(
    await saveSnapshot(context, { ...snapshot, date: '2026-04-01' }),
  ).toMatchObject({ netWorthMinor: 800 });
});

test('deleting a snapshot deletes its lines', async () => {
  const { id } = await addSnapshot(context, '2026-03-01');

  await deleteSnapshot(context, id);

  expect(dumpTables(context.services)).toMatchObject({
    snapshots: [],
    snapshot_lines: [],
  });
});
