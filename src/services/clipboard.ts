import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types/services';

export function createClipboard(): Clipboard {
  return { setText: text => NativeClipboard.setString(text) };
}
