import { getFailureCause } from './getFailureCause';

test.each([
  ['net::ERR_INTERNET_DISCONNECTED', 'noNetwork'],
  ['net::ERR_NETWORK_CHANGED', 'noNetwork'],
  ['net::ERR_NAME_NOT_RESOLVED', 'nameNotFound'],
  ['net::ERR_DNS_TIMED_OUT', 'nameNotFound'],
  ['net::ERR_CONNECTION_REFUSED', 'refused'],
  ['net::ERR_CONNECTION_RESET', 'refused'],
  ['net::ERR_EMPTY_RESPONSE', 'refused'],
  ['net::ERR_CONNECTION_TIMED_OUT', 'timeout'],
  ['net::ERR_TIMED_OUT', 'timeout'],
  ['net::ERR_ADDRESS_UNREACHABLE', 'timeout'],
  ['SSL error: The certificate has expired', 'certificate'],
  ['net::ERR_CERT_AUTHORITY_INVALID', 'certificate'],
  ['net::ERR_SSL_PROTOCOL_ERROR', 'certificate'],
  ['net::ERR_TOO_MANY_REDIRECTS', 'unknown'],
  ['', 'unknown'],
])('%j is %s', (description, expectedCause) => {
  expect(getFailureCause(description)).toBe(expectedCause);
});
