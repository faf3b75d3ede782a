import type { Services } from '../types/services';
import { createBackButton } from './backButton';
import { createBilling } from './billing';
import { createCamera } from './camera';
import { createClipboard } from './clipboard';
import { createDeviceInfo } from './deviceInfo';
import { createDeviceLock } from './deviceLock';
import { createDisplay } from './display';
import { createKeyboard } from './keyboard';
import { createKeyValueStorage } from './keyValueStorage';
import { createLauncher } from './launcher';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { PageView } from './pageView/PageView';
import { PresenceCamera } from './presenceCamera/PresenceCamera';
import { createRandom } from './random';
import { createSecretStorage } from './secretStorage';
import { createSiteData } from './siteData';
import { createTcpServer } from './tcpServer';

export function createAndroidServices(): Services {
  const lifecycle = createLifecycle();
  return {
    backButton: createBackButton(),
    billing: createBilling(lifecycle),
    camera: createCamera(),
    clipboard: createClipboard(),
    deviceInfo: createDeviceInfo(),
    deviceLock: createDeviceLock(),
    display: createDisplay(lifecycle),
    keyboard: createKeyboard(),
    keyValueStorage: createKeyValueStorage(),
    launcher: createLauncher(),
    lifecycle,
    network: createNetwork(),
    random: createRandom(),
    secretStorage: createSecretStorage(),
    siteData: createSiteData(),
    tcpServer: createTcpServer(),
    PageView,
    PresenceCamera,
  };
}
