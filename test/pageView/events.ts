export const PAGE_URL = 'https://panel.test/home';
export const OTHER_URL = 'https://panel.test/other';

export const REFUSED = 'net::ERR_CONNECTION_REFUSED';
export const UNTRUSTED = 'SSL error: The certificate authority is not trusted';

/** An event of the native view: its handler's prop name and its payload. */
export type NativeEvent = [handlerName: string, payload: object];

export const nativeEvents = {
  commit: (url = PAGE_URL, loading = true): NativeEvent => [
    'onLoadingStart',
    { url, loading },
  ],
  finish: (url = PAGE_URL): NativeEvent => ['onLoadingFinish', { url }],
  progress: (progress: number): NativeEvent => [
    'onLoadingProgress',
    { progress },
  ],
  error: (description: string, url = PAGE_URL): NativeEvent => [
    'onLoadingError',
    { url, description, code: -1 },
  ],
  httpError: (statusCode: number, url = PAGE_URL): NativeEvent => [
    'onHttpError',
    { url, statusCode },
  ],
  subresourceError: (url: string): NativeEvent => [
    'onLoadingSubResourceError',
    { url, description: 'SSL error: Hostname mismatch', code: 2 },
  ],
  crash: (): NativeEvent => ['onRenderProcessGone', { didCrash: true }],
  message: (data: string): NativeEvent => ['onMessage', { data }],
  request: (url: string): NativeEvent => [
    'onShouldStartLoadWithRequest',
    { url, lockIdentifier: 7 },
  ],
};

/** The events that the adapter reports. */
export const reportedEvents = {
  committed: (url = PAGE_URL) => ({ type: 'committed', url }),
  loaded: (httpErrorStatus: number | null = null) => ({
    type: 'loaded',
    httpErrorStatus,
  }),
  failed: (cause: string) => ({ type: 'failed', cause }),
};
