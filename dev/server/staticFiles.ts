import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/constants/theme';
import { SAMPLE_PATH } from '../previewProtocol';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SAMPLE_DIRECTORY = path.join(PROJECT_ROOT, 'dev/sample');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

function getOutfitFile(family: string): string {
  const weightName = family.replace('Outfit_', '');
  return `node_modules/@expo-google-fonts/outfit/${weightName}/${family}.ttf`;
}

/** Each font family of the app, with its file relative to the project root. */
const FONT_FILES: [family: string, file: string][] = [
  ...Object.values(fonts)
    .filter(family => family !== fonts.monospace)
    .map((family): [string, string] => [family, getOutfitFile(family)]),
  [
    'MaterialDesignIcons',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  ],
];

export const FONT_FACE_RULES = FONT_FILES.map(
  ([family]) =>
    `@font-face { font-family: ${family}; src: url(/fonts/${family}.ttf); font-display: block; }`,
).join('\n');

/** An explicit list, so that no request path reaches any other file. */
const FILES_BY_PATH = new Map<string, string>([
  ['/logo.svg', 'assets/logo.svg'],
  ['/preview.css', 'dev/preview/preview.css'],
  [SAMPLE_PATH, 'dev/sample/index.html'],
  ...readdirSync(SAMPLE_DIRECTORY).map((name): [string, string] => [
    `${SAMPLE_PATH}${name}`,
    `dev/sample/${name}`,
  ]),
  ...FONT_FILES.map(([family, file]): [string, string] => [
    `/fonts/${family}.ttf`,
    file,
  ]),
]);

export interface StaticFile {
  filePath: string;
  contentType: string;
}

export function findStaticFile(requestPath: string): StaticFile | null {
  const file = FILES_BY_PATH.get(requestPath);
  if (file === undefined) {
    return null;
  }
  return {
    filePath: path.join(PROJECT_ROOT, file),
    contentType: CONTENT_TYPES[path.extname(file)],
  };
}
