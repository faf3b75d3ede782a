import { nativeSiteData } from '../specs/NativeSiteData';
import type { SiteData } from '../types/services';

/** react-native-webview can neither flush nor delete cookies and web storage. */
export function createSiteData(): SiteData {
  return {
    flushCookies: () => nativeSiteData.flushCookies(),
    async clear() {
      await nativeSiteData.deleteBrowsingData();
      // Without a flush, a power cut would bring the deleted cookies back.
      nativeSiteData.flushCookies();
    },
  };
}
