import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

interface CardProps {
  children: ReactNode;
}

/** Stacks its children with a divider between them. */
export function Card({ children }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={index > 0 && styles.divided}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
