import { Platform } from 'react-native';
import { createDeviceInfoService } from './deviceInfo';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-config', () => ({ APP_STORE_ID: '1234567890' }));
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.dotworth',
}));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getCurrencies: () => ['CHF', 'EUR'],
  getLocales: () => [
    { languageCode: 'de', languageTag: 'de-CH' },
    { languageCode: 'fr', languageTag: 'fr-FR' },
  ],
  getNumberFormatSettings: () => ({
    decimalSeparator: '.',
    groupingSeparator: '’',
  }),
}));

const deviceInfo = createDeviceInfoService();

test('reads the locale in order of preference', () => {
  expect(deviceInfo.getLocale()).toEqual({
    languageCodes: ['de', 'fr'],
    countryCode: 'CH',
    currencies: ['CHF', 'EUR'],
    decimalSeparator: '.',
    groupingSeparator: '’',
  });
});

test.each([
  ['ios', 'https://apps.apple.com/app/id1234567890'],
  ['android', 'https://play.google.com/store/apps/details?id=app.dotworth'],
])('links to the store page on %s', (platform, expected) => {
  Platform.OS = platform;
  expect(deviceInfo.getStoreUrl()).toBe(expected);
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('links to the subscriptions page on %s', (platform, expected) => {
  Platform.OS = platform;
  expect(deviceInfo.getSubscriptionsUrl()).toBe(expected);
});
