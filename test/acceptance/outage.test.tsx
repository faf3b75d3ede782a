import { screen } from '@testing-library/react-native';
import { PAGE_VIEW_TEST_ID } from '../../dev/pageViewComponent.fake';
import type { PageFailureCause } from '../../src/types/page';
import { TEST_PAGE_URL } from '../prepareDevice';
import { advanceTime, renderApp, runInAct } from '../renderApp';
import { getMountedUrls } from './support/screenQueries';
import {
  openSettings,
  pressButton,
  sendHubCommand,
} from './support/userActions';

function renderUnreachable(cause: PageFailureCause = 'refused') {
  return renderApp({
    scenario: 'owned',
    setUpDevice: ({ pageViews }) => {
      pageViews.siteResponse = cause;
    },
  });
}

describe('after a reload in airplane mode', () => {
  async function reloadWithoutNetwork() {
    const { device } = await renderApp({ scenario: 'free' });
    const lastFrame = device.pageViews.getNewestView();
    await runInAct(() => device.network.setConnected(false));
    await openSettings();
    await pressButton('Reload');
    await pressButton('Close');
    return { device, lastFrame };
  }

  test('the last frame stays', async () => {
    const { device, lastFrame } = await reloadWithoutNetwork();

    await advanceTime(15_000);

    expect(device.pageViews.getMountedViews()).toEqual([lastFrame]);
  });

  test('no message covers the last frame', async () => {
    await reloadWithoutNetwork();

    expect(screen.queryByRole('heading')).toBeNull();
  });

  test.each([
    [999, 5],
    [1000, 4],
    [4999, 1],
    [5000, 10],
    [15_000, 20],
  ])('the banner at %i ms counts %i s', async (elapsedMs, seconds) => {
    await reloadWithoutNetwork();

    await advanceTime(elapsedMs);

    expect(
      screen.getByText(`Offline — retrying in ${seconds} s`),
    ).toBeOnTheScreen();
  });

  test('the page loads at once when the network returns', async () => {
    const { device, lastFrame } = await reloadWithoutNetwork();

    await runInAct(() => device.network.setConnected(true));

    expect(device.pageViews.getNewestView()).not.toBe(lastFrame);
    expect(screen.queryByText(/Offline/)).toBeNull();
  });
});

describe('a network drop under a healthy page', () => {
  test('shows no banner', async () => {
    const { device } = await renderApp({ scenario: 'free' });

    await runInAct(() => device.network.setConnected(false));

    expect(screen.queryByText(/Offline/)).toBeNull();
  });

  test('does not reload it on reconnection', async () => {
    const { device } = await renderApp({ scenario: 'free' });
    await runInAct(() => device.network.setConnected(false));

    await runInAct(() => device.network.setConnected(true));

    expect(device.pageViews.mountCount).toBe(1);
  });
});

describe('with no frame to keep', () => {
  test('the Panel names the host', async () => {
    await renderUnreachable();

    expect(screen.getByText('Can’t reach dashboard.test')).toBeOnTheScreen();
  });

  test.each([
    ['noNetwork', /no network connection/],
    ['nameNotFound', /name was not found/],
    ['refused', /refused the connection/],
    ['timeout', /took too long/],
    ['certificate', /certificate is not trusted/],
  ] as const)('the Panel explains %s', async (cause, explanation) => {
    await renderUnreachable(cause);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('the page appears by itself when the server returns', async () => {
    const { device } = await renderUnreachable();
    device.pageViews.siteResponse = 200;

    await advanceTime(5000);

    expect(screen.getByTestId(PAGE_VIEW_TEST_ID)).toBeVisible();
  });

  test('"Retry now" loads without waiting', async () => {
    const { device } = await renderUnreachable();
    device.pageViews.siteResponse = 200;

    await pressButton('Retry now');

    expect(screen.getByTestId(PAGE_VIEW_TEST_ID)).toBeVisible();
  });

  test('the banner has no countdown during a retry', async () => {
    const { device } = await renderUnreachable();
    device.pageViews.siteResponse = 'hang';

    await pressButton('Retry now');

    expect(screen.getByText('Offline — retrying…')).toBeOnTheScreen();
  });

  test('retries continue in standby', async () => {
    const { device } = await renderUnreachable();
    await sendHubCommand(device, '/api/sleep');
    device.pageViews.siteResponse = 200;

    await advanceTime(5000);

    expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
  });
});

describe("when the page's own navigation fails", () => {
  async function followBrokenLink() {
    const { device } = await renderApp({ scenario: 'free' });
    const linkUrl = 'http://dashboard.test:9000/camera';
    device.pageViews.responsesByUrl[linkUrl] = 'refused';
    await runInAct(() => device.pageViews.getNewestView().followLink(linkUrl));
    return device;
  }

  test("a message replaces the browser's error page", async () => {
    const device = await followBrokenLink();

    expect(screen.getByText(/refused the connection/)).toBeOnTheScreen();
    expect(getMountedUrls(device)).toEqual([]);
  });

  test('the saved page returns after 5 s', async () => {
    const device = await followBrokenLink();

    await advanceTime(5000);

    expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
  });
});

describe('a renderer crash', () => {
  test('replaces the web view at once', async () => {
    const { device } = await renderApp({ scenario: 'free' });
    const crashedView = device.pageViews.getNewestView();

    await runInAct(device.pageViews.crashRenderer);

    expect(device.pageViews.getNewestView()).not.toBe(crashedView);
  });

  test('is explained when it repeats', async () => {
    const { device } = await renderApp({ scenario: 'free' });
    await runInAct(device.pageViews.crashRenderer);

    await runInAct(device.pageViews.crashRenderer);

    expect(screen.getByText(/keeps crashing/)).toBeOnTheScreen();
  });
});
