export type LockMode = 'none' | 'pinning' | 'deviceOwner';

export type TemperatureUnit = 'celsius' | 'fahrenheit';

export type EntitlementState = 'free' | 'trial' | 'owned' | 'trialExpired';

export type PanelState = 'loading' | 'showing' | 'offline' | 'standby';

export type WeatherCondition =
  | 'clear'
  | 'cloudy'
  | 'rain'
  | 'snow'
  | 'storm'
  | 'fog';

export interface Weather {
  tempC: number;
  condition: WeatherCondition;
  /** ISO 8601. */
  updatedAt: string;
}

/** The page, display and wake settings that one tablet can copy to another. */
export interface PortableSettings {
  pageUrl: string | null;
  idleReturnMinutes: number;
  refreshMinutes: number;
  navigationRestricted: boolean;
  brightness: number;
  standbyMinutes: number;
  photoEnabled: boolean;
  temperatureUnit: TemperatureUnit;
  scheduleEnabled: boolean;
  /** Local time, `HH:MM`. */
  scheduleStartTime: string;
  /** Local time, `HH:MM`. */
  scheduleEndTime: string;
}

export interface Settings extends PortableSettings {
  cameraWakeUser: boolean;
  apiEnabled: boolean;
  apiPort: number;
  lockMode: LockMode;
}

export interface Entitlement {
  entitlementState: EntitlementState;
  /** ISO 8601. */
  trialStartedAt: string | null;
  purchaseToken: string | null;
  /** ISO 8601. */
  lastVerifiedAt: string | null;
}

export interface HubOverrides {
  cameraWakeAllowed: boolean | null;
  weather: Weather | null;
}

export interface PinRecord {
  /** Non-null exactly when a PIN is set. The PIN's own hash is in the Keystore. */
  recoveryCodeHash: string | null;
  pinFailureCount: number;
  /** ISO 8601. */
  pinLockedUntil: string | null;
}

/** Everything in AsyncStorage. Each field has a key of its own. */
export interface StoredValues
  extends Settings,
    Entitlement,
    HubOverrides,
    PinRecord {
  /** Setup's unsaved address. The home chooser can restart the activity. */
  setupDraft: string;
}
