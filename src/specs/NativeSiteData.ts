import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  flushCookies(): void;
  deleteBrowsingData(): Promise<void>;
}

export const nativeSiteData =
  TurboModuleRegistry.getEnforcing<Spec>('SconceSiteData');
