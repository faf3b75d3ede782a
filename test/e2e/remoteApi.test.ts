import type { Page } from 'playwright-core';
import { findFreePort } from '../../dev/findFreePort';
import {
  expectHidden,
  expectVisible,
  getStandbyTime,
  restartTablet,
  waitForPage,
} from './support/appActions';
import { runCurl } from './support/curl';
import { setUpPreviewBrowser } from './support/previewBrowser';

const { openPreview } = setUpPreviewBrowser();
let page: Page;
let port: number;

async function waitForListener(tab: Page, status = 'listening'): Promise<void> {
  await tab.waitForFunction(
    expected =>
      window.preview.stores.apiListener.getState().status === expected,
    status,
  );
}

/** Other test files have tabs on the scenarios' port, so each test takes its own. */
async function listenOnTestPort(tab: Page): Promise<void> {
  await tab.evaluate(() =>
    window.preview.stores.storage.save({ apiEnabled: false }),
  );
  await waitForListener(tab, 'off');
  await tab.evaluate(
    apiPort =>
      window.preview.stores.storage.save({ apiEnabled: true, apiPort }),
    port,
  );
  await waitForListener(tab);
}

beforeEach(async () => {
  port = await findFreePort();
  page = await openPreview('owned');
  await waitForPage(page);
  await listenOnTestPort(page);
});

test('POST /api/sleep shows the standby clock', async () => {
  await runCurl('POST', port, '/api/sleep');

  await expectVisible(getStandbyTime(page));
});

test('POST /api/wake ends standby', async () => {
  await runCurl('POST', port, '/api/sleep');
  await expectVisible(getStandbyTime(page));

  await runCurl('POST', port, '/api/wake');

  await expectHidden(getStandbyTime(page));
});

test('POST /api/weather shows the temperature in standby', async () => {
  await runCurl('POST', port, '/api/sleep');

  await runCurl('POST', port, '/api/weather', {
    body: { tempC: 18, condition: 'rain' },
  });

  await expectVisible(page.getByText('18°'));
});

test('POST /api/brightness changes the applied brightness', async () => {
  await page.getByRole('button', { name: 'Preview controls' }).click();

  await runCurl('POST', port, '/api/brightness', { body: { level: 30 } });

  await expectVisible(
    page.getByRole('definition').getByText('30', { exact: true }),
  );
});

test('a wrong token gets 401', async () => {
  const response = await runCurl('GET', port, '/api/status', {
    token: 'wrong',
  });

  expect(response.status).toBe(401);
});

test('the API answers again after a restart', async () => {
  await restartTablet(page);
  await waitForListener(page);

  const response = await runCurl('GET', port, '/api/status');

  expect(response.status).toBe(200);
});

test('a second tab takes over the port', async () => {
  const secondTab = await openPreview('trial');
  await listenOnTestPort(secondTab);

  const response = await runCurl('GET', port, '/api/status');

  expect(response.body).toMatchObject({ entitlement: 'trial' });
});
