import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CameraWakeRow } from '../../components/CameraWakeRow';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { useCameraWakeStatus } from '../../hooks/useCameraWakeStatus';
import { AndroidSettingsRow } from './controls/AndroidSettingsRow';

const text = strings.wake;

export function WakeSection(): ReactNode {
  const { cameraWake, settingsActions } = useStores();
  const status = useCameraWakeStatus();
  return (
    <Group label={text.group} footnote={text.explanation}>
      <Row title={text.tap} value={strings.common.always} />
      <CameraWakeRow offText={text.statuses.off} />
      {status === 'disabledByHub' && (
        <Row title={text.override} subtitle={text.overrideHint}>
          <Button
            label={text.clearOverride}
            onPress={() =>
              settingsActions.reportSave(cameraWake.saveHubOverride(null))
            }
          />
        </Row>
      )}
      {status === 'permissionNeeded' && (
        <AndroidSettingsRow
          title={text.permission}
          subtitle={text.permissionHint}
        />
      )}
    </Group>
  );
}
