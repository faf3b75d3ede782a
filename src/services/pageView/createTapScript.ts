/** Clicks the element at `x`, `y`: dp from the view's top-left corner. */
export function createTapScript(x: number, y: number): string {
  return `(() => {
  function findInFrame(frame, clientX, clientY) {
    const bounds = frame.getBoundingClientRect();
    const style = getComputedStyle(frame);
    const scaleX = bounds.width / frame.offsetWidth;
    const scaleY = bounds.height / frame.offsetHeight;
    const insetX = frame.clientLeft + parseFloat(style.paddingLeft);
    const insetY = frame.clientTop + parseFloat(style.paddingTop);
    return findTarget(
      frame.contentDocument,
      (clientX - bounds.left) / scaleX - insetX,
      (clientY - bounds.top) / scaleY - insetY
    );
  }

  // Over slotted text, elementFromPoint returns the host, not the element around the slot.
  function findTarget(root, clientX, clientY) {
    const element = root
      .elementsFromPoint(clientX, clientY)
      .find(candidate => candidate.getRootNode() === root);
    if (!element) {
      return null;
    }
    const innerTarget =
      (element.shadowRoot && findTarget(element.shadowRoot, clientX, clientY)) ||
      (element.contentDocument && findInFrame(element, clientX, clientY));
    return innerTarget || { element, clientX, clientY };
  }

  function dispatchClick({ element, clientX, clientY }) {
    const view = element.ownerDocument.defaultView;
    const common = { view, clientX, clientY, bubbles: true, cancelable: true, composed: true };
    // Pointer 1 is Chromium's mouse, the only one that setPointerCapture always accepts.
    const pointer = { pointerId: 1, pointerType: 'mouse', isPrimary: true };
    const dispatchPointerEvent = (type, buttons) =>
      element.dispatchEvent(new view.PointerEvent(type, Object.assign({ buttons }, common, pointer)));
    const dispatchMouseEvent = (type, buttons) =>
      element.dispatchEvent(new view.MouseEvent(type, Object.assign({ buttons, detail: 1 }, common)));

    // As in the browser, a cancelled pointerdown suppresses mousedown and mouseup.
    const hasMouseEvents = dispatchPointerEvent('pointerdown', 1);
    if (hasMouseEvents && dispatchMouseEvent('mousedown', 1) && element.focus) {
      element.focus({ preventScroll: true });
    }
    dispatchPointerEvent('pointerup', 0);
    if (hasMouseEvents) {
      dispatchMouseEvent('mouseup', 0);
    }
    dispatchMouseEvent('click', 0);
  }

  // At scale 1 a CSS pixel is one dp. A zoomed page can also be panned.
  const { scale, offsetLeft, offsetTop } = window.visualViewport;
  const target = findTarget(document, offsetLeft + ${x} / scale, offsetTop + ${y} / scale);
  if (target && !target.element.closest('button:disabled, input:disabled')) {
    dispatchClick(target);
  }
})();`;
}
