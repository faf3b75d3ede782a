import {
  expectHidden,
  expectVisible,
  getButton,
  getPageFrame,
  saveAddress,
  waitForPage,
} from './support/appActions';
import { setUpLocalSite } from './support/localSite';
import { setUpPreviewBrowser, VIEWPORT } from './support/previewBrowser';

const { openPreview } = setUpPreviewBrowser();
const site = setUpLocalSite();

test('a fresh install shows Setup', async () => {
  const page = await openPreview('fresh');

  await expectVisible(page.getByText('Welcome to Sconce'));
});

test('an ftp address shows "Enter a web address"', async () => {
  const page = await openPreview('fresh');

  await saveAddress(page, 'ftp://x');

  await expectVisible(page.getByText('Enter a web address'));
});

test('a saved address shows its page', async () => {
  const page = await openPreview('fresh');

  await saveAddress(page, site.url);

  await expectVisible(getPageFrame(page).getByText(site.heading));
});

test('the page fills the window', async () => {
  const page = await openPreview('fresh');

  await saveAddress(page, site.url);
  await waitForPage(page);

  const bounds = await page.locator('iframe').boundingBox();
  expect(bounds).toEqual({ x: 0, y: 0, ...VIEWPORT });
});

test('choosing Sconce in the home chooser removes the button', async () => {
  const page = await openPreview('fresh');
  await getButton(page, 'Make default home app').click();

  await getButton(page, 'Use Sconce').click();

  await expectHidden(getButton(page, 'Make default home app'));
});
