import { createWorkletRuntime } from './createWorkletRuntime';

/** A 64×48 frame of luma 100, with 16 bytes of white padding in each row. */
export function createFakeFrame(timestampMs: number) {
  const luma = new Uint8Array(80 * 48).map((_, index) =>
    index % 80 < 64 ? 100 : 255,
  );
  const plane = {
    width: 80,
    bytesPerRow: 80,
    getPixelBuffer: () => luma.buffer,
  };
  return {
    width: 64,
    height: 48,
    timestamp: timestampMs * 1e6,
    getPlanes: jest.fn(() => [plane]),
    dispose: jest.fn(),
  };
}

type FakeFrame = ReturnType<typeof createFakeFrame>;

interface RemoteFunction {
  remoteFunction(argument: unknown): void;
}

/** The parts of vision-camera and its worklet packages that the adapter uses. */
export function createFakeVisionCamera() {
  const session = {
    addOnErrorListener: jest.fn<void, [(error: Error) => void]>(),
    configure: jest.fn(async () => {}),
    start: jest.fn(async () => {}),
    dispose: jest.fn(),
  };
  const frameOutput = {
    setOnFrameCallback: jest.fn<void, [(frame: FakeFrame) => boolean]>(),
  };
  const scheduleOnRN = (callback: RemoteFunction, argument: unknown) =>
    callback.remoteFunction(argument);
  const runtime = createWorkletRuntime([scheduleOnRN]);

  return {
    session,
    frameOutput,
    VisionCamera: {
      createFrameOutput: jest.fn(() => frameOutput),
      createCameraSession: jest.fn(async () => session),
    },
    createWorkletRuntimeForThread: jest.fn(() => runtime),
    scheduleOnRN,
    scheduleOnRuntime: (target: typeof runtime, worklet: unknown) =>
      target.runWorklet(worklet),
    deliverFrame(frame: FakeFrame): FakeFrame {
      frameOutput.setOnFrameCallback.mock.lastCall?.[0](frame);
      return frame;
    },
  };
}
