import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { photos } from '../../constants/photos';
import { strings } from '../../constants/strings';
import { fonts } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Brand } from '../Brand';
import { DimmedPhoto } from '../DimmedPhoto';

interface SetupHeroProps {
  /** A full-height column beside the form, instead of a header above it. */
  isColumn: boolean;
}

export function SetupHero({ isColumn }: SetupHeroProps): ReactNode {
  const { isSmall } = useLayout();
  const { tagline, shortTagline, promise } = strings.setup;
  return (
    <View style={[styles.hero, isColumn && styles.column]}>
      <DimmedPhoto source={photos.sunset} dimming={isColumn ? 0.3 : 0.45} />
      <View
        style={
          isColumn
            ? styles.columnContent
            : [styles.header, !isSmall && styles.tallHeader]
        }
      >
        <Brand label={strings.appName} logoSize={isSmall ? 40 : 48} />
        {isColumn ? (
          <>
            <AppText style={styles.tagline}>{tagline}</AppText>
            <AppText>{promise}</AppText>
          </>
        ) : (
          <AppText style={isSmall ? styles.smallTagline : styles.shortTagline}>
            {shortTagline}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: 28, overflow: 'hidden' },
  column: { width: '42.2%', margin: 20, marginRight: 0 },
  columnContent: { flex: 1, padding: 40 },
  header: { padding: 20, gap: 24 },
  tallHeader: { padding: 32, gap: 110 },
  tagline: {
    flex: 1,
    marginTop: 66,
    fontFamily: fonts.light,
    fontSize: 52,
    lineHeight: 58,
  },
  shortTagline: { fontFamily: fonts.light, fontSize: 38, lineHeight: 48 },
  smallTagline: { fontSize: 20, lineHeight: 26 },
});
