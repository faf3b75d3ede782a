import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../assets/logo.png';
import { AppText } from './AppText';

interface BrandProps {
  label: string;
  logoSize: number;
}

export function Brand({ label, logoSize }: BrandProps): ReactNode {
  return (
    <View style={styles.brand}>
      <Image source={logo} style={{ width: logoSize, height: logoSize }} />
      <AppText variant="heading" role="heading">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
