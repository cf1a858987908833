const LOCK_TIMEOUT_MS = 60_000;

export interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  isPromptOpen: boolean;
  /** Each increment requests one automatic prompt. */
  promptRequestCount: number;
  /** The uptime at which the app entered the background; `null` in the foreground. */
  backgroundStartMs: number | null;
}

/** `uptimeMs` is monotonic, so changing the phone's date and time does not avoid the lock. */
export type LockEvent =
  | { type: 'active' | 'inactive' | 'background'; uptimeMs: number }
  | { type: 'promptOpened' }
  | { type: 'promptClosed'; isAuthenticated: boolean; uptimeMs: number }
  | { type: 'settingChanged'; isEnabled: boolean };

/** The state at launch. */
export function createLockState(isEnabled: boolean): LockState {
  return {
    isEnabled,
    isLocked: isEnabled,
    isPromptOpen: false,
    promptRequestCount: isEnabled ? 1 : 0,
    backgroundStartMs: null,
  };
}

function enterForeground(state: LockState, uptimeMs: number): LockState {
  const hasTimedOut =
    state.isEnabled &&
    state.backgroundStartMs !== null &&
    uptimeMs - state.backgroundStartMs >= LOCK_TIMEOUT_MS;
  const shouldPrompt = hasTimedOut && !state.isPromptOpen;
  return {
    ...state,
    isLocked: state.isLocked || hasTimedOut,
    promptRequestCount: state.promptRequestCount + (shouldPrompt ? 1 : 0),
    backgroundStartMs: null,
  };
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'active':
      return enterForeground(state, event.uptimeMs);
    case 'inactive':
      // On iOS the prompt itself makes the app inactive.
      return state;
    case 'background':
      return {
        ...state,
        backgroundStartMs: state.backgroundStartMs ?? event.uptimeMs,
      };
    case 'promptOpened':
      return { ...state, isPromptOpen: true };
    case 'promptClosed':
      return {
        ...state,
        isLocked: state.isLocked && !event.isAuthenticated,
        isPromptOpen: false,
        // Android's passcode screen can put the app in the background. Time spent on it does not count.
        backgroundStartMs:
          state.backgroundStartMs === null ? null : event.uptimeMs,
      };
    case 'settingChanged':
      return {
        ...state,
        isEnabled: event.isEnabled,
        isLocked: state.isLocked && event.isEnabled,
      };
  }
}
