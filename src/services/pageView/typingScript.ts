export const TYPED_MESSAGE = 'typed';

export const TYPED_THROTTLE_MS = 1000;

/**
 * Posts TYPED_MESSAGE when the user enters text. It can run twice in one
 * document. A checkbox that a script clicks also fires a trusted `input`
 * event, but not an InputEvent.
 */
export const TYPING_SCRIPT = `(() => {
  const installedKey = Symbol.for('sconce.typingListener');
  if (window[installedKey]) {
    return;
  }
  window[installedKey] = true;

  let lastPostTime = -Infinity;
  window.addEventListener('input', event => {
    const isTyping = event.isTrusted && event instanceof InputEvent;
    if (isTyping && performance.now() - lastPostTime >= ${TYPED_THROTTLE_MS}) {
      lastPostTime = performance.now();
      window.ReactNativeWebView.postMessage('${TYPED_MESSAGE}');
    }
  }, true);
})();`;
