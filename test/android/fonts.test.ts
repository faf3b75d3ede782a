import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, readProjectFile } from './projectFiles';

const themeWeights =
  readProjectFile('src/constants/theme.ts').match(/(?<=Outfit_)\w+/g) ?? [];

describe.each([...new Set(themeWeights)])('Outfit_%s', weight => {
  test('is in the list that Gradle copies', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      `"${weight}"`,
    );
  });

  test('exists in the font package', () => {
    const fontPath = `node_modules/@expo-google-fonts/outfit/${weight}/Outfit_${weight}.ttf`;

    expect(existsSync(path.join(PROJECT_DIRECTORY, fontPath))).toBe(true);
  });
});
