import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
} from 'react-native';
import { colors } from '../constants/theme';

interface DimmedPhotoProps {
  source: ImageSourcePropType;
  /** Opacity of the black overlay, 0 to 1. */
  dimming: number;
}

/** Covers its parent. */
export function DimmedPhoto({ source, dimming }: DimmedPhotoProps): ReactNode {
  return (
    <View aria-hidden testID="photo" style={StyleSheet.absoluteFill}>
      <Image
        source={source}
        resizeMode="cover"
        fadeDuration={0}
        style={styles.photo}
      />
      <View
        style={[StyleSheet.absoluteFill, styles.overlay, { opacity: dimming }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: '100%' },
  overlay: { backgroundColor: colors.black },
});
