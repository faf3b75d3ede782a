import { muteConsole } from '../../test/muteConsole';
import { decodeStoredValues, encodeStoredValues } from './storageFormat';

/** Installed tablets hold these entries. Never edit them; add a new format. */
const FORMAT_1_ENTRIES = {
  formatVersion: '1',
  pageUrl: '"https://anna:secret@hub.test:8123/home?kiosk"',
  idleReturnMinutes: '3',
  refreshMinutes: '720',
  navigationRestricted: 'true',
  brightness: '35',
  standbyMinutes: '15',
  photoEnabled: 'false',
  temperatureUnit: '"fahrenheit"',
  scheduleEnabled: 'true',
  scheduleStartTime: '"23:15"',
  scheduleEndTime: '"05:45"',
  cameraWakeUser: 'true',
  apiEnabled: 'true',
  apiPort: '8443',
  lockMode: '"deviceOwner"',
  entitlementState: '"owned"',
  trialStartedAt: '"2026-01-05T08:00:00.000Z"',
  purchaseToken: '"app.sconce.panel.key:1767700000000"',
  lastVerifiedAt: '"2026-03-10T11:00:00.000Z"',
  cameraWakeAllowed: 'false',
  weather:
    '{"tempC":-3.5,"condition":"snow","updatedAt":"2026-03-10T10:30:00.000Z"}',
  recoveryCodeHash: '"2000:00ff:a1b2"',
  pinFailureCount: '5',
  pinLockedUntil: '"2026-03-10T11:01:00.000Z"',
  setupDraft: '"http://hu"',
};

const FORMAT_1_VALUES = {
  pageUrl: 'https://anna:secret@hub.test:8123/home?kiosk',
  idleReturnMinutes: 3,
  refreshMinutes: 720,
  navigationRestricted: true,
  brightness: 35,
  standbyMinutes: 15,
  photoEnabled: false,
  temperatureUnit: 'fahrenheit',
  scheduleEnabled: true,
  scheduleStartTime: '23:15',
  scheduleEndTime: '05:45',
  cameraWakeUser: true,
  apiEnabled: true,
  apiPort: 8443,
  lockMode: 'deviceOwner',
  entitlementState: 'owned',
  trialStartedAt: '2026-01-05T08:00:00.000Z',
  purchaseToken: 'app.sconce.panel.key:1767700000000',
  lastVerifiedAt: '2026-03-10T11:00:00.000Z',
  cameraWakeAllowed: false,
  weather: {
    tempC: -3.5,
    condition: 'snow',
    updatedAt: '2026-03-10T10:30:00.000Z',
  },
  recoveryCodeHash: '2000:00ff:a1b2',
  pinFailureCount: 5,
  pinLockedUntil: '2026-03-10T11:01:00.000Z',
  setupDraft: 'http://hu',
};

test('format 1 opens with every value', () => {
  expect(decodeStoredValues(FORMAT_1_ENTRIES)).toMatchObject(FORMAT_1_VALUES);
});

test('encoded values decode to the same values', () => {
  const values = decodeStoredValues(FORMAT_1_ENTRIES);

  expect(decodeStoredValues(encodeStoredValues(values))).toEqual(values);
});

test('a change is encoded with the format version and no other field', () => {
  expect(encodeStoredValues({ brightness: 35 })).toEqual({
    brightness: '35',
    formatVersion: '1',
  });
});

test('empty storage gives the default settings', () => {
  expect(decodeStoredValues({ pageUrl: null })).toMatchObject({
    pageUrl: null,
    brightness: 80,
    standbyMinutes: 0,
    photoEnabled: true,
    cameraWakeUser: false,
    apiEnabled: false,
    apiPort: 2323,
    lockMode: 'none',
    temperatureUnit: 'celsius',
    scheduleEnabled: false,
    scheduleStartTime: '22:30',
    scheduleEndTime: '06:30',
    idleReturnMinutes: 0,
    refreshMinutes: 0,
    navigationRestricted: false,
  });
});

describe('an invalid field', () => {
  muteConsole('warn');

  test.each([
    ['brightness', '101', 80],
    ['brightness', '"35"', 80],
    ['brightness', 'null', 80],
    ['brightness', '', 80],
    ['pageUrl', '"ftp://x"', null],
    ['pageUrl', '"https://hub.te', null],
    ['lockMode', '"kiosk"', 'none'],
    ['weather', '{"tempC":18}', null],
    ['trialStartedAt', '"yesterday"', null],
  ])('%s of %j becomes %j, and the others are kept', (field, json, value) => {
    const entries = { ...FORMAT_1_ENTRIES, [field]: json };

    expect(decodeStoredValues(entries)).toMatchObject({
      ...FORMAT_1_VALUES,
      [field]: value,
    });
  });

  test('is logged without its text, which can contain a password', () => {
    decodeStoredValues({ pageUrl: 'https://anna:secret@hub.test' });

    expect(console.warn).toHaveBeenCalledWith(
      expect.not.stringContaining('anna'),
    );
  });
});
