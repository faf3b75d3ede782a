import { useStore } from 'zustand';
import type { ApiListenerStatus } from '../stores/remote/apiListenerStore';
import { isProActive } from '../utils/entitlement';
import { useStores } from './useAppContext';
import { useStoredValue } from './useStoredValue';

interface ApiSummary {
  status: ApiListenerStatus | 'proRequired';
  /** `host:port`, or null without a network. */
  authority: string | null;
}

export function useApiStatus(): ApiSummary {
  const { apiListener, environment } = useStores();
  const status = useStore(apiListener, state => state.status);
  const lanAddress = useStore(environment, state => state.lanAddress);
  const apiPort = useStoredValue(values => values.apiPort);
  const hasPro = useStoredValue(isProActive);
  return {
    status: status === 'listening' && !hasPro ? 'proRequired' : status,
    authority: lanAddress === null ? null : `${lanAddress}:${apiPort}`,
  };
}
