import { MINUTE_MS } from '../constants/limits';
import type { SoftKeyboard } from '../types/services';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { watchState } from '../utils/watchState';
import type { ActivityStore } from './activityStore';
import type { EnvironmentStore } from './environmentStore';

/** Long, because typing in an embedded frame is not reported as activity. */
const KEYBOARD_TIMEOUT_MS = 15 * MINUTE_MS;

interface Dependencies {
  activity: ActivityStore;
  environment: EnvironmentStore;
  keyboard: SoftKeyboard;
  deadlines: DeadlineGroup;
}

/** Hides an unused keyboard, which would otherwise prevent standby indefinitely. */
export function startKeyboardTimeout({
  activity,
  environment,
  keyboard,
  deadlines,
}: Dependencies): void {
  const timeout = deadlines.create(() => keyboard.hide());

  function restartTimeout(): void {
    timeout.schedule(
      environment.getState().isKeyboardOpen ? KEYBOARD_TIMEOUT_MS : Infinity,
    );
  }

  activity.subscribe(restartTimeout);
  watchState(environment, state => state.isKeyboardOpen, restartTimeout);
}
