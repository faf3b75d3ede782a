import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DimmedPhoto } from '../../components/DimmedPhoto';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { photos } from '../../constants/photos';
import { strings } from '../../constants/strings';
import { useStores } from '../../hooks/useAppContext';
import { useEntitlementLabel } from '../../hooks/useEntitlementLabel';
import { useLayout } from '../../hooks/useLayout';
import { useStoredValue } from '../../hooks/useStoredValue';
import { PurchaseButtons } from './controls/PurchaseButtons';

const text = strings.pro;

/** Keeps the buttons and their result in view on a small tablet. */
const HERO_HEIGHT_RATIO = 0.26;
const HERO_MAX_HEIGHT_DP = 210;

const FEATURES = [
  ['lock-outline', text.features.lock],
  ['api', text.features.api],
  ['dialpad', text.features.pin],
] as const;

export function ProSection(): ReactNode {
  const { purchase } = useStores();
  const { height } = useWindowDimensions();
  const { isCompact } = useLayout();
  const isBusy = useStore(purchase, state => state.operation !== null);
  const entitlementState = useStoredValue(values => values.entitlementState);
  const entitlementLabel = useEntitlementLabel();
  const isOwned = entitlementState === 'owned';
  return (
    <>
      <Card>
        <View
          style={[
            styles.hero,
            {
              minHeight: Math.min(
                height * HERO_HEIGHT_RATIO,
                HERO_MAX_HEIGHT_DP,
              ),
            },
          ]}
        >
          <DimmedPhoto source={photos.picosDeEuropa} dimming={0.6} />
          <View style={styles.heroText}>
            <Badge label={entitlementLabel} isOnPhoto />
            <AppText
              style={isCompact ? styles.compactHeadline : styles.headline}
            >
              {isOwned ? text.ownedHeadline : text.headline}
            </AppText>
            <AppText>{isOwned ? text.ownedSubline : text.subline}</AppText>
          </View>
        </View>
        {FEATURES.map(([icon, [title, subtitle]]) => (
          <Row
            key={icon}
            leading={<IconTile name={icon} isAccented />}
            title={title}
            subtitle={subtitle}
          >
            {isOwned && <Icon name="check" color="accent" />}
          </Row>
        ))}
      </Card>
      {!isOwned && (
        <View style={styles.actions}>
          <PurchaseButtons />
          <Button
            label={text.restore}
            variant="quiet"
            isLarge
            isDisabled={isBusy}
            onPress={purchase.restore}
          />
          {entitlementState !== 'free' && (
            <AppText variant="caption" color="secondaryText" isCentered>
              {entitlementState === 'trial'
                ? text.trialHint
                : text.trialEndedHint}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  heroText: { padding: 20, gap: 8 },
  headline: { fontSize: 34, lineHeight: 42 },
  compactHeadline: { fontSize: 26, lineHeight: 32 },
  actions: { gap: 10 },
});
