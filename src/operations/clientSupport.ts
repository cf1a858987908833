import { getCurrentDate, type OperationContext } from './context';
import { logFailure } from './logFailure';

/** Holds the app version that the server rejected, so that an update lifts the block. */
const UNSUPPORTED_VERSION_KEY = 'unsupportedAppVersion';

/** Blocks writes now if the server has rejected this app version, and as soon as any call does. */
export async function enforceClientSupport({
  services,
  database,
}: OperationContext): Promise<{ isClientUnsupported: boolean }> {
  const { api, deviceInfo, settingsStorage } = services;
  const appVersion = deviceInfo.getAppVersion();
  const isClientUnsupported =
    (await settingsStorage.getItem(UNSUPPORTED_VERSION_KEY)) === appVersion;
  database.setWritesBlocked(isClientUnsupported);
  api.subscribeToUnsupportedClient(() => {
    database.setWritesBlocked(true);
    settingsStorage
      .setItem(UNSUPPORTED_VERSION_KEY, appVersion)
      .catch(error => logFailure('enforceClientSupport', error));
  });
  return { isClientUnsupported };
}

/** Unblocks writes when the server accepts this app version; otherwise rejects with the `ApiError`. */
export async function verifyClientSupport(
  context: OperationContext,
): Promise<void> {
  const { api, settingsStorage } = context.services;
  await api.getRates({ base: 'EUR', date: getCurrentDate(context) });
  await settingsStorage.setItem(UNSUPPORTED_VERSION_KEY, '');
  context.database.setWritesBlocked(false);
}
