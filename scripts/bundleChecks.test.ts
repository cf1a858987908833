import { listDevSources, listUnlinkedPackages } from './bundleChecks';

describe('listDevSources', () => {
  function createSourceMap(sources) {
    return {
      sections: sources.map(source => ({ map: { sources: [source] } })),
    };
  }

  test.each(['/app/dev/phone/index.js', 'dev/phone/index.js'])(
    'finds %s',
    source => {
      expect(listDevSources(createSourceMap([source]), '/app')).toEqual([
        'dev/phone/index.js',
      ]);
    },
  );

  test('ignores other directories named dev', () => {
    expect(
      listDevSources(
        createSourceMap([
          '/home/dev/app/index.js',
          '/home/dev/app/node_modules/a/dev/index.js',
        ]),
        '/home/dev/app',
      ),
    ).toEqual([]);
  });
});

describe('listUnlinkedPackages', () => {
  const config = {
    dependencies: {
      'react-native-share': { platforms: { android: {}, ios: null } },
    },
  };

  test('accepts a linked package', () => {
    expect(
      listUnlinkedPackages(['react-native-share'], config, 'android'),
    ).toEqual([]);
  });

  test('finds a package that is linked only on the other platform', () => {
    expect(listUnlinkedPackages(['react-native-share'], config, 'ios')).toEqual(
      ['react-native-share'],
    );
  });

  test('finds a package that autolinking does not list', () => {
    expect(
      listUnlinkedPackages(['react-native-svg'], config, 'android'),
    ).toEqual(['react-native-svg']);
  });
});
