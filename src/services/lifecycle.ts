import { AppState } from 'react-native';
import type { Lifecycle } from '../types/services';

/** On Android, `active` means resumed: a permission dialog ends it too. */
export function createLifecycle(): Lifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
