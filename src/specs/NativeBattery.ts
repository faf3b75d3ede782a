import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The extras of Android's `ACTION_BATTERY_CHANGED` broadcast. */
export type BatteryState = {
  isPresent: boolean;
  level: number;
  scale: number;
  /** A `BatteryManager.BATTERY_STATUS_*` constant. */
  status: number;
};

export interface Spec extends TurboModule {
  getBatteryState(): Promise<BatteryState>;
}

export const nativeBattery =
  TurboModuleRegistry.getEnforcing<Spec>('SconceBattery');
