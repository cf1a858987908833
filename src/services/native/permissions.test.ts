import { Platform } from 'react-native';
import { openSettings, request } from 'react-native-permissions';
import { createPermissionsService } from './permissions';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const permissions = createPermissionsService();

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('on %s requests %s', async (platform, expected) => {
  Platform.OS = platform;
  await permissions.requestMicrophone();
  expect(request).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the status %s to %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValueOnce(status);
  expect(await permissions.requestMicrophone()).toBe(expected);
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSystemSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});

test('rejects when the system settings cannot be opened', async () => {
  jest
    .mocked(openSettings)
    .mockRejectedValueOnce(new Error('Cannot open settings'));
  await expect(permissions.openSystemSettings()).rejects.toThrow(
    'Cannot open settings',
  );
});
