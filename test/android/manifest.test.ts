import {
  findContents,
  findElements,
  findNames,
  readXmlFile,
} from './projectFiles';

const manifest = readXmlFile('android/app/src/main/AndroidManifest.xml');
const [application] = findElements(manifest, 'application');
const [activity] = findElements(manifest, 'activity');
const [queries] = findContents(manifest, 'queries');

/** Reads the file behind a reference such as `@xml/device_admin`. */
function readResource(reference: string): string {
  return readXmlFile(`android/app/src/main/res/${reference.slice(1)}.xml`);
}

describe('activity', () => {
  test('is a launcher entry and a home app', () => {
    const [activityContent] = findContents(manifest, 'activity');
    const categories = findContents(activityContent, 'intent-filter').map(
      filter => findNames(filter, 'category'),
    );

    expect(categories).toEqual([
      ['android.intent.category.LAUNCHER'],
      ['android.intent.category.HOME', 'android.intent.category.DEFAULT'],
    ]);
  });

  test('is singleTask', () => {
    expect(activity.launchMode).toBe('singleTask');
  });

  test.each([
    'density',
    'fontScale',
    'keyboard',
    'layoutDirection',
    'locale',
    'mcc',
    'mnc',
    'navigation',
    'orientation',
    'screenSize',
    'uiMode',
  ])('is not recreated by a change of %s', configChange => {
    expect(activity.configChanges.split('|')).toContain(configChange);
  });

  test('has a DayNight theme, which prefers-color-scheme follows', () => {
    const theme = findElements(readResource('@values/styles'), 'style').find(
      style => `@style/${style.name}` === application.theme,
    );

    expect(theme?.parent).toContain('.DayNight.');
  });
});

describe('network security config', () => {
  const config = readResource(application.networkSecurityConfig);

  test('permits http:// pages', () => {
    expect(findElements(config, 'base-config')).toEqual([
      { cleartextTrafficPermitted: 'true' },
    ]);
  });

  test('trusts system and user CAs', () => {
    expect(findElements(config, 'certificates')).toEqual([
      { src: 'system' },
      { src: 'user' },
    ]);
  });
});

describe('privacy', () => {
  test('disables backups', () => {
    expect(application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes the data directory from %s',
    section => {
      const [rules] = findContents(
        readResource(application.dataExtractionRules),
        section,
      );

      expect(findElements(rules, 'exclude')).toContainEqual({
        domain: 'root',
        path: '.',
      });
    },
  );

  test('opts out of WebView metrics', () => {
    expect(findElements(manifest, 'meta-data')).toContainEqual({
      name: 'android.webkit.WebView.MetricsOptOut',
      value: 'true',
    });
  });
});

describe('device administrator', () => {
  const [receiverContent] = findContents(manifest, 'receiver');

  test('is the only receiver, under its permanent name, and only Android can bind it', () => {
    expect(findElements(manifest, 'receiver')).toEqual([
      {
        name: '.PanelAdminReceiver',
        exported: 'true',
        permission: 'android.permission.BIND_DEVICE_ADMIN',
      },
    ]);
  });

  test('declares its policy file', () => {
    expect(findElements(receiverContent, 'meta-data')).toEqual([
      { name: 'android.app.device_admin', resource: '@xml/device_admin' },
    ]);
  });

  test('handles DEVICE_ADMIN_ENABLED', () => {
    expect(findNames(receiverContent, 'action')).toEqual([
      'android.app.action.DEVICE_ADMIN_ENABLED',
    ]);
  });
});

describe('package visibility', () => {
  test('includes the Pro Key and its installer', () => {
    expect(findNames(queries, 'package')).toEqual([
      'app.sconce.panel.key',
      'com.android.vending',
    ]);
  });

  test('includes other home apps', () => {
    expect(findNames(queries, 'category')).toEqual([
      'android.intent.category.HOME',
    ]);
  });
});

test.each(['camera', 'camera.autofocus', 'wifi'])(
  'does not require the %s hardware feature',
  feature => {
    expect(findElements(manifest, 'uses-feature')).toContainEqual({
      name: `android.hardware.${feature}`,
      required: 'false',
    });
  },
);

test('the Pro Key has no code', () => {
  const keyManifest = readXmlFile(
    'android/prokey/src/main/AndroidManifest.xml',
  );

  expect(findElements(keyManifest, 'application')).toEqual([
    expect.objectContaining({ hasCode: 'false' }),
  ]);
});
