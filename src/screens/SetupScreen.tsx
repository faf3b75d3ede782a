import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AddressField } from '../components/AddressField';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { CameraWakeRow } from '../components/CameraWakeRow';
import { Card } from '../components/Card';
import { HomeAppRow } from '../components/HomeAppRow';
import { Icon } from '../components/Icon';
import { SetupHero } from '../components/setup/SetupHero';
import { strings } from '../constants/strings';
import { colors } from '../constants/theme';
import { useAddressForm } from '../hooks/useAddressForm';
import { useStores } from '../hooks/useAppContext';
import { useInsetPadding } from '../hooks/useInsetPadding';
import { useLayout } from '../hooks/useLayout';

export function SetupScreen(): ReactNode {
  const { storage, screen, homeApp } = useStores();
  const { isWide, isShort, isCompact } = useLayout();
  const insetPadding = useInsetPadding();
  const [address, setAddress] = useState(() => storage.getValues().setupDraft);
  const form = useAddressForm(address, setAddress);
  const hasColumns = isWide && !isShort;

  async function openHomeChooser(): Promise<void> {
    await storage.applyAndSave({ setupDraft: address });
    await homeApp.openHomeChooser();
  }

  return (
    <View style={[styles.screen, insetPadding]}>
      {hasColumns && <SetupHero isColumn />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[
          styles.content,
          hasColumns && styles.columnContent,
          isCompact && styles.compactContent,
        ]}
      >
        {!hasColumns && <SetupHero isColumn={false} />}
        <View style={styles.form}>
          <View style={styles.heading}>
            <AppText variant="title" role="heading">
              {strings.setup.title}
            </AppText>
            <AppText variant="lead" color="secondaryText">
              {strings.setup.subtitle}
            </AppText>
          </View>
          <AddressField {...form} />
          <Card>
            <HomeAppRow onOpenChooser={openHomeChooser} />
            <CameraWakeRow offText={strings.wake.privacy} />
          </Card>
          <View style={styles.actions}>
            <Button
              label={strings.common.save}
              variant="primary"
              isLarge
              onPress={form.onSubmit}
            />
            <Button
              label={strings.setup.skip}
              variant="quiet"
              isLarge
              onPress={screen.skipSetup}
            />
          </View>
          <View style={styles.hint}>
            <Icon name="gesture-tap-hold" size={20} color="secondaryText" />
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.hintText}
            >
              {strings.setup.hint}
            </AppText>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  scroller: { flex: 1 },
  content: { flexGrow: 1, padding: 20, gap: 20 },
  columnContent: { paddingHorizontal: 40 },
  compactContent: { padding: 16 },
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 544,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
  },
  heading: { gap: 4, marginBottom: 8 },
  actions: { marginTop: 8, marginBottom: -6, gap: 6 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  hintText: { flexShrink: 1 },
});
