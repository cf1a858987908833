import { createLockState, reduceLockState } from './lock';

const LOCKED = createLockState(true);
const UNLOCKED = { ...LOCKED, isLocked: false };

function applyEvents(state, events) {
  return events.reduce(reduceLockState, state);
}

test.each([
  [59_999, false],
  [60_000, true],
])('after %i ms in the background, isLocked is %s', (uptimeMs, expected) => {
  const state = applyEvents(UNLOCKED, [
    { type: 'background', uptimeMs: 0 },
    { type: 'active', uptimeMs },
  ]);

  expect(state.isLocked).toBe(expected);
});

test('a disabled lock never times out', () => {
  const state = applyEvents(createLockState(false), [
    { type: 'background', uptimeMs: 0 },
    { type: 'active', uptimeMs: 120_000 },
  ]);

  expect(state.isLocked).toBe(false);
});

test('inactive time does not count', () => {
  const state = applyEvents(UNLOCKED, [
    { type: 'inactive', uptimeMs: 0 },
    { type: 'active', uptimeMs: 120_000 },
  ]);

  expect(state.isLocked).toBe(false);
});

test('separate periods in the background do not add up', () => {
  const state = applyEvents(UNLOCKED, [
    { type: 'background', uptimeMs: 0 },
    { type: 'active', uptimeMs: 40_000 },
    { type: 'background', uptimeMs: 41_000 },
    { type: 'active', uptimeMs: 81_000 },
  ]);

  expect(state.isLocked).toBe(false);
});

test('a repeated background event does not restart the timeout', () => {
  const state = applyEvents(UNLOCKED, [
    { type: 'background', uptimeMs: 0 },
    { type: 'inactive', uptimeMs: 50_000 },
    { type: 'background', uptimeMs: 51_000 },
    { type: 'active', uptimeMs: 70_000 },
  ]);

  expect(state.isLocked).toBe(true);
});

test('a short time in the background does not unlock', () => {
  const state = applyEvents(LOCKED, [
    { type: 'background', uptimeMs: 0 },
    { type: 'active', uptimeMs: 1_000 },
  ]);

  expect(state.isLocked).toBe(true);
});

test('a timeout while locked requests another prompt', () => {
  const state = applyEvents(LOCKED, [
    { type: 'background', uptimeMs: 0 },
    { type: 'active', uptimeMs: 60_000 },
  ]);

  expect(state.promptRequestCount).toBe(2);
});

describe.each([
  ['promptClosed', 'active'],
  ['active', 'promptClosed'],
])('two minutes on the passcode screen, then %s and %s,', (...types) => {
  function closePasscodeScreen(isAuthenticated) {
    return applyEvents(LOCKED, [
      { type: 'promptOpened' },
      { type: 'background', uptimeMs: 0 },
      ...types.map(type => ({ type, isAuthenticated, uptimeMs: 120_000 })),
    ]);
  }

  test('unlock when the passcode is accepted', () => {
    expect(closePasscodeScreen(true).isLocked).toBe(false);
  });

  test('request no further prompt when it is cancelled', () => {
    expect(closePasscodeScreen(false).promptRequestCount).toBe(1);
  });
});

test('an app that is unlocked in the background still times out', () => {
  const state = applyEvents(LOCKED, [
    { type: 'promptOpened' },
    { type: 'background', uptimeMs: 0 },
    { type: 'promptClosed', isAuthenticated: true, uptimeMs: 100 },
    { type: 'active', uptimeMs: 60_100 },
  ]);

  expect(state.isLocked).toBe(true);
});

test('enabling the lock does not lock at once', () => {
  const state = applyEvents(createLockState(false), [
    { type: 'settingChanged', isEnabled: true },
  ]);

  expect(state.isLocked).toBe(false);
});
