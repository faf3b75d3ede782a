import type { SiteData } from '../src/types/services';
import type { FakePageViews } from './pageView.fake';
import type { FakeProcess } from './process.fake';

export interface FakeSiteData {
  flushCount: number;
  clearCount: number;
  isClearFailing: boolean;
  clearDelayMs: number;
  createService(appProcess: FakeProcess): SiteData;
}

export function createFakeSiteData(pageViews: FakePageViews): FakeSiteData {
  function clearSiteData(): void {
    // A live page would write its cookies and storage back.
    if (pageViews.getMountedViews().length > 0) {
      throw new Error('Site data was cleared while a page view is mounted');
    }
    if (fake.isClearFailing) {
      throw new Error('Clearing site data failed');
    }
    fake.clearCount += 1;
  }

  const fake: FakeSiteData = {
    flushCount: 0,
    clearCount: 0,
    isClearFailing: false,
    clearDelayMs: 0,

    createService: appProcess => ({
      flushCookies() {
        if (appProcess.isAlive()) {
          fake.flushCount += 1;
        }
      },
      clear: () => appProcess.run(clearSiteData, fake.clearDelayMs),
    }),
  };
  return fake;
}
