import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { App } from '../../App';
import { AppText } from '../../components/AppText';
import { saveSettings } from '../../operations/settings';

jest.mock('../../components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../components/AppText').AppText),
}));

beforeEach(async () => {
  const context = await createTestContext();
  await saveSettings(context, { isOnboarded: true });
  jest.useFakeTimers();
  await render(<App services={context.services} />);
  await fireEvent.press(await screen.findByLabelText('New entry'));
  await screen.findByText('Groceries');
  await act(() => jest.advanceTimersByTimeAsync(1000));
});

afterEach(() => jest.useRealTimers());

test('a keystroke renders only the amount field and the button that submits it', async () => {
  const field = screen.getByLabelText('Amount');
  await fireEvent.changeText(field, '2');
  AppText.mockClear();

  await fireEvent.changeText(field, '25');

  expect(AppText.mock.calls.map(([props]) => props.children)).toEqual([
    '€25',
    '€',
    '25',
    '',
    'EUR',
    'Save expense',
  ]);
});
