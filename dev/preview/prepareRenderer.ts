// Fills the gaps between react-native-web and the phone. It must be imported before any library that reads these.
import { Platform, TextInput } from 'react-native';
import { dependencies } from '../../package.json';

const [major, minor, patch] = dependencies['react-native']
  .split('.')
  .map(Number);

// react-native-gifted-charts requires a gradient package on older versions.
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// BottomSheetTextInput calls this on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// When a field is focused in a sheet that is still sliding in, a browser scrolls the sheet's clipping ancestors. A phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLElement && target.querySelector('[aria-modal]')) {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
