import { createApiServer } from '../api/createApiServer';
import type { Services } from '../types/services';
import { createDeadlineGroup } from '../utils/createDeadlineGroup';
import { createActivityStore, type ActivityStore } from './activityStore';
import { createBrightnessStore, type BrightnessStore } from './brightnessStore';
import {
  createCameraWakeStore,
  type CameraWakeStore,
} from './camera/cameraWakeStore';
import {
  createPresenceStore,
  type PresenceStore,
} from './camera/presenceStore';
import { createClockStore, type ClockStore } from './clockStore';
import {
  createConfirmationStore,
  type ConfirmationStore,
} from './confirmationStore';
import {
  createEntitlementRules,
  type EntitlementRules,
} from './entitlementRules';
import {
  createEnvironmentStore,
  type EnvironmentStore,
} from './environmentStore';
import { createHomeAppStore, type HomeAppStore } from './homeAppStore';
import { startKeyboardTimeout } from './keyboardTimeout';
import { createLockActions, type LockActions } from './lockActions';
import { createLockStore, type LockStore } from './lockStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { startCookieFlush } from './page/cookieFlush';
import {
  createNavigationPolicy,
  type NavigationPolicy,
} from './page/navigationPolicy';
import { startPageRefresh } from './page/pageRefresh';
import { createPageStore, type PageStore } from './page/pageStore';
import {
  createPinPromptStore,
  type PinPromptStore,
} from './pin/pinPromptStore';
import { createPinStore, type PinStore } from './pin/pinStore';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import {
  createApiListenerStore,
  type ApiListenerStore,
} from './remote/apiListenerStore';
import {
  createApiTokenStore,
  type ApiTokenStore,
} from './remote/apiTokenStore';
import { createScreenStore, type ScreenStore } from './screenStore';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createStandbyStore, type StandbyStore } from './standbyStore';
import { createStorageStore, type StorageStore } from './storageStore';
import { createWeatherStore, type WeatherStore } from './weatherStore';

/** What the remote API reads and calls. */
export interface ApiStores {
  apiListener: ApiListenerStore;
  apiToken: ApiTokenStore;
  brightness: BrightnessStore;
  cameraWake: CameraWakeStore;
  page: PageStore;
  standby: StandbyStore;
  storage: StorageStore;
  weather: WeatherStore;
  /** Catches up on all that became due while the activity was paused. */
  checkDeadlines(): void;
}

export interface Stores extends ApiStores {
  activity: ActivityStore;
  clock: ClockStore;
  confirmation: ConfirmationStore;
  entitlement: EntitlementRules;
  environment: EnvironmentStore;
  homeApp: HomeAppStore;
  lock: LockStore;
  lockActions: LockActions;
  navigationPolicy: NavigationPolicy;
  notices: NoticeStore;
  pin: PinStore;
  pinPrompt: PinPromptStore;
  presence: PresenceStore;
  purchase: PurchaseStore;
  screen: ScreenStore;
  settingsActions: SettingsActions;
}

/** Creates the stores, reads storage once, and then starts them. */
export function createStores(services: Services): Stores {
  const deadlines = createDeadlineGroup();

  // Each factory's `Dependencies` type names what it takes from these objects.
  const platform = { ...services, deadlines };
  const base = {
    activity: createActivityStore(),
    clock: createClockStore(platform),
    confirmation: createConfirmationStore(),
    environment: createEnvironmentStore(platform),
    notices: createNoticeStore(deadlines),
    storage: createStorageStore(platform),
  };
  const core = { ...platform, ...base };
  const entitlement = createEntitlementRules(core);
  const page = createPageStore(core);
  const pin = createPinStore(core);
  const pinPrompt = createPinPromptStore({ ...core, pin });
  const screen = createScreenStore({ ...core, pinPrompt });
  const standby = createStandbyStore({ ...core, page, pinPrompt, screen });
  const lock = createLockStore({ ...core, screen });
  const cameraWake = createCameraWakeStore({ ...core, lock, screen });
  const apiToken = createApiTokenStore(core);

  const stores: Stores = {
    ...base,
    apiToken,
    cameraWake,
    entitlement,
    lock,
    page,
    pin,
    pinPrompt,
    screen,
    standby,
    apiListener: createApiListenerStore(core),
    brightness: createBrightnessStore({ ...core, screen, standby }),
    homeApp: createHomeAppStore({ ...core, lock, pinPrompt }),
    lockActions: createLockActions({ ...core, lock, pinPrompt }),
    navigationPolicy: createNavigationPolicy({ ...core, page }),
    presence: createPresenceStore({ ...core, cameraWake, standby }),
    purchase: createPurchaseStore({ ...core, entitlement, lock, screen }),
    settingsActions: createSettingsActions({
      ...core,
      apiToken,
      entitlement,
      page,
      pinPrompt,
      screen,
    }),
    weather: createWeatherStore(core),
    checkDeadlines() {
      base.clock.refresh();
      entitlement.checkTrial();
      deadlines.checkAll();
    },
  };

  base.storage.load().then(() => {
    // Subscribed first, so that overdue deadlines fire before a store reacts to a resume.
    base.environment.watchResume(stores.checkDeadlines);
    page.start();
    base.environment.start();
    base.clock.refresh();
    // An ended trial changes the settings that the stores below start from.
    entitlement.start();
    [
      pin,
      screen,
      standby,
      lock,
      cameraWake,
      apiToken,
      stores.brightness,
      stores.homeApp,
      stores.navigationPolicy,
      stores.presence,
      stores.purchase,
      stores.weather,
    ].forEach(store => store.start());
    startPageRefresh({ ...core, page });
    startKeyboardTimeout(core);
    startCookieFlush({ ...core, page });
    stores.apiListener.start(createApiServer(stores, services.deviceInfo));
  });

  return stores;
}
