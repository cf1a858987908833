import recordingUrl from '../fixtures/recording.m4a?url';
import { createFakeClock } from '../services/fakeClock';
import { createFakeRecorderService } from '../services/fakeRecorderService';
import { createFakeDevice, type FakeDevice } from '../services/fakeServices';
import { getBrowserLocale } from './browserLocale';
import type { BrowserStorage } from './browserStorage';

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
  return device;
}
