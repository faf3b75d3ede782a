import type { Stores } from '../../src/stores/createStores';
import type { EntitlementState } from '../../src/types/model';

export function isAsleep({ standby }: Stores): boolean {
  return standby.getState().isAsleep;
}

export function getEntitlementState({ storage }: Stores): EntitlementState {
  return storage.getValues().entitlementState;
}
