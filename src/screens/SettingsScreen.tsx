import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { useInsetPadding } from '../hooks/useInsetPadding';
import { useLayout } from '../hooks/useLayout';
import { SingleColumnSettings } from './settings/layout/SingleColumnSettings';
import { TwoColumnSettings } from './settings/layout/TwoColumnSettings';

export function SettingsScreen(): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={[styles.screen, useInsetPadding()]}>
      {isWide ? <TwoColumnSettings /> : <SingleColumnSettings />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
