import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  createFakeFrame,
  createFakeVisionCamera,
} from '../../../test/presence/visionCamera.fake';
import { PresenceCamera } from './PresenceCamera';

const mockCamera = createFakeVisionCamera();
jest.mock('react-native-vision-camera', () => mockCamera);
jest.mock('react-native-vision-camera-worklets', () => mockCamera);
jest.mock('react-native-worklets', () => mockCamera);

const { session, frameOutput, deliverFrame } = mockCamera;
const onFrame = jest.fn();
const onError = jest.fn();
const camera = <PresenceCamera onFrame={onFrame} onError={onError} />;

async function flushPromises() {
  await act(async () => {});
}

async function renderCamera(element = camera) {
  const view = render(element);
  await flushPromises();
  return view;
}

beforeEach(() => jest.clearAllMocks());

describe('session', () => {
  test('the front camera feeds the frame output and no preview', async () => {
    await renderCamera();

    expect(session.configure).toHaveBeenCalledWith([
      expect.objectContaining({
        input: 'front',
        outputs: [{ output: frameOutput, mirrorMode: 'off' }],
      }),
    ]);
  });

  test('mounting starts the session', async () => {
    await renderCamera();

    expect(session.start).toHaveBeenCalledTimes(1);
  });

  test('unmounting disposes the session', async () => {
    (await renderCamera()).unmount();

    expect(session.dispose).toHaveBeenCalledTimes(1);
  });

  test('a session that is created after unmounting is disposed unused', async () => {
    render(camera).unmount();
    await flushPromises();

    expect(session.dispose).toHaveBeenCalledTimes(1);
    expect(session.configure).not.toHaveBeenCalled();
  });

  test('unmounting during configuration does not start the session', async () => {
    let finishConfiguration = () => {};
    session.configure.mockReturnValueOnce(
      new Promise(resolve => {
        finishConfiguration = resolve;
      }),
    );
    (await renderCamera()).unmount();

    finishConfiguration();
    await flushPromises();

    expect(session.start).not.toHaveBeenCalled();
  });

  test('a second mount creates no second worklet runtime', async () => {
    (await renderCamera()).unmount();
    jest.clearAllMocks();

    await renderCamera();

    expect(mockCamera.createWorkletRuntimeForThread).not.toHaveBeenCalled();
  });

  test('a new callback receives the frames of the same session', async () => {
    const view = await renderCamera();
    const onNextFrame = jest.fn();

    view.rerender(<PresenceCamera onFrame={onNextFrame} onError={onError} />);
    deliverFrame(createFakeFrame(0));

    expect(onNextFrame).toHaveBeenCalledTimes(1);
    expect(session.dispose).not.toHaveBeenCalled();
  });

  test.each(['configure', 'start'] as const)(
    'a rejection of %s is reported',
    async method => {
      const error = new Error('Camera in use');
      session[method].mockRejectedValueOnce(error);

      await renderCamera();

      expect(onError.mock.calls).toEqual([[error]]);
    },
  );

  test('an error of the running session is reported', async () => {
    const error = new Error('Camera disabled');
    await renderCamera();

    session.addOnErrorListener.mock.lastCall?.[0](error);

    expect(onError.mock.calls).toEqual([[error]]);
  });
});

describe('frames', () => {
  function createUnreadableFrame() {
    const frame = createFakeFrame(0);
    frame.getPlanes.mockImplementation(() => {
      throw new Error('Image is closed');
    });
    return frame;
  }

  test('the compiled worklet reports a grid without the row padding', async () => {
    await renderCamera();

    deliverFrame(createFakeFrame(0));

    expect(onFrame).toHaveBeenCalledWith({
      cells: new Array(192).fill(100),
      frameWidth: 64,
      frameHeight: 48,
    });
  });

  test.each([
    [249, 1],
    [250, 2],
  ])('frames at 0 and %d ms give %d grids', async (timestampMs, gridCount) => {
    await renderCamera();

    deliverFrame(createFakeFrame(0));
    deliverFrame(createFakeFrame(timestampMs));

    expect(onFrame).toHaveBeenCalledTimes(gridCount);
  });

  test('sampled, skipped and unreadable frames are all disposed', async () => {
    await renderCamera();
    const frames = [
      createUnreadableFrame(),
      ...[250, 251].map(createFakeFrame),
    ];

    frames.forEach(deliverFrame);

    expect(frames.map(frame => frame.dispose.mock.calls.length)).toEqual([
      1, 1, 1,
    ]);
  });

  test('an unreadable frame is reported', async () => {
    await renderCamera();

    deliverFrame(createUnreadableFrame());

    expect(onError).toHaveBeenCalledWith(new Error('Error: Image is closed'));
  });

  test('a frame after unmounting is not reported', async () => {
    (await renderCamera()).unmount();

    deliverFrame(createFakeFrame(0));

    expect(onFrame).not.toHaveBeenCalled();
  });

  test('a frame causes no render', async () => {
    const onRender = jest.fn();
    await renderCamera(
      <Profiler id="camera" onRender={onRender}>
        {camera}
      </Profiler>,
    );
    onRender.mockClear();

    await act(async () => deliverFrame(createFakeFrame(0)));

    expect(onRender).not.toHaveBeenCalled();
  });
});
