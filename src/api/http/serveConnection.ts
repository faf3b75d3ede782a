import type { TcpConnection, TcpConnectionListener } from '../../types/tcp';
import { createDeadline } from '../../utils/createDeadline';
import { logFailure } from '../../utils/logFailure';
import { createRequestReader, type RequestReader } from './createRequestReader';
import {
  DRAIN_TIMEOUT_MS,
  MAX_DRAIN_BYTES,
  REQUEST_TIMEOUT_MS,
  RESPONSE_TIMEOUT_MS,
} from './limits';
import {
  CONTINUE_BYTES,
  createErrorResponse,
  encodeResponse,
  type HttpRequest,
  type HttpResponse,
} from './messages';

type Phase = 'reading' | 'responding' | 'draining' | 'closing' | 'closed';

export type RequestHandler = (
  request: HttpRequest,
  remoteAddress: string,
) => Promise<HttpResponse>;

export interface ServedConnection extends TcpConnectionListener {
  destroy(): void;
  /** Timers stop while the activity is paused, but socket events go on. */
  destroyIfOverdue(): void;
}

/** Answers one request. `onFinished` is called once, when the connection is gone. */
export function serveConnection(
  connection: TcpConnection,
  handleRequest: RequestHandler,
  onFinished: () => void,
): ServedConnection {
  let phase: Phase = 'reading';
  // Created at the first byte, so that an idle connection holds no buffer.
  let reader: RequestReader | undefined;
  let drainedByteCount = 0;
  const deadline = createDeadline(destroy);

  function onClose(): void {
    if (phase !== 'closed') {
      phase = 'closed';
      deadline.cancel();
      onFinished();
    }
  }

  function destroy(): void {
    onClose();
    connection.destroy();
  }

  async function answerRequest(request: HttpRequest): Promise<void> {
    phase = 'responding';
    deadline.schedule(RESPONSE_TIMEOUT_MS);
    let response: HttpResponse;
    try {
      response = await handleRequest(request, connection.remoteAddress);
    } catch (error) {
      logFailure('Handling an API request', error);
      response = createErrorResponse(500, 'internal error');
    }
    connection.end(encodeResponse(response, request.method));
  }

  function rejectRequest(response: HttpResponse): void {
    phase = 'draining';
    deadline.schedule(DRAIN_TIMEOUT_MS);
    connection.write(encodeResponse(response));
  }

  function drainInput(byteCount: number): void {
    drainedByteCount += byteCount;
    if (drainedByteCount > MAX_DRAIN_BYTES) {
      phase = 'closing';
      // Unlike `destroy`, this waits until the error response has been written.
      connection.end(new Uint8Array(0));
    }
  }

  function onData(bytes: Uint8Array): void {
    deadline.check();
    if (phase === 'reading') {
      reader ??= createRequestReader({
        onContinueExpected: () => connection.write(CONTINUE_BYTES),
        onRequest: answerRequest,
        onError: rejectRequest,
      });
      reader.read(bytes);
    } else if (phase === 'draining' || phase === 'responding') {
      drainInput(bytes.length);
    }
  }

  deadline.schedule(REQUEST_TIMEOUT_MS);
  return { onData, onClose, destroy, destroyIfOverdue: deadline.check };
}
