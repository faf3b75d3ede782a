import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { PressArea } from './PressArea';

interface IconButtonProps
  extends Pick<PressableProps, 'onPress' | 'onLongPress' | 'onPressOut'> {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  isDisabled = false,
  ...pressHandlers
}: IconButtonProps): ReactNode {
  return (
    <PressArea
      {...pressHandlers}
      aria-label={label}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon name={icon} />
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
});
