import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SheetHeaderProps {
  title: string;
  message: string;
}

export function SheetHeader({ title, message }: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, marginBottom: 10 },
  message: { lineHeight: 25 },
});
