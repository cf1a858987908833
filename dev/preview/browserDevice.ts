import recordingUrl from '../fixtures/recording.m4a?url';
import { createFakeClock } from '../services/fakeClock';
import { createFakeRecorderService } from '../services/fakeRecorderService';
import { createFakeDevice, type FakeDevice } from '../services/fakeServices';
import { getBrowserLocale } from './browserLocale';
import type { BrowserStorage } from './browserStorage';
import { waitFor } from './waitFor';

/** A scan that succeeded at once would remove the lock screen before anyone saw it. */
const SCAN_DURATION_MS = 900;

/** A simulated phone with the browser's locale and time zone. Its clock runs on from `startTime`. */
export function createBrowserDevice(
  storage: BrowserStorage,
  startTime: Date | string,
): FakeDevice {
  const device = createFakeDevice({
    clock: createFakeClock(() => Date.now()),
    recorder: createFakeRecorderService(async () =>
      (await fetch(recordingUrl)).blob(),
    ),
    createStorage: storage.createKeyValueStorage,
  });
  device.clock.setNow(startTime);
  device.clock.setTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
  device.deviceInfo.setLocale(getBrowserLocale());
  const { authenticate } = device.biometrics;
  device.biometrics.authenticate = async prompt => {
    const result = await authenticate(prompt);
    if (result === 'success') {
      await waitFor(SCAN_DURATION_MS);
    }
    return result;
  };
  return device;
}
