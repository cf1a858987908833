const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Large or fast-changing directories with no app code, which Metro would otherwise crawl and watch. */
const ignoredDirectories = ['bench', 'build', 'server', 'test-results'];

function toDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ignoredDirectories.map(toDirectoryPattern),
    ].flat(),
  },
});
