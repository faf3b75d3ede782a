import type { Page } from 'playwright-core';
import {
  expectVisible,
  getButton,
  getPageFrame,
  openSettings,
  restartTablet,
  saveAddress,
  waitForPage,
} from './support/appActions';
import { SAMPLE_URL, setUpPreviewBrowser } from './support/previewBrowser';

const { openPreview } = setUpPreviewBrowser();

async function signInAsRobin(): Promise<Page> {
  const page = await openPreview('fresh');
  await saveAddress(page, SAMPLE_URL);
  await waitForPage(page);
  const frame = getPageFrame(page);
  await frame.getByLabel('Name').fill('Robin');
  await frame.getByRole('button', { name: 'Sign in' }).click();
  await expectVisible(frame.getByRole('heading', { name: 'Robin' }));
  return page;
}

test('a sign-in survives a restart', async () => {
  const page = await signInAsRobin();

  await restartTablet(page);

  await expectVisible(
    getPageFrame(page).getByRole('heading', { name: 'Robin' }),
  );
});

test('Clear site data signs out of the page', async () => {
  const page = await signInAsRobin();
  await openSettings(page);

  await page.getByRole('tab', { name: 'Clear site data' }).click();
  await getButton(page, 'Clear site data').click();

  await expectVisible(
    getPageFrame(page).getByRole('button', { name: 'Sign in' }),
  );
});
