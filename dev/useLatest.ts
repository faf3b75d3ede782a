import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Gives a long-lived effect the current `value` without restarting it. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
