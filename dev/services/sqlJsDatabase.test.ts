import initSqlJs from 'sql.js';
import {
  createTestContext,
  createTestServices,
} from '../testing/createTestContext';
import { addExpense, listAllTransactions } from '../testing/ledgerBuilders';
import { createSqlJsDatabaseService } from './sqlJsDatabase';

test('an exported file keeps every launch’s records', async () => {
  const { Database } = await initSqlJs();
  const services = await createTestServices();
  let file = new Database();

  function launchApp() {
    file = new Database(file.export());
    services.database = createSqlJsDatabaseService(file);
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
