import { TEST_PAGE_URL } from '../prepareDevice';
import { closeSockets, renderAppWithApi } from './support/renderAppWithApi';
import { getMountedUrls } from './support/screenQueries';

const DOOR_URL = 'http://door.test/live';

afterEach(closeSockets);

test('POST /api/url changes the page, also after a restart', async () => {
  const app = await renderAppWithApi();
  await app.sendRequest('POST', '/api/url', { url: DOOR_URL });

  await app.restart();

  expect(getMountedUrls(app.device)).toEqual([DOOR_URL]);
});

describe('a temporary page', () => {
  const body = { url: DOOR_URL, durationSeconds: 30 };

  test('wakes the panel', async () => {
    const app = await renderAppWithApi();
    await app.sendRequest('POST', '/api/sleep');

    await app.sendRequest('POST', '/api/url', body);

    expect((await app.sendRequest('GET', '/api/status')).body).toMatchObject({
      panelState: 'showing',
    });
  });

  test.each([
    [29_999, DOOR_URL],
    [30_000, TEST_PAGE_URL],
  ])('of 30 s: after %i ms the panel shows %s', async (elapsedMs, url) => {
    const app = await renderAppWithApi();
    await app.sendRequest('POST', '/api/url', body);

    await app.advanceTime(elapsedMs);

    expect(getMountedUrls(app.device)).toEqual([url]);
  });

  test('does not survive a restart', async () => {
    const app = await renderAppWithApi();
    await app.sendRequest('POST', '/api/url', body);

    await app.restart();

    expect(getMountedUrls(app.device)).toEqual([TEST_PAGE_URL]);
  });
});

describe('POST /api/settings', () => {
  test('applies the page and the brightness at once', async () => {
    const app = await renderAppWithApi();

    await app.sendRequest('POST', '/api/settings', {
      pageUrl: DOOR_URL,
      brightness: 20,
    });

    expect(getMountedUrls(app.device)).toEqual([DOOR_URL]);
    expect(app.device.display.brightness).toBe(20);
  });

  test('with pageUrl null removes the page', async () => {
    const app = await renderAppWithApi();

    await app.sendRequest('POST', '/api/settings', { pageUrl: null });

    expect(getMountedUrls(app.device)).toEqual([]);
  });

  test("with the tablet's own output does not reload the page", async () => {
    const pageUrl = 'https://kiosk:secret@sign.test/';
    const app = await renderAppWithApi({ values: { pageUrl } });
    const { body } = await app.sendRequest('GET', '/api/settings');

    const { status } = await app.sendRequest(
      'POST',
      '/api/settings',
      body as object,
    );

    expect([status, app.device.pageViews.mountCount]).toEqual([200, 1]);
  });
});
