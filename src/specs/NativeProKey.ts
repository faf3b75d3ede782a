import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type InstalledPackage = {
  hasAppSignature: boolean;
  installerPackageName: string | null;
  /** Milliseconds since the Unix epoch. */
  firstInstallTime: number;
};

export interface Spec extends TurboModule {
  /** Resolves null when `packageName` is not installed. */
  getInstalledPackage(packageName: string): Promise<InstalledPackage | null>;
  /** Rejects when the store app `storePackageName` is missing or disabled. */
  openListing(packageName: string, storePackageName: string): Promise<void>;
}

export const nativeProKey =
  TurboModuleRegistry.getEnforcing<Spec>('SconceProKey');
