import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { sizes } from '../../../constants/theme';
import { getSectionTitle, type Section } from '../sections';

interface SectionViewProps {
  section: Section;
}

export function SectionView({ section }: SectionViewProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="title" role="heading" style={styles.title}>
        {getSectionTitle(section)}
      </AppText>
      <section.Content />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: 24,
  },
  title: { marginHorizontal: 4 },
});
