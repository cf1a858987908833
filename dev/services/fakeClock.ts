import type { Clock } from '../../src/services/device';

export interface FakeClock extends Clock {
  getUptimeMs(): number;
  /** Changes the wall clock as a user would in the phone's settings; uptime is unaffected. */
  setNow(now: Date | string): void;
  setTimeZone(timeZone: string): void;
  /** Lets time pass: both the wall clock and uptime advance. */
  advanceBy(durationMs: number): void;
}

/** A clock that follows `getSourceTimeMs`. The default source is constant, so tests control all time. */
export function createFakeClock(
  getSourceTimeMs: () => number = () => Date.parse('2026-12-25T12:00:00Z'),
): FakeClock {
  const bootTimeMs = getSourceTimeMs();
  let wallClockOffsetMs = 0;
  let uptimeOffsetMs = 0;
  let currentTimeZone = 'Europe/Berlin';
  return {
    getNow: () => new Date(getSourceTimeMs() + wallClockOffsetMs),
    getTimeZone: () => currentTimeZone,
    getUptimeMs: () => getSourceTimeMs() - bootTimeMs + uptimeOffsetMs,
    setNow(now) {
      wallClockOffsetMs = new Date(now).getTime() - getSourceTimeMs();
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
    advanceBy(durationMs) {
      wallClockOffsetMs += durationMs;
      uptimeOffsetMs += durationMs;
    },
  };
}
