import type { ApiStores } from '../stores/createStores';
import { getPanelState } from '../stores/getPanelState';
import type { PageState } from '../stores/page/pageState';
import type { EntitlementState, PanelState } from '../types/model';
import type { PageFailureCause } from '../types/page';
import type { BatteryStatus, DeviceInfo } from '../types/services';
import { logFailure } from '../utils/logFailure';
import { removeCredentials } from '../utils/pageUrl';

export interface ApiStatus extends BatteryStatus {
  panelState: PanelState;
  pageUrl: string | null;
  brightness: number;
  entitlement: EntitlementState;
  cameraWakeAllowed: boolean | null;
  pageError: PageFailureCause | `http${number}` | null;
  appVersion: string;
}

function getPageError({
  failure,
  httpErrorStatus,
}: PageState): ApiStatus['pageError'] {
  if (failure) {
    return failure.cause;
  }
  return httpErrorStatus === null ? null : `http${httpErrorStatus}`;
}

/** A command that has been applied must not fail over its battery reading. */
async function readBattery(deviceInfo: DeviceInfo): Promise<BatteryStatus> {
  try {
    return await deviceInfo.getBatteryStatus();
  } catch (error) {
    logFailure('Reading the battery', error);
    return { batteryPercent: null, isCharging: false };
  }
}

export async function readStatus(
  stores: ApiStores,
  deviceInfo: DeviceInfo,
): Promise<ApiStatus> {
  const { batteryPercent, isCharging } = await readBattery(deviceInfo);
  const values = stores.storage.getValues();
  return {
    panelState: getPanelState(stores),
    pageUrl: values.pageUrl && removeCredentials(values.pageUrl),
    brightness: values.brightness,
    entitlement: values.entitlementState,
    batteryPercent,
    isCharging,
    cameraWakeAllowed: values.cameraWakeAllowed,
    pageError: getPageError(stores.page.getState()),
    appVersion: deviceInfo.appVersion,
  };
}
