import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOUBLE_TAP_MS } from '../constants/limits';
import { colors, motion, radii, sizes } from '../constants/theme';

interface SheetProps {
  isOpen: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export function Sheet({ isOpen, onDismiss, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const openedAtRef = useRef(0);

  useEffect(() => {
    openedAtRef.current = performance.now();
  }, [isOpen]);

  /** The second tap of a double tap on the opening button lands on the backdrop. */
  function handleBackdropPress(): void {
    if (performance.now() - openedAtRef.current >= DOUBLE_TAP_MS) {
      onDismiss();
    }
  }

  return (
    <Modal
      isVisible={isOpen}
      // A second window could bring the system bars back.
      coverScreen={false}
      backdropOpacity={0.6}
      animationInTiming={motion.slideMs}
      animationOutTiming={motion.slideMs}
      backdropTransitionInTiming={motion.slideMs}
      backdropTransitionOutTiming={motion.slideMs}
      swipeDirection="down"
      propagateSwipe
      onSwipeComplete={onDismiss}
      onBackdropPress={handleBackdropPress}
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      <View
        role="dialog"
        aria-modal
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.handle} />
        <ScrollView keyboardShouldPersistTaps="handled">
          {/* As the responder, this keeps the modal's swipe from blocking a scroll. */}
          <View style={styles.content} onStartShouldSetResponder={() => true}>
            {children}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    maxHeight: '96%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: 12,
    marginBottom: 22,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  content: { paddingHorizontal: 28, paddingBottom: 28 },
});
