import { SECOND_MS } from '../constants/limits';
import { createFailureTable } from './createFailureTable';
import { createErrorResponse, type HttpResponse } from './http/messages';

const BEARER_PREFIX_PATTERN = /^bearer[ \t]+/i;

/** Returns the refusal, or null for an authorized request. */
export type Authorizer = (
  authorization: string | undefined,
  source: string,
) => HttpResponse | null;

/** Reads every character of `expected`, wherever the first difference is. */
function isEqualInConstantTime(actual: string, expected: string): boolean {
  let difference = Math.abs(actual.length - expected.length);
  for (let index = 0; index < expected.length; index += 1) {
    const actualCode = actual.charCodeAt(index % actual.length);
    difference += Math.abs(actualCode - expected.charCodeAt(index));
  }
  return difference === 0;
}

function parseBearerToken(authorization = ''): string | null {
  const prefix = BEARER_PREFIX_PATTERN.exec(authorization);
  return prefix ? authorization.slice(prefix[0].length) : null;
}

/** `getToken` returns null while the token cannot be read. */
export function createAuthorizer(getToken: () => string | null): Authorizer {
  const failures = createFailureTable();

  function refuseIfBlocked(source: string): HttpResponse | null {
    const blockedSeconds = Math.ceil(failures.getBlockedMs(source) / SECOND_MS);
    return blockedSeconds > 0
      ? createErrorResponse(429, 'too many wrong tokens', {
          'Retry-After': String(blockedSeconds),
        })
      : null;
  }

  function checkToken(
    authorization: string | undefined,
    source: string,
  ): HttpResponse | null {
    const expectedToken = getToken();
    if (expectedToken === null) {
      return createErrorResponse(503, 'the tablet cannot read its token');
    }
    const token = parseBearerToken(authorization);
    if (token !== null && isEqualInConstantTime(token, expectedToken)) {
      return null;
    }
    failures.recordFailure(source);
    return (
      refuseIfBlocked(source) ??
      createErrorResponse(
        401,
        token === null
          ? 'Authorization header must be "Bearer <token>"'
          : 'wrong token',
        { 'WWW-Authenticate': 'Bearer' },
      )
    );
  }

  return (authorization, source) =>
    refuseIfBlocked(source) ?? checkToken(authorization, source);
}
