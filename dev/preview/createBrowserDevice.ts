import type { Services } from '../../src/types/services';
import { createFakeDevice, type FakeDevice } from '../createFakeDevice';
import { PREVIEW_HOST } from '../previewProtocol';
import { installClock, type PreviewClock } from './installClock';
import {
  createBrowserPageViews,
  type BrowserPageViews,
} from './pageView.browser';
import { clearSampleData } from './sampleSiteData';
import {
  createBrowserTcpServer,
  type BrowserTcpServer,
} from './tcpServer.browser';

/** The fake tablet, with the parts that a browser can do for real. */
export interface BrowserDevice {
  device: FakeDevice;
  services: Services;
  clock: PreviewClock;
  pageViews: BrowserPageViews;
  tcpServer: BrowserTcpServer;
}

export function createBrowserDevice(): BrowserDevice {
  const device = createFakeDevice();
  device.network.setLanAddress(PREVIEW_HOST);
  device.deviceInfo.locale = navigator.language;
  const pageViews = createBrowserPageViews(device.network);
  const tcpServer = createBrowserTcpServer();
  const { clipboard, siteData } = device.services;

  const services: Services = {
    ...device.services,
    PageView: pageViews.PageView,
    tcpServer,
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    clipboard: {
      setText(text) {
        clipboard.setText(text);
        navigator.clipboard.writeText(text).catch(console.warn);
      },
    },
    siteData: {
      ...siteData,
      clear: () => siteData.clear().then(clearSampleData),
    },
  };
  return { device, services, clock: installClock(), pageViews, tcpServer };
}
