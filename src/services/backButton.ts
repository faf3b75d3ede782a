import { BackHandler } from 'react-native';
import type { BackButton } from '../types/services';

export function createBackButton(): BackButton {
  return {
    subscribe(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          // Marks the press as handled. Otherwise the navigator pops a screen.
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
