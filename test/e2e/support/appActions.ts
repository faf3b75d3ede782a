import type { FrameLocator, Locator, Page } from 'playwright-core';
import { CORNER_HOLD_MS } from '../../../src/constants/limits';
import { waitForLaunch } from './previewBrowser';

export const CORNER = { x: 24, y: 24 };

/** `pauseAt` accepts only a future time, also on a slow machine. */
const PAUSE_LEAD_MS = 10_000;

/** Fails when `locator` does not become visible within the step timeout. */
export function expectVisible(locator: Locator): Promise<void> {
  return locator.waitFor({ state: 'visible' });
}

/** Fails when `locator` does not disappear within the step timeout. */
export function expectHidden(locator: Locator): Promise<void> {
  return locator.waitFor({ state: 'hidden' });
}

/** The visible page. A load in progress is in a second, hidden iframe. */
export function getPageFrame(page: Page): FrameLocator {
  return page.frameLocator(':not([aria-hidden="true"]) > iframe');
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSettingsTitle(page: Page): Locator {
  return page.getByText('Settings', { exact: true });
}

/** The standby clock's time, in 24-hour format. */
export function getStandbyTime(page: Page): Locator {
  return page.getByText(/^\d{1,2}:\d{2}$/);
}

export async function waitForPage(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const { visibleView, pendingView } = window.preview.stores.page.getState();
    return visibleView !== null && pendingView === null;
  });
}

/** Stops the app's timers. `page.clock.runFor` then advances them exactly. */
export async function pauseClock(page: Page): Promise<void> {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + PAUSE_LEAD_MS);
}

export async function holdCorner(page: Page, holdMs: number): Promise<void> {
  await pauseClock(page);
  await page.mouse.move(CORNER.x, CORNER.y);
  await page.mouse.down();
  await page.clock.runFor(holdMs);
  await page.mouse.up();
  await page.clock.resume();
}

export async function openSettings(page: Page): Promise<void> {
  await holdCorner(page, CORNER_HOLD_MS);
  await expectVisible(getSettingsTitle(page));
}

export async function saveAddress(page: Page, address: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Web address' }).fill(address);
  await getButton(page, 'Save').click();
}

export async function restartTablet(page: Page): Promise<void> {
  const reloaded = page.waitForEvent('load');
  await page.evaluate(() => window.preview.controls.restart.run());
  await reloaded;
  await waitForLaunch(page);
}
