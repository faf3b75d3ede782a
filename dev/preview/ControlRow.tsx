import type { ReactElement } from 'react';
import type { Choice, Control, Toggle } from './control';
import { usePolledValue } from './usePolledValue';

function ToggleRow({ toggle }: { toggle: Toggle }): ReactElement {
  const isOn = usePolledValue(toggle.get);
  return (
    <label className="drawer-row">
      {toggle.label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => toggle.set(event.target.checked)}
      />
    </label>
  );
}

function ChoiceRow({ choice }: { choice: Choice }): ReactElement {
  const selectedValue = usePolledValue(choice.get);
  return (
    <label className="drawer-row">
      {choice.label}
      <select
        value={selectedValue}
        onChange={event => choice.set(event.target.value)}
      >
        {Object.entries(choice.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

export function ControlRow({ control }: { control: Control }): ReactElement {
  switch (control.kind) {
    case 'toggle':
      return <ToggleRow toggle={control} />;
    case 'choice':
      return <ChoiceRow choice={control} />;
    case 'action':
      return <button onClick={control.run}>{control.label}</button>;
  }
}
