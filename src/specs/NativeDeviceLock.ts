import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type LockState = {
  isDeviceOwner: boolean;
  /** An `ActivityManager.LOCK_TASK_MODE_*` constant. */
  lockTaskModeState: number;
};

export interface Spec extends TurboModule {
  getLockState(): Promise<LockState>;
  /** Allowlists the app for lock task mode and makes it the fixed home app. */
  applyLockPolicies(): Promise<void>;
  /** Finishes the app's task if that task is still locked. */
  clearLockPolicies(): Promise<void>;
  /** Locks an allowlisted app, and requests screen pinning for any other. */
  startLockTask(): Promise<void>;
  stopLockTask(): Promise<void>;
  clearDeviceOwner(): Promise<void>;
}

export const nativeDeviceLock =
  TurboModuleRegistry.getEnforcing<Spec>('SconceDeviceLock');
