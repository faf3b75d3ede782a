import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../hooks/useAppContext';

/** Mounts the camera while the presence store has it open. */
export function PresenceSensor(): ReactNode {
  const { PresenceCamera } = useServices();
  const { presence } = useStores();
  const isCameraOpen = useStore(presence, state => state.isCameraOpen);
  return (
    isCameraOpen && (
      <PresenceCamera
        onFrame={presence.handleFrame}
        onError={presence.handleCameraError}
      />
    )
  );
}
