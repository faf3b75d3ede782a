import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../constants/strings';
import { useStores } from '../hooks/useAppContext';
import type { Notice } from '../stores/noticeStore';
import { AppText } from './AppText';
import { FloatingPill } from './FloatingPill';
import { Icon } from './Icon';

const WARNINGS: Notice[] = [
  'saveFailed',
  'siteDataFailed',
  'navigationBlocked',
  'systemScreenFailed',
  'pinNotSet',
  'deviceOwnerUnavailable',
  'deviceOwnerFailed',
];

/** Above the offline banner and the Close button. */
const BOTTOM_DP = 100;

export function NoticePill(): ReactNode {
  const notice = useStore(useStores().notices, state => state.notice);
  if (notice === null) {
    return null;
  }
  const isWarning = WARNINGS.includes(notice);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <FloatingPill key={notice} bottom={BOTTOM_DP}>
        <Icon
          name={isWarning ? 'alert-circle-outline' : 'check-circle-outline'}
          size={24}
          color={isWarning ? 'warning' : 'accent'}
        />
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          style={styles.message}
        >
          {strings.notices[notice]}
        </AppText>
      </FloatingPill>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  message: { flexShrink: 1 },
});
