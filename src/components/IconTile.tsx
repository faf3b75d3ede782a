import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  isAccented: boolean;
}

export function IconTile({ name, isAccented }: IconTileProps): ReactNode {
  return (
    <View style={[styles.tile, isAccented && styles.accented]}>
      <Icon name={name} color={isAccented ? 'accent' : 'softText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
  accented: { backgroundColor: colors.accentTint },
});
