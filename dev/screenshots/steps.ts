import type { Page } from 'playwright-core';
import { sizes } from '../../src/constants/theme';
import type { PageFailureCause } from '../../src/types/page';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function requestSettings(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.preview.stores.screen.openSettings();
  });
}

export async function enterDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await pressButton(page, digit);
  }
  await pressButton(page, 'Confirm');
  await page.waitForFunction(
    () => !window.preview.stores.pinPrompt.getState().isSubmitting,
  );
}

/** Selects the section in the two-column layout, and scrolls to it otherwise. */
export async function showSection(page: Page, name: string): Promise<void> {
  if ((page.viewportSize()?.width ?? 0) >= sizes.wideLayoutMinWidth) {
    await page.getByRole('tab', { name, exact: true }).click();
    return;
  }
  await page.getByRole('heading', { name, exact: true }).evaluate(heading => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

export async function openSection(page: Page, name: string): Promise<void> {
  await requestSettings(page);
  await showSection(page, name);
}

/** Presses a button of one section, where the single list has several of that name. */
export function pressInSection(
  page: Page,
  section: string,
  name: string,
): Promise<void> {
  return page
    .getByRole('heading', { name: section, exact: true })
    .locator('..')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Fails the visible page's own navigation, which leaves the Panel with no frame. */
export function failVisiblePage(
  page: Page,
  failureCause: PageFailureCause,
): Promise<void> {
  return page.evaluate(cause => {
    const store = window.preview.stores.page;
    store.handleViewEvent(store.getState().visibleView?.id ?? 0, {
      type: 'failed',
      cause,
    });
  }, failureCause);
}

export function enterStandby(page: Page): Promise<void> {
  return page.evaluate(() => window.preview.stores.standby.sleep());
}

/** Saves an address that is never requested, because the tablet is offline. */
export function saveAddressOffline(page: Page, address: string): Promise<void> {
  return page.evaluate(url => {
    window.preview.controls.isConnected.set(false);
    return window.preview.stores.page.saveUrl(url);
  }, address);
}

/** Runs `setUp` in the browser, then shows the section. */
export function createSectionStep(
  section: string,
  setUp: () => unknown = () => {},
): (page: Page) => Promise<void> {
  return async page => {
    await page.evaluate(setUp);
    await openSection(page, section);
  };
}
