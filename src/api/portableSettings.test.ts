import { startApi } from '../../test/api/startApi';
import type { PortableSettings } from '../types/model';

const PRIVATE_URL = 'https://kiosk:secret@sign.test/lobby';

const SETTINGS: PortableSettings = {
  pageUrl: 'https://sign.test/lobby',
  idleReturnMinutes: 2,
  refreshMinutes: 60,
  navigationRestricted: true,
  brightness: 55,
  standbyMinutes: 10,
  photoEnabled: false,
  temperatureUnit: 'fahrenheit',
  scheduleEnabled: true,
  scheduleStartTime: '20:00',
  scheduleEndTime: '07:15',
};

test('GET returns only the portable settings, without credentials', async () => {
  const { sendRequest } = await startApi({
    scenario: 'owned-with-pin',
    values: { ...SETTINGS, pageUrl: PRIVATE_URL },
  });

  expect((await sendRequest('GET', '/api/settings')).body).toEqual(SETTINGS);
});

test.each([SETTINGS.pageUrl, null])(
  "one tablet's output with pageUrl %j configures another",
  async pageUrl => {
    const source = await startApi({ values: { ...SETTINGS, pageUrl } });
    const { body } = await source.sendRequest('GET', '/api/settings');
    const target = await startApi();

    await target.sendRequest('POST', '/api/settings', body);

    expect(target.stores.storage.getValues()).toMatchObject({
      ...SETTINGS,
      pageUrl,
    });
  },
);

test('a subset leaves the other settings', async () => {
  const { sendRequest } = await startApi({ values: SETTINGS });

  await sendRequest('POST', '/api/settings', { brightness: '20' });

  expect((await sendRequest('GET', '/api/settings')).body).toEqual({
    ...SETTINGS,
    brightness: 20,
  });
});

test.each([
  ['https://sign.test/lobby', PRIVATE_URL],
  ['https://sign.test/hall', 'https://sign.test/hall'],
  ['https://kiosk:new@sign.test/lobby', 'https://kiosk:new@sign.test/lobby'],
])(
  'over an address with credentials, pageUrl %s saves %s',
  async (pageUrl, expectedUrl) => {
    const { sendRequest, stores } = await startApi({
      values: { pageUrl: PRIVATE_URL },
    });

    await sendRequest('POST', '/api/settings', { pageUrl });

    expect(stores.storage.getValues().pageUrl).toBe(expectedUrl);
  },
);

test.each([
  ['standbyMinutes', 241],
  ['scheduleStartTime', '24:00'],
  ['brightnes', 30],
  ['apiToken', 'token'],
  ['pinHash', 'hash'],
  ['lockMode', 'none'],
  ['apiEnabled', false],
  ['apiPort', 8080],
  ['cameraWakeUser', true],
  ['entitlementState', 'owned'],
  ['__proto__', {}],
])('%s: %j is named in a 400, and nothing is applied', async (field, value) => {
  const { sendRequest, stores } = await startApi();
  const previousValues = stores.storage.getValues();

  const response = await sendRequest('POST', '/api/settings', {
    photoEnabled: false,
    [field]: value,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { error: expect.stringContaining(field) },
  });
  expect(stores.storage.getValues()).toEqual(previousValues);
});
