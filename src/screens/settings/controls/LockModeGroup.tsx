import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import {
  SegmentedControl,
  type Segment,
} from '../../../components/SegmentedControl';
import { strings } from '../../../constants/strings';
import { useStores } from '../../../hooks/useAppContext';
import { useLayout } from '../../../hooks/useLayout';
import { useStoredValue } from '../../../hooks/useStoredValue';
import type { LockMode } from '../../../types/model';
import {
  getEnforcedLockMode,
  hasPin,
  isProActive,
} from '../../../utils/entitlement';

const text = strings.lock;

export function LockModeGroup(): ReactNode {
  const { lock, lockActions } = useStores();
  const { isDeviceOwner, activeMode } = useStore(lock);
  const lockMode = useStoredValue(getEnforcedLockMode);
  const hasPro = useStoredValue(isProActive);
  const isPinSet = useStoredValue(hasPin);
  const { isCompact } = useLayout();
  const isLocked = activeMode !== 'none';

  const segments: Segment<LockMode>[] = [
    { value: 'none', label: text.modes.none },
    { value: 'pinning', label: text.modes.pinning, isDisabled: !hasPro },
    {
      value: 'deviceOwner',
      label: text.modes.deviceOwner,
      icon: isDeviceOwner || isCompact ? undefined : 'lock-outline',
      isDisabled: !hasPro,
    },
  ];

  return (
    <Group
      label={text.modeGroup}
      footnote={lockMode !== 'none' && !isPinSet ? text.noPin : undefined}
    >
      <View style={styles.modes}>
        <SegmentedControl
          label={text.modeGroup}
          segments={segments}
          selectedValue={lockMode}
          isFullWidth
          onSelect={lockActions.chooseMode}
        />
        <AppText variant="caption" color="secondaryText">
          {text.modeHints[lockMode]}
        </AppText>
      </View>
      {(lockMode !== 'none' || isLocked) && (
        <Row
          title={isLocked ? text.locked : text.notLocked}
          subtitle={isLocked ? text.lockedHint : text.notLockedHint}
        >
          {!isLocked && (
            <Button
              label={text.lockNow}
              variant="outlined"
              icon="lock-outline"
              onPress={lock.applyLock}
            />
          )}
          <Button
            label={text.exit}
            variant="danger"
            icon="lock-open-variant-outline"
            onPress={() => lockActions.chooseMode('none')}
          />
        </Row>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  modes: { padding: 20, gap: 14 },
});
