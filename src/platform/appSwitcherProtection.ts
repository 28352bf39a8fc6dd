import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Blurs the app on iOS. On Android it sets FLAG_SECURE, which also blocks screenshots. */
export async function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }

  // The library ignores a repeated prevent call, although a recreated activity has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}
