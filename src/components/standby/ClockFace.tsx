import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextStyle,
} from 'react-native';
import { fonts } from '../../constants/theme';
import type { TimeFormat } from '../../types/services';
import { formatClock, formatDate } from '../../utils/formatTime';
import { AppText } from '../AppText';

const MIN_DATE_FONT_SIZE = 20;

interface ClockFaceProps {
  now: Date;
  format: TimeFormat;
}

function getTextSize(fontSize: number): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * 1.26) };
}

export function ClockFace({ now, format }: ClockFaceProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { digits, dayPeriod } = formatClock(now, format);
  // In portrait, the day period needs part of the width.
  const widthRatio = dayPeriod === null ? 0.29 : 0.25;
  const clockSize = Math.round(Math.min(height * 0.32, width * widthRatio));
  const dateSize = Math.max(Math.round(clockSize * 0.135), MIN_DATE_FONT_SIZE);

  return (
    <View style={styles.face}>
      <AppText color="softText" isCentered style={getTextSize(dateSize)}>
        {formatDate(now, format)}
      </AppText>
      <View style={[styles.time, { marginTop: -clockSize * 0.1 }]}>
        <AppText
          allowFontScaling={false}
          style={[styles.light, getTextSize(clockSize)]}
        >
          {digits}
        </AppText>
        {dayPeriod !== null && (
          <AppText
            allowFontScaling={false}
            color="softText"
            style={[
              styles.light,
              getTextSize(clockSize * 0.2),
              { marginLeft: clockSize * 0.05 },
            ]}
          >
            {dayPeriod}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center' },
  time: { flexDirection: 'row', alignItems: 'baseline' },
  light: { fontFamily: fonts.light },
});
