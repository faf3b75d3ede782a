/** Writes a handled failure to the device log (`adb logcat`). */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${String(error)}`);
}
