import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../../dev/launchChromium';
import type { ScenarioName } from '../../../dev/scenarios';

const TEST_TIMEOUT_MS = 120_000;
const STEP_TIMEOUT_MS = 45_000;

/** react-native-modal causes both, and only under react-native-web. */
const LIBRARY_ERROR_PATTERN =
  /^(BackHandler is not supported on web|Accessing element\.ref was removed)/;

export const PREVIEW_URL = process.env.PREVIEW_URL ?? '';
export const SAMPLE_URL = `${PREVIEW_URL}/sample/`;
export const VIEWPORT = { width: 1280, height: 800 };

export interface PreviewBrowser {
  /** Opens a new tablet: a browser profile with no cookies and no storage. */
  openPreview(scenario: ScenarioName): Promise<Page>;
  /** The current test's console errors and uncaught errors, less known library ones. */
  getErrors(): string[];
}

/** Resolves once the app has read its storage. */
export async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(
    () => window.preview?.stores.storage.getState().status === 'loaded',
  );
}

/** Registers the hooks that give one test file its Chromium. */
export function setUpPreviewBrowser(): PreviewBrowser {
  let browser: Browser;
  let errors: string[] = [];

  jest.setTimeout(TEST_TIMEOUT_MS);
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    errors = [];
  });
  afterAll(() => browser.close());

  return {
    getErrors: () => errors.filter(text => !LIBRARY_ERROR_PATTERN.test(text)),

    async openPreview(scenario) {
      const context = await browser.newContext({
        viewport: VIEWPORT,
        hasTouch: true,
      });
      context.setDefaultTimeout(STEP_TIMEOUT_MS);
      context.on('weberror', error => errors.push(error.error().message));
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      // This clock runs in real time until a test pauses or advances it.
      await context.clock.install();
      const page = await context.newPage();
      await page.goto(`${PREVIEW_URL}/?scenario=${scenario}`);
      await waitForLaunch(page);
      return page;
    },
  };
}
