import { screen } from '@testing-library/react-native';
import { TRIAL_DURATION_MS } from '../../src/constants/limits';
import { TEST_START_TIME } from '../prepareDevice';
import { runInAct } from '../renderApp';
import {
  closeSockets,
  renderAppWithApi,
  type AppWithApi,
} from './support/renderAppWithApi';
import { queryIcon, queryPhoto } from './support/screenQueries';
import { openSection, pressButton } from './support/userActions';

afterEach(closeSockets);

async function expectPanelState(app: AppWithApi, panelState: string) {
  expect((await app.sendRequest('GET', '/api/status')).body).toMatchObject({
    panelState,
  });
}

describe('POST /api/reload', () => {
  test('is refused without Pro', async () => {
    const { sendRequest, device } = await renderAppWithApi({
      scenario: 'free',
    });

    const response = await sendRequest('POST', '/api/reload');

    expect(response).toEqual({ status: 403, body: { error: 'pro_required' } });
    expect(device.pageViews.mountCount).toBe(1);
  });

  test('reloads the page once the trial has started', async () => {
    const { sendRequest, device, stores } = await renderAppWithApi({
      scenario: 'free',
    });
    await runInAct(stores.screen.openSettings);
    await openSection('Sconce Pro');
    await pressButton('Start 24-hour trial');

    const { status } = await sendRequest('POST', '/api/reload');

    expect(status).toBe(200);
    expect(device.pageViews.mountCount).toBe(2);
  });
});

describe('a launch 24 hours after the trial started', () => {
  function renderAfterTrial(elapsedMs: number) {
    const trialStartedAt = new Date(
      TEST_START_TIME.getTime() - elapsedMs,
    ).toISOString();
    return renderAppWithApi({
      scenario: 'trial',
      values: { trialStartedAt, lockMode: 'pinning' },
    });
  }

  test('ends the trial, the API and the lock', async () => {
    const { stores, getPorts, device } = await renderAfterTrial(
      TRIAL_DURATION_MS,
    );

    expect(stores.storage.getValues()).toMatchObject({
      entitlementState: 'trialExpired',
      lockMode: 'none',
    });
    expect(getPorts()).toEqual([]);
    expect((await device.services.deviceLock.getStatus()).activeMode).toBe(
      'none',
    );
  });

  test('still answers 1 ms earlier', async () => {
    const { sendRequest } = await renderAfterTrial(TRIAL_DURATION_MS - 1);

    expect((await sendRequest('GET', '/api/status')).body).toMatchObject({
      entitlement: 'trial',
    });
  });
});

test.each([
  [150, 400, 80],
  [30, 200, 30],
])(
  'brightness %i gets %i and leaves the screen at %i',
  async (level, expectedStatus, expectedLevel) => {
    const { sendRequest, device } = await renderAppWithApi();

    const { status } = await sendRequest('POST', '/api/brightness', { level });

    expect([status, device.display.brightness]).toEqual([
      expectedStatus,
      expectedLevel,
    ]);
  },
);

test('posted weather shows on the standby clock', async () => {
  const { sendRequest } = await renderAppWithApi();
  await sendRequest('POST', '/api/sleep');

  await sendRequest('POST', '/api/weather', { tempC: 18, condition: 'rain' });

  expect(screen.getByText('18°')).toBeOnTheScreen();
  expect(queryIcon('weather-rainy')).toBeOnTheScreen();
  expect(queryPhoto()).toBeOnTheScreen();
});

test('POST /api/wake leaves standby without a reload', async () => {
  const app = await renderAppWithApi();
  await app.sendRequest('POST', '/api/sleep');

  await app.sendRequest('POST', '/api/wake');

  await expectPanelState(app, 'showing');
  expect(app.device.pageViews.mountCount).toBe(1);
});

test('POST /api/sleep closes Settings', async () => {
  const { sendRequest, stores } = await renderAppWithApi();
  await runInAct(stores.screen.openSettings);
  expect(screen.getByText('Clear site data')).toBeOnTheScreen();

  await sendRequest('POST', '/api/sleep');

  expect(screen.queryByText('Clear site data')).toBeNull();
});

describe('with camera wake on', () => {
  async function renderStandby(allowed: boolean): Promise<AppWithApi> {
    const app = await renderAppWithApi({
      values: { cameraWakeUser: true },
      setUpDevice(device) {
        device.camera.hasPermission = true;
      },
    });
    await app.sendRequest('POST', '/api/camera-wake', { allowed });
    await app.sendRequest('POST', '/api/sleep');
    await app.advanceTime(15_000);
    return app;
  }

  test.each([
    [true, 'showing'],
    [false, 'standby'],
  ])(
    'and allowed: %s, an approaching person leaves the panel %s',
    async (allowed, panelState) => {
      const app = await renderStandby(allowed);

      app.device.presenceCamera.setScene('person');
      await app.advanceTime(5000);

      await expectPanelState(app, panelState);
    },
  );

  test('and allowed: false, a tap wakes the panel', async () => {
    const app = await renderStandby(false);

    await pressButton('Wake the panel');

    await expectPanelState(app, 'showing');
  });
});
