import { useState, type ReactElement } from 'react';
import type { FakeDevice } from '../createFakeDevice';
import { SCENARIO_NAMES } from '../scenarios';
import { ControlRow } from './ControlRow';
import { CONTROL_GROUPS, type PreviewControls } from './previewControls';
import { usePolledValue } from './usePolledValue';

const LOCK_LABELS = {
  none: 'None',
  pinning: 'Pinned',
  deviceOwner: 'Owner',
};

function formatTabletTime(): string {
  return new Date().toLocaleString('en-GB', {
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
}

function DeviceStatus({ device }: { device: FakeDevice }): ReactElement {
  const readings = {
    Brightness: usePolledValue(() => device.display.brightness ?? 'Unset'),
    Lock: usePolledValue(() => LOCK_LABELS[device.deviceLock.activeMode]),
    Camera: usePolledValue(() =>
      device.presenceCamera.getSessionCount() > 0 ? 'On' : 'Off',
    ),
    Clock: usePolledValue(formatTabletTime),
  };
  return (
    <dl className="drawer-status">
      {Object.entries(readings).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

interface ControlDrawerProps {
  device: FakeDevice;
  controls: PreviewControls;
}

export function ControlDrawer({
  device,
  controls,
}: ControlDrawerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <button className="drawer-tab" onClick={() => setIsOpen(true)}>
        Preview controls
      </button>
    );
  }
  return (
    <aside className="drawer" aria-label="Preview controls">
      <header>
        <h1>Preview controls</h1>
        <button onClick={() => setIsOpen(false)}>Hide</button>
        <DeviceStatus device={device} />
      </header>
      <section>
        <h2>Start over as</h2>
        {SCENARIO_NAMES.map(name => (
          <a key={name} href={`?scenario=${name}`}>
            {name}
          </a>
        ))}
      </section>
      {Object.entries(CONTROL_GROUPS).map(([heading, names]) => (
        <section key={heading}>
          <h2>{heading}</h2>
          {names.map(name => (
            <ControlRow key={name} control={controls[name]} />
          ))}
        </section>
      ))}
    </aside>
  );
}
