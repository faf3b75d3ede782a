import { nativeSiteData } from '../specs/NativeSiteData';
import { createSiteData } from './siteData';

jest.mock('../specs/NativeSiteData', () => ({
  nativeSiteData: { deleteBrowsingData: jest.fn(), flushCookies: jest.fn() },
}));

test('clear flushes cookies after the deletion has finished', async () => {
  const { deleteBrowsingData, flushCookies } = jest.mocked(nativeSiteData);
  const events: string[] = [];
  deleteBrowsingData.mockImplementation(async () => {
    await Promise.resolve();
    events.push('deleted');
  });
  flushCookies.mockImplementation(() => events.push('flushed'));

  await createSiteData().clear();

  expect(events).toEqual(['deleted', 'flushed']);
});
