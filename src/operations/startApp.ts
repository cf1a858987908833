import { openDatabase } from '../database/openDatabase';
import { getDefaultSettings, type Settings } from '../domain/settings';
import type { Services } from '../services/services';
import { enforceClientSupport } from './clientSupport';
import type { OperationContext } from './context';
import { getDisplayCurrency } from './displayCurrency';
import { logFailure } from './logFailure';
import { loadSettings } from './settings';

export type StartResult =
  | {
      status: 'ready';
      context: OperationContext;
      settings: Settings;
      isClientUnsupported: boolean;
    }
  /** `context` is read-only, and a read fails where the newer schema differs. */
  | { status: 'newerSchema'; context: OperationContext; settings: Settings }
  | { status: 'databaseFailure'; error: unknown; settings: Settings };

export async function startApp(services: Services): Promise<StartResult> {
  // Shared and picked files hold the user's records unencrypted. The launch does not wait for their removal.
  services.fileSystem
    .clearCachedFiles()
    .catch(error => logFailure('clearCachedFiles', error));
  let settings = getDefaultSettings(services.deviceInfo.getLocale());
  try {
    settings = await loadSettings(services);
    const { database, isSchemaNewer } = await openDatabase(services.database, {
      displayCurrency: settings.displayCurrency,
      createdAt: services.clock.getNow().toISOString(),
    });
    const context = { services, database };
    if (isSchemaNewer) {
      return { status: 'newerSchema', context, settings };
    }
    const displayCurrency = await getDisplayCurrency(context);
    const { isClientUnsupported } = await enforceClientSupport(context);
    return {
      status: 'ready',
      context,
      settings: { ...settings, displayCurrency },
      isClientUnsupported,
    };
  } catch (error) {
    return { status: 'databaseFailure', error, settings };
  }
}
