import { DeviceEventEmitter, NativeModules } from 'react-native';
import { getIpAddress } from 'react-native-device-info';
import { nativeEthernet } from '../specs/NativeEthernet';
import { createNetwork } from './network';

// NetInfo's JavaScript is real. Only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});
jest.mock('react-native-device-info', () => ({ getIpAddress: jest.fn() }));
jest.mock('../specs/NativeEthernet', () => ({
  nativeEthernet: { getIpv4Address: jest.fn() },
}));

const WIFI_ADDRESS = '192.168.1.20';
const ISOLATED_WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: false,
};
const NO_NETWORK = {
  type: 'none',
  isConnected: false,
  isInternetReachable: false,
};

const getWifiAddress = jest.mocked(getIpAddress);
const getEthernetAddress = jest.mocked(nativeEthernet.getIpv4Address);
const listener = jest.fn();

async function subscribe() {
  const unsubscribe = createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return unsubscribe;
}

function emitState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  listener.mockClear();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(ISOLATED_WIFI);
  getWifiAddress.mockResolvedValue(WIFI_ADDRESS);
  getEthernetAddress.mockResolvedValue(null);
});

test('a LAN without internet access is connected', async () => {
  await subscribe();

  expect(listener.mock.calls).toEqual([
    [{ isConnected: true, lanAddress: WIFI_ADDRESS }],
  ]);
});

test.each(['0.0.0.0', 'unknown'])(
  'the Wi-Fi address %s is no address',
  async address => {
    getWifiAddress.mockResolvedValue(address);

    await subscribe();

    expect(listener).toHaveBeenCalledWith({
      isConnected: true,
      lanAddress: null,
    });
  },
);

test('the Ethernet address takes precedence over Wi-Fi', async () => {
  getEthernetAddress.mockResolvedValue('10.0.0.5');

  await subscribe();

  expect(listener).toHaveBeenCalledWith({
    isConnected: true,
    lanAddress: '10.0.0.5',
  });
});

test('an address change without an event is reported by the next poll', async () => {
  await subscribe();

  getWifiAddress.mockResolvedValue('192.168.1.21');
  await jest.advanceTimersByTimeAsync(15_000);

  expect(listener).toHaveBeenLastCalledWith({
    isConnected: true,
    lanAddress: '192.168.1.21',
  });
});

test('a poll does not repeat an unchanged status', async () => {
  await subscribe();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a slow address read does not overwrite a newer status', async () => {
  await subscribe();
  getEthernetAddress.mockReturnValueOnce(
    new Promise(resolve => setTimeout(() => resolve('10.0.0.5'), 100)),
  );
  getWifiAddress.mockResolvedValue('0.0.0.0');

  emitState({ ...ISOLATED_WIFI, type: 'ethernet' });
  emitState(NO_NETWORK);
  await jest.advanceTimersByTimeAsync(100);

  expect(listener).toHaveBeenLastCalledWith({
    isConnected: false,
    lanAddress: null,
  });
});

test('nothing is reported after unsubscribing', async () => {
  const unsubscribe = createNetwork().subscribe(listener);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener).not.toHaveBeenCalled();
});

test('no reachability URL is requested', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });

  await subscribe();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a failed address read still reports the connection', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  getEthernetAddress.mockRejectedValue(new Error('SecurityException'));

  await subscribe();

  warn.mockRestore();
  expect(listener.mock.calls).toEqual([
    [{ isConnected: true, lanAddress: null }],
  ]);
});
