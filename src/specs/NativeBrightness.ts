import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `brightness` is linear, 0 to 1. It applies to the current activity only. */
  setWindowBrightness(brightness: number): void;
}

export const nativeBrightness =
  TurboModuleRegistry.getEnforcing<Spec>('SconceBrightness');
