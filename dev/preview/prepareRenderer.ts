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
