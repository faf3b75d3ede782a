import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { strings } from '../../../constants/strings';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { isProActive } from '../../../utils/entitlement';
import { PurchaseButtons } from './PurchaseButtons';

interface ProOfferProps {
  title: string;
}

/** Heads a paid section while Pro is inactive. */
export function ProOffer({ title }: ProOfferProps): ReactNode {
  const hasPro = useStoredValue(isProActive);
  const hasTrialEnded = useStoredValue(
    values => values.entitlementState === 'trialExpired',
  );
  if (hasPro) {
    return null;
  }
  return (
    <Card>
      <View>
        <Row
          leading={<IconTile name="star-four-points-outline" isAccented />}
          title={title}
          subtitle={
            hasTrialEnded
              ? strings.pro.upsellAfterTrial
              : strings.pro.upsellHint
          }
        />
        <View style={styles.buttons}>
          <PurchaseButtons />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: 20, paddingTop: 2 },
});
