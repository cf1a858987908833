import Config from 'react-native-config';

// scripts/checkReleaseConfig.ts fails a release build in which either value is missing.

export function getApiBaseUrl(): string {
  return Config.API_BASE_URL ?? '';
}

export function getAppStoreId(): string {
  return Config.APP_STORE_ID ?? '';
}
