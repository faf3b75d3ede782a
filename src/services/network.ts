import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getIpAddress } from 'react-native-device-info';
import { nativeEthernet } from '../specs/NativeEthernet';
import type { Network, NetworkStatus } from '../types/services';
import { logFailure } from '../utils/logFailure';

/** NetInfo emits no event when only the address changes. */
const POLL_INTERVAL_MS = 15_000;
/** What `getIpAddress` resolves without Wi-Fi. */
const MISSING_WIFI_ADDRESSES = ['0.0.0.0', 'unknown'];

// NetInfo's own `ipAddress` is not used: on Ethernet it can be a VPN's.
async function getLanAddress(): Promise<string | null> {
  const ethernetAddress = await nativeEthernet.getIpv4Address();
  if (ethernetAddress) {
    return ethernetAddress;
  }
  const wifiAddress = await getIpAddress();
  return MISSING_WIFI_ADDRESSES.includes(wifiAddress) ? null : wifiAddress;
}

export function createNetwork(): Network {
  // The reachability check would request a Google URL. The app needs no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let reportedStatus: NetworkStatus | null = null;
      let latestState: NetInfoState | null = null;
      let isSubscribed = true;

      async function reportStatus(state: NetInfoState): Promise<void> {
        latestState = state;
        const isConnected = state.isConnected === true;
        // A failed read must not hold back `isConnected`. The next poll reads again.
        const lanAddress = await getLanAddress().catch(error => {
          logFailure('Reading the LAN address', error);
          return reportedStatus?.lanAddress ?? null;
        });
        const isUnchanged =
          reportedStatus?.isConnected === isConnected &&
          reportedStatus.lanAddress === lanAddress;
        if (isSubscribed && state === latestState && !isUnchanged) {
          reportedStatus = { isConnected, lanAddress };
          listener(reportedStatus);
        }
      }

      const removeListener = NetInfo.addEventListener(reportStatus);
      const intervalId = setInterval(() => NetInfo.refresh(), POLL_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(intervalId);
        removeListener();
      };
    },
  };
}
