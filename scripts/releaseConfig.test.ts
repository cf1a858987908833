import { readFileSync } from 'node:fs';
import { listReleaseConfigErrors } from './releaseConfig';

const envFileText =
  '# Production\nAPI_BASE_URL=https://api.example.com\nAPP_STORE_ID=1234567890\n';
const signingEnvironment = {
  ANDROID_KEYSTORE_PATH: '/keys/upload.keystore',
  ANDROID_KEYSTORE_PASSWORD: 'store-password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-password',
};

test.each(['android', 'ios'])(
  'accepts a complete configuration for %s',
  platform => {
    expect(
      listReleaseConfigErrors(platform, envFileText, signingEnvironment),
    ).toEqual([]);
  },
);

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects API_BASE_URL=%s',
  url => {
    expect(
      listReleaseConfigErrors(
        'android',
        `API_BASE_URL=${url}`,
        signingEnvironment,
      ),
    ).toEqual(['API_BASE_URL must be an https URL']);
  },
);

test('rejects an unedited copy of .env.example', () => {
  expect(
    listReleaseConfigErrors('ios', readFileSync('.env.example', 'utf8'), {}),
  ).toEqual([
    'API_BASE_URL must be an https URL',
    "APP_STORE_ID must be the app's numeric Apple ID",
  ]);
});

test('rejects a server setting', () => {
  expect(
    listReleaseConfigErrors(
      'ios',
      `${envFileText}DATABASE_URL=postgres://localhost`,
      {},
    ),
  ).toEqual([
    'DATABASE_URL is not an app setting, and would be embedded in the app',
  ]);
});

test('rejects a comment after a value', () => {
  expect(
    listReleaseConfigErrors(
      'android',
      'API_BASE_URL=https://api.example.com # EU',
      signingEnvironment,
    ),
  ).toEqual([
    'A comment must have its own line, or react-native-config reads it as part of the value',
  ]);
});

test('names a missing Android signing variable', () => {
  expect(
    listReleaseConfigErrors('android', envFileText, {
      ...signingEnvironment,
      ANDROID_KEY_ALIAS: undefined,
    }),
  ).toEqual(['The environment variable ANDROID_KEY_ALIAS must be set']);
});
