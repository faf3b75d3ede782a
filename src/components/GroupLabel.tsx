import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface GroupLabelProps {
  label: string;
}

export function GroupLabel({ label }: GroupLabelProps): ReactNode {
  return (
    <AppText variant="groupLabel" color="secondaryText" style={styles.label}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 4, marginBottom: 9 },
});
