import { createTestContext } from '../../dev/testing/createTestContext';
import { addSnapshot } from '../../dev/testing/ledgerBuilders';
import { createDraft, validateDraft } from '../domain/snapshotDraft';
import { setCategoryArchived } from './categories';
import { getDraftSource } from './snapshotDraftSource';
import { saveSnapshot } from './snapshots';

let context;
let march;
let june;

beforeEach(async () => {
  context = await createTestContext();
  march = await addSnapshot(context, '2026-03-01');
  june = await addSnapshot(context, '2026-06-01', [
    { categoryId: 'asset-cash', amountMinor: 100_000 },
    { categoryId: 'asset-pension', amountMinor: 600_000 },
  ]);
});

test('a new snapshot is dated today and refers to the latest one', async () => {
  expect(await getDraftSource(context, {})).toEqual({
    date: '2026-12-25',
    savedSnapshot: null,
    referenceSnapshot: june,
    conflictingSnapshotId: null,
  });
});

test('a date that has a snapshot is a conflict', async () => {
  const source = await getDraftSource(context, { date: '2026-03-01' });

  expect(source.conflictingSnapshotId).toBe(march.id);
});

test('a saved snapshot does not conflict with itself', async () => {
  const source = await getDraftSource(context, { snapshotId: june.id });

  expect(source.conflictingSnapshotId).toBeNull();
});

test('a saved snapshot moved to a later date does not refer to itself', async () => {
  const source = await getDraftSource(context, {
    snapshotId: june.id,
    date: '2026-07-01',
  });

  expect(source.referenceSnapshot.id).toBe(march.id);
});

test('a line in an archived category is carried forward', async () => {
  await setCategoryArchived(context, { id: 'asset-pension', archived: true });

  const draft = createDraft(await getDraftSource(context, {}), '1,234.56');
  const snapshot = await saveSnapshot(context, validateDraft(draft).input);

  expect(snapshot.netWorthMinor).toBe(700_000);
});
