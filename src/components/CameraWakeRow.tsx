import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { strings } from '../constants/strings';
import { useStores } from '../hooks/useAppContext';
import { useCameraWakeStatus } from '../hooks/useCameraWakeStatus';
import { useStoredValue } from '../hooks/useStoredValue';
import { formatMinutes } from '../utils/formatTime';
import { Row } from './Row';
import { StatusText } from './StatusText';
import { Toggle } from './Toggle';

interface CameraWakeRowProps {
  /** The subtitle while camera wake is off. */
  offText: string;
}

export function CameraWakeRow({ offText }: CameraWakeRowProps): ReactNode {
  const { cameraWake, settingsActions } = useStores();
  const status = useCameraWakeStatus();
  const didEnableStandby = useStore(
    cameraWake,
    state => state.didEnableStandby,
  );
  const { cameraWakeUser, standbyMinutes, scheduleEnabled } = useStoredValue(
    values => values,
  );

  function getStandbyNote(): string | null {
    if (standbyMinutes === 0) {
      return scheduleEnabled ? null : strings.wake.standbyNever;
    }
    return didEnableStandby
      ? strings.wake.standbyEnabled(formatMinutes(standbyMinutes))
      : null;
  }

  const subtitle =
    status === 'off' ? (
      offText
    ) : (
      <StatusText
        label={strings.wake.statuses[status]}
        color={status === 'on' ? 'accent' : 'warning'}
        detail={status === 'on' ? getStandbyNote() : null}
      />
    );

  return (
    <Row title={strings.wake.camera} subtitle={subtitle}>
      <Toggle
        label={strings.wake.camera}
        isOn={
          cameraWakeUser &&
          status !== 'permissionNeeded' &&
          status !== 'noFrontCamera'
        }
        isDisabled={status === 'noFrontCamera'}
        onChange={isOn =>
          settingsActions.reportSave(cameraWake.setEnabled(isOn))
        }
      />
    </Row>
  );
}
