import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * Hides the app's content in the app switcher. It is done natively, since the system takes its picture before a
 * render could finish. On Android it also stops screenshots.
 */
export function coverInAppSwitcher(isCovered: boolean) {
  if (Platform.OS === 'ios')
    return isCovered ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
  return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
