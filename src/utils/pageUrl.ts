import { URL } from 'react-native-url-polyfill';
import { MAX_URL_LENGTH } from '../constants/limits';

export type PageUrlError =
  | 'missingScheme'
  | 'tooLong'
  | 'maskedPassword'
  | 'invalid';

export type PageUrlResult =
  | { isValid: true; url: string }
  | { isValid: false; error: PageUrlError };

/** The colon in `host:8123` or `user:password@host` does not end a scheme. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d|[^/]*@)/i;

const PASSWORD_MASK = '••••';

function parseWebUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}

/** Validates an http or https address and returns its normalized form. */
export function parsePageUrl(input: string): PageUrlResult {
  const text = input.trim();
  if (text.length > MAX_URL_LENGTH) {
    return { isValid: false, error: 'tooLong' };
  }
  if (!SCHEME_PATTERN.test(text)) {
    return { isValid: false, error: 'missingScheme' };
  }
  const url = parseWebUrl(text)?.href;
  if (url === undefined) {
    return { isValid: false, error: 'invalid' };
  }
  // Percent-encoding can lengthen the address.
  return url.length > MAX_URL_LENGTH
    ? { isValid: false, error: 'tooLong' }
    : { isValid: true, url };
}

/** Returns null unless `url` is an http or https URL. */
export function getHostname(url: string): string | null {
  return parseWebUrl(url)?.hostname ?? null;
}

/** `pageUrl` must be a result of `parsePageUrl`. */
export function removeCredentials(pageUrl: string): string {
  const url = new URL(pageUrl);
  url.username = '';
  url.password = '';
  return url.href;
}

/** `pageUrl` must be a result of `parsePageUrl`. */
export function maskPassword(pageUrl: string): string {
  const { password } = new URL(pageUrl);
  return password === ''
    ? pageUrl
    : pageUrl.replace(`:${password}@`, `:${PASSWORD_MASK}@`);
}

/** Puts the saved password in place of its mask, but only for the saved origin. */
export function unmaskPassword(input: string, savedUrl: string | null): string {
  const url = parseWebUrl(input.trim());
  const saved = savedUrl === null ? null : new URL(savedUrl);
  if (
    url?.password !== encodeURIComponent(PASSWORD_MASK) ||
    url.origin !== saved?.origin
  ) {
    return input;
  }
  url.password = saved.password;
  return url.href;
}

/** Whether any of the mask remains. `pageUrl` must be a result of `parsePageUrl`. */
export function hasMaskedPassword(pageUrl: string): boolean {
  return new URL(pageUrl).password.includes(
    encodeURIComponent(PASSWORD_MASK[0]),
  );
}
