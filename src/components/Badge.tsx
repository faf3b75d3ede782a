import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  isOnPhoto?: boolean;
}

export function Badge({ label, isOnPhoto = false }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, isOnPhoto && styles.onPhoto]}>
      <AppText variant="badge" color={isOnPhoto ? 'text' : 'accent'} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    paddingHorizontal: 9,
    paddingVertical: 4.5,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  onPhoto: { alignSelf: 'flex-start', backgroundColor: colors.scrim },
});
