import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { Brand } from '../../../components/Brand';
import { strings } from '../../../constants/strings';
import { colors, sizes } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { SECTIONS, type Section } from '../sections';
import { CloseButton } from './CloseButton';
import { SectionView } from './SectionView';

const TOP_PADDING_DP = 28;

interface SingleColumnSettingsProps {
  initialSection: Section;
}

export function SingleColumnSettings({
  initialSection,
}: SingleColumnSettingsProps): ReactNode {
  const { isCompact } = useLayout();
  const gutter = { paddingHorizontal: isCompact ? 16 : 32 };
  const scrollViewRef = useRef<ScrollView>(null);
  const needsScrollRef = useRef(initialSection !== SECTIONS[0]);

  function scrollToInitialSection({ nativeEvent }: LayoutChangeEvent): void {
    if (needsScrollRef.current) {
      needsScrollRef.current = false;
      scrollViewRef.current?.scrollTo({
        y: nativeEvent.layout.y - TOP_PADDING_DP,
        animated: false,
      });
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, gutter]}
      >
        <View style={styles.brand}>
          <Brand label={strings.settings.title} logoSize={40} />
        </View>
        {SECTIONS.map(section => (
          <View
            key={section.id}
            onLayout={
              section === initialSection ? scrollToInitialSection : undefined
            }
          >
            <SectionView section={section} />
          </View>
        ))}
      </ScrollView>
      <View style={[styles.footer, gutter]}>
        <CloseButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: TOP_PADDING_DP, gap: 48 },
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
