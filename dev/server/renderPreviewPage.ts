import { BUNDLE_URL } from './createBundler';
import { FONT_FACE_RULES } from './staticFiles';

/** `apiPort` is the port that the scenarios store in Settings. */
export function renderPreviewPage(apiPort: number): string {
  return `<!doctype html>
<html lang="en" data-api-port="${apiPort}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sconce</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <style>${FONT_FACE_RULES}</style>
  </head>
  <body>
    <div id="app"></div>
    <div id="device"></div>
    <script src="${BUNDLE_URL}"></script>
  </body>
</html>`;
}
