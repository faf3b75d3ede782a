import { startPreview, type RunningPreview } from '../../../dev/startPreview';

declare global {
  /** Jest shares globals between its global setup and teardown only. */
  var runningPreview: RunningPreview | undefined;
}

/** Starts the one preview server that every end-to-end test file uses. */
export default async function startSharedPreview(): Promise<void> {
  globalThis.runningPreview = await startPreview();
  process.env.PREVIEW_URL = globalThis.runningPreview.url;
}
