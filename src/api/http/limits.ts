/** The request line, the header lines and the empty line after them. */
export const MAX_HEAD_BYTES = 8 * 1024;

/** Counted on the wire, so it includes chunk framing and trailers. */
export const MAX_BODY_BYTES = 16 * 1024;

export const MAX_CONNECTION_COUNT = 32;

/** From the accepted connection to the last byte of its request. */
export const REQUEST_TIMEOUT_MS = 5_000;

/** From the last byte of a request to the closed connection. */
export const RESPONSE_TIMEOUT_MS = 30_000;

/**
 * Closing a socket with unread input resets it, and a client that is still
 * uploading would lose its error response. So input is discarded for this long.
 */
export const DRAIN_TIMEOUT_MS = 1_000;

/**
 * The Android socket has no backpressure: input that JavaScript has not yet
 * discarded waits in memory. This limit keeps that queue short.
 */
export const MAX_DRAIN_BYTES = 256 * 1024;
