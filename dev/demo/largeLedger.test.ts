import { getTransactionTotals } from '../../src/operations/transactionQueries';
import { createTestContext } from '../testing/createTestContext';
import { generateLargeLedger, seedLargeLedger } from './largeLedger';

test('the same arguments generate the same ledger', () => {
  expect(generateLargeLedger(100, '2026-12-25')).toEqual(
    generateLargeLedger(100, '2026-12-25'),
  );
});

test('stores the requested number of transactions, all converted', async () => {
  const context = await createTestContext();

  await seedLargeLedger(context, 2500);

  expect(await getTransactionTotals(context, {})).toMatchObject({
    transactionCount: 2500,
    excludedCount: 0,
  });
});
