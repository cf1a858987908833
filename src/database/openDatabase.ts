import { PRESET_CATEGORIES } from '../domain/category';
import type { DatabaseService } from '../services/database';
import { upsertCategories } from './categoryRepository';
import { createDatabase, type Database } from './database';
import { upsertDisplayCurrency } from './ledgerRepository';
import {
  applyMigrations,
  SCHEMA_VERSION,
  selectSchemaVersion,
} from './migrations';

interface InitialValues {
  displayCurrency: string;
  createdAt: string;
}

/** Opens and migrates the database, and fills a new one. A newer schema is opened read-only. */
export async function openDatabase(
  service: DatabaseService,
  { displayCurrency, createdAt }: InitialValues,
): Promise<{ database: Database; isSchemaNewer: boolean }> {
  const openedConnection = await service.open();
  const storedVersion = await selectSchemaVersion(openedConnection);
  const isSchemaNewer = storedVersion > SCHEMA_VERSION;
  const database = await createDatabase(openedConnection, {
    isReadOnly: isSchemaNewer,
  });
  if (storedVersion < SCHEMA_VERSION) {
    await database.write(async connection => {
      await applyMigrations(connection, storedVersion);
      if (storedVersion === 0) {
        await upsertDisplayCurrency(connection, displayCurrency);
        await upsertCategories(
          connection,
          PRESET_CATEGORIES.map(preset => ({
            ...preset,
            name: null,
            isPreset: true,
            archived: false,
            createdAt,
          })),
        );
      }
    });
  }
  return { database, isSchemaNewer };
}
