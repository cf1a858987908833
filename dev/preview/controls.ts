import type { FakeDevice } from '../services/fakeServices';
import type { BrowserStorage } from './browserStorage';
import type { Switches } from './switches';

/** What the panel and the browser tests do to the simulated phone. */
export interface PreviewControls {
  device: FakeDevice;
  switches: Switches;
  setSwitches(changes: Partial<Switches>): void;
  /** Sends the app to the background, lets `durationMs` pass, and resumes it. */
  suspendApp(durationMs: number): void;
  pressBack(): void;
  readDatabaseFile(): Promise<Uint8Array | undefined>;
  resetScenario(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createPreviewControls(
  device: FakeDevice,
  switches: Switches,
  storage: BrowserStorage,
): PreviewControls {
  return {
    device,
    switches,
    setSwitches(changes) {
      Object.assign(switches, changes);
      device.billing.setOutcome(switches.billing);
      device.biometrics.setMode(switches.biometrics);
      device.permissions.setMicrophoneGranted(switches.microphone !== 'denied');
      device.recorder.setSilent(switches.microphone === 'silent');
      device.screenReader.setEnabled(switches.screenReader === 'on');
      if (changes.network) {
        device.networkStatus.emit(changes.network === 'online');
      }
    },
    suspendApp(durationMs) {
      device.appState.emit('inactive');
      device.appState.emit('background');
      device.clock.advanceBy(durationMs);
      device.appState.emit('active');
    },
    pressBack() {
      device.backButton.press();
    },
    readDatabaseFile: storage.readDatabaseFile,
    async resetScenario() {
      await storage.clearAll();
      location.reload();
    },
  };
}
