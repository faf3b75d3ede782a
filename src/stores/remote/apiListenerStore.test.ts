import { DEFAULT_LAN_ADDRESS } from '../../../dev/network.fake';
import { muteConsole } from '../../../test/muteConsole';
import type { LaunchOptions } from '../../../test/prepareDevice';
import { advanceTime, startStores } from '../../../test/startStores';

const OTHER_ADDRESS = '192.0.2.77';

async function startListener(options: LaunchOptions = {}) {
  const { device, stores } = await startStores({
    scenario: 'owned',
    ...options,
  });
  return {
    ...device,
    stores,
    getStatus: () => stores.apiListener.getState().status,
  };
}

function startWithBusyPort() {
  return startListener({
    setUpDevice(device) {
      device.tcpServer.busyPorts = [2323];
    },
  });
}

muteConsole('warn');

test('listens on the LAN address and the saved port', async () => {
  const { tcpServer, getStatus } = await startListener();
  expect(getStatus()).toBe('listening');
  expect(tcpServer.getBoundAddresses()).toEqual([
    { host: DEFAULT_LAN_ADDRESS, port: 2323 },
  ]);
});

test('opens no socket while the API is disabled', async () => {
  const { tcpServer, getStatus } = await startListener({
    values: { apiEnabled: false },
  });
  expect(getStatus()).toBe('off');
  expect(tcpServer.listenCount).toBe(0);
});

test('disabling the API closes the socket and its connections', async () => {
  const { tcpServer, stores } = await startListener();
  const client = tcpServer.connect();
  await stores.storage.save({ apiEnabled: false });
  await advanceTime(0);
  expect(tcpServer.getBoundAddresses()).toEqual([]);
  expect(client.isClosed()).toBe(true);
});

test('stops listening when the LAN address is lost', async () => {
  const { network, tcpServer, getStatus } = await startListener();
  network.setLanAddress(null);
  await advanceTime(0);
  expect(getStatus()).toBe('noNetwork');
  expect(tcpServer.getBoundAddresses()).toEqual([]);
});

test('moves to a new port', async () => {
  const { tcpServer, stores } = await startListener();
  await stores.storage.save({ apiPort: 8080 });
  await advanceTime(0);
  expect(tcpServer.getBoundAddresses()).toEqual([
    { host: DEFAULT_LAN_ADDRESS, port: 8080 },
  ]);
});

test('moves to a new address, during a pause too', async () => {
  const { lifecycle, network, tcpServer } = await startListener();
  lifecycle.pause();
  network.setLanAddress(OTHER_ADDRESS);
  await advanceTime(0);
  expect(tcpServer.getBoundAddresses()).toEqual([
    { host: OTHER_ADDRESS, port: 2323 },
  ]);
});

test('a port change during a slow bind leaves one socket', async () => {
  const { tcpServer, stores } = await startListener();
  tcpServer.listenDelayMs = 100;
  await stores.storage.save({ apiPort: 8080 });
  await advanceTime(50);
  await stores.storage.save({ apiPort: 9090 });
  await advanceTime(1000);
  expect(tcpServer.getBoundAddresses()).toEqual([
    { host: DEFAULT_LAN_ADDRESS, port: 9090 },
  ]);
});

test('another setting does not close a connection', async () => {
  const { tcpServer, stores } = await startListener();
  const client = tcpServer.connect();
  await stores.storage.save({ brightness: 10 });
  await advanceTime(0);
  expect(client.isClosed()).toBe(false);
});

test.each([
  [4999, 'portInUse'],
  [5000, 'listening'],
])('%i ms after a busy port the status is %s', async (elapsedMs, expected) => {
  const { tcpServer, getStatus } = await startWithBusyPort();
  tcpServer.busyPorts = [];
  await advanceTime(elapsedMs);
  expect(getStatus()).toBe(expected);
});

test('a successful bind cancels the retry', async () => {
  const { tcpServer, stores } = await startWithBusyPort();
  await stores.storage.save({ apiPort: 8080 });
  await advanceTime(0);
  const { listenCount } = tcpServer;
  await advanceTime(60_000);
  expect(tcpServer.listenCount).toBe(listenCount);
});

test.each([
  [4999, 'failed'],
  [5000, 'listening'],
])(
  '%i ms after a socket error the status is %s',
  async (elapsedMs, expected) => {
    const { tcpServer, getStatus } = await startListener();
    tcpServer.failListeners();
    await advanceTime(elapsedMs);
    expect(getStatus()).toBe(expected);
  },
);

test('a bind that rejects is retried', async () => {
  const listen = jest.fn().mockRejectedValue(new Error('No socket'));
  await startListener({ services: { tcpServer: { listen } } });
  listen.mockClear();
  await advanceTime(5000);
  expect(listen).toHaveBeenCalledTimes(1);
});

test('records the uptime of the last request', async () => {
  const { stores } = await startListener();
  await advanceTime(1234);
  stores.apiListener.recordRequest();
  expect(stores.apiListener.getState().lastRequestAt).toBe(1234);
});
