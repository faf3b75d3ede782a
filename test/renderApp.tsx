import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions, InteractionManager } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createStores, type Stores } from '../src/stores/createStores';
import {
  prepareDevice,
  resetTimers,
  type LaunchOptions,
} from './prepareDevice';
import type { StartedStores } from './startStores';

const TABLET_WINDOW_SIZE = { width: 1280, height: 800 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export interface RenderOptions extends LaunchOptions {
  /** In dp. Default: a tablet in landscape. */
  windowSize?: { width: number; height: number };
  /** Called for each React commit inside the app. */
  onCommit?(): void;
}

/**
 * Runs a device event, a store action or an API request, then renders its
 * effects. No time passes.
 */
export async function runInAct<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  return act(async () => {
    const result = await operation();
    await jest.advanceTimersByTimeAsync(0);
    return result;
  });
}

/** Renders after each timer, because a render can start a load or the camera. */
export async function advanceTime(durationMs: number): Promise<void> {
  const endTime = performance.now() + durationMs;
  // This timer keeps the last step from passing `endTime`.
  setTimeout(() => {}, durationMs);
  do {
    await runInAct(() => jest.advanceTimersToNextTimerAsync());
  } while (performance.now() < endTime);
}

/** react-native-modal reads InteractionManager, whose first read logs a deprecation. */
function consumeDeprecationWarning(): void {
  const { warn } = console;
  console.warn = () => {};
  InteractionManager.setDeadline(-1);
  console.warn = warn;
}

/**
 * Renders the whole app on a fake device, under fake timers. Resolves after
 * launch, with no time passed and the first load answered.
 */
export async function renderApp(
  options: RenderOptions = {},
): Promise<StartedStores> {
  consumeDeprecationWarning();
  const device = await prepareDevice(options);
  const { windowSize = TABLET_WINDOW_SIZE, onCommit = () => {} } = options;
  const metrics = { ...windowSize, scale: 1, fontScale: 1 };
  await runInAct(() => Dimensions.set({ window: metrics, screen: metrics }));

  async function launchApp(): Promise<Stores> {
    const services = { ...device.services, ...options.services };
    const stores = createStores(services);
    const frame = { x: 0, y: 0, ...windowSize };
    // Jest has no native view that measures the insets, so they are given here.
    render(
      <SafeAreaProvider initialMetrics={{ frame, insets: NO_INSETS }}>
        <Profiler id="app" onRender={onCommit}>
          <App services={services} stores={stores} />
        </Profiler>
      </SafeAreaProvider>,
    );
    await runInAct(() => {});
    return stores;
  }

  const rendered: StartedStores = {
    device,
    stores: await launchApp(),
    advanceTime,
    async restart(downtimeMs = 0) {
      // The process ends first: a reboot runs no cleanup code of the app.
      device.restart();
      screen.unmount();
      resetTimers(new Date(Date.now() + downtimeMs));
      rendered.stores = await launchApp();
      return rendered.stores;
    },
  };
  return rendered;
}
