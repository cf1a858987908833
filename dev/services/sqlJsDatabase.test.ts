import initSqlJs from 'sql.js';
import {
  createTestContext,
  createTestServices,
} from '../testing/createTestContext';
import { addExpense, listAllTransactions } from '../testing/ledgerBuilders';
import { createSqlJsDatabaseService } from './sqlJsDatabase';

test('a file exported on each commit keeps every launch’s records', async () => {
  const { Database } = await initSqlJs();
  const services = await createTestServices();
  let bytes;

  function launchApp() {
    const file = new Database(bytes);
    services.database = createSqlJsDatabaseService(file, () => {
      bytes = file.export();
    });
    return createTestContext(services);
  }

  await addExpense(await launchApp(), { note: 'First' });
  await addExpense(await launchApp(), { note: 'Second' });

  expect(await listAllTransactions(await launchApp())).toMatchObject([
    { note: 'First' },
    { note: 'Second' },
  ]);
});

test.each([undefined, true, NaN])('refuses the parameter %s', async value => {
  const { database } = await createTestServices();
  const connection = await database.open();

  await expect(connection.execute('SELECT ?', [value])).rejects.toThrow(
    'parameters[0]',
  );
});
