import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { FullScreenMessage } from '../components/FullScreenMessage';
import { NoticePill } from '../components/NoticePill';
import { PinPrompt } from '../components/pin/PinPrompt';
import { strings } from '../constants/strings';
import { useStores } from '../hooks/useAppContext';
import { AppNavigator } from './AppNavigator';

/** The navigator with the notice and the sheets above it, once storage is read. */
export function RootScreen(): ReactNode {
  const { screen, storage, pinPrompt, confirmation } = useStores();
  const baseScreen = useStore(screen, state => state.baseScreen);
  const isUnreadable = useStore(
    storage,
    state => state.status === 'unreadable',
  );
  const isPromptOpen = useStore(pinPrompt, state => state.step !== null);
  const isConfirmationOpen = useStore(
    confirmation,
    state => state.confirmation !== null,
  );

  if (baseScreen === null) {
    return (
      isUnreadable && (
        <FullScreenMessage
          icon="database-alert-outline"
          title={strings.recovery.storageTitle}
          message={strings.recovery.storageMessage}
        />
      )
    );
  }
  return (
    <>
      {/* Android has no modal views, so a screen reader would reach under a sheet. */}
      <View
        collapsable={false}
        aria-hidden={isPromptOpen || isConfirmationOpen}
        style={styles.navigator}
      >
        <AppNavigator baseScreen={baseScreen} />
      </View>
      <NoticePill />
      <ConfirmSheet />
      <PinPrompt />
    </>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});
