import type { PageFailureCause } from '../../src/types/page';
import type { ProbeResult } from '../previewProtocol';

const CAUSES_BY_CODE_PATTERN: [RegExp, PageFailureCause][] = [
  [/ENOTFOUND|EAI_AGAIN/, 'nameNotFound'],
  [/ECONNREFUSED/, 'refused'],
  [/TIMEDOUT|TIMEOUT/, 'timeout'],
  [/ENETUNREACH/, 'noNetwork'],
  [/CERT|SSL|TLS|SIGNATURE/, 'certificate'],
];

/** Maps the error of a rejected `fetch` to the cause that a web view reports. */
export function getFailureCause(error: unknown): PageFailureCause {
  const { cause } = error as { cause?: { code?: string } };
  const match = CAUSES_BY_CODE_PATTERN.find(([pattern]) =>
    pattern.test(cause?.code ?? ''),
  );
  return match?.[1] ?? 'unknown';
}

function isFramingAllowed(headers: Headers): boolean {
  const policy = headers.get('content-security-policy') ?? '';
  const ancestors = /frame-ancestors([^;]*)/.exec(policy)?.[1];
  return ancestors === undefined
    ? !/deny|sameorigin/i.test(headers.get('x-frame-options') ?? '')
    : ancestors.split(' ').includes('*');
}

/** Requests `pageUrl` once, because an iframe reports no status and no error. */
export async function probePage(
  pageUrl: string,
  signal: AbortSignal,
): Promise<ProbeResult> {
  try {
    const url = new URL(pageUrl);
    // fetch rejects an address that contains credentials.
    url.username = '';
    url.password = '';
    const response = await fetch(url, { signal });
    await response.body?.cancel();
    return {
      type: 'response',
      status: response.status,
      redirectUrl: response.redirected ? response.url : null,
      isFramingAllowed: isFramingAllowed(response.headers),
    };
  } catch (error) {
    return { type: 'failure', cause: getFailureCause(error) };
  }
}
