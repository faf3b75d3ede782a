/** React Native provides this monotonic clock but does not declare it. */
declare const performance: { now(): number };
