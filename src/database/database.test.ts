import { createTestContext } from '../../dev/testing/createTestContext';
import { addExpense } from '../../dev/testing/ledgerBuilders';
import { yieldToEventLoop } from '../operations/progress';
import { selectDisplayCurrency } from './ledgerRepository';

const CHANGE_CURRENCY = "UPDATE ledger SET display_currency = 'GBP'";

test('a read never sees part of a write', async () => {
  const { database } = await createTestContext();
  let read;

  const write = database.write(async connection => {
    await connection.execute(CHANGE_CURRENCY);
    read = database.read(selectDisplayCurrency);
    await yieldToEventLoop();
    throw new Error('Write failed');
  });

  await expect(write).rejects.toThrow('Write failed');
  expect(await read).toBe('EUR');
});

test('reports the original error when SQLite has already rolled back', async () => {
  const { database } = await createTestContext();

  const write = database.write(async connection => {
    await connection.execute('ROLLBACK');
    throw new Error('Disk full');
  });

  await expect(write).rejects.toThrow('Disk full');
});

test('foreign keys are enforced, also after sql.js exports the file', async () => {
  const context = await createTestContext();
  await addExpense(context);
  context.services.sqlJsDatabase.export();

  await expect(
    context.database.write(connection =>
      connection.execute('DELETE FROM categories'),
    ),
  ).rejects.toThrow('FOREIGN KEY');
});
