import { Keyboard } from 'react-native';
import { nativeKeyboard } from '../specs/NativeKeyboard';
import type { SoftKeyboard } from '../types/services';

export function createKeyboard(): SoftKeyboard {
  return {
    // React Native derives these events from the window's IME inset, so they
    // also fire for a web page's fields and in immersive mode.
    subscribe(listener) {
      const subscriptions = [
        Keyboard.addListener('keyboardDidShow', () => listener(true)),
        Keyboard.addListener('keyboardDidHide', () => listener(false)),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
    hide() {
      // dismiss() only blurs a TextInput, and leaves a web page's keyboard open.
      Keyboard.dismiss();
      nativeKeyboard.hideKeyboard();
    },
  };
}
