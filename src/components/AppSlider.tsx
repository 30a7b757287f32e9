import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/domain/math';
import { createStyleHook, RADII, TOUCH_SIZE, useTheme } from '@/theme';

export const SLIDER_THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;
const ACCESSIBILITY_STEP_COUNT = 72;

interface AppSliderProps {
  /** `label` and `valueText` are for screen readers. */
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** The system slider over a track that is filled between 0 and `value`. */
export function AppSlider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: AppSliderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // The library treats a value of 0 as unset, so its range is shifted to positive numbers.
  const shift = step - min;
  const toPercent = (length: number): `${number}%` => `${(100 * length) / (max - min)}%`;

  return (
    // VoiceOver cannot adjust the native slider, so this view is the accessibility element.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onChange(clamp(value + (direction * (max - min)) / ACCESSIBILITY_STEP_COUNT, min, max));
      }}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { left: toPercent(Math.min(value, 0) - min), width: toPercent(Math.abs(value)) },
          ]}
        />
      </View>
      <Slider
        testID="slider"
        importantForAccessibility="no"
        value={value + shift}
        minimumValue={min + shift}
        maximumValue={max + shift}
        step={step}
        tapToSeek
        thumbSize={SLIDER_THUMB_SIZE}
        thumbTintColor={colors.primary}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        onValueChange={(shiftedValue) => onChange(Math.round(shiftedValue) - shift)}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    position: 'absolute',
    top: (TOUCH_SIZE - TRACK_HEIGHT) / 2,
    left: SLIDER_THUMB_SIZE / 2,
    right: SLIDER_THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.primary },
  slider: { height: TOUCH_SIZE },
}));
