import type { ReactNode } from 'react';
import { Row } from '../../../components/Row';
import { Stepper } from '../../../components/Stepper';
import { useStores } from '../../../hooks/useAppContext';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { formatMinutes } from '../../../utils/formatTime';
import { portableSettingsSchemas } from '../../../utils/settingsSchemas';

const MINUTE_STEPS = [
  0, 1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 720, 1440,
];

interface MinutesRowProps {
  field: 'standbyMinutes' | 'idleReturnMinutes' | 'refreshMinutes';
  title: string;
  subtitle: string;
}

export function MinutesRow({
  field,
  title,
  subtitle,
}: MinutesRowProps): ReactNode {
  const { settingsActions } = useStores();
  // The API can store a value between two steps.
  const minutes = useStoredValue(values => values[field]);
  const steps = MINUTE_STEPS.filter(
    step => portableSettingsSchemas[field].safeParse(step).success,
  );
  return (
    <Row title={title} subtitle={subtitle}>
      <Stepper
        label={title}
        valueText={formatMinutes(minutes)}
        previous={steps.filter(step => step < minutes).pop()}
        next={steps.find(step => step > minutes)}
        onChange={value => settingsActions.saveSettings({ [field]: value })}
      />
    </Row>
  );
}
