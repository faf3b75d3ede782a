import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  hideKeyboard(): void;
}

export const nativeKeyboard =
  TurboModuleRegistry.getEnforcing<Spec>('SconceKeyboard');
