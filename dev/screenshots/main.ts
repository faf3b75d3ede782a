import path from 'node:path';
import type { Browser, ViewportSize } from 'playwright-core';
import { launchChromium } from '../launchChromium';
import { startPreview } from '../startPreview';
import { API_SHOTS } from './apiShots';
import { PANEL_SHOTS } from './panelShots';
import { PIN_SHOTS } from './pinShots';
import { PRO_SHOTS } from './proShots';
import { SETTINGS_SHOTS } from './settingsShots';
import type { Shot } from './shot';
import { STANDBY_SHOTS } from './standbyShots';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const DEFAULT_SIZES = '1280x800,800x1280,960x600,390x844';
const DEFAULT_TIME = '2027-01-11T21:47';
/** Longer than the longest animation. */
const SETTLE_MS = 700;

const SHOTS = [
  ...PANEL_SHOTS,
  ...STANDBY_SHOTS,
  ...SETTINGS_SHOTS,
  ...PRO_SHOTS,
  ...PIN_SHOTS,
  ...API_SHOTS,
];

async function captureShot(
  browser: Browser,
  previewUrl: string,
  shot: Shot,
  viewport: ViewportSize,
): Promise<void> {
  const context = await browser.newContext({
    viewport,
    locale: shot.locale ?? 'en-GB',
  });
  await context.clock.install({ time: new Date(shot.time ?? DEFAULT_TIME) });
  const page = await context.newPage();
  await page.goto(`${previewUrl}/?scenario=${shot.scenario}&controls=off`);
  await page.waitForFunction(() => {
    const stores = window.preview?.stores;
    return (
      stores?.screen.getState().baseScreen &&
      !stores.page.getState().pendingView
    );
  });
  await page.evaluate(
    values => window.preview.stores.storage.save(values),
    shot.storedValues ?? {},
  );
  await shot.prepare?.(page);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: path.join(
      OUTPUT_DIRECTORY,
      `${viewport.width}x${viewport.height}`,
      `${shot.name}.png`,
    ),
    // The overlay that stands in for the backlight is not part of the app.
    style: '#device { display: none }',
  });
  await context.close();
}

/** Usage: `[SIZES=844x390,...] npm run screenshots [-- NAME_PATTERN]`. */
async function captureShots(): Promise<void> {
  const namePattern = new RegExp(process.argv[2] ?? '');
  const viewports = (process.env.SIZES ?? DEFAULT_SIZES)
    .split(',')
    .map(size => {
      const [width, height] = size.split('x').map(Number);
      return { width, height };
    });
  const preview = await startPreview();
  const browser = await launchChromium();
  try {
    // One at a time: only the newest tab holds the API's port.
    for (const shot of SHOTS.filter(({ name }) => namePattern.test(name))) {
      console.log(shot.name);
      for (const viewport of viewports) {
        await captureShot(browser, preview.url, shot, viewport);
      }
    }
  } finally {
    await browser.close();
    await preview.stop();
  }
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

captureShots().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
