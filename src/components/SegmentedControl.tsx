import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SPACING, TOUCH_SIZE, useTheme } from '@/theme';

import { ControlText } from './AppText';
import { CONTROL_TONES, type ControlTone } from './controlTones';
import { playSelectionHaptic } from './haptics';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

export interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: NoInfer<Value> | null;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  tone?: ControlTone;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  tone = 'muted',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { background, selected, unselected, selectedBackground } = CONTROL_TONES[tone];
  const thumbColors = {
    backgroundColor: colors[selectedBackground],
    boxShadow: `0 1px 3px 1px ${colors.shadow}`,
  };

  function selectValue(value: Value): void {
    if (value === selectedValue) return;
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[background] }, style]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={label}
            onPress={() => selectValue(value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.thumb, thumbColors]} />}
            <ControlText
              variant="captionStrong"
              color={isSelected ? selected : unselected}
              align="center"
              adjustsFontSizeToFit
              style={styles.label}
            >
              {getLabel(value)}
            </ControlText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.field },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: SPACING.sm + THUMB_INSET,
  },
  thumb: { position: 'absolute', inset: THUMB_INSET, borderRadius: RADII.field - THUMB_INSET },
  label: { fontSize: 14 },
});
