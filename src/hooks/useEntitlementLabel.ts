import { useStore } from 'zustand';
import { strings } from '../constants/strings';
import { getTrialEndMs } from '../utils/entitlement';
import { formatTrialEnd } from '../utils/formatTime';
import { useStores } from './useAppContext';
import { useStoredValue } from './useStoredValue';

export function useEntitlementLabel(): string {
  const clock = useStore(useStores().clock);
  const state = useStoredValue(values => values.entitlementState);
  const trialEndMs = useStoredValue(getTrialEndMs);
  return state === 'trial'
    ? formatTrialEnd(new Date(trialEndMs), new Date(clock.minuteStartMs), clock)
    : strings.pro.states[state];
}
