import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../constants/theme';
import { AppText } from './AppText';

interface RowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Reserves more width for the text, as a command or a token needs. */
  isTextWide?: boolean;
  /** Read-only text at the end of the row. */
  value?: string;
  /** The controls. They move under the text when the row is too narrow for both. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  leading,
  isTextWide = false,
  value,
  children,
}: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.text, isTextWide && styles.wideText]}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: 20,
    paddingVertical: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 16,
    rowGap: 12,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  wideText: { flexBasis: 280 },
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
});
