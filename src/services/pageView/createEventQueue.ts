import type { PageViewEvent } from '../../types/page';

/** How long a load event waits for an error that contradicts it. */
export const SETTLE_DELAY_MS = 250;

export interface EventQueue {
  /** Reports `event` after SETTLE_DELAY_MS, unless it is cancelled first. */
  schedule(event: PageViewEvent): void;
  cancel(type: PageViewEvent['type']): void;
  /** Reports `event` at once, and nothing after it. */
  end(event: PageViewEvent): void;
  clear(): void;
}

export function createEventQueue(
  onEvent: (event: PageViewEvent) => void,
): EventQueue {
  // One timer an event: a page that changes its route without pause would
  // postpone a shared timer forever.
  const timers = new Map<PageViewEvent, ReturnType<typeof setTimeout>>();
  let hasEnded = false;

  function clear(): void {
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  }

  function end(event: PageViewEvent): void {
    if (!hasEnded) {
      hasEnded = true;
      clear();
      onEvent(event);
    }
  }

  function reportEvent(event: PageViewEvent): void {
    timers.delete(event);
    if (event.type === 'failed') {
      end(event);
    } else {
      onEvent(event);
    }
  }

  return {
    schedule(event) {
      if (!hasEnded) {
        timers.set(
          event,
          setTimeout(() => reportEvent(event), SETTLE_DELAY_MS),
        );
      }
    },
    cancel(type) {
      timers.forEach((timer, event) => {
        if (event.type === type) {
          clearTimeout(timer);
          timers.delete(event);
        }
      });
    },
    end,
    clear,
  };
}
