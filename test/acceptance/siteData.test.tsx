import { screen } from '@testing-library/react-native';
import { muteConsole } from '../muteConsole';
import { TEST_PAGE_URL } from '../prepareDevice';
import { advanceTime, renderApp } from '../renderApp';
import { getMountedUrls } from './support/screenQueries';
import { openSettings, pressButton } from './support/userActions';

async function openConfirmation() {
  const { device } = await renderApp({ scenario: 'free' });
  await openSettings('Clear site data');
  return device;
}

async function confirmClearing(): Promise<void> {
  await pressButton('Clear site data');
  await advanceTime(1000);
}

test('Cancel clears nothing', async () => {
  const device = await openConfirmation();

  await pressButton('Cancel');
  await advanceTime(1000);

  expect(device.siteData.clearCount).toBe(0);
});

describe('confirming', () => {
  test('clears the site data', async () => {
    const device = await openConfirmation();

    await confirmClearing();

    expect(device.siteData.clearCount).toBe(1);
  });

  test('says so', async () => {
    await openConfirmation();

    await confirmClearing();

    expect(screen.getByText('Site data cleared')).toBeOnTheScreen();
  });

  test('opens the page in a new web view', async () => {
    const device = await openConfirmation();
    const signedInView = device.pageViews.getNewestView();

    await confirmClearing();

    expect(device.pageViews.getNewestView()).not.toBe(signedInView);
  });

  test('removes the signed-in frame although the page is unreachable', async () => {
    const device = await openConfirmation();
    device.pageViews.siteResponse = 'refused';

    await confirmClearing();

    expect(getMountedUrls(device)).toEqual([]);
  });
});

describe('clearing that', () => {
  muteConsole('warn');

  test('fails shows an error', async () => {
    const device = await openConfirmation();
    device.siteData.isClearFailing = true;

    await confirmClearing();

    expect(screen.getByText(/Couldn’t clear site data/)).toBeOnTheScreen();
  });

  test('hangs does not keep the page away', async () => {
    const device = await openConfirmation();
    device.siteData.clearDelayMs = 3_600_000;

    await confirmClearing();
    await advanceTime(30_000);

    expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
  });
});
