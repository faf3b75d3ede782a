import type { Page } from 'playwright-core';
import {
  CORNER,
  expectHidden,
  expectVisible,
  getButton,
  getPageFrame,
  getStandbyTime,
  openSettings,
  pauseClock,
  waitForPage,
} from './support/appActions';
import { setUpPreviewBrowser } from './support/previewBrowser';

const { openPreview } = setUpPreviewBrowser();

async function getDoorCenter(page: Page) {
  const box = await getPageFrame(page).getByText('Front door').boundingBox();
  return { x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 };
}

function isDoorLocked(page: Page) {
  return getPageFrame(page).getByText('Locked', { exact: true }).isVisible();
}

async function wakeOverDoor() {
  const page = await openPreview('owned');
  await waitForPage(page);
  const door = await getDoorCenter(page);
  await page.evaluate(() => window.preview.stores.standby.sleep());
  await expectVisible(getStandbyTime(page));
  await pauseClock(page);
  await page.touchscreen.tap(door.x, door.y);
  await expectHidden(getStandbyTime(page));
  return { page, door };
}

test('a double tap on the standby clock does not operate the page', async () => {
  const { page, door } = await wakeOverDoor();

  await page.touchscreen.tap(door.x, door.y);

  expect(await isDoorLocked(page)).toBe(true);
});

test('a corner tap just after the wake is not forwarded to the page', async () => {
  const { page } = await wakeOverDoor();

  await page.touchscreen.tap(CORNER.x, CORNER.y);

  expect(
    await page.evaluate(() => window.preview.stores.page.getState().touchCount),
  ).toBe(0);
});

test('a tap after the wake operates the page', async () => {
  const { page } = await wakeOverDoor();
  await page.clock.resume();

  await getPageFrame(page).getByText('Front door').tap();

  await expectVisible(getPageFrame(page).getByText('Unlocked'));
});

test('a finger tap on the corner toggles the page’s menu once', async () => {
  const page = await openPreview('owned');
  await waitForPage(page);
  await pauseClock(page);

  await page.touchscreen.tap(CORNER.x, CORNER.y);

  await expectVisible(
    getPageFrame(page).getByRole('button', { name: 'Sign out' }),
  );
});

describe('a tap on the backdrop', () => {
  async function tapBackdropAfter(delayMs: number) {
    const page = await openPreview('owned');
    await openSettings(page);
    await pauseClock(page);
    await page.getByRole('tab', { name: 'Clear site data' }).tap();
    await getButton(page, 'Cancel').waitFor({ state: 'attached' });
    await page.clock.runFor(delayMs);
    await page.touchscreen.tap(100, 100);
    return page.evaluate(
      () => window.preview.stores.confirmation.getState().confirmation,
    );
  }

  test('keeps a sheet that has just opened', async () => {
    expect(await tapBackdropAfter(300)).toBe('clearSiteData');
  });

  test('closes a sheet after that', async () => {
    expect(await tapBackdropAfter(1000)).toBeNull();
  });
});

test('Settings keeps its section when the tablet is rotated', async () => {
  const page = await openPreview('owned');
  await openSettings(page);
  await page.getByRole('tab', { name: 'Lock' }).tap();

  await page.setViewportSize({ width: 800, height: 1280 });

  await expectHidden(page.getByRole('tab', { name: 'Lock' }));
  const heading = await page
    .getByRole('heading', { name: 'Lock' })
    .elementHandle();
  await page.waitForFunction(
    element => element!.getBoundingClientRect().top < 50,
    heading,
  );
});
