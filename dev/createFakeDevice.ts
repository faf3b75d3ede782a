import type { Services } from '../src/types/services';
import { createFakeBackButton, type FakeBackButton } from './backButton.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeCamera, type FakeCamera } from './camera.fake';
import { createFakeClipboard, type FakeClipboard } from './clipboard.fake';
import { createFakeDeviceInfo, type FakeDeviceInfo } from './deviceInfo.fake';
import { createFakeDeviceLock, type FakeDeviceLock } from './deviceLock.fake';
import { createFakeDisplay, type FakeDisplay } from './display.fake';
import { createFakeKeyboard, type FakeKeyboard } from './keyboard.fake';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from './keyValueStorage.fake';
import { createFakeLauncher, type FakeLauncher } from './launcher.fake';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle.fake';
import { createFakeNetwork, type FakeNetwork } from './network.fake';
import { createFakePageViews, type FakePageViews } from './pageView.fake';
import { createFakePageViewComponent } from './pageViewComponent.fake';
import {
  createFakePresenceCamera,
  type FakePresenceCamera,
} from './presenceCamera.fake';
import { createFakeProcess } from './process.fake';
import { createFakeRandom } from './random.fake';
import {
  createFakeSecretStorage,
  type FakeSecretStorage,
} from './secretStorage.fake';
import { createFakeSiteData, type FakeSiteData } from './siteData.fake';
import {
  createFakeSystemScreens,
  type FakeSystemScreens,
} from './systemScreens.fake';
import { createFakeTcpServer, type FakeTcpServer } from './tcpServer.fake';

/** A tablet. Each fake has plain fields to set and read, and methods for events. */
export interface FakeDevice {
  /** The services of the current process. `restart` replaces them. */
  services: Services;
  backButton: FakeBackButton;
  billing: FakeBilling;
  camera: FakeCamera;
  clipboard: FakeClipboard;
  deviceInfo: FakeDeviceInfo;
  deviceLock: FakeDeviceLock;
  display: FakeDisplay;
  keyboard: FakeKeyboard;
  keyValueStorage: FakeKeyValueStorage;
  launcher: FakeLauncher;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  pageViews: FakePageViews;
  presenceCamera: FakePresenceCamera;
  secretStorage: FakeSecretStorage;
  siteData: FakeSiteData;
  systemScreens: FakeSystemScreens;
  tcpServer: FakeTcpServer;
  /** Listeners of the network, the lifecycle, the keyboard and Back. */
  getSubscriptionCount(): number;
  /**
   * Reboots, keeping stored data and faults. The old services lose their
   * listeners, and their pending and later calls have no effect. The caller
   * clears the old process's timers.
   */
  restart(): Services;
}

export function createFakeDevice(): FakeDevice {
  const lifecycle = createFakeLifecycle();
  const network = createFakeNetwork();
  const deviceLock = createFakeDeviceLock(lifecycle);
  const systemScreens = createFakeSystemScreens(lifecycle, deviceLock);
  const camera = createFakeCamera(systemScreens);
  const pageViews = createFakePageViews(network);
  const random = createFakeRandom();
  const fakes = {
    backButton: createFakeBackButton(),
    billing: createFakeBilling(systemScreens),
    camera,
    clipboard: createFakeClipboard(),
    deviceInfo: createFakeDeviceInfo(),
    deviceLock,
    display: createFakeDisplay(),
    keyboard: createFakeKeyboard(),
    keyValueStorage: createFakeKeyValueStorage(),
    launcher: createFakeLauncher(systemScreens),
    lifecycle,
    network,
    pageViews,
    presenceCamera: createFakePresenceCamera(camera),
    secretStorage: createFakeSecretStorage(),
    siteData: createFakeSiteData(pageViews),
    systemScreens,
    tcpServer: createFakeTcpServer(network),
  };
  let appProcess = createFakeProcess();

  function createServices(): Services {
    pageViews.attachProcess(appProcess);
    return {
      backButton: fakes.backButton.createService(appProcess),
      billing: fakes.billing.createService(appProcess),
      camera: fakes.camera.createService(appProcess),
      clipboard: fakes.clipboard.createService(appProcess),
      deviceInfo: fakes.deviceInfo.createService(appProcess),
      deviceLock: fakes.deviceLock.createService(appProcess),
      display: fakes.display.createService(appProcess),
      keyboard: fakes.keyboard.createService(appProcess),
      keyValueStorage: fakes.keyValueStorage.createService(appProcess),
      launcher: fakes.launcher.createService(appProcess),
      lifecycle: fakes.lifecycle.createService(appProcess),
      network: fakes.network.createService(appProcess),
      random,
      secretStorage: fakes.secretStorage.createService(appProcess),
      siteData: fakes.siteData.createService(appProcess),
      tcpServer: fakes.tcpServer.createService(appProcess),
      PageView: createFakePageViewComponent(appProcess, pageViews),
      PresenceCamera: fakes.presenceCamera.createComponent(appProcess),
    };
  }

  const device: FakeDevice = {
    ...fakes,
    services: createServices(),

    getSubscriptionCount: () =>
      network.getSubscriptionCount() +
      lifecycle.getSubscriptionCount() +
      fakes.keyboard.getSubscriptionCount() +
      fakes.backButton.getSubscriptionCount(),

    restart() {
      appProcess.kill();
      systemScreens.close();
      appProcess = createFakeProcess();
      device.services = createServices();
      return device.services;
    },
  };
  return device;
}
