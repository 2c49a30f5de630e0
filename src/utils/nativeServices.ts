import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import type { Services } from './services';

const asyncStorage = createAsyncStorage('pascaline');

// Before API level 30 the library plays "confirm" and "reject" on the vibrator, which needs the
// VIBRATE permission.
const hasOnlyKeyboardHaptics = Platform.OS === 'android' && Platform.Version < 30;

export const nativeServices: Services = {
  storage: {
    get: key => asyncStorage.getItem(key),
    set: (key, value) => asyncStorage.setItem(key, value),
    remove: key => asyncStorage.removeItem(key),
  },
  clipboard: {
    getString: () => Clipboard.getString(),
    setString: text => Clipboard.setString(text),
  },
  haptics: {
    trigger: type => HapticFeedback.trigger(hasOnlyKeyboardHaptics ? 'keyboardTap' : type),
  },
  appearance: {
    setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  },
};
