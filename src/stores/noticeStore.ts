import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/limits';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { logFailure } from '../utils/logFailure';

const NOTICE_DURATION_MS = 4 * SECOND_MS;

export type Notice =
  | 'saved'
  | 'saveFailed'
  | 'copied'
  | 'siteDataCleared'
  | 'siteDataFailed'
  | 'navigationBlocked'
  | 'systemScreenFailed'
  | 'trialStarted'
  | 'purchased'
  | 'restored'
  | 'pinSet'
  | 'pinNotSet'
  | 'pinChanged'
  | 'pinRemoved'
  | 'tokenRegenerated'
  | 'deviceOwnerUnavailable'
  | 'deviceOwnerRemoved'
  | 'deviceOwnerFailed';

export interface NoticeState {
  notice: Notice | null;
}

export interface NoticeStore extends ReadableStore<NoticeState> {
  show(notice: Notice): void;
  /** Awaits `operation`, shows its outcome, and resolves true if it succeeded. */
  report(
    operation: Promise<unknown>,
    notices: { success?: Notice; failure: Notice },
  ): Promise<boolean>;
}

export function createNoticeStore(deadlines: DeadlineGroup): NoticeStore {
  const store = createStore<NoticeState>(() => ({ notice: null }));
  const expiry = deadlines.create(() => store.setState({ notice: null }));

  function show(notice: Notice): void {
    store.setState({ notice });
    expiry.schedule(NOTICE_DURATION_MS);
  }

  return {
    ...store,
    show,
    async report(operation, { success, failure }) {
      try {
        await operation;
      } catch (error) {
        logFailure(`Operation with notice ${failure}`, error);
        show(failure);
        return false;
      }
      if (success) {
        show(success);
      }
      return true;
    },
  };
}
