import { startApi } from '../../test/api/startApi';
import { HOUR_MS } from '../constants/limits';

afterEach(() => {
  jest.restoreAllMocks();
});

describe('the order of checks', () => {
  test('401 comes before 403', async () => {
    const { device } = await startApi({ scenario: 'free' });

    const { status } = await device.tcpServer.sendRequest({
      method: 'GET',
      path: '/api/status',
      token: 'wrong',
    });

    expect(status).toBe(401);
  });

  test('403 comes before 404', async () => {
    const { sendRequest } = await startApi({ scenario: 'free' });

    expect(await sendRequest('GET', '/unknown')).toMatchObject({
      status: 403,
      body: { error: 'pro_required' },
    });
  });

  test.each([
    ['GET', '/api/brightness', 'POST'],
    ['POST', '/api/status', 'GET'],
    ['PUT', '/api/settings', 'GET, POST'],
  ])('405 comes before 400 for %s %s', async (method, path, allow) => {
    const { sendRequest } = await startApi();

    expect(await sendRequest(method, path, 'not JSON')).toMatchObject({
      status: 405,
      headers: { allow },
    });
  });
});

test('a 404 lists the paths', async () => {
  const { sendRequest } = await startApi();

  expect(await sendRequest('POST', '/api/camera_wake')).toMatchObject({
    status: 404,
    body: { error: expect.stringContaining('/api/camera-wake') },
  });
});

test('an unreadable Keystore gets 503', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { sendRequest } = await startApi({
    setUpDevice: device => device.secretStorage.loseKeys(),
  });

  expect((await sendRequest('GET', '/api/status')).status).toBe(503);
});

test('a regenerated token ends the old one at once', async () => {
  const { sendRequest, stores } = await startApi();

  await stores.apiToken.regenerate();

  expect((await sendRequest('GET', '/api/status')).status).toBe(401);
});

test('a trial that ended while timers were stopped runs no command', async () => {
  const { sendRequest, stores } = await startApi({ scenario: 'trial' });
  jest.setSystemTime(Date.now() + 24 * HOUR_MS);

  const { status } = await sendRequest('POST', '/api/sleep');

  expect([status, stores.standby.getState().isAsleep]).toEqual([403, false]);
});

test('an authorized request is recorded', async () => {
  const { sendRequest, stores } = await startApi({ scenario: 'free' });

  await sendRequest('GET', '/api/status');

  expect(stores.apiListener.getState().lastRequestAt).toBe(performance.now());
});

test('an unauthorized request is not recorded', async () => {
  const { device, stores } = await startApi();

  await device.tcpServer.sendRequest({ method: 'GET', path: '/api/status' });

  expect(stores.apiListener.getState().lastRequestAt).toBeNull();
});
