import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React Native sets this on a phone. Without it RTK Query assumes server rendering and uses no layout effects.
Object.defineProperty(globalThis, 'navigator', {
  configurable: true,
  value: { product: 'ReactNative' },
});
