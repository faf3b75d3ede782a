import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Camera, PresenceCameraProps } from './camera';
import type { LockMode } from './model';
import type { PageViewProps } from './page';
import type { TcpServer } from './tcp';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export type SecretName = 'apiToken' | 'pinHash';

export interface SecretStorage {
  /** Resolves null for a missing entry, and rejects for an unreadable one. */
  getSecret(name: SecretName): Promise<string | null>;
  /** Also replaces an unreadable entry. */
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface SecureRandom {
  getBytes(byteCount: number): Uint8Array;
}

export interface NetworkStatus {
  isConnected: boolean;
  /** The IPv4 address on Wi-Fi or Ethernet. */
  lanAddress: string | null;
}

export interface Network {
  /** Reports the current status soon after the call, then each change. */
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SoftKeyboard {
  /** Also reports the keyboard that a web page opens. */
  subscribe(listener: (isOpen: boolean) => void): Unsubscribe;
  hide(): void;
}

export interface BackButton {
  /** While a listener is subscribed, no other handler receives Back. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Display {
  /** `level` is perceptual, 0 to 100. Level 0 is the dimmest lit screen. */
  setBrightness(level: number): void;
  /** Applies to the current activity, so each mount of the app calls it. */
  keepScreenOn(): void;
}

export interface SiteData {
  flushCookies(): void;
  /** Deletes cookies, web storage and the cache. No page view may be mounted. */
  clear(): Promise<void>;
}

export interface Launcher {
  isHomeApp(): Promise<boolean>;
  /** Resolves once the system screen has been requested. */
  openHomeChooser(): Promise<void>;
  /** Resolves once the system screen has been requested. */
  openAndroidSettings(): Promise<void>;
}

export interface LockStatus {
  isDeviceOwner: boolean;
  /** The lock that Android applies now. It follows a start or stop with a delay. */
  activeMode: LockMode;
}

export interface DeviceLock {
  getStatus(): Promise<LockStatus>;
  /**
   * Resolves once the request is made; for pinning, before the user answers.
   * Rejects while the activity is not resumed and focused.
   */
  startLock(mode: Exclude<LockMode, 'none'>): Promise<void>;
  /** Ends any lock and its device policies. Resolves when there was none, too. */
  stopLock(): Promise<void>;
  removeDeviceOwner(): Promise<void>;
}

export interface TimeFormat {
  /** BCP 47 language tag. */
  locale: string;
  is24Hour: boolean;
}

export interface BatteryStatus {
  /** Null on a device without a battery. */
  batteryPercent: number | null;
  isCharging: boolean;
}

export interface DeviceInfo {
  appVersion: string;
  getTimeFormat(): TimeFormat;
  getBatteryStatus(): Promise<BatteryStatus>;
}

export interface Clipboard {
  setText(text: string): void;
}

/** All that the app needs from the device. The entry point provides it. */
export interface Services {
  backButton: BackButton;
  billing: Billing;
  camera: Camera;
  clipboard: Clipboard;
  deviceInfo: DeviceInfo;
  deviceLock: DeviceLock;
  display: Display;
  keyboard: SoftKeyboard;
  keyValueStorage: KeyValueStorage;
  launcher: Launcher;
  lifecycle: Lifecycle;
  network: Network;
  random: SecureRandom;
  secretStorage: SecretStorage;
  siteData: SiteData;
  tcpServer: TcpServer;
  PageView: ComponentType<PageViewProps>;
  PresenceCamera: ComponentType<PresenceCameraProps>;
}
