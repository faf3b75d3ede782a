import type { StorageStore } from '../stores/storageStore';
import type { PortableSettings } from '../types/model';
import { removeCredentials } from '../utils/pageUrl';

/** Lists each field, so that a new stored value is never exposed by accident. */
export function readPortableSettings(storage: StorageStore): PortableSettings {
  const values = storage.getValues();
  return {
    pageUrl: values.pageUrl && removeCredentials(values.pageUrl),
    idleReturnMinutes: values.idleReturnMinutes,
    refreshMinutes: values.refreshMinutes,
    navigationRestricted: values.navigationRestricted,
    brightness: values.brightness,
    standbyMinutes: values.standbyMinutes,
    photoEnabled: values.photoEnabled,
    temperatureUnit: values.temperatureUnit,
    scheduleEnabled: values.scheduleEnabled,
    scheduleStartTime: values.scheduleStartTime,
    scheduleEndTime: values.scheduleEndTime,
  };
}

/**
 * Stores all of `changes` or none. A `pageUrl` that equals the one this API
 * reports is no change, so the saved user name and password are kept.
 */
export function savePortableSettings(
  storage: StorageStore,
  changes: Partial<PortableSettings>,
): Promise<void> {
  const isSamePage = changes.pageUrl === readPortableSettings(storage).pageUrl;
  return storage.save(
    isSamePage ? { ...changes, pageUrl: storage.getValues().pageUrl } : changes,
  );
}
