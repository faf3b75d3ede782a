import type { ReactNode } from 'react';
import { Row } from '../../../components/Row';
import { Toggle } from '../../../components/Toggle';
import { useStores } from '../../../hooks/useAppContext';
import { useStoredValue } from '../../../hooks/useStoredValue';

interface ToggleRowProps {
  field:
    | 'navigationRestricted'
    | 'photoEnabled'
    | 'scheduleEnabled'
    | 'apiEnabled';
  title: string;
  subtitle: ReactNode;
}

export function ToggleRow({
  field,
  title,
  subtitle,
}: ToggleRowProps): ReactNode {
  const { settingsActions } = useStores();
  const isOn = useStoredValue(values => values[field]);
  return (
    <Row title={title} subtitle={subtitle}>
      <Toggle
        label={title}
        isOn={isOn}
        onChange={value => settingsActions.saveSettings({ [field]: value })}
      />
    </Row>
  );
}
