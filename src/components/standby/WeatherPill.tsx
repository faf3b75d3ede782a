import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { colors, radii } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { Weather, WeatherCondition } from '../../types/model';
import { formatTemperature } from '../../utils/formatTemperature';
import { isWithinDailyInterval } from '../../utils/timeOfDay';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const CONDITION_ICONS: Record<WeatherCondition, IconName> = {
  clear: 'weather-sunny',
  cloudy: 'weather-cloudy',
  rain: 'weather-rainy',
  snow: 'weather-snowy',
  storm: 'weather-lightning',
  fog: 'weather-fog',
};

interface WeatherPillProps {
  weather: Weather;
  now: Date;
}

export function WeatherPill({ weather, now }: WeatherPillProps): ReactNode {
  const { isSmall } = useLayout();
  const unit = useStoredValue(values => values.temperatureUnit);
  const isClearNight =
    weather.condition === 'clear' &&
    isWithinDailyInterval(now, '20:00', '06:00');
  return (
    <View style={[styles.pill, isSmall && styles.smallPill]}>
      <Icon
        name={
          isClearNight ? 'weather-night' : CONDITION_ICONS[weather.condition]
        }
        size={isSmall ? 30 : 40}
      />
      <AppText style={isSmall ? styles.smallTemperature : styles.temperature}>
        {formatTemperature(weather.tempC, unit)}
      </AppText>
      <View style={styles.divider} />
      <AppText
        variant="lead"
        color="softText"
        style={!isSmall && styles.condition}
      >
        {strings.standby.conditions[weather.condition]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 76,
    paddingHorizontal: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.pillBorder,
    backgroundColor: colors.photoPill,
  },
  smallPill: { minHeight: 60, paddingHorizontal: 24, gap: 12 },
  temperature: { fontSize: 36, lineHeight: 46 },
  smallTemperature: { fontSize: 27, lineHeight: 34 },
  divider: { width: 1, height: 32, backgroundColor: colors.pillDivider },
  condition: { fontSize: 24, lineHeight: 30 },
});
