import path from 'node:path';
import type { Platform } from './releaseConfig';

/** The part of the output of `react-native config` that describes autolinking. */
export interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, object | null> }>
  >;
}

/** The part of Metro's index source map that names the bundled files. */
export interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the bundled files that are in the project's dev/ directory, as relative paths. */
export function listDevSources(
  sourceMap: IndexSourceMap,
  projectDirectory: string,
): string[] {
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source =>
      path.relative(projectDirectory, path.resolve(projectDirectory, source)),
    )
    .filter(source => source.startsWith(`dev${path.sep}`));
}

export function listUnlinkedPackages(
  packageNames: string[],
  config: AutolinkingConfig,
  platform: Platform,
): string[] {
  return packageNames.filter(
    packageName => !config.dependencies[packageName]?.platforms[platform],
  );
}
