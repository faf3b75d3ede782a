import type { PageFailureCause } from '../src/types/page';
import type { TcpListenResult } from '../src/types/tcp';

/** What the preview in the browser and its server exchange. */

export const PREVIEW_HOST = '127.0.0.1';
export const SAMPLE_PATH = '/sample/';
export const PROBE_PATH = '/probe';
export const RELAY_PATH = '/relay';

export type ProbeResult =
  | { type: 'failure'; cause: PageFailureCause }
  | {
      type: 'response';
      status: number;
      /** The last address of a redirect chain, or null without a redirect. */
      redirectUrl: string | null;
      isFramingAllowed: boolean;
    };

/** `bytes` is base64. A tab listens on one port at most. */
export type TabMessage =
  | { type: 'listen'; port: number }
  | { type: 'unlisten' }
  | { type: 'write' | 'end'; connectionId: number; bytes: string }
  | { type: 'destroy'; connectionId: number };

export type RelayMessage =
  | { type: 'listenResult'; status: TcpListenResult['status'] }
  | { type: 'open'; connectionId: number; remoteAddress: string }
  | { type: 'data'; connectionId: number; bytes: string }
  | { type: 'close'; connectionId: number };
