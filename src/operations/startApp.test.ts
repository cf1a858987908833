import initSqlJs from 'sql.js';
import { createSqlJsDatabaseService } from '../../dev/services/sqlJsDatabase';
import {
  createTestContext,
  createTestServices,
} from '../../dev/testing/createTestContext';
import {
  dumpTables,
  injectDatabaseFault,
} from '../../dev/testing/databaseFaults';
import {
  addExpense,
  listAllTransactions,
} from '../../dev/testing/ledgerBuilders';
import { SCHEMA_VERSION, selectSchemaVersion } from '../database/migrations';
import { PRESET_CATEGORIES } from '../domain/category';
import { listCategories } from './categories';
import { verifyClientSupport } from './clientSupport';
import { saveSettings } from './settings';
import { startApp } from './startApp';

test('a first launch creates the preset categories', async () => {
  const context = await createTestContext();

  expect(await listCategories(context)).toMatchObject(PRESET_CATEGORIES);
});

test('saved settings are back after a relaunch', async () => {
  const context = await createTestContext();

  await Promise.all([
    saveSettings(context, { language: 'de' }),
    saveSettings(context, { lockEnabled: true }),
  ]);

  expect(await startApp(context.services)).toMatchObject({
    status: 'ready',
    settings: { language: 'de', lockEnabled: true },
  });
});

test('a failed migration leaves neither tables nor a version', async () => {
  const services = await createTestServices();
  await injectDatabaseFault(services, sql =>
    sql.startsWith('INSERT INTO categories'),
  );

  expect(await startApp(services)).toMatchObject({ status: 'databaseFailure' });
  expect(dumpTables(services)).toEqual({});
  expect(await selectSchemaVersion(await services.database.open())).toBe(0);
});

test('a damaged file gives a failure that still has the settings', async () => {
  const { Database } = await initSqlJs();
  const services = await createTestServices();
  services.database = createSqlJsDatabaseService(
    new Database(new Uint8Array(4096).fill(7)),
  );
  await saveSettings({ services }, { lockEnabled: true });

  expect(await startApp(services)).toMatchObject({
    status: 'databaseFailure',
    settings: { lockEnabled: true },
  });
});

describe('a newer schema', () => {
  let services;

  beforeEach(async () => {
    const context = await createTestContext();
    await addExpense(context, { note: 'Coffee' });
    ({ services } = context);
    services.sqlJsDatabase.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  });

  test('is byte for byte unchanged by a launch and an attempted write', async () => {
    const bytes = Buffer.from(services.sqlJsDatabase.export());

    const { status, context } = await startApp(services);

    expect(status).toBe('newerSchema');
    await expect(addExpense(context)).rejects.toMatchObject({
      code: 'writesBlocked',
    });
    expect(bytes.equals(services.sqlJsDatabase.export())).toBe(true);
  });

  test('can still be read', async () => {
    const { context } = await startApp(services);

    expect(await listAllTransactions(context)).toMatchObject([
      { note: 'Coffee' },
    ]);
  });
});

describe('after a 426 on an AI call', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
    context.services.api.setFailure('unsupportedClient');
    await expect(
      context.services.api.parseTransactions({ text: 'Coffee 3' }),
    ).rejects.toThrow();
  });

  test('a write is refused', async () => {
    await expect(addExpense(context)).rejects.toMatchObject({
      code: 'writesBlocked',
    });
  });

  test('a write is refused after a relaunch', async () => {
    const result = await startApp(context.services);

    expect(result.isClientUnsupported).toBe(true);
    await expect(addExpense(result.context)).rejects.toMatchObject({
      code: 'writesBlocked',
    });
  });

  test('an app update allows writes', async () => {
    context.services.deviceInfo.setAppVersion('99.0.0');

    const result = await startApp(context.services);

    expect(await addExpense(result.context, { note: 'Coffee' })).toMatchObject({
      note: 'Coffee',
    });
  });

  test('a recheck that the server accepts allows writes', async () => {
    context.services.api.setFailure(null);

    await verifyClientSupport(context);

    expect(await addExpense(context, { note: 'Coffee' })).toMatchObject({
      note: 'Coffee',
    });
  });

  test('a recheck while offline keeps writes blocked', async () => {
    context.services.api.setFailure('network');

    await expect(verifyClientSupport(context)).rejects.toThrow();

    await expect(addExpense(context)).rejects.toMatchObject({
      code: 'writesBlocked',
    });
  });
});
