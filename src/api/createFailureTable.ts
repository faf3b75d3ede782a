const MAX_FAILURE_COUNT = 10;
const INTERVAL_MS = 60_000;
export const MAX_SOURCE_COUNT = 1024;

interface FailureRecord {
  failureCount: number;
  expiresAtMs: number;
}

export interface FailureTable {
  recordFailure(source: string): void;
  /** The time until `source` may send requests again, or 0 when it may now. */
  getBlockedMs(source: string): number;
  getSourceCount(): number;
}

/** Counts token failures by source, in an interval that starts at the first one. */
export function createFailureTable(): FailureTable {
  // A Map iterates in insertion order, so its first record is the first to expire.
  const records = new Map<string, FailureRecord>();

  function recordFailure(source: string): void {
    const nowMs = performance.now();
    const record = records.get(source);
    if (record && nowMs < record.expiresAtMs) {
      record.failureCount += 1;
      return;
    }
    records.delete(source);
    if (records.size >= MAX_SOURCE_COUNT) {
      const [oldestSource] = records.keys();
      records.delete(oldestSource);
    }
    records.set(source, { failureCount: 1, expiresAtMs: nowMs + INTERVAL_MS });
  }

  function getBlockedMs(source: string): number {
    const record = records.get(source);
    return record && record.failureCount > MAX_FAILURE_COUNT
      ? Math.max(0, record.expiresAtMs - performance.now())
      : 0;
  }

  return { recordFailure, getBlockedMs, getSourceCount: () => records.size };
}
