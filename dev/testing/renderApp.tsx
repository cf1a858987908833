import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Settings } from '../../src/domain/settings';
import { saveSettings } from '../../src/operations/settings';
import { createTestContext, type TestServices } from './createTestContext';

const ANIMATION_TIMEOUT_MS = 500;

afterEach(() => jest.useRealTimers());

/** A phone whose user has finished onboarding. Seed it through the context, then pass its services to `renderApp`. */
export async function createOnboardedContext(settings: Partial<Settings> = {}) {
  const context = await createTestContext();
  await saveSettings(context, { isOnboarded: true, ...settings });
  return context;
}

/** Lets pending queries, prompts and animations finish. */
export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

/** Launches the whole app under React Native's test renderer, on fake timers. */
export async function renderApp(services: TestServices) {
  jest.useFakeTimers();
  await render(<App services={services} />);
  await flushUpdates();
}

/** The test renderer has no layout, so views that wait for their size, such as charts, stay empty until this runs. */
export async function emitLayoutEvents() {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 200 } },
    persist() {},
  };
  await act(() =>
    screen.container
      .queryAll(view => view.props.onLayout !== undefined)
      .forEach(view => view.props.onLayout(event)),
  );
  await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Sends the app to the background, lets `durationMs` pass, and resumes it. */
export async function suspendApp(
  { appState, clock }: TestServices,
  durationMs: number,
) {
  await act(() => appState.emit('background'));
  clock.advanceBy(durationMs);
  await act(() => appState.emit('active'));
  await flushUpdates();
}
