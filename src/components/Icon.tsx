import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';
import { colors, type ColorName } from '../constants/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactNode {
  return (
    <MaterialDesignIcons
      aria-hidden
      testID={`icon-${name}`}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
