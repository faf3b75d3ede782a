import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { colors, fonts, sizes } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { AppText } from '../AppText';
import { FloatingPill } from '../FloatingPill';
import { Icon } from '../Icon';
import { PressArea } from '../PressArea';

interface OfflineBannerProps {
  /** `performance.now()` of the next attempt, or null during an attempt. */
  retryAt: number | null;
  onRetry(): void;
}

export function OfflineBanner({
  retryAt,
  onRetry,
}: OfflineBannerProps): ReactNode {
  const { isCompact } = useLayout();
  const seconds = useSecondsUntil(retryAt) ?? 0;
  return (
    <FloatingPill bottom={24}>
      {!isCompact && <Icon name="wifi-off" size={24} color="warning" />}
      <AppText isTabular style={styles.message}>
        {seconds > 0 ? strings.panel.offline(seconds) : strings.panel.retrying}
      </AppText>
      <View style={styles.divider} />
      <PressArea
        aria-label={strings.panel.retryNow}
        onPress={onRetry}
        style={styles.action}
      >
        <AppText color="accent" style={styles.actionLabel}>
          {strings.panel.retryNow}
        </AppText>
      </PressArea>
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
  divider: { width: 1, height: 24, backgroundColor: colors.pillDivider },
  action: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    justifyContent: 'center',
  },
  actionLabel: { fontFamily: fonts.semiBold },
});
