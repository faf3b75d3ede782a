import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { useInsetPadding } from '../hooks/useInsetPadding';
import { useLayout } from '../hooks/useLayout';
import { SingleColumnSettings } from './settings/layout/SingleColumnSettings';
import { TwoColumnSettings } from './settings/layout/TwoColumnSettings';
import { SECTIONS } from './settings/sections';

export function SettingsScreen(): ReactNode {
  const { isWide } = useLayout();
  // Held here, so that it survives a rotation between the two layouts.
  const [section, setSection] = useState(SECTIONS[0]);
  return (
    <View style={[styles.screen, useInsetPadding()]}>
      {isWide ? (
        <TwoColumnSettings selectedSection={section} onSelect={setSection} />
      ) : (
        <SingleColumnSettings initialSection={section} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
