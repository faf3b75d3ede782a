import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  fonts,
  radii,
  sizes,
  type ColorName,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressArea } from './PressArea';

const LABEL_COLORS = {
  primary: 'onAccent',
  outlined: 'text',
  neutral: 'text',
  danger: 'danger',
  quiet: 'secondaryText',
  plain: 'text',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  description?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A screen's or sheet's main buttons are larger than those inside a row. */
  isLarge?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  description = label,
  variant = 'neutral',
  icon,
  isLarge = false,
  isDisabled = false,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <PressArea
      aria-label={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isLarge ? 'strong' : 'control'}
        color={color}
        isCentered
        style={[styles.label, variant === 'primary' && styles.primaryLabel]}
      >
        {label}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 18,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  large: { minHeight: sizes.button },
  label: { flexShrink: 1 },
  primaryLabel: { fontFamily: fonts.semiBold },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { backgroundColor: colors.card, borderColor: colors.accent },
  neutral: {
    backgroundColor: colors.control,
    borderColor: colors.controlBorder,
  },
  danger: { backgroundColor: colors.card, borderColor: colors.danger },
  quiet: { borderWidth: 0, paddingHorizontal: 12 },
  plain: { borderWidth: 0, paddingHorizontal: 12 },
});
