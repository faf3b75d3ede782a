/**
 * Android shows its own error page for a 4xx or 5xx response with an empty
 * body. The script replaces that page with the status, and changes no other.
 */
export function createEmptyResponseScript(httpErrorStatus: number): string {
  return `(() => {
  const root = document.documentElement;
  if (location.protocol !== 'chrome-error:' || !root) {
    return;
  }
  root.innerHTML = '<meta name="viewport" content="width=device-width">';
  root.style.cssText = 'height: 100%; background: #0a0a0a';
  document.body.style.cssText =
    'display: flex; align-items: center; justify-content: center;' +
    'height: 100%; margin: 0; color: #a3a3a8; font: 24px sans-serif';
  document.body.textContent = 'HTTP ${httpErrorStatus}';
})();`;
}
