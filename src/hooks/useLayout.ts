import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export interface Layout {
  isWide: boolean;
  isCompact: boolean;
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isWide: width >= sizes.wideLayoutMinWidth,
    isCompact: width < sizes.compactLayoutMaxWidth,
    isShort: height < sizes.shortLayoutMaxHeight,
  };
}
