import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { GroupLabel } from './GroupLabel';

interface GroupProps {
  label: string;
  footnote?: string;
  children: ReactNode;
}

export function Group({ label, footnote, children }: GroupProps): ReactNode {
  return (
    <View>
      <GroupLabel label={label} />
      <Card>{children}</Card>
      {footnote !== undefined && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: 4, marginTop: 10 },
});
