import type { Stores } from '../../src/stores/createStores';
import type { FakeDevice } from '../createFakeDevice';
import type { PreviewControls } from './previewControls';

/** `window.preview`: for tests, screenshots and the browser's console. */
export interface PreviewHandle {
  /** The drawer's controls, e.g. `controls.cameraScene.set('person')`. */
  controls: PreviewControls;
  /** The fakes behind them. `pageViews` and `tcpServer` are not used here. */
  device: FakeDevice;
  /** The app's own stores. */
  stores: Stores;
}

declare global {
  interface Window {
    /** Set before the app's first render. */
    preview: PreviewHandle;
  }
}
