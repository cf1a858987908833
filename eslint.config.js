const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Source layers, highest first. A layer imports only from the layers after it. */
const layers = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['operations'],
  ['database'],
  ['services'],
  ['styles', 'i18n'],
  ['domain'],
];

const layerRules = layers.map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**`),
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${['dev', 'navigation', ...layers.slice(0, index).flat()].join('|')})/`,
            // Screens name their route's parameter types.
            allowTypeImports: directories.includes('screens'),
            message: 'Import from lower layers only; see docs/architecture.md.',
          },
        ],
      },
    ],
  },
}));

module.exports = [
  {
    ignores: [
      '**/build/',
      'coverage/',
      'server/target/',
      'test-results/',
      'vendor/',
      'src/services/api/generated.ts',
    ],
  },
  // The project has no Flow code, and the Flow plugin does not run on ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'e2e/**', 'dev/testing/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...layerRules,
];
