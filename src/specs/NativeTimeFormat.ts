import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getLanguageTag(): string;
  is24HourFormat(): boolean;
}

export const nativeTimeFormat =
  TurboModuleRegistry.getEnforcing<Spec>('SconceTimeFormat');
