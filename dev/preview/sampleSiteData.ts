/** dev/sample/session.js reads and writes the same cookie and keys. */
const SESSION_COOKIE = 'sample_session';
const STORAGE_PREFIX = 'sample.';

export function signInToSample(): void {
  document.cookie = `${SESSION_COOKIE}=active; path=/; max-age=31536000`;
  localStorage.setItem(`${STORAGE_PREFIX}userName`, 'Alex');
}

/** The browser's other cookies and storage belong to the developer, and stay. */
export function clearSampleData(): void {
  document.cookie = `${SESSION_COOKIE}=; path=/; max-age=0`;
  Object.keys(localStorage)
    .filter(key => key.startsWith(STORAGE_PREFIX))
    .forEach(key => localStorage.removeItem(key));
}
