import { screen } from '@testing-library/react-native';
import type { SiteResponse } from '../../dev/pageView.fake';
import { PAGE_VIEW_TEST_ID } from '../../dev/pageViewComponent.fake';
import { TEST_PAGE_URL, type LaunchOptions } from '../prepareDevice';
import { advanceTime, renderApp, runInAct } from '../renderApp';
import { getMountedUrls, isSettingsOpen } from './support/screenQueries';
import {
  holdCorner,
  openSettings,
  sendHubCommand,
} from './support/userActions';

function renderPanel(
  siteResponse: SiteResponse = 200,
  options?: LaunchOptions,
) {
  return renderApp({
    scenario: 'owned',
    setUpDevice: ({ pageViews }) => {
      pageViews.siteResponse = siteResponse;
    },
    ...options,
  });
}

test('the Panel keeps the screen on', async () => {
  const { device } = await renderPanel();

  expect(device.display.isKeptOn).toBe(true);
});

test('the first load names the host while it runs', async () => {
  await renderPanel('hang');

  expect(screen.getByText('Opening dashboard.test')).toBeOnTheScreen();
});

test.each([401, 404, 500, 502])('a %i page shows as it is', async status => {
  await renderPanel(status);

  expect(screen.getByTestId(PAGE_VIEW_TEST_ID)).toBeVisible();
  expect(screen.queryAllByText(/./)).toEqual([]);
});

test('a restart opens the page with its site data intact', async () => {
  const { device, restart } = await renderPanel();

  await restart();

  expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
  expect(device.siteData.clearCount).toBe(0);
});

describe('a reload that takes 1000 ms', () => {
  async function startReload() {
    const { device } = await renderPanel();
    const oldElement = screen.getByTestId(PAGE_VIEW_TEST_ID);
    device.pageViews.loadDelayMs = 1000;
    await sendHubCommand(device, '/api/reload');
    return { device, oldElement };
  }

  test('shows only the old page until then', async () => {
    const { oldElement } = await startReload();

    await advanceTime(999);

    expect(screen.getByTestId(PAGE_VIEW_TEST_ID) === oldElement).toBe(true);
  });

  test('then shows the view that loaded, without mounting it again', async () => {
    const { device } = await startReload();
    const loadingView = device.pageViews.getNewestView();

    await advanceTime(1000);

    expect(device.pageViews.getMountedViews()).toEqual([loadingView]);
  });
});

describe('the corner hotspot', () => {
  test.each([
    [2000, false],
    [2999, false],
    [3000, true],
  ])('held for %i ms opens Settings: %s', async (durationMs, isOpen) => {
    await renderPanel();

    await holdCorner(durationMs);
    await advanceTime(5000);

    expect(isSettingsOpen()).toBe(isOpen);
  });

  test.each([
    [48, true],
    [49, false],
  ])('held with %i dp of drift opens Settings: %s', async (driftDp, isOpen) => {
    await renderPanel();

    await holdCorner(3000, driftDp);

    expect(isSettingsOpen()).toBe(isOpen);
  });

  test.each([
    ['loading', () => renderPanel('hang')],
    ['unreachable', () => renderPanel('refused')],
    [
      'empty',
      () =>
        renderPanel(200, { values: { pageUrl: null, lockMode: 'pinning' } }),
    ],
  ])('opens Settings while the Panel is %s', async (_, renderState) => {
    await renderState();

    await holdCorner(3000);

    expect(isSettingsOpen()).toBe(true);
  });

  test.each([
    [500, { x: 20, y: 24 }],
    [501, null],
  ])('pressed for %i ms forwards the tap %j', async (durationMs, tap) => {
    const { device } = await renderPanel();

    await holdCorner(durationMs);

    expect(device.pageViews.getNewestView().lastForwardedTap).toEqual(tap);
  });

  test('is 48 dp square, in the top-left corner', async () => {
    await renderPanel();

    expect(screen.getByRole('button', { name: /^Hold/ })).toHaveStyle({
      top: 0,
      left: 0,
      width: 48,
      height: 48,
    });
  });
});

describe('Back', () => {
  test("goes back in the page's history", async () => {
    const { device } = await renderPanel();

    await runInAct(device.backButton.press);

    expect(device.pageViews.getNewestView().goBackCount).toBe(1);
  });

  test('reaches the new page after a reload', async () => {
    const { device } = await renderPanel();
    await sendHubCommand(device, '/api/reload');

    await runInAct(device.backButton.press);

    expect(device.pageViews.getNewestView().goBackCount).toBe(1);
  });

  test('closes Settings and leaves the page alone', async () => {
    const { device } = await renderPanel();
    await openSettings();

    await runInAct(device.backButton.press);

    expect(isSettingsOpen()).toBe(false);
    expect(device.pageViews.getNewestView().goBackCount).toBe(0);
  });

  test.each([
    ['Setup', () => renderApp()],
    ['the page', () => renderPanel()],
    ['an unreachable page', () => renderPanel('refused')],
  ])('is handled on %s', async (_, renderState) => {
    const { device } = await renderState();

    await runInAct(device.backButton.press);

    expect(device.backButton.unhandledPressCount).toBe(0);
  });
});
