import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, radii, sizes } from '../constants/theme';
import { useStores } from '../hooks/useAppContext';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  hasError: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  onChangeText(text: string): void;
  onBlur?(): void;
}

export function TextField({
  label,
  icon,
  hasError,
  frameStyle,
  style,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { activity } = useStores();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={24} color="secondaryText" />}
      <TextInput
        {...inputProps}
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        cursorColor={colors.accent}
        placeholderTextColor={colors.placeholder}
        onChangeText={text => {
          // The keyboard produces no touch events.
          activity.recordInteraction();
          onChangeText(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 18,
  },
});
