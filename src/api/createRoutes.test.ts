import { version } from '../../package.json';
import { startApi } from '../../test/api/startApi';
import { TEST_PAGE_URL } from '../../test/prepareDevice';
import type { PageViewEvent } from '../types/page';

const STORING_COMMANDS = [
  ['/api/url', { url: 'https://sign.test/' }],
  ['/api/brightness', { level: 30 }],
  ['/api/weather', { tempC: 18, condition: 'rain' }],
  ['/api/camera-wake', { allowed: false }],
  ['/api/settings', { brightness: 30 }],
] as const;

afterEach(() => {
  jest.restoreAllMocks();
});

describe('GET /api/status', () => {
  test('reports the panel, without the credentials in its address', async () => {
    const { sendRequest } = await startApi({
      values: { pageUrl: 'https://kiosk:secret@sign.test/lobby' },
    });

    expect((await sendRequest('GET', '/api/status')).body).toEqual({
      panelState: 'loading',
      pageUrl: 'https://sign.test/lobby',
      brightness: 80,
      entitlement: 'owned',
      batteryPercent: 87,
      isCharging: true,
      cameraWakeAllowed: null,
      pageError: null,
      appVersion: version,
    });
  });

  test.each<[PageViewEvent, string, string]>([
    [{ type: 'failed', cause: 'refused' }, 'offline', 'refused'],
    [{ type: 'loaded', httpErrorStatus: 502 }, 'showing', 'http502'],
  ])('after %j reports %s and %s', async (event, panelState, pageError) => {
    const { sendRequest, stores } = await startApi();

    stores.page.handleViewEvent(stores.page.getState().pendingView!.id, event);

    expect((await sendRequest('GET', '/api/status')).body).toMatchObject({
      panelState,
      pageError,
    });
  });

  test('survives a failed battery reading', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { sendRequest, device } = await startApi();
    jest
      .spyOn(device.services.deviceInfo, 'getBatteryStatus')
      .mockRejectedValue(new Error('No battery service'));

    expect(await sendRequest('GET', '/api/status')).toMatchObject({
      status: 200,
      body: { batteryPercent: null },
    });
  });
});

describe.each(STORING_COMMANDS)('POST %s', (path, body) => {
  test('answers only after the change is stored', async () => {
    const { sendRequest, device, advanceTime } = await startApi();
    device.keyValueStorage.holdWrites();
    const response = sendRequest('POST', path, body);
    await advanceTime(0);
    expect(device.tcpServer.getConnectionCount()).toBe(1);

    device.keyValueStorage.releaseWrites();

    expect((await response).status).toBe(200);
  });

  test('answers 500 and changes nothing when the write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { sendRequest, device, stores } = await startApi();
    const previousValues = stores.storage.getValues();
    device.keyValueStorage.isWriteFailing = true;

    expect((await sendRequest('POST', path, body)).status).toBe(500);
    expect(stores.storage.getValues()).toEqual(previousValues);
  });
});

test('POST /api/url answers before the page has loaded', async () => {
  const { sendRequest } = await startApi();

  const { body } = await sendRequest('POST', '/api/url', {
    url: ' HTTP://Sign.test ',
  });

  expect(body).toMatchObject({
    panelState: 'loading',
    pageUrl: 'http://sign.test/',
  });
});

test('a temporary page is not saved', async () => {
  const { sendRequest } = await startApi();

  const { body } = await sendRequest('POST', '/api/url', {
    url: 'http://door.test/',
    durationSeconds: '30',
  });

  expect(body).toMatchObject({ pageUrl: TEST_PAGE_URL });
});

test('POST /api/camera-wake with null removes the override', async () => {
  const { sendRequest } = await startApi({
    values: { cameraWakeAllowed: false },
  });

  const { body } = await sendRequest('POST', '/api/camera-wake', {
    allowed: null,
  });

  expect(body).toMatchObject({ cameraWakeAllowed: null });
});

test('a route that takes no body ignores one', async () => {
  const { sendRequest } = await startApi();

  const { body } = await sendRequest('POST', '/api/sleep', 'not JSON');

  expect(body).toMatchObject({ panelState: 'standby' });
});
