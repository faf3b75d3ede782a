import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getIpv4Address(): Promise<string | null>;
}

export const nativeEthernet =
  TurboModuleRegistry.getEnforcing<Spec>('SconceEthernet');
