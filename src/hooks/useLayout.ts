import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export interface Layout {
  isWide: boolean;
  isCompact: boolean;
  isShort: boolean;
  /** Compact or short. */
  isSmall: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCompact = width < sizes.compactLayoutMaxWidth;
  const isShort = height < sizes.shortLayoutMaxHeight;
  return {
    isWide: width >= sizes.wideLayoutMinWidth,
    isCompact,
    isShort,
    isSmall: isCompact || isShort,
  };
}
