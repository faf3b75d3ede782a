import Slider from '@react-native-community/slider';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MAX_BRIGHTNESS } from '../../../constants/limits';
import { strings } from '../../../constants/strings';
import { colors, sizes } from '../../../constants/theme';
import { useStores } from '../../../hooks/useAppContext';
import { useStoredValue } from '../../../hooks/useStoredValue';

export function BrightnessRow(): ReactNode {
  const { brightness, settingsActions } = useStores();
  const savedLevel = useStoredValue(values => values.brightness);
  const level = useStore(brightness, state => state.previewLevel) ?? savedLevel;
  const isDraggingRef = useRef(false);

  function saveLevel(value: number): void {
    isDraggingRef.current = false;
    settingsActions.reportSave(brightness.saveLevel(Math.round(value)));
  }

  function changeLevel(value: number): void {
    if (isDraggingRef.current) {
      brightness.previewLevel(Math.round(value));
    } else if (value !== level) {
      // A screen reader or a keyboard changes the value without a drag.
      saveLevel(value);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText>{strings.display.brightness}</AppText>
        <AppText color="secondaryText" isTabular>{`${level}%`}</AppText>
      </View>
      <View style={styles.line}>
        <Icon name="brightness-4" color="secondaryText" />
        <Slider
          accessibilityLabel={strings.display.brightness}
          minimumValue={0}
          maximumValue={MAX_BRIGHTNESS}
          step={1}
          value={level}
          thumbSize={24}
          thumbTintColor={colors.text}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          onSlidingStart={() => {
            isDraggingRef.current = true;
          }}
          onValueChange={changeLevel}
          onSlidingComplete={saveLevel}
          style={styles.slider}
        />
        <Icon name="brightness-7" color="secondaryText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 20, paddingTop: 15, paddingBottom: 4 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  // The row direction passes the height on to the native view inside.
  slider: { flex: 1, flexDirection: 'row', height: sizes.touchTarget },
});
