import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { LumaGrid } from '../../types/camera';
import {
  FRAME_INTERVAL_MS,
  sampleLumaGrid,
} from '../../utils/presence/sampleLumaGrid';

const NANOSECONDS_PER_MS = 1e6;

function sampleFrame(frame: Frame): LumaGrid {
  'worklet';
  const lumaPlane = frame.getPlanes()[0];
  // On Android the plane's own width and height include the row padding.
  return sampleLumaGrid({
    luma: new Uint8Array(lumaPlane.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    bytesPerRow: lumaPlane.bytesPerRow,
  });
}

/**
 * Runs on the camera's thread. The returned callback samples the first frame of
 * each `FRAME_INTERVAL_MS` and disposes every frame. `onGrid` and `onFailure`
 * are called on the JavaScript thread.
 */
export function createFrameCallback(
  onGrid: (grid: LumaGrid) => void,
  onFailure: (message: string) => void,
): (frame: Frame) => boolean {
  'worklet';
  let sampledIntervalIndex: number | null = null;

  return frame => {
    try {
      const intervalIndex = Math.floor(
        frame.timestamp / NANOSECONDS_PER_MS / FRAME_INTERVAL_MS,
      );
      if (intervalIndex !== sampledIntervalIndex) {
        sampledIntervalIndex = intervalIndex;
        scheduleOnRN(onGrid, sampleFrame(frame));
      }
    } catch (error) {
      scheduleOnRN(onFailure, String(error));
    } finally {
      // The camera delivers no further frame while this one is held.
      frame.dispose();
    }
    return true;
  };
}
