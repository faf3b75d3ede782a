import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { useStoredValue } from '../../hooks/useStoredValue';
import { hasPin, isProActive } from '../../utils/entitlement';
import { ProOffer } from './controls/ProOffer';

const text = strings.pin;

export function PinSection(): ReactNode {
  const { pinPrompt } = useStores();
  const hasPro = useStoredValue(isProActive);
  const isPinSet = useStoredValue(hasPin);
  return (
    <>
      <ProOffer title={text.upsell} />
      <Group label={text.group} footnote={text.explanation}>
        {isPinSet ? (
          <Row
            title={hasPro ? text.onTitle : text.notEnforcedTitle}
            subtitle={hasPro ? text.onHint : text.notEnforcedHint}
          >
            {hasPro && (
              <Button label={text.change} onPress={pinPrompt.choosePin} />
            )}
            <Button
              label={text.remove}
              variant="danger"
              onPress={pinPrompt.removePin}
            />
          </Row>
        ) : (
          <Row title={text.offTitle} subtitle={text.offHint}>
            <Button
              label={text.set}
              variant="outlined"
              icon="dialpad"
              isDisabled={!hasPro}
              onPress={pinPrompt.choosePin}
            />
          </Row>
        )}
      </Group>
    </>
  );
}
