import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { Settings } from '../../src/domain/settings';
import type { OperationContext } from '../../src/operations/context';
import { startApp } from '../../src/operations/startApp';
import type { Services } from '../../src/services/services';
import {
  createFakeApiClient,
  type FakeApiClient,
} from '../services/fakeApiClient';
import { createFakeDevice, type FakeDevice } from '../services/fakeServices';
import { createSqlJsDatabaseService } from '../services/sqlJsDatabase';

export interface TestServices
  extends FakeDevice, Pick<Services, 'database' | 'datePicker'> {
  api: FakeApiClient;
  /** The database behind `database`, for tests that inspect or alter the file. */
  sqlJsDatabase: SqlJsDatabase;
}

export interface TestContext extends OperationContext {
  services: TestServices;
  settings: Settings;
}

/** A phone with nothing stored, on 25 December 2026 in Berlin, whose locale has the euro. */
export async function createTestServices(): Promise<TestServices> {
  const { Database } = await initSqlJs();
  const sqlJsDatabase = new Database();
  return {
    ...createFakeDevice(),
    api: createFakeApiClient(),
    database: createSqlJsDatabaseService(sqlJsDatabase),
    datePicker: { presentation: 'inline', Picker: () => null },
    sqlJsDatabase,
  };
}

/** Launches the app's data layer. Pass the services of an earlier context to relaunch it. */
export async function createTestContext(
  existingServices?: TestServices,
): Promise<TestContext> {
  const services = existingServices ?? (await createTestServices());
  const result = await startApp(services);
  if (result.status === 'databaseFailure') {
    throw result.error;
  }
  return { ...result.context, services, settings: result.settings };
}
