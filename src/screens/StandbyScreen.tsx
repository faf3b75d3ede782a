import type { ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { CornerHotspot } from '../components/CornerHotspot';
import { DimmedPhoto } from '../components/DimmedPhoto';
import { ClockFace } from '../components/standby/ClockFace';
import { PresenceSensor } from '../components/standby/PresenceSensor';
import { WeatherPill } from '../components/standby/WeatherPill';
import { photos } from '../constants/photos';
import { strings } from '../constants/strings';
import { colors, motion } from '../constants/theme';
import { useStores } from '../hooks/useAppContext';
import { useEntrance } from '../hooks/useEntrance';
import { useStoredValue } from '../hooks/useStoredValue';
import { getLocalDayIndex } from '../utils/formatTime';
import { getBurnInOffset } from '../utils/getBurnInOffset';

const DAILY_PHOTOS = Object.values(photos);
const PHOTO_DIMMING = 0.6;

export function StandbyScreen(): ReactNode {
  const stores = useStores();
  const { height } = useWindowDimensions();
  const clock = useStore(stores.clock);
  const weather = useStore(stores.weather, state => state.currentWeather);
  const photoEnabled = useStoredValue(values => values.photoEnabled);
  const opacity = useEntrance(motion.fadeMs);

  const now = new Date(clock.minuteStartMs);
  const photo =
    DAILY_PHOTOS[Math.abs(getLocalDayIndex(now)) % DAILY_PHOTOS.length];
  const offset = getBurnInOffset(clock.minuteStartMs);
  const contentStyle = {
    paddingTop: height * 0.125,
    paddingBottom: Math.min(height * 0.09, 48),
    transform: [{ translateX: offset.x }, { translateY: offset.y }],
  };

  function openSettings(): void {
    stores.standby.wake();
    stores.screen.openSettings();
  }

  return (
    <Animated.View style={[styles.screen, { opacity }]}>
      {photoEnabled && <DimmedPhoto source={photo} dimming={PHOTO_DIMMING} />}
      <View style={[styles.content, contentStyle]}>
        <ClockFace now={now} format={clock} />
        {weather && <WeatherPill weather={weather} now={now} />}
      </View>
      <Pressable
        role="button"
        aria-label={strings.standby.wake}
        style={StyleSheet.absoluteFill}
        // A finger wakes the panel on contact; a screen reader sends only a press.
        onPressIn={stores.standby.wake}
        onPress={stores.standby.wake}
      />
      <CornerHotspot onHold={openSettings} onRelease={stores.standby.wake} />
      <PresenceSensor />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  content: {
    flex: 1,
    paddingHorizontal: 24,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
