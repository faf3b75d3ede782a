import type { PageFailureCause } from '../../types/page';

/** The library's own prefix for an error from `onReceivedSslError`. */
const REJECTED_CERTIFICATE_PREFIX = 'SSL error:';

const CAUSE_PATTERNS: [PageFailureCause, RegExp][] = [
  ['noNetwork', /ERR_(INTERNET_DISCONNECTED|NETWORK_CHANGED)/],
  ['nameNotFound', /ERR_(NAME_NOT_RESOLVED|NAME_RESOLUTION_FAILED|DNS_)/],
  ['refused', /ERR_(CONNECTION_(REFUSED|RESET|CLOSED)|EMPTY_RESPONSE)/],
  // A LAN host that is switched off gives ERR_ADDRESS_UNREACHABLE.
  ['timeout', /ERR_(TIMED_OUT|CONNECTION_TIMED_OUT|ADDRESS_UNREACHABLE)/],
  ['certificate', /ERR_(CERT|SSL_|BAD_SSL_)/],
];

/**
 * Maps the `description` of an error event. Its `code` is not usable: it mixes
 * two Android enumerations, and one value covers both no network and no DNS.
 */
export function getFailureCause(description: string): PageFailureCause {
  if (description.startsWith(REJECTED_CERTIFICATE_PREFIX)) {
    return 'certificate';
  }
  const match = CAUSE_PATTERNS.find(([, pattern]) => pattern.test(description));
  return match ? match[0] : 'unknown';
}

/** True for an error that cancels a request and leaves the document in place. */
export function isCancellation(description: string): boolean {
  return (
    description.startsWith(REJECTED_CERTIFICATE_PREFIX) ||
    description === 'net::ERR_ABORTED'
  );
}
