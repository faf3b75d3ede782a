import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import { createConnectMiddleware } from 'metro';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const BUNDLE_PATH = '/dev/preview/main.bundle';
export const SOURCE_MAP_PATH = '/dev/preview/main.map';
export const BUNDLE_URL = `${BUNDLE_PATH}?platform=web&dev=true&minify=false`;

export type Bundler = Awaited<ReturnType<typeof createConnectMiddleware>>;

/** Metro for the browser. Its only mapping is react-native to react-native-web. */
export function createBundler(): Promise<Bundler> {
  const config = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    watchFolders: [PROJECT_ROOT],
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      useWatchman: false,
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
  });
  return createConnectMiddleware(config, { waitForBundler: true });
}
