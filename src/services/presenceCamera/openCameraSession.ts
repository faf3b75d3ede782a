import { VisionCamera, type CameraSession } from 'react-native-vision-camera';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { scheduleOnRuntime } from 'react-native-worklets';
import type { LumaGrid, PresenceCameraProps } from '../../types/camera';
import { createFrameCallback } from './createFrameCallback';
import { toError } from './toError';

/** Few frames are analyzed, and a low rate allows longer exposures at night. */
const TARGET_FPS = 15;

// An output owns a thread and a worklet runtime, and no call releases them. The
// library's hooks create both on each mount, so all sessions share these.
const frameOutput = VisionCamera.createFrameOutput({
  targetResolution: { width: 640, height: 480 },
  pixelFormat: 'yuv',
  dropFramesWhileBusy: true,
  allowDeferredStart: false,
  enableCameraMatrixDelivery: false,
  enablePhysicalBufferRotation: false,
  enablePreviewSizedOutputBuffers: false,
});
const frameRuntime = createWorkletRuntimeForThread(frameOutput.thread);

/**
 * Opens the front camera and returns the function that closes it. Neither
 * callback is called after that.
 */
export function openCameraSession({
  onFrame,
  onError,
}: PresenceCameraProps): () => void {
  let session: CameraSession | null = null;
  let isClosed = false;

  function handleGrid(grid: LumaGrid): void {
    if (!isClosed) {
      onFrame(grid);
    }
  }

  function handleFailure(failure: unknown): void {
    if (!isClosed) {
      onError(toError(failure));
    }
  }

  async function startSession(): Promise<void> {
    const newSession = await VisionCamera.createCameraSession(false);
    if (isClosed) {
      newSession.dispose();
      return;
    }
    session = newSession;
    session.addOnErrorListener(handleFailure);
    await session.configure([
      {
        input: 'front',
        outputs: [{ output: frameOutput, mirrorMode: 'off' }],
        constraints: [{ resolutionBias: frameOutput }, { fps: TARGET_FPS }],
      },
    ]);
    if (!isClosed) {
      await session.start();
    }
  }

  scheduleOnRuntime(frameRuntime, () => {
    'worklet';
    frameOutput.setOnFrameCallback(
      createFrameCallback(handleGrid, handleFailure),
    );
  });
  startSession().catch(handleFailure);

  return () => {
    isClosed = true;
    // Unlike stop(), this also unbinds the output and the lifecycle listener.
    session?.dispose();
  };
}
