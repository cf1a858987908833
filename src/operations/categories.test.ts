import { createTestContext } from '../../dev/testing/createTestContext';
import { addExpense, addSnapshot } from '../../dev/testing/ledgerBuilders';
import { sortByUsage } from '../domain/category';
import {
  deleteCategory,
  getCategoryHistory,
  listCategories,
  listCategoriesWithUsage,
  saveCategory,
  setCategoryArchived,
} from './categories';
import { getTrajectory } from './netWorth';
import { stopSeries } from './series';
import { getSnapshotTemplate, listSnapshotYears } from './snapshotQueries';
import { deleteTransaction } from './transactions';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function addCategory(kind, name) {
  return saveCategory(context, { kind, name, icon: 'gem', color: 'blue' });
}

async function getUsage(id) {
  return (await listCategoriesWithUsage(context)).find(
    category => category.id === id,
  );
}

test('a name is unique within its kind, ignoring case', async () => {
  await addCategory('asset', 'Öl');

  await expect(addCategory('asset', 'öL')).rejects.toMatchObject({
    code: 'duplicateCategoryName',
  });
});

test('two kinds may share a name', async () => {
  await addCategory('asset', 'Car');

  expect(await addCategory('expense', 'Car')).toMatchObject({ name: 'Car' });
});

test('a renamed preset keeps its id and position', async () => {
  const [cash] = await listCategories(context);

  await saveCategory(context, { ...cash, name: 'Wallet' });

  expect((await listCategories(context))[0]).toMatchObject({
    id: 'asset-cash',
    name: 'Wallet',
    isPreset: true,
  });
});

describe('archiving Bonds of 6,000 beside Cash of 1,000', () => {
  beforeEach(async () => {
    const { id } = await addCategory('asset', 'Bonds');
    await addSnapshot(context, '2026-12-24', [
      { categoryId: 'asset-cash', amountMinor: 100_000 },
      { categoryId: id, amountMinor: 600_000 },
    ]);
    await setCategoryArchived(context, { id, archived: true });
  });

  test('leaves 7,000 in the list', async () => {
    expect(await listSnapshotYears(context)).toMatchObject([
      { snapshots: [{ netWorthMinor: 700_000 }] },
    ]);
  });

  test('leaves 7,000 on the chart', async () => {
    expect(await getTrajectory(context)).toMatchObject({
      points: [{ netWorthMinor: 700_000 }, { netWorthMinor: 700_000 }],
    });
  });

  test('carries both lines into the next snapshot', async () => {
    expect(
      (await getSnapshotTemplate(context, '2026-12-25')).lines,
    ).toHaveLength(2);
  });
});

describe('deleteCategory', () => {
  test('deletes an unused custom category', async () => {
    const { id } = await addCategory('expense', 'Pets');

    await deleteCategory(context, id);

    expect(await getUsage(id)).toBeUndefined();
  });

  test('refuses a preset', async () => {
    await expect(deleteCategory(context, 'asset-cash')).rejects.toMatchObject({
      code: 'categoryIsPreset',
    });
  });

  test('refuses a category with a transaction', async () => {
    const { id } = await addCategory('expense', 'Pets');
    await addExpense(context, { categoryId: id });

    await expect(deleteCategory(context, id)).rejects.toMatchObject({
      code: 'categoryInUse',
    });
  });

  test('refuses a category that only a running series uses', async () => {
    const { id } = await addCategory('expense', 'Pets');
    const expense = await addExpense(context, {
      categoryId: id,
      recurrence: 'monthly',
    });
    await deleteTransaction(context, expense.id);

    await expect(deleteCategory(context, id)).rejects.toMatchObject({
      code: 'categoryInUse',
    });
  });

  test('ignores a stopped series that has no occurrence left', async () => {
    const { id } = await addCategory('expense', 'Pets');
    const expense = await addExpense(context, {
      categoryId: id,
      recurrence: 'monthly',
    });
    await stopSeries(context, expense.seriesId);
    await deleteTransaction(context, expense.id);

    await deleteCategory(context, id);

    expect(await getUsage(id)).toBeUndefined();
  });
});

test('sorts the most used category first', async () => {
  await addExpense(context, { categoryId: 'expense-travel' });

  expect(sortByUsage(await listCategoriesWithUsage(context))[0]).toMatchObject({
    id: 'expense-travel',
    usageCount: 1,
  });
});

describe('a category held in February and April only', () => {
  beforeEach(async () => {
    const line = { categoryId: 'asset-cash', holdingId: 'wallet' };
    await addSnapshot(context, '2026-01-01');
    await addSnapshot(context, '2026-02-01', [{ ...line, amountMinor: 200 }]);
    await addSnapshot(context, '2026-03-01');
    await addSnapshot(context, '2026-04-01', [
      { ...line, amountMinor: 400 },
      {},
    ]);
  });

  test('has a history from February, with zero in March', async () => {
    const { points } = await getCategoryHistory(context, 'asset-cash');

    expect(points.map(point => point.totalMinor)).toEqual([200, 0, 400]);
  });

  test('holds the line of April', async () => {
    expect(await getCategoryHistory(context, 'asset-cash')).toMatchObject({
      holdings: [{ amountMinor: 400 }],
    });
  });

  test('has the balance of April', async () => {
    expect(await getUsage('asset-cash')).toMatchObject({
      latestBalance: { totalMinor: 400 },
    });
  });
});
