import type { ReactElement } from 'react';
import type { FakeDevice } from '../createFakeDevice';
import { usePolledValue } from './usePolledValue';

interface DialogContent {
  title: string;
  actions: Record<string, () => void>;
}

function getDialogContent(device: FakeDevice): DialogContent | null {
  const { deviceLock, launcher, systemScreens } = device;
  if (deviceLock.isPinningDialogOpen) {
    return {
      title: 'Pin this app?',
      actions: {
        'No thanks': () => deviceLock.answerPinning(false),
        'Pin app': () => deviceLock.answerPinning(true),
      },
    };
  }
  const returnAction = { 'Back to Sconce': systemScreens.close };
  switch (systemScreens.currentScreen) {
    case 'homeChooser':
      return {
        title: 'Default home app',
        actions: { ...returnAction, 'Use Sconce': launcher.chooseAsHomeApp },
      };
    case 'androidSettings':
      return { title: 'Android settings', actions: returnAction };
    case 'home':
      return { title: 'Home screen', actions: returnAction };
    default:
      return null;
  }
}

/** Stands in for the Android screens that wait for the user. */
export function SystemDialog({
  device,
}: {
  device: FakeDevice;
}): ReactElement | null {
  const title = usePolledValue(() => getDialogContent(device)?.title ?? null);
  const content = getDialogContent(device);
  if (title === null || content === null) {
    return null;
  }
  return (
    <div className="system-dialog" role="dialog" aria-label={title}>
      <div>
        <h2>Shown by Android</h2>
        <h1>{title}</h1>
        {Object.entries(content.actions).map(([label, run]) => (
          <button key={label} onClick={run}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
