import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { createDatePickerService } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  date: '2027-03-05',
  language: 'de',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

async function renderPicker(overrides = {}) {
  const { Picker } = createDatePickerService();
  const view = await render(<Picker {...props} {...overrides} />);
  return { ...view, Picker };
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const getNativeProps = () => jest.mocked(DateTimePicker).mock.lastCall[0];

  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('is presented inline', () => {
    expect(createDatePickerService().presentation).toBe('inline');
  });

  test("shows the date in the app's language", async () => {
    await renderPicker();
    expect(getNativeProps()).toMatchObject({
      display: 'inline',
      locale: 'de',
      value: new Date(2027, 2, 5, 12),
    });
  });

  test('includes the whole of the minimum and maximum days', async () => {
    await renderPicker({
      minimumDate: '2027-03-01',
      maximumDate: '2027-03-05',
    });
    expect(getNativeProps()).toMatchObject({
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 5, 23, 59, 59, 999),
    });
  });

  test('reports a selection as a local calendar date', async () => {
    await renderPicker();
    getNativeProps().onValueChange({}, new Date(2027, 3, 1, 0, 20));
    expect(props.onChange).toHaveBeenCalledWith('2027-04-01');
  });
});

describe('on Android', () => {
  const getDialogOptions = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('is presented as a dialog', () => {
    expect(createDatePickerService().presentation).toBe('dialog');
  });

  test('does not reopen the dialog on a re-render', async () => {
    const { Picker, rerender } = await renderPicker();
    await rerender(<Picker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed date to the latest onChange', async () => {
    const { Picker, rerender } = await renderPicker();
    const onChange = jest.fn();
    await rerender(<Picker {...props} onChange={onChange} />);
    getDialogOptions().onValueChange({}, new Date(2027, 2, 31, 12));
    expect(onChange).toHaveBeenCalledWith('2027-03-31');
  });

  test('calls onDismiss when the dialog is cancelled', async () => {
    await renderPicker();
    getDialogOptions().onDismiss();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('calls onDismiss when the dialog fails to open', async () => {
    await renderPicker();
    getDialogOptions().onError(new Error('E_NO_ACTIVITY'));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('calls onDismiss when the app returns from the background', async () => {
    await renderPicker();
    const [, appStateListener] = jest.mocked(AppState.addEventListener).mock
      .lastCall;
    appStateListener('background');
    appStateListener('active');
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', async () => {
    const { unmount } = await renderPicker();
    await unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
