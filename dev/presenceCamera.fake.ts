import { useLayoutEffect, type ComponentType } from 'react';
import type { PresenceCameraProps } from '../src/types/camera';
import type { Unsubscribe } from '../src/types/services';
import {
  FRAME_INTERVAL_MS,
  sampleLumaGrid,
} from '../src/utils/presence/sampleLumaGrid';
import type { FakeCamera } from './camera.fake';
import { generateFrame, type CameraScene } from './cameraFrames';
import type { FakeProcess } from './process.fake';
import { useLatest } from './useLatest';

/** `error` fails an open camera once. `stalled` gives no frame and no error. */
export type CameraFault = 'none' | 'error' | 'stalled';

export interface FakePresenceCamera {
  fault: CameraFault;
  openCount: number;
  getScene(): CameraScene;
  setScene(scene: CameraScene): void;
  /** The number of open cameras. The app needs at most one. */
  getSessionCount(): number;
  createComponent(appProcess: FakeProcess): ComponentType<PresenceCameraProps>;
}

export function createFakePresenceCamera(
  camera: FakeCamera,
): FakePresenceCamera {
  const timers = new Set<ReturnType<typeof setInterval>>();
  let scene: CameraScene = 'emptyRoom';
  let frameIndex = 0;

  function isFailing(): boolean {
    return (
      fake.fault === 'error' || !camera.hasFrontCamera || !camera.hasPermission
    );
  }

  /** Returns the function that closes the session. */
  function openSession({ onFrame, onError }: PresenceCameraProps): Unsubscribe {
    const timer = setInterval(() => {
      if (isFailing()) {
        clearInterval(timer);
        onError(new Error('The camera failed'));
      } else if (fake.fault === 'none') {
        onFrame(sampleLumaGrid(generateFrame(scene, frameIndex++)));
      }
    }, FRAME_INTERVAL_MS);
    timers.add(timer);
    fake.openCount += 1;
    return () => {
      clearInterval(timer);
      timers.delete(timer);
    };
  }

  const fake: FakePresenceCamera = {
    fault: 'none',
    openCount: 0,

    getScene: () => scene,

    setScene(value) {
      scene = value;
      frameIndex = 0;
    },

    getSessionCount: () => timers.size,

    createComponent(appProcess) {
      timers.forEach(timer => clearInterval(timer));
      timers.clear();
      return function PresenceCamera(props: PresenceCameraProps): null {
        const latestProps = useLatest(props);
        useLayoutEffect(() => {
          if (!appProcess.isAlive()) {
            return undefined;
          }
          return openSession({
            onFrame: grid => latestProps.current.onFrame(grid),
            onError: error => latestProps.current.onError(error),
          });
        }, [latestProps]);
        return null;
      };
    },
  };
  return fake;
}
