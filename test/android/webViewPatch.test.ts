import { readdirSync, readFileSync } from 'node:fs';
import { PROJECT_DIRECTORY } from './projectFiles';
import path from 'node:path';

const LIBRARY_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native-webview',
);

/** Returns an installed Android source file without comments, on one line. */
function readSource(fileName: string) {
  const sourcePath = path.join(
    LIBRARY_DIRECTORY,
    'android/src/main/java/com/reactnativecommunity/webview',
    fileName,
  );
  return readFileSync(sourcePath, 'utf8')
    .replace(/^\s*\/\/.*$/gm, '')
    .replace(/\s+/g, ' ');
}

test('the patch is for the installed version', () => {
  const { version } = JSON.parse(
    readFileSync(path.join(LIBRARY_DIRECTORY, 'package.json'), 'utf8'),
  );
  expect(readdirSync(path.join(PROJECT_DIRECTORY, 'patches'))).toContain(
    `react-native-webview+${version}.patch`,
  );
});

test.each([
  ['onPermissionRequest', 'request.deny();'],
  ['onShowFileChooser', 'filePathCallback.onReceiveValue(null); return true;'],
  [
    'onJsAlert',
    'RNCJsDialog.show(mWebView, RNCJsDialog.Type.ALERT, message, null, result); return true;',
  ],
  [
    'onJsConfirm',
    'RNCJsDialog.show(mWebView, RNCJsDialog.Type.CONFIRM, message, null, result); return true;',
  ],
  [
    'onJsPrompt',
    'RNCJsDialog.show(mWebView, RNCJsDialog.Type.PROMPT, message, defaultValue, result); return true;',
  ],
  ['onJsBeforeUnload', 'result.confirm(); return true;'],
])('the whole body of %s is "%s"', (methodName, expectedBody) => {
  const methodPattern = new RegExp(
    `@Override public \\w+ ${methodName}\\([^)]*\\) \\{ (.*?) \\}`,
  );
  expect(readSource('RNCWebChromeClient.java').match(methodPattern)?.[1]).toBe(
    expectedBody,
  );
});

describe('a page dialog', () => {
  test('has a deadline that each touch on the page sets', () => {
    expect(readSource('RNCWebView.java')).toContain(
      'onTouchEvent(MotionEvent event) { jsDialogDeadlineMs = event.getEventTime() + RNCJsDialog.TIMEOUT_MS;',
    );
  });

  test('is cancelled without showing after the deadline', () => {
    expect(readSource('RNCJsDialog.java')).toContain(
      'SystemClock.uptimeMillis() > view.jsDialogDeadlineMs) { result.cancel(); return; }',
    );
  });

  test('closes after the timeout', () => {
    expect(readSource('RNCJsDialog.java')).toContain(
      'dialog.cancel(); } }, TIMEOUT_MS);',
    );
  });

  test('resumes the page when it closes without an answer', () => {
    expect(readSource('RNCJsDialog.java')).toContain(
      '.setOnCancelListener(source -> result.cancel())',
    );
  });
});

describe('an unresponsive renderer', () => {
  test('is reported for every web view', () => {
    expect(readSource('RNCWebView.java')).toContain(
      'WebViewCompat.setWebViewRenderProcessClient(this, new RNCRenderProcessClient());',
    );
  });

  test('is terminated only after repeated reports', () => {
    expect(readSource('RNCRenderProcessClient.java')).toMatch(
      /if \(reportCount >= MAX_REPORT_COUNT [^{]*\{ renderer\.terminate\(\); \}/,
    );
  });

  test('has its report count reset when it recovers', () => {
    expect(readSource('RNCRenderProcessClient.java')).toMatch(
      /onRenderProcessResponsive\([^)]*\) \{ reportCount = 0; \}/,
    );
  });
});

test('no download listener is set', () => {
  expect(readSource('RNCWebViewManager.kt')).not.toContain('DownloadListener');
});

test('the base color of a page is opaque', () => {
  expect(readSource('RNCWebViewWrapper.kt')).toContain(
    'webView.setBackgroundColor(Color.WHITE)',
  );
});

test('a main frame error hides the web view', () => {
  expect(readSource('RNCWebViewClient.java')).toMatch(
    /if \(request\.isForMainFrame\(\)[^{]*\{ webView\.setVisibility\(View\.INVISIBLE\); \}/,
  );
});

test('only a string message is read', () => {
  expect(readSource('RNCWebView.java')).toMatch(
    /getType\(\) == WebMessageCompat\.TYPE_STRING\) \{ RNCWebView\.this\.onMessage\(message\.getData\(\)/,
  );
});

test.each([
  ['RNCWebChromeClient.java', 'android.webkit.JsPromptResult'],
  ['RNCWebChromeClient.java', 'android.webkit.JsResult'],
  ['RNCWebViewClient.java', 'android.view.View'],
  ['RNCWebViewClient.java', 'android.webkit.WebResourceError'],
])('%s imports %s', (fileName, className) => {
  expect(readSource(fileName)).toContain(`import ${className};`);
});

test('a certificate error does not log its URL, which can hold a password', () => {
  expect(readSource('RNCWebViewClient.java')).not.toMatch(
    /Log\.\w\([^;]*failingUrl/,
  );
});
