import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { DeviceOwnerSetup } from './controls/DeviceOwnerSetup';
import { LockModeGroup } from './controls/LockModeGroup';
import { ProOffer } from './controls/ProOffer';

const text = strings.lock;

export function LockSection(): ReactNode {
  const { lock, lockActions } = useStores();
  const isDeviceOwner = useStore(lock, state => state.isDeviceOwner);
  return (
    <>
      <ProOffer title={text.upsell} />
      <LockModeGroup />
      {isDeviceOwner ? (
        <Group label={text.ownerGroup}>
          <Row title={text.owner} subtitle={text.ownerHint}>
            <Button
              label={text.removeOwner}
              variant="danger"
              onPress={lockActions.removeDeviceOwner}
            />
          </Row>
        </Group>
      ) : (
        <DeviceOwnerSetup />
      )}
    </>
  );
}
