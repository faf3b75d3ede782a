/** What the preview can do inside a page of its own origin. */

interface FrameDocumentCallbacks {
  onLinkClick(url: string): void;
  onInput(): void;
}

/** Repeats a press on the iframe element, where react-native-web sees it. */
function repeatPointerEvent(
  frame: HTMLIFrameElement,
  type: 'mousedown' | 'mouseup',
  { clientX, clientY }: PointerEvent,
): void {
  const buttons = type === 'mousedown' ? 1 : 0;
  frame.dispatchEvent(
    new MouseEvent(type, { bubbles: true, buttons, clientX, clientY }),
  );
}

/** `instanceof` does not work on elements of another window. */
function isLink(target: EventTarget): target is HTMLAnchorElement {
  return 'tagName' in target && target.tagName === 'A' && 'href' in target;
}

export function observeFrameDocument(
  frame: HTMLIFrameElement,
  frameDocument: Document,
  { onLinkClick, onInput }: FrameDocumentCallbacks,
): void {
  frameDocument.addEventListener('pointerdown', event =>
    repeatPointerEvent(frame, 'mousedown', event),
  );
  frameDocument.addEventListener('pointerup', event =>
    repeatPointerEvent(frame, 'mouseup', event),
  );
  frameDocument.addEventListener('input', onInput);
  frameDocument.addEventListener('click', event => {
    const link = event.composedPath().find(isLink);
    if (link && !event.defaultPrevented) {
      event.preventDefault();
      onLinkClick(link.href);
    }
  });
}

export function injectScript(frameDocument: Document, source: string): void {
  const script = frameDocument.createElement('script');
  script.textContent = source;
  frameDocument.head.append(script);
  script.remove();
}
