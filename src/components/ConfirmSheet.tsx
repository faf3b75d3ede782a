import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../constants/strings';
import { useStores } from '../hooks/useAppContext';
import { useLastPresent } from '../hooks/useLastPresent';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

export function ConfirmSheet(): ReactNode {
  const { confirmation } = useStores();
  const openConfirmation = useStore(confirmation, state => state.confirmation);
  const shownConfirmation = useLastPresent(openConfirmation);
  if (shownConfirmation === null) {
    return null;
  }
  const { title, message, action } = strings.confirmations[shownConfirmation];

  function cancelRequest(): void {
    confirmation.respond(false);
  }

  return (
    <Sheet isOpen={openConfirmation !== null} onDismiss={cancelRequest}>
      <View style={styles.content}>
        <SheetHeader title={title} message={message} />
        <Button
          label={action}
          variant="danger"
          isLarge
          onPress={() => confirmation.respond(true)}
        />
        <Button label={strings.common.cancel} isLarge onPress={cancelRequest} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
