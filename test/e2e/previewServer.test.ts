import { getFailureCause } from '../../dev/server/probePage';
import { setUpLocalSite } from './support/localSite';
import { PREVIEW_URL } from './support/previewBrowser';

const site = setUpLocalSite();

function requestProbe(origin: string): Promise<Response> {
  return fetch(`${PREVIEW_URL}/probe`, {
    method: 'POST',
    headers: { Origin: origin },
    body: site.url,
  });
}

test('the probe rejects a request from another origin', async () => {
  const response = await requestProbe(new URL(site.url).origin);

  expect(response.status).toBe(403);
});

test('the probe reports an HTTP error status', async () => {
  site.status = 502;

  const response = await requestProbe(PREVIEW_URL);

  expect(await response.json()).toMatchObject({ status: 502 });
});

test('the probe reports a stopped server as refused', async () => {
  await site.stop();

  const response = await requestProbe(PREVIEW_URL);

  expect(await response.json()).toMatchObject({ cause: 'refused' });
});

test.each([
  [{}, true],
  [{ 'X-Frame-Options': 'SAMEORIGIN' }, false],
  [{ 'Content-Security-Policy': "frame-ancestors 'self'" }, false],
  [{ 'Content-Security-Policy': 'frame-ancestors *' }, true],
])('headers %j allow framing: %s', async (headers, isFramingAllowed) => {
  site.headers = headers;

  const response = await requestProbe(PREVIEW_URL);

  expect(await response.json()).toMatchObject({ isFramingAllowed });
});

test.each([
  ['ENOTFOUND', 'nameNotFound'],
  ['UND_ERR_CONNECT_TIMEOUT', 'timeout'],
  ['DEPTH_ZERO_SELF_SIGNED_CERT', 'certificate'],
  ['ECONNRESET', 'unknown'],
])('error code %s is the cause %s', (code, expectedCause) => {
  expect(getFailureCause({ cause: { code } })).toBe(expectedCause);
});
