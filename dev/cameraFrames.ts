import type { LumaPlane } from '../src/utils/presence/sampleLumaGrid';

export type CameraScene = 'emptyRoom' | 'person' | 'lightOn' | 'lightOff';

const FRAME_WIDTH = 160;
const FRAME_HEIGHT = 120;
const NOISE_AMPLITUDE = 3;
const LIGHT_OFF_GAIN = 0.12;
const PERSON_LUMA = 35;

/** A wall that is lit from the right, with a window, a door and a floor. */
function getRoomLuma(x: number, y: number): number {
  if (y > 95) {
    return 85;
  }
  if (x > 105 && x < 145 && y > 15 && y < 55) {
    return 210;
  }
  if (x > 15 && x < 45 && y > 25) {
    return 105;
  }
  return 130 + x / 4;
}

/** The person walks to the middle of the room, then sways there. */
function getPersonCenterX(frameIndex: number): number {
  return Math.min(30 + 10 * frameIndex, 80) + 8 * Math.sin(frameIndex / 2);
}

function isInsidePerson(x: number, y: number, centerX: number): boolean {
  const isInsideHead = Math.hypot(x - centerX, y - 36) < 11;
  const isInsideBody = Math.abs(x - centerX) < 18 && y > 46;
  return isInsideHead || isInsideBody;
}

/** Returns a generator of values from -1 to 1 (Park-Miller). */
function createNoiseGenerator(seed: number): () => number {
  const modulus = 2147483647;
  let state = (((seed + 1) * 7919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/**
 * Draws one frame with sensor noise. `frameIndex` counts from the start of
 * `scene`, and equal arguments give equal frames. `lightOn` is the empty room,
 * so it is an event only after `lightOff`.
 */
export function generateFrame(
  scene: CameraScene,
  frameIndex: number,
): LumaPlane {
  const generateNoise = createNoiseGenerator(frameIndex);
  const gain = scene === 'lightOff' ? LIGHT_OFF_GAIN : 1;
  const centerX = getPersonCenterX(frameIndex);
  const luma = new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT);

  for (let y = 0; y < FRAME_HEIGHT; y++) {
    for (let x = 0; x < FRAME_WIDTH; x++) {
      const isPerson = scene === 'person' && isInsidePerson(x, y, centerX);
      const sceneLuma = isPerson ? PERSON_LUMA : getRoomLuma(x, y);
      luma[y * FRAME_WIDTH + x] = Math.round(
        gain * sceneLuma + NOISE_AMPLITUDE * generateNoise(),
      );
    }
  }
  return {
    luma,
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    bytesPerRow: FRAME_WIDTH,
  };
}
