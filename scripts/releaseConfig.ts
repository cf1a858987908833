import { parseEnv } from 'node:util';
import { z } from 'zod';

export type Platform = 'android' | 'ios';

const ENV_FILE_KEYS = ['API_BASE_URL', 'APP_STORE_ID'];

const SIGNING_VARIABLES: Record<Platform, string[]> = {
  android: [
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  // Xcode reports a missing team itself, and a simulator build needs none.
  ios: [],
};

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Lists every reason why the configuration must not go into a release build for `platform`. */
export function listReleaseConfigErrors(
  platform: Platform,
  envFileText: string,
  environment: Record<string, string | undefined>,
): string[] {
  const config = parseEnv(envFileText);
  const errors: string[] = [];

  if (!httpsUrlSchema.safeParse(config.API_BASE_URL).success) {
    errors.push('API_BASE_URL must be an https URL');
  }
  if (platform === 'ios' && !/^\d+$/.test(config.APP_STORE_ID ?? '')) {
    errors.push("APP_STORE_ID must be the app's numeric Apple ID");
  }
  if (/^[^#\n]+=.*#/m.test(envFileText)) {
    errors.push(
      'A comment must have its own line, or react-native-config reads it as part of the value',
    );
  }
  for (const key of Object.keys(config)) {
    if (!ENV_FILE_KEYS.includes(key)) {
      errors.push(
        `${key} is not an app setting, and would be embedded in the app`,
      );
    }
  }
  for (const variable of SIGNING_VARIABLES[platform]) {
    if (!environment[variable]) {
      errors.push(`The environment variable ${variable} must be set`);
    }
  }
  return errors;
}
