// Gradle and Xcode run this from the project root in every release build.
import { existsSync, readFileSync } from 'node:fs';
import { listReleaseConfigErrors } from './releaseConfig';

const platform = process.argv[2];
if (platform !== 'android' && platform !== 'ios') {
  throw new Error(`platform must be "android" or "ios", got "${platform}"`);
}

// The same file that react-native-config selects.
const envFilePath = process.env.ENVFILE || '.env';
const errors = existsSync(envFilePath)
  ? listReleaseConfigErrors(
      platform,
      readFileSync(envFilePath, 'utf8'),
      process.env,
    )
  : ['The file is missing; copy .env.example and set API_BASE_URL'];

for (const error of errors) {
  // Xcode shows lines that start with "error:" in its issue navigator.
  console.error(
    `error: Release configuration (${envFilePath}): ${error}. See docs/phone-builds.md.`,
  );
}
process.exitCode = errors.length > 0 ? 1 : 0;
