import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../dev/launchChromium';
import { createEmptyResponseScript } from '../../src/services/pageView/createEmptyResponseScript';
import { createTapScript } from '../../src/services/pageView/createTapScript';
import {
  TYPED_MESSAGE,
  TYPED_THROTTLE_MS,
  TYPING_SCRIPT,
} from '../../src/services/pageView/typingScript';

jest.setTimeout(60_000);

const VIEWPORT = { width: 600, height: 960 };
const VIEWPORT_TAG = '<meta name="viewport" content="width=device-width">';
const RECORD_CLICK = 'onclick="top.records.push(1)"';

let browser: Browser;
let page: Page;
let servedResponse = { status: 200, body: '' };
const server = createServer((_request, response) => {
  response.writeHead(servedResponse.status, { 'Content-Type': 'text/html' });
  response.end(servedResponse.body);
});

function getServerUrl() {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

/** The page collects its results, and the messages it posts, in `records`. */
async function openPage(html: string, head = VIEWPORT_TAG) {
  servedResponse = {
    status: 200,
    body: `<!doctype html>${head}<script>
      records = [];
      ReactNativeWebView = { postMessage: message => records.push(message) };
    </script><body style="margin: 0">${html}`,
  };
  await page.goto(getServerUrl());
}

function getRecords() {
  return page.evaluate<unknown[]>('records');
}

function createButton(attributes: string, content = '') {
  return `<button style="width: 48px; height: 48px" ${attributes}>${content}</button>`;
}

function createShadowHost(shadowHtml: string, lightHtml = '') {
  return `<div><template shadowrootmode="open">${shadowHtml}</template>${lightHtml}</div>`;
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  browser = await launchChromium();
});

afterAll(async () => {
  await browser.close();
  server.close();
});

beforeEach(async () => {
  page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
  });
});

afterEach(() => page.close());

describe('the tap script', () => {
  const button = createButton(RECORD_CLICK);

  test.each([
    ['a plain element', button],
    [
      'an element in nested shadow roots',
      createShadowHost(createShadowHost(button)),
    ],
    [
      'a button around slotted text',
      createShadowHost(createButton(RECORD_CLICK, '<slot></slot>'), 'Menu'),
    ],
    [
      'a button around a slotted icon',
      createShadowHost(
        createButton(RECORD_CLICK, '<slot></slot>'),
        '<svg width="30" height="30"></svg>',
      ),
    ],
    [
      'a listener outside the shadow root',
      `<div ${RECORD_CLICK}>${createShadowHost(createButton(''))}</div>`,
    ],
    [
      'a host whose shadow root is empty',
      `<div style="height: 48px" ${RECORD_CLICK}><template shadowrootmode="open"></template></div>`,
    ],
    [
      'an element in a same-origin iframe',
      `<iframe srcdoc='${button}'></iframe>`,
    ],
    [
      'a fixed element on a scrolled page',
      `<div style="position: fixed; top: 0">${button}</div><div style="height: 5000px"></div><script>scrollTo(0, 900)</script>`,
    ],
  ])('clicks %s once', async (_name, html) => {
    await openPage(html);
    await page.evaluate(createTapScript(24, 24));
    expect(await getRecords()).toEqual([1]);
  });

  test.each([
    [
      'a disabled button',
      createButton(`disabled ${RECORD_CLICK}`, '<b>Menu</b>'),
    ],
    [
      'a covered button',
      `${button}<div style="position: fixed; inset: 0"></div>`,
    ],
    [
      'a button under a cross-origin iframe',
      `${button}<iframe sandbox style="position: fixed; inset: 0"></iframe>`,
    ],
  ])('does not click %s', async (_name, html) => {
    await openPage(html);
    await page.evaluate(createTapScript(24, 24));
    expect(await getRecords()).toEqual([]);
  });

  test('dispatches pointer, mouse and click events in order', async () => {
    const eventTypes = [
      'pointerdown',
      'mousedown',
      'pointerup',
      'mouseup',
      'click',
    ];
    await openPage(
      createButton(
        eventTypes
          .map(type => `on${type}="records.push(event.type)"`)
          .join(' '),
      ),
    );
    await page.evaluate(createTapScript(24, 24));
    expect(await getRecords()).toEqual(eventTypes);
  });

  test('lets a listener capture the pointer', async () => {
    await openPage(
      createButton(
        'onpointerdown="this.setPointerCapture(event.pointerId); records.push(1)"',
      ),
    );
    await page.evaluate(createTapScript(24, 24));
    expect(await getRecords()).toEqual([1]);
  });

  test('follows a link', async () => {
    await openPage('<a href="#menu" style="display: block; height: 48px"></a>');
    await page.evaluate(createTapScript(24, 24));
    expect(await page.evaluate('location.hash')).toBe('#menu');
  });

  test('focuses a text field', async () => {
    await openPage('<input style="height: 48px">');
    await page.evaluate(createTapScript(24, 24));
    expect(await page.evaluate('document.activeElement.tagName')).toBe('INPUT');
  });

  describe('clicks a small marker where it is drawn', () => {
    const marker = `<div style="position: absolute; left: 200px; top: 260px; width: 8px; height: 8px; background: red" ${RECORD_CLICK}></div>`;

    /** Taps 1 dp inside the first red pixel of a screenshot. */
    async function tapMarker() {
      const session = await page.context().newCDPSession(page);
      const { data } = await session.send('Page.captureScreenshot');
      const [x, y] = await page.evaluate<number[]>(`(async () => {
        const image = new Image();
        image.src = 'data:image/png;base64,${data}';
        await image.decode();
        const { width, height } = image;
        const context = new OffscreenCanvas(width, height).getContext('2d');
        context.drawImage(image, 0, 0);
        const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
        const index = pixels.indexOf(0xff0000ff);
        const dpPerPixel = ${VIEWPORT.width} / width;
        return [(index % width) * dpPerPixel, Math.floor(index / width) * dpPerPixel];
      })()`);
      await page.evaluate(createTapScript(x + 1, y + 1));
    }

    test.each([
      ['with a viewport tag', marker, VIEWPORT_TAG],
      ['without a viewport tag', marker, ''],
      [
        'in a scaled iframe with a border',
        `<iframe srcdoc='${marker}' height="400" style="border: 12px solid; padding: 10px; transform: scale(0.5)"></iframe>`,
        VIEWPORT_TAG,
      ],
    ])('%s', async (_name, html, head) => {
      await openPage(html, head);
      await tapMarker();
      expect(await getRecords()).toEqual([1]);
    });

    test('on a zoomed and panned page', async () => {
      await openPage(marker);
      const session = await page.context().newCDPSession(page);
      await session.send('Input.synthesizePinchGesture', {
        x: 300,
        y: 400,
        scaleFactor: 2,
      });
      await page.waitForFunction('visualViewport.offsetLeft > 50');
      await tapMarker();
      expect(await getRecords()).toEqual([1]);
    });
  });
});

describe('the typing script', () => {
  async function openForm(html: string) {
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(60_000);
    await openPage(html);
    await page.evaluate(TYPING_SCRIPT);
  }

  test.each([
    ['a text field', '<input>'],
    ['a text field in a shadow root', createShadowHost('<input>')],
    [
      'a field that stops propagation',
      '<input oninput="event.stopPropagation()">',
    ],
  ])('posts a message for %s', async (_name, html) => {
    await openForm(html);
    await page.locator('input').press('a');
    expect(await getRecords()).toEqual([TYPED_MESSAGE]);
  });

  test.each([
    [TYPED_THROTTLE_MS - 1, 1],
    [TYPED_THROTTLE_MS, 2],
  ])('for two keys %i ms apart posts %i', async (intervalMs, messageCount) => {
    await openForm('<input>');
    await page.locator('input').press('a');
    await page.clock.runFor(intervalMs);
    await page.locator('input').press('b');
    expect(await getRecords()).toHaveLength(messageCount);
  });

  test('posts once when it was injected twice', async () => {
    await openForm('<input>');
    await page.evaluate(TYPING_SCRIPT);
    await page.locator('input').press('a');
    expect(await getRecords()).toHaveLength(1);
  });

  test.each([
    "dispatchEvent(new InputEvent('input', { bubbles: true }))",
    'click()',
  ])("ignores the page's own %s", async call => {
    await openForm('<input type="checkbox">');
    await page.evaluate(`document.querySelector('input').${call}`);
    expect(await getRecords()).toEqual([]);
  });
});

describe('the empty response script', () => {
  test.each([
    ["replaces the browser's error page", '', 'HTTP 502'],
    ["keeps the server's error page", '<p>Bad gateway</p>', 'Bad gateway'],
  ])('%s', async (_name, body, expectedText) => {
    await openPage('');
    servedResponse = { status: 502, body };
    await Promise.all([
      page.waitForEvent('load'),
      page.evaluate('location.reload()'),
    ]);
    await page.evaluate(createEmptyResponseScript(502));
    expect(await page.innerText('body')).toBe(expectedText);
  });
});
