import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/createFakeDevice';
import { MINUTE_MS } from '../../src/constants/limits';
import { advanceTime, renderApp, runInAct } from '../renderApp';
import {
  holdCorner,
  openSettings,
  pressButton,
  pressSwitch,
  touchPage,
} from './support/userActions';

const BLOCKED_TEXT = 'This panel stays on one site';

async function renderWithSetting(changeSetting: () => Promise<void>) {
  const { device } = await renderApp({ scenario: 'free' });
  await openSettings();
  await changeSetting();
  await pressButton('Close');
  return device;
}

describe('with Return to start page at 1 min', () => {
  const renderPanel = () =>
    renderWithSetting(() => pressButton('Increase Return to start page'));

  test.each<[string, (device: FakeDevice) => Promise<void>]>([
    ['a touch', touchPage],
    ['a tap in the corner', () => holdCorner(100)],
    ['Back', device => runInAct(device.backButton.press)],
  ])('the page is loaded again a minute after %s', async (_, interact) => {
    const device = await renderPanel();

    await interact(device);
    await advanceTime(MINUTE_MS);

    expect(device.pageViews.mountCount).toBe(2);
  });

  test('a page that nobody touched stays', async () => {
    const device = await renderPanel();

    await advanceTime(5 * MINUTE_MS);

    expect(device.pageViews.mountCount).toBe(1);
  });
});

test('with Refresh at 1 min, the page loads once a minute', async () => {
  const device = await renderWithSetting(() => pressButton('Increase Refresh'));

  await advanceTime(3 * MINUTE_MS);

  expect(device.pageViews.mountCount).toBe(4);
});

describe('with Stay on this site', () => {
  async function followLink(url: string): Promise<boolean> {
    const device = await renderWithSetting(() =>
      pressSwitch('Stay on this site'),
    );
    return runInAct(() => device.pageViews.getNewestView().followLink(url));
  }

  test('a link to another host is blocked', async () => {
    expect(await followLink('https://other.test/')).toBe(false);
  });

  test.each([
    ['https://other.test/', true],
    ['http://dashboard.test:8123/energy', false],
  ])('a link to %s shows the pill: %s', async (url, hasPill) => {
    await followLink(url);

    expect(screen.queryByText(BLOCKED_TEXT) !== null).toBe(hasPill);
  });

  test.each([
    [3999, true],
    [4000, false],
  ])('after %i ms the pill shows: %s', async (elapsedMs, hasPill) => {
    await followLink('https://other.test/');

    await advanceTime(elapsedMs);

    expect(screen.queryByText(BLOCKED_TEXT) !== null).toBe(hasPill);
  });
});
