import type { FakeSecretStorage } from '../secretStorage.fake';
import type { Control } from './control';
import type { BrowserDevice } from './createBrowserDevice';
import type { PreviewControls } from './previewControls';

const STORAGE_KEY = 'sconce-preview';
const SAVE_INTERVAL_MS = 500;

/** What survives a reload, as it survives a tablet's restart. */
interface SavedState {
  entries: Record<string, string>;
  secrets: FakeSecretStorage['secrets'];
  clockOffsetMs: number;
  controlValues: Record<string, string | boolean | undefined>;
}

function listControls(controls: PreviewControls): [string, Control][] {
  return Object.entries(controls);
}

export function restoreState(
  { device, clock }: BrowserDevice,
  controls: PreviewControls,
): void {
  const text = localStorage.getItem(STORAGE_KEY);
  if (text === null) {
    return;
  }
  const state: SavedState = JSON.parse(text);
  device.keyValueStorage.entries = state.entries;
  device.secretStorage.secrets = state.secrets;
  clock.offsetMs = state.clockOffsetMs;
  for (const [name, control] of listControls(controls)) {
    const value = state.controlValues[name];
    if (control.kind === 'toggle' && typeof value === 'boolean') {
      control.set(value);
    } else if (control.kind === 'choice' && typeof value === 'string') {
      control.set(value);
    }
  }
}

export function startSavingState(
  { device, clock }: BrowserDevice,
  controls: PreviewControls,
): void {
  let savedText = '';

  function saveState(): void {
    const state: SavedState = {
      entries: device.keyValueStorage.entries,
      secrets: device.secretStorage.secrets,
      clockOffsetMs: clock.offsetMs,
      controlValues: Object.fromEntries(
        listControls(controls).flatMap(([name, control]) =>
          control.kind === 'action' ? [] : [[name, control.get()]],
        ),
      ),
    };
    const text = JSON.stringify(state);
    // An idle tab must not overwrite what another tab has saved.
    if (text !== savedText) {
      savedText = text;
      localStorage.setItem(STORAGE_KEY, text);
    }
  }

  saveState();
  setInterval(saveState, SAVE_INTERVAL_MS);
  window.addEventListener('pagehide', saveState);
}
