import { generateFrame, type CameraScene } from '../../dev/cameraFrames';
import { createPresenceDetector } from '../../src/utils/presence/createPresenceDetector';
import {
  sampleLumaGrid,
  type LumaPlane,
} from '../../src/utils/presence/sampleLumaGrid';

export interface Pixel {
  luma: number;
  x: number;
  y: number;
  frameIndex: number;
}

/** Generates 160×120 frames of `scene`, with `mapPixel` applied to each pixel. */
export function generateFrames(
  scene: CameraScene,
  frameCount: number,
  mapPixel = (pixel: Pixel) => pixel.luma,
): LumaPlane[] {
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const frame = generateFrame(scene, frameIndex);
    const { width } = frame;
    const clampedLuma = new Uint8ClampedArray(frame.luma).map((luma, offset) =>
      mapPixel({
        luma,
        x: offset % width,
        y: Math.floor(offset / width),
        frameIndex,
      }),
    );
    return { ...frame, luma: new Uint8Array(clampedLuma) };
  });
}

/** Returns the index in `frames` of the first wake, or null. */
export function findWakeIndex(frames: LumaPlane[]): number | null {
  const detector = createPresenceDetector();
  const index = frames.findIndex(frame =>
    detector.detectPresence(sampleLumaGrid(frame)),
  );
  return index === -1 ? null : index;
}
