import { useEffect, useEffectEvent } from 'react';
import type { PresenceCameraProps } from '../../types/camera';
import { loadCameraSession } from './loadCameraSession';
import { toError } from './toError';

/** Runs the front camera, with no preview, for as long as it is mounted. */
export function PresenceCamera({
  onFrame,
  onError,
}: PresenceCameraProps): null {
  const handleFrame = useEffectEvent(onFrame);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    try {
      return loadCameraSession().openCameraSession({
        onFrame: grid => handleFrame(grid),
        onError: error => handleError(error),
      });
    } catch (error) {
      handleError(toError(error));
      return undefined;
    }
  }, []);

  return null;
}
