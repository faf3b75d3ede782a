import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 100;

function subscribeToPolling(onPoll: () => void): () => void {
  const timer = setInterval(onPoll, POLL_INTERVAL_MS);
  // A control shows its new value at once, not at the next poll.
  document.addEventListener('change', onPoll);
  return () => {
    clearInterval(timer);
    document.removeEventListener('change', onPoll);
  };
}

/** Follows a field of a fake. Fakes are plain objects that announce no change. */
export function usePolledValue<Value extends string | number | boolean | null>(
  getValue: () => Value,
): Value {
  return useSyncExternalStore(subscribeToPolling, getValue);
}
