// CI does not compile the native projects, so these tests keep their copies of app settings current.
import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../package.json';
import { LANGUAGES } from '../src/domain/language';

function listMatches(path, pattern) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)]
    .map(match => match[1])
    .sort();
}

const xcodeProjectPath = 'ios/Dotworth.xcodeproj/project.pbxproj';
const languages = [...LANGUAGES].sort();
const fontFiles = readdirSync('assets/fonts')
  .filter(name => name.endsWith('.ttf'))
  .sort();

test('the Android version equals the package version', () => {
  expect(
    listMatches('android/app/build.gradle', /versionName "(.+)"/g),
  ).toEqual([version]);
});

test('both iOS configurations have the package version', () => {
  expect(listMatches(xcodeProjectPath, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test('Android declares every language', () => {
  expect(
    listMatches(
      'android/app/src/main/res/xml/locales_config.xml',
      /android:name="(\w+)"/g,
    ),
  ).toEqual(languages);
});

test('iOS has permission texts in every language', () => {
  expect(
    listMatches(xcodeProjectPath, /(\w+)\.lproj\/InfoPlist\.strings/g),
  ).toEqual(languages);
});

test('iOS registers every font', () => {
  expect(listMatches('ios/Dotworth/Info.plist', /<string>(.+\.ttf)</g)).toEqual(
    fontFiles,
  );
});

test('iOS bundles every font', () => {
  expect(
    listMatches(xcodeProjectPath, /(\S+\.ttf) in Resources \*\/,/g),
  ).toEqual(fontFiles);
});
