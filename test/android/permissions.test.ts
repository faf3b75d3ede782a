import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import {
  findElements,
  PROJECT_DIRECTORY,
  readProjectFile,
  readXmlFile,
} from './projectFiles';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
];

function findLibraryManifestPaths(): string[] {
  return Object.keys(dependencies)
    .flatMap(packageName =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(fileName =>
        path.join(
          PROJECT_DIRECTORY,
          'node_modules',
          packageName,
          'android/src/main',
          fileName,
        ),
      ),
    )
    .filter(manifestPath => existsSync(manifestPath));
}

/** Merges the npm libraries' manifests as Gradle does. Maven libraries are not covered. */
function getMergedPermissions(): string[] {
  const elements = [
    'android/app/src/main/AndroidManifest.xml',
    ...findLibraryManifestPaths(),
  ].flatMap(manifestPath =>
    findElements(readXmlFile(manifestPath), 'uses-permission'),
  );
  const permissions = new Set(elements.map(element => element.name));
  elements
    .filter(element => element.node === 'remove')
    .forEach(element => permissions.delete(element.name));
  return [...permissions].sort();
}

test('the app and its libraries request only the expected permissions', () => {
  expect(getMergedPermissions()).toEqual(EXPECTED_PERMISSIONS);
});

test.each(EXPECTED_PERMISSIONS)(
  'docs/privacy.md has a row for %s',
  permission => {
    const shortName = permission.replace('android.permission.', '');

    expect(readProjectFile('docs/privacy.md')).toContain(`| \`${shortName}\``);
  },
);
