import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { addSnapshot } from '../../../dev/testing/ledgerBuilders';
import { App } from '../../App';
import { AppText } from '../../components/AppText';
import { saveSettings } from '../../operations/settings';

jest.mock('../../components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../components/AppText').AppText),
}));

beforeEach(async () => {
  const context = await createTestContext();
  await saveSettings(context, { isOnboarded: true });
  await addSnapshot(context, '2026-12-01', [
    { label: 'Everyday', amountMinor: 10_000 },
    { label: 'Rainy day', amountMinor: 50_000 },
  ]);
  jest.useFakeTimers();
  await render(<App services={context.services} />);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Snapshots' }));
  await fireEvent.press(await screen.findByLabelText('New snapshot'));
  await screen.findByLabelText('Amount for Everyday');
  await act(() => jest.advanceTimersByTimeAsync(1000));
});

afterEach(() => jest.useRealTimers());

test('a keystroke renders only its row and the totals', async () => {
  const field = screen.getByLabelText('Amount for Everyday');
  await fireEvent.changeText(field, '2');
  AppText.mockClear();

  await fireEvent.changeText(field, '25');

  expect(AppText.mock.calls.map(([props]) => props.children)).toEqual([
    'Everyday',
    'Savings',
    'EUR25',
    'EUR',
    'was €100.00',
    '−€75.00',
    'Assets',
    '€525.00',
    'Liabilities',
    '€0.00',
    'Net worth',
    '€525.00',
    'Save snapshot',
  ]);
});

test('the keypad offers Next, and Done on the last amount', () => {
  expect(
    screen
      .getAllByLabelText(/^Amount for/)
      .map(field => field.props.returnKeyType),
  ).toEqual(['next', 'done']);
});

test('the snapshot can be saved while the keyboard is open', async () => {
  await act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500, height: 300 },
    }),
  );

  await fireEvent.press(screen.getByLabelText('Save'));

  expect(await screen.findByText('Snapshot saved')).toBeOnTheScreen();
});

test('only the first amount takes the focus as it mounts', () => {
  expect(
    screen.getAllByLabelText(/^Amount for/).map(field => field.props.autoFocus),
  ).toEqual([true, false]);
});

test('a focused amount is not selected again when its layout changes', async () => {
  const field = screen.getByLabelText('Amount for Rainy day');
  expect(field).toHaveProp('selectTextOnFocus', true);

  await fireEvent(field, 'focus');

  expect(field).toHaveProp('selectTextOnFocus', false);
});
