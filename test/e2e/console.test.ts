import { TEST_PIN } from '../../dev/credentials';
import { CORNER_HOLD_MS } from '../../src/constants/limits';
import {
  expectVisible,
  getButton,
  getSettingsTitle,
  getStandbyTime,
  holdCorner,
  openSettings,
  saveAddress,
  waitForPage,
} from './support/appActions';
import { SAMPLE_URL, setUpPreviewBrowser } from './support/previewBrowser';

const { openPreview, getErrors } = setUpPreviewBrowser();

test('Setup and the Panel log no error', async () => {
  const page = await openPreview('fresh');

  await saveAddress(page, SAMPLE_URL);
  await waitForPage(page);

  expect(getErrors()).toEqual([]);
});

test.each(['free', 'owned'] as const)(
  'the sections of Settings log no error in scenario %s',
  async scenario => {
    const page = await openPreview(scenario);
    await waitForPage(page);
    await openSettings(page);

    for (const name of [
      'Display',
      'Wake',
      'Lock',
      'Remote API',
      'PIN',
      'Sconce Pro',
      'About',
    ]) {
      await page.getByRole('tab', { name }).click();
      await expectVisible(page.getByRole('tab', { name, selected: true }));
    }

    expect(getErrors()).toEqual([]);
  },
);

test('the PIN prompt logs no error', async () => {
  const page = await openPreview('owned-with-pin');
  await waitForPage(page);
  await holdCorner(page, CORNER_HOLD_MS);

  for (const digit of TEST_PIN) {
    await getButton(page, digit).click();
  }
  await getButton(page, 'Confirm').click();
  await expectVisible(getSettingsTitle(page));

  expect(getErrors()).toEqual([]);
});

test('the standby clock logs no error', async () => {
  const page = await openPreview('owned');
  await waitForPage(page);

  await page.evaluate(() => window.preview.stores.standby.sleep());
  await expectVisible(getStandbyTime(page));

  expect(getErrors()).toEqual([]);
});
