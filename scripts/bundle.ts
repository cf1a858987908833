// Builds the release bundles as Gradle and Xcode do, without needing either.
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';
import {
  listDevSources,
  listUnlinkedPackages,
  type AutolinkingConfig,
  type IndexSourceMap,
} from './bundleChecks';
import type { Platform } from './releaseConfig';

const PLATFORMS: Platform[] = ['android', 'ios'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the command's standard output. */
function runReactNative(commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(MODULES_DIRECTORY, 'react-native/cli.js'), ...commandArguments],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join(MODULES_DIRECTORY, packageName)).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  const nativePackages = Object.keys(packageJson.dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = listUnlinkedPackages(
      nativePackages,
      config,
      platform,
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(
        `Packages not linked on ${platform}: ${unlinkedPackages.join(', ')}`,
      );
    }
  }
  console.log(
    `${nativePackages.length} native packages link on both platforms`,
  );
}

function checkSourceMap(sourceMapPath: string): void {
  const sourceMap: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const devSources = listDevSources(sourceMap, PROJECT_DIRECTORY);
  if (devSources.length > 0) {
    throw new Error(
      `The release bundle contains development code: ${devSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  execFileSync(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', binary),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function buildBundle(platform: Platform): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkSourceMap(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes} MB`,
  );
}

checkAutolinking();
PLATFORMS.forEach(buildBundle);
