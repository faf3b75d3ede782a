import type { Network, NetworkStatus } from '../src/types/services';
import type { FakeProcess } from './process.fake';

/** From the range that RFC 5737 reserves for documentation. */
export const DEFAULT_LAN_ADDRESS = '192.0.2.42';

export interface FakeNetwork {
  /** The status that the app sees: no address while disconnected. */
  getStatus(): NetworkStatus;
  setConnected(isConnected: boolean): void;
  /** Null models mobile data: connected, with no LAN address. */
  setLanAddress(lanAddress: string | null): void;
  getSubscriptionCount(): number;
  createService(appProcess: FakeProcess): Network;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(status: NetworkStatus) => void>();
  let isConnected = true;
  let lanAddress: string | null = DEFAULT_LAN_ADDRESS;

  function getStatus(): NetworkStatus {
    return { isConnected, lanAddress: isConnected ? lanAddress : null };
  }

  function notifyIfChanged(previous: NetworkStatus): void {
    const status = getStatus();
    if (
      status.isConnected !== previous.isConnected ||
      status.lanAddress !== previous.lanAddress
    ) {
      [...listeners].forEach(listener => listener(status));
    }
  }

  return {
    getStatus,

    setConnected(value) {
      const previous = getStatus();
      isConnected = value;
      notifyIfChanged(previous);
    },

    setLanAddress(value) {
      const previous = getStatus();
      lanAddress = value;
      notifyIfChanged(previous);
    },

    getSubscriptionCount: () => listeners.size,

    createService: appProcess => ({
      subscribe(listener) {
        appProcess.run(() => {
          if (listeners.has(listener)) {
            listener(getStatus());
          }
        });
        return appProcess.register(listeners, listener);
      },
    }),
  };
}
