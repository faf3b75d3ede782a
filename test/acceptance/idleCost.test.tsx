import { HOUR_MS, MINUTE_MS } from '../../src/constants/limits';
import { TEST_PAGE_URL } from '../prepareDevice';
import {
  advanceTime,
  renderApp,
  runInAct,
  type RenderOptions,
} from '../renderApp';
import { getMountedUrls } from './support/screenQueries';
import {
  dragBrightness,
  enterStandby,
  openSettings,
  releaseBrightness,
  sendHubCommand,
  touchPage,
} from './support/userActions';

const NO_COST = { commitCount: 0, writeCount: 0 };

async function renderProfiled(options: RenderOptions = {}) {
  const onCommit = jest.fn();
  const { device } = await renderApp({
    scenario: 'owned',
    onCommit,
    ...options,
  });

  /** Counts the React commits and the storage writes during `operation`. */
  async function measureCost(operation: () => Promise<unknown>) {
    onCommit.mockClear();
    device.keyValueStorage.writeCount = 0;
    await operation();
    return {
      commitCount: onCommit.mock.calls.length,
      writeCount: device.keyValueStorage.writeCount,
    };
  }

  return { device, measureCost };
}

describe('the Panel neither commits nor writes', () => {
  test.each(['free', 'trial', 'owned'] as const)(
    'in an idle hour, in the state %s',
    async scenario => {
      const { measureCost } = await renderProfiled({ scenario });

      expect(await measureCost(() => advanceTime(HOUR_MS))).toEqual(NO_COST);
    },
  );

  test('for a touch on the page', async () => {
    const { measureCost } = await renderProfiled({
      values: { standbyMinutes: 5, idleReturnMinutes: 5 },
    });

    const cost = await measureCost(async () => {
      await touchPage();
      await advanceTime(MINUTE_MS);
    });

    expect(cost).toEqual(NO_COST);
  });

  test('for a navigation inside the page', async () => {
    const { device, measureCost } = await renderProfiled();
    const view = device.pageViews.getNewestView();

    const cost = await measureCost(() =>
      runInAct(() => view.followLink('http://dashboard.test:8123/energy')),
    );

    expect(cost).toEqual(NO_COST);
  });
});

describe('standby', () => {
  test('commits once a minute and does not write', async () => {
    const { device, measureCost } = await renderProfiled();
    await sendHubCommand(device, '/api/weather', {
      tempC: 18,
      condition: 'rain',
    });
    await enterStandby(device);

    const cost = await measureCost(() => advanceTime(HOUR_MS));

    expect(cost).toEqual({ commitCount: 60, writeCount: 0 });
  });

  test('commits once a minute without a network', async () => {
    const { device, measureCost } = await renderProfiled();
    await enterStandby(device);
    await runInAct(() => device.network.setConnected(false));

    const cost = await measureCost(() => advanceTime(10 * MINUTE_MS));

    expect(cost).toEqual({ commitCount: 10, writeCount: 0 });
  });

  test("adds only the mount and unmount of each retry's web view", async () => {
    const { device, measureCost } = await renderProfiled({
      setUpDevice: ({ pageViews }) => {
        pageViews.siteResponse = 'refused';
        pageViews.loadDelayMs = 100;
      },
    });
    await enterStandby(device);
    device.pageViews.mountCount = 0;

    const cost = await measureCost(() => advanceTime(10 * MINUTE_MS));

    expect(cost).toEqual({
      commitCount: 10 + 2 * device.pageViews.mountCount,
      writeCount: 0,
    });
  });

  test('neither commits nor writes for camera frames', async () => {
    const { device, measureCost } = await renderProfiled({
      values: { cameraWakeUser: true },
      setUpDevice: ({ camera }) => {
        camera.hasPermission = true;
      },
    });
    await enterStandby(device);

    const cost = await measureCost(() => advanceTime(30_000));

    expect(device.presenceCamera.getSessionCount()).toBe(1);
    expect(cost).toEqual(NO_COST);
  });
});

describe('the brightness slider', () => {
  test('does not write during a drag', async () => {
    const { measureCost } = await renderProfiled();
    await openSettings('Display');

    const cost = await measureCost(() => dragBrightness(70, 50, 30));

    expect(cost.writeCount).toBe(0);
  });

  test('writes once on release', async () => {
    const { measureCost } = await renderProfiled();
    await openSettings('Display');
    await dragBrightness(70, 50, 30);

    const cost = await measureCost(() => releaseBrightness(30));

    expect(cost.writeCount).toBe(1);
  });
});

test('the page loads after one storage read, while nothing else answers', async () => {
  const hang = () => new Promise<never>(() => {});

  const { device } = await renderApp({
    scenario: 'owned-with-pin',
    values: { cameraWakeUser: true },
    setUpDevice: ({ keyValueStorage }) => keyValueStorage.holdWrites(),
    services: {
      billing: { getStatus: hang, buy: hang, restore: hang },
      secretStorage: { getSecret: hang, setSecret: hang, deleteSecret: hang },
      camera: { getAccess: hang, requestPermission: hang },
      tcpServer: { listen: hang },
    },
  });

  expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
  expect(device.keyValueStorage.readCount).toBe(1);
});
