import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CameraWakeRow } from '../../components/CameraWakeRow';
import { Group } from '../../components/Group';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { useCameraWakeStatus } from '../../hooks/useCameraWakeStatus';
import { AndroidSettingsRow } from './controls/AndroidSettingsRow';

const text = strings.wake;

const EXPLANATIONS = [
  ['walk', text.explanations.wakes],
  ['weather-sunset', text.explanations.ignores],
  ['shield-check-outline', text.explanations.privacy],
] as const;

export function WakeSection(): ReactNode {
  const { cameraWake, settingsActions } = useStores();
  const status = useCameraWakeStatus();
  return (
    <>
      <Group label={text.group}>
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
      <Group label={text.explanationGroup}>
        {EXPLANATIONS.map(([icon, [title, subtitle]]) => (
          <Row
            key={icon}
            leading={<IconTile name={icon} isAccented={false} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </Group>
    </>
  );
}
