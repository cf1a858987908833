import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Reanimated warns about the bottom sheet's dependency arrays, and builds a stack trace for each on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native node handles, which the bottom sheet reports whenever it opens.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    logWarning(message, ...details);
  }
};

// React Native sets this on a phone. Without it RTK Query assumes server rendering and uses no layout effects.
Object.defineProperty(globalThis, 'navigator', {
  configurable: true,
  value: { product: 'ReactNative' },
});
