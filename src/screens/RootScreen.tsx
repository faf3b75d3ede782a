import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { FullScreenMessage } from '../components/FullScreenMessage';
import { NoticePill } from '../components/NoticePill';
import { PinPrompt } from '../components/pin/PinPrompt';
import { strings } from '../constants/strings';
import { useStores } from '../hooks/useAppContext';
import { AppNavigator } from './AppNavigator';

/** The navigator with the sheets and the notice above it, once storage is read. */
export function RootScreen(): ReactNode {
  const { screen, storage } = useStores();
  const baseScreen = useStore(screen, state => state.baseScreen);
  const isUnreadable = useStore(
    storage,
    state => state.status === 'unreadable',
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
      <AppNavigator baseScreen={baseScreen} />
      <ConfirmSheet />
      <PinPrompt />
      <NoticePill />
    </>
  );
}
