import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for a number that changes in place. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        styles.text,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
