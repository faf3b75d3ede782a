import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressArea } from './PressArea';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  /** Spreads the segments over the parent's width. */
  isFullWidth?: boolean;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  isFullWidth = false,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  // On a phone, the longest label needs more than an equal share.
  const { isCompact } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <PressArea
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => onSelect(segment.value)}
            style={[
              styles.segment,
              isFullWidth && (isCompact ? styles.spread : styles.equalWidth),
              isSelected && styles.selected,
            ]}
          >
            {segment.icon && (
              <Icon name={segment.icon} size={18} color={color} />
            )}
            <AppText
              variant="control"
              color={color}
              isCentered
              style={styles.label}
            >
              {segment.label}
            </AppText>
          </PressArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    padding: 3,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  segment: {
    minWidth: 56,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control - 3,
    borderWidth: 1,
    borderColor: colors.background,
  },
  spread: { flexGrow: 1, flexShrink: 1 },
  equalWidth: { flex: 1 },
  selected: { borderColor: colors.accent, backgroundColor: colors.card },
  label: { flexShrink: 1 },
});
