import { z } from 'zod';
import { createTaskQueue } from '../database/taskQueue';
import { parseInput } from '../domain/ledgerError';
import {
  getDefaultSettings,
  settingsSchema,
  type Settings,
} from '../domain/settings';
import type { Services } from '../services/services';
import type { OperationContext } from './context';

const SETTINGS_KEY = 'settings';

const storedSettingsSchema = z.record(z.string(), z.unknown());

const enqueueSave = createTaskQueue();

/** Unreadable settings reject, because falling back to the defaults would turn the lock off. */
export async function loadSettings({
  settingsStorage,
  deviceInfo,
}: Services): Promise<Settings> {
  const storedText = await settingsStorage.getItem(SETTINGS_KEY);
  return settingsSchema.parse({
    ...getDefaultSettings(deviceInfo.getLocale()),
    ...storedSettingsSchema.parse(JSON.parse(storedText ?? '{}')),
  });
}

/** The display currency changes through `changeDisplayCurrency`: the database's outranks the stored one. */
export function saveSettings(
  { services }: Pick<OperationContext, 'services'>,
  changes: Partial<Omit<Settings, 'displayCurrency'>>,
): Promise<void> {
  return enqueueSave(async () => {
    const settings = parseInput(settingsSchema, {
      ...(await loadSettings(services)),
      ...changes,
    });
    await services.settingsStorage.setItem(
      SETTINGS_KEY,
      JSON.stringify(settings),
    );
  });
}
