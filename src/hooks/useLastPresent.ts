import { useState } from 'react';

/** Keeps the last non-null value, so that a closing sheet keeps its content. */
export function useLastPresent<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
