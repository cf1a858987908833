import { Platform } from 'react-native';
import { getBundleId, getVersion } from 'react-native-device-info';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { DeviceInfoService } from '../device';
import { getAppStoreId } from './buildConfig';

export function createDeviceInfoService(): DeviceInfoService {
  return {
    getAppVersion: getVersion,
    getLocale: () => ({
      languageCodes: getLocales().map(locale => locale.languageCode),
      countryCode: getCountry(),
      currencies: getCurrencies(),
      ...getNumberFormatSettings(),
    }),
    getStoreUrl: () =>
      Platform.OS === 'ios'
        ? `https://apps.apple.com/app/id${getAppStoreId()}`
        : `https://play.google.com/store/apps/details?id=${getBundleId()}`,
    getSubscriptionsUrl: () =>
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
  };
}
