import { NativeModules } from 'react-native';
import { createLauncher } from './launcher';

// The library's JavaScript is real. Only its native module is replaced.
jest.mock('react-native-launcher-kit', () => {
  require('react-native').NativeModules.LauncherKit = {
    getDefaultLauncherPackageName: jest.fn(),
    openSetDefaultLauncher: jest.fn(),
  };
  return jest.requireActual('react-native-launcher-kit');
});
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.sconce.panel',
}));

const { LauncherKit } = NativeModules;

test.each([
  ['app.sconce.panel', true],
  ['com.android.launcher3', false],
  // Without a default home app, the intent resolves to Android's chooser.
  ['android', false],
])(
  'with the home package %s, isHomeApp is %s',
  async (packageName, expected) => {
    LauncherKit.getDefaultLauncherPackageName.mockResolvedValue(packageName);

    expect(await createLauncher().isHomeApp()).toBe(expected);
  },
);

test('openHomeChooser rejects on a tablet without that screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  LauncherKit.openSetDefaultLauncher.mockRejectedValue(
    new Error('No Activity found'),
  );

  await expect(createLauncher().openHomeChooser()).rejects.toThrow(
    'No Activity found',
  );
});
