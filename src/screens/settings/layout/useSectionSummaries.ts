import { strings } from '../../../constants/strings';
import { useApiStatus } from '../../../hooks/useApiStatus';
import { useServices } from '../../../hooks/useAppContext';
import { useCameraWakeStatus } from '../../../hooks/useCameraWakeStatus';
import { useEntitlementLabel } from '../../../hooks/useEntitlementLabel';
import { useStoredValue } from '../../../hooks/useStoredValue';
import type { StoredValues } from '../../../types/model';
import {
  getEnforcedLockMode,
  hasPin,
  isPinEnforced,
} from '../../../utils/entitlement';
import { formatMinutes } from '../../../utils/formatTime';
import { getHostname } from '../../../utils/pageUrl';
import type { SectionId } from '../sections';

function getPinSummary(values: StoredValues): string {
  if (!hasPin(values)) {
    return strings.common.off;
  }
  return isPinEnforced(values) ? strings.common.on : strings.pin.notEnforced;
}

export function useSectionSummaries(): Record<SectionId, string> {
  const values = useStoredValue(storedValues => storedValues);
  const { status, authority } = useApiStatus();
  const cameraStatus = useCameraWakeStatus();
  const entitlementLabel = useEntitlementLabel();
  const { appVersion } = useServices().deviceInfo;
  return {
    page:
      (values.pageUrl && getHostname(values.pageUrl)) ?? strings.page.noPage,
    display: strings.display.summary(
      values.brightness,
      values.standbyMinutes > 0 ? formatMinutes(values.standbyMinutes) : null,
    ),
    wake:
      cameraStatus === 'on' ? strings.wake.tapOrCamera : strings.wake.tapOnly,
    lock: strings.lock.modes[getEnforcedLockMode(values)],
    api:
      status === 'listening' && authority
        ? authority
        : strings.api.statuses[status],
    pin: getPinSummary(values),
    pro: entitlementLabel,
    siteData: strings.siteData.summary,
    about: strings.about.summary(appVersion),
  };
}
