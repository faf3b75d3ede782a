import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';
import { ICON_GLYPHS } from '../constants/iconGlyphs';
import { colors, type ColorName } from '../constants/theme';

export type IconName = keyof typeof ICON_GLYPHS;

/** The material-design-icons package adds this font to the Android build. */
const MaterialDesignIcons = createIconSet(ICON_GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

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
