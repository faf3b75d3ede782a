import {
  expectVisible,
  getButton,
  openSettings,
  waitForPage,
} from './support/appActions';
import { setUpPreviewBrowser } from './support/previewBrowser';

const { openPreview } = setUpPreviewBrowser();

test('moving the clock forward by a day ends a trial', async () => {
  const page = await openPreview('trial');
  await getButton(page, 'Preview controls').click();

  await getButton(page, '+24 hours').click();

  const values = await page.evaluate(() =>
    window.preview.stores.storage.getValues(),
  );
  expect(values.entitlementState).toBe('trialExpired');
});

test('"API port in use" shows in Settings', async () => {
  const page = await openPreview('owned');
  await waitForPage(page);
  await openSettings(page);
  await page.getByRole('tab', { name: 'Remote API' }).click();
  await getButton(page, 'Preview controls').click();

  await page.getByLabel('API port in use').check();

  await expectVisible(
    page
      .locator('#app')
      .getByText(/in use/i)
      .first(),
  );
});
