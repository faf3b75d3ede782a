import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FullScreenMessageProps {
  /** Without an icon, a progress indicator shows. */
  icon?: IconName;
  title: string;
  message?: string;
}

export function FullScreenMessage({
  icon,
  title,
  message,
}: FullScreenMessageProps): ReactNode {
  const { isShort, isSmall } = useLayout();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.screen, isShort && styles.short]}
    >
      <View style={styles.circle}>
        {icon ? (
          <Icon name={icon} size={46} color="secondaryText" />
        ) : (
          <ActivityIndicator size="large" color={colors.accent} />
        )}
      </View>
      <AppText
        variant={isSmall ? 'heading' : 'title'}
        role="heading"
        isCentered
        numberOfLines={4}
        style={styles.title}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          variant="lead"
          color="secondaryText"
          isCentered
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    padding: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  // Leaves room for the offline banner.
  short: { paddingBottom: 92 },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { marginTop: 24, width: '100%', maxWidth: 760 },
  message: { marginTop: 12, maxWidth: 520 },
});
