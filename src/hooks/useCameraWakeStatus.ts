import { useStore } from 'zustand';
import {
  getCameraWakeStatus,
  type CameraWakeStatus,
} from '../stores/camera/cameraWakeStore';
import { useStores } from './useAppContext';
import { useStoredValue } from './useStoredValue';

export function useCameraWakeStatus(): CameraWakeStatus | 'cameraError' {
  const { cameraWake, presence } = useStores();
  const cameraState = useStore(cameraWake);
  const hasError = useStore(presence, state => state.hasCameraError);
  const status = useStoredValue(values =>
    getCameraWakeStatus(values, cameraState),
  );
  return status === 'on' && hasError ? 'cameraError' : status;
}
