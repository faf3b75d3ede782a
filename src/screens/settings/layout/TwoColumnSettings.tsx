import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Brand } from '../../../components/Brand';
import { strings } from '../../../constants/strings';
import { colors } from '../../../constants/theme';
import { useStores } from '../../../hooks/useAppContext';
import type { Section } from '../sections';
import { CloseButton } from './CloseButton';
import { SectionList } from './SectionList';
import { SectionView } from './SectionView';

interface TwoColumnSettingsProps {
  selectedSection: Section;
  onSelect(section: Section): void;
}

export function TwoColumnSettings({
  selectedSection,
  onSelect,
}: TwoColumnSettingsProps): ReactNode {
  const { settingsActions } = useStores();

  function selectSection(section: Section): void {
    if (section.id === 'siteData') {
      settingsActions.clearSiteData();
    } else {
      onSelect(section);
    }
  }

  return (
    <View style={styles.columns}>
      <View style={styles.rail}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.railContent}
        >
          <View style={styles.brand}>
            <Brand label={strings.settings.title} logoSize={40} />
          </View>
          <SectionList
            selectedSection={selectedSection}
            onSelect={selectSection}
          />
        </ScrollView>
        <View style={styles.footer}>
          <CloseButton />
        </View>
      </View>
      <ScrollView
        key={selectedSection.id}
        keyboardShouldPersistTaps="handled"
        style={styles.detail}
        contentContainerStyle={styles.detailContent}
      >
        <SectionView section={selectedSection} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  rail: {
    width: '33%',
    maxWidth: 368,
    borderRightWidth: 1,
    borderRightColor: colors.raised,
    backgroundColor: colors.sheet,
  },
  railContent: { paddingHorizontal: 20 },
  brand: { paddingHorizontal: 12, paddingTop: 28, paddingBottom: 22 },
  footer: { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 24 },
  detail: { flex: 1 },
  detailContent: { padding: 32 },
});
