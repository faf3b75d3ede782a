import type { Clipboard } from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeClipboard {
  text: string | null;
  createService(appProcess: FakeProcess): Clipboard;
}

export function createFakeClipboard(): FakeClipboard {
  const fake: FakeClipboard = {
    text: null,

    createService: appProcess => ({
      setText(text) {
        if (appProcess.isAlive()) {
          fake.text = text;
        }
      },
    }),
  };
  return fake;
}
