import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { strings } from '../../../constants/strings';
import { colors } from '../../../constants/theme';
import { useStores } from '../../../hooks/useAppContext';
import { useStoredValue } from '../../../hooks/useStoredValue';

const text = strings.pro;

/** The trial and Buy buttons, and the progress or failure of a store operation. */
export function PurchaseButtons(): ReactNode {
  const { purchase, settingsActions } = useStores();
  const { operation, error } = useStore(purchase);
  const canStartTrial = useStoredValue(
    values => values.entitlementState === 'free',
  );
  const isBusy = operation !== null;
  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {canStartTrial && (
          <Button
            label={text.startTrial}
            variant="outlined"
            isLarge
            isDisabled={isBusy}
            style={styles.button}
            onPress={settingsActions.startTrial}
          />
        )}
        <Button
          label={text.buy}
          variant="primary"
          isLarge
          isDisabled={isBusy}
          style={styles.button}
          onPress={purchase.buy}
        />
      </View>
      {isBusy && (
        <View style={styles.progress}>
          <ActivityIndicator color={colors.accent} />
          <AppText color="secondaryText">{text.waiting}</AppText>
        </View>
      )}
      {error && (
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          color={error === 'nothingToRestore' ? 'warning' : 'danger'}
          isCentered
        >
          {text.errors[error]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 16 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    rowGap: 12,
  },
  button: { flexGrow: 1, flexBasis: 200 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
});
