import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row } from '../../../components/Row';
import { Stepper } from '../../../components/Stepper';
import { useStores } from '../../../hooks/useAppContext';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { formatTimeOfDay } from '../../../utils/formatTime';
import { parseTimeOfDay, serializeTimeOfDay } from '../../../utils/timeOfDay';

const STEP_MINUTES = 15;

interface TimeOfDayRowProps {
  field: 'scheduleStartTime' | 'scheduleEndTime';
  title: string;
  subtitle?: ReactNode;
}

export function TimeOfDayRow({
  field,
  title,
  subtitle,
}: TimeOfDayRowProps): ReactNode {
  const { clock, settingsActions } = useStores();
  const format = useStore(clock);
  const time = useStoredValue(values => values[field]);
  // The API can store a time between two steps.
  const stepIndex = parseTimeOfDay(time) / STEP_MINUTES;
  return (
    <Row title={title} subtitle={subtitle}>
      <Stepper
        label={title}
        valueText={formatTimeOfDay(time, format)}
        previous={serializeTimeOfDay((Math.ceil(stepIndex) - 1) * STEP_MINUTES)}
        next={serializeTimeOfDay((Math.floor(stepIndex) + 1) * STEP_MINUTES)}
        onChange={value => settingsActions.saveSettings({ [field]: value })}
      />
    </Row>
  );
}
