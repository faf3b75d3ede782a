import type { Page } from 'playwright-core';
import {
  expectHidden,
  expectVisible,
  getButton,
  getPageFrame,
  openSettings,
  pauseClock,
  saveAddress,
  waitForPage,
} from './support/appActions';
import { setUpLocalSite } from './support/localSite';
import { setUpPreviewBrowser } from './support/previewBrowser';

const { openPreview } = setUpPreviewBrowser();
const site = setUpLocalSite();

async function showLocalSite(): Promise<Page> {
  const page = await openPreview('fresh');
  await saveAddress(page, site.url);
  await waitForPage(page);
  return page;
}

/** Leaves the clock paused, so that the countdown stays at its start. */
async function saveInSettings(page: Page): Promise<void> {
  await openSettings(page);
  await pauseClock(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Close').click();
}

describe('with the server stopped, Save in Settings', () => {
  let page: Page;

  beforeEach(async () => {
    page = await showLocalSite();
    await site.stop();
    await saveInSettings(page);
  });

  test('shows "Offline — retrying in 5 s"', async () => {
    await expectVisible(page.getByText('Offline — retrying in 5 s'));
  });

  test('keeps the last frame', async () => {
    await expectVisible(page.getByText(/^Offline/));

    await expectVisible(getPageFrame(page).getByText(site.heading));
  });

  test('shows the page again by itself once the server is back', async () => {
    await expectVisible(page.getByText(/^Offline/));
    site.heading = 'Room 4 is booked';

    await site.start();
    await page.clock.resume();

    await expectVisible(getPageFrame(page).getByText('Room 4 is booked'));
    await expectHidden(page.getByText(/^Offline/));
  });
});

test('the page loads when the network returns, before the next retry', async () => {
  const page = await showLocalSite();
  await page.evaluate(() => window.preview.controls.isConnected.set(false));
  await saveInSettings(page);
  await expectVisible(page.getByText(/^Offline/));
  site.heading = 'Room 4 is booked';

  await page.evaluate(() => window.preview.controls.isConnected.set(true));

  await expectVisible(getPageFrame(page).getByText('Room 4 is booked'));
});

test('an HTTP error page is shown as it is', async () => {
  site.status = 404;
  site.heading = 'No such room';

  const page = await showLocalSite();

  await expectVisible(getPageFrame(page).getByText('No such room'));
});

test('the page is loaded again after a renderer crash', async () => {
  const page = await showLocalSite();
  site.heading = 'Room 4 is booked';

  await page.evaluate(() => window.preview.controls.crashRenderer.run());

  await expectVisible(getPageFrame(page).getByText('Room 4 is booked'));
});

test('the page is loaded again after a render error', async () => {
  const page = await showLocalSite();
  site.heading = 'Room 4 is booked';

  await page.evaluate(() => window.preview.controls.throwRenderError.run());

  await expectVisible(getPageFrame(page).getByText('Room 4 is booked'));
});
