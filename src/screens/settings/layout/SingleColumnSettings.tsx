import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Brand } from '../../../components/Brand';
import { strings } from '../../../constants/strings';
import { colors, sizes } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { SECTIONS } from '../sections';
import { CloseButton } from './CloseButton';
import { SectionView } from './SectionView';

export function SingleColumnSettings(): ReactNode {
  const { isCompact } = useLayout();
  const gutter = { paddingHorizontal: isCompact ? 16 : 32 };
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, gutter]}
      >
        <View style={styles.brand}>
          <Brand label={strings.settings.title} logoSize={40} />
        </View>
        {SECTIONS.map(section => (
          <SectionView key={section.id} section={section} />
        ))}
      </ScrollView>
      <View style={[styles.footer, gutter]}>
        <CloseButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 28, gap: 48 },
  brand: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    marginBottom: -20,
    alignSelf: 'center',
  },
  footer: {
    paddingVertical: 16,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
    backgroundColor: colors.sheet,
  },
});
