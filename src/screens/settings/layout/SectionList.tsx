import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { PressArea } from '../../../components/PressArea';
import { strings } from '../../../constants/strings';
import { colors, radii } from '../../../constants/theme';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { isProActive } from '../../../utils/entitlement';
import { getSectionTitle, SECTIONS, type Section } from '../sections';
import { useSectionSummaries } from './useSectionSummaries';

interface SectionListProps {
  selectedSection: Section;
  onSelect(section: Section): void;
}

export function SectionList({
  selectedSection,
  onSelect,
}: SectionListProps): ReactNode {
  const summaries = useSectionSummaries();
  const hasPro = useStoredValue(isProActive);
  return (
    <View role="tablist" style={styles.list}>
      {SECTIONS.map(section => {
        const isSelected = section === selectedSection;
        return (
          <PressArea
            key={section.id}
            role="tab"
            aria-label={getSectionTitle(section)}
            aria-selected={isSelected}
            accessibilityHint={summaries[section.id]}
            onPress={() => onSelect(section)}
            style={[styles.item, isSelected && styles.selected]}
          >
            <IconTile name={section.icon} isAccented={isSelected} />
            <View style={styles.text}>
              <AppText variant="strong">{getSectionTitle(section)}</AppText>
              <AppText
                variant="caption"
                color="secondaryText"
                numberOfLines={2}
              >
                {summaries[section.id]}
              </AppText>
            </View>
            {section.needsPro && !hasPro && (
              <Badge label={strings.common.pro} />
            )}
          </PressArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2 },
  item: {
    minHeight: 64,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: radii.key,
  },
  selected: { backgroundColor: colors.raised },
  text: { flex: 1 },
});
