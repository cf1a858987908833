/** The stand-ins' behaviours. Each is a URL parameter and a panel control; the first value is the default. */
export const SWITCH_OPTIONS = {
  network: ['online', 'offline'],
  api: ['normal', 'delay', 'paused', 'timeout', '500', '426'],
  billing: ['success', 'cancelled', 'pending', 'unavailable'],
  biometrics: [
    'success',
    'cancelled',
    'failed',
    'passcodeOnly',
    'noScreenLock',
  ],
  microphone: ['granted', 'denied', 'silent'],
  database: [
    'normal',
    'slowReads',
    'pausedReads',
    'failingReads',
    'failingWrites',
  ],
  screenReader: ['off', 'on'],
  persistence: ['on', 'off'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;

export type Switches = {
  [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number];
};

export function readSwitches(parameters: URLSearchParams): Switches {
  const entries = Object.entries(SWITCH_OPTIONS).map(([name, options]) => [
    name,
    parameters.get(name) ?? options[0],
  ]);
  return Object.fromEntries(entries);
}
