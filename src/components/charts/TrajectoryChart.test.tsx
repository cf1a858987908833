import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-gifted-charts';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { buildTrajectory } from '../../domain/netWorth';
import { ServicesContext } from '../../hooks/useServices';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { OverlayHost } from '../overlays/OverlayHost';
import { TrajectoryChart } from './TrajectoryChart';

jest.mock('react-native-gifted-charts', () => {
  const charts = jest.requireActual('react-native-gifted-charts');
  return { ...charts, LineChart: jest.fn(charts.LineChart) };
});

const POINTS = buildTrajectory(
  [{ date: '2026-12-23', netWorthMinor: 800_000 }],
  [{ date: '2026-12-25', cashFlowMinor: -50_000 }],
  '2026-12-25',
);

async function renderChart(settingsChanges = {}) {
  const { services, settings } = await createTestContext();
  jest.useFakeTimers();
  await render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <LocaleProvider
          settings={{ ...settings, ...settingsChanges }}
          today="2026-12-25"
        >
          <OverlayHost>
            <TrajectoryChart
              points={POINTS}
              range="all"
              onChangeRange={jest.fn()}
            />
          </OverlayHost>
        </LocaleProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await fireEvent(screen.getByTestId('plot'), 'layout', {
    nativeEvent: { layout: { width: 270, height: 172 } },
  });
}

async function stepPointer(...actionNames) {
  for (const actionName of actionNames) {
    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

afterEach(() => jest.useRealTimers());

test.each([
  ['starts on today', [], '25 Dec · Estimated, €7,500.00'],
  ['steps back', ['decrement'], '24 Dec · Estimated, €8,000.00'],
  [
    'steps forward',
    ['decrement', 'increment'],
    '25 Dec · Estimated, €7,500.00',
  ],
  [
    'stops at the first point',
    ['decrement', 'decrement', 'decrement'],
    '23 Dec · Snapshot, €8,000.00',
  ],
])('a screen reader %s', async (_, actionNames, text) => {
  await renderChart();

  await stepPointer(...actionNames);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
});

test('a screen reader does not read a hidden amount', async () => {
  await renderChart({ areAmountsHidden: true });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '25 Dec · Estimated, Amount hidden',
  });
});

test('moving the pointer does not render the line again', async () => {
  await renderChart();
  LineChart.mockClear();

  await stepPointer('decrement');

  expect(LineChart).not.toHaveBeenCalled();
});
