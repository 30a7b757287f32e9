import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppSlider,
  Card,
  Column,
  ControlText,
  ErrorNote,
  IconButton,
  playSelectionHaptic,
  Row,
  SegmentedControl,
  TextField,
} from '@/components';
import {
  MAX_OFFSET_MIN,
  OFFSET_DIRECTIONS,
  type OffsetDirection,
  parseOffset,
} from '@/domain/alarms';
import { clamp } from '@/domain/math';
import { formatOffset, translate } from '@/locales';
import { RADII, SPACING, TYPOGRAPHY } from '@/theme';

import { getPreviewOffsetMin, toOffsetInput } from './alarmForm';
import { useAlarmField } from './useAlarmField';

const STEP_MIN = 5;

export function OffsetField(): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useAlarmField('offset');
  const offsetMin = getPreviewOffsetMin(value);

  function changeText(text: string): void {
    const result = parseOffset(text);
    const typedDirection = 'value' in result ? result.value.direction : null;
    onChange({ text, direction: typedDirection ?? value.direction });
  }

  function changeDirection(direction: OffsetDirection): void {
    // Rewriting valid text removes a typed sign, which would contradict the new direction.
    const result = parseOffset(value.text);
    onChange({
      text: 'value' in result ? String(result.value.magnitudeMin) : value.text,
      direction,
    });
  }

  function renderStepper(stepMin: number): ReactElement {
    const nextOffsetMin = clamp(offsetMin + stepMin, -MAX_OFFSET_MIN, MAX_OFFSET_MIN);
    return (
      <IconButton
        icon={stepMin < 0 ? 'remove' : 'add'}
        label={translate(stepMin < 0 ? 'alarmEditor.earlier' : 'alarmEditor.later')}
        disabled={nextOffsetMin === offsetMin}
        style={styles.stepper}
        onPress={() => {
          playSelectionHaptic();
          onChange(toOffsetInput(nextOffsetMin));
        }}
      />
    );
  }

  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <TextField
            ref={ref}
            label={translate('alarmEditor.offset')}
            isLabelHidden
            isInvalid={fieldState.invalid}
            keyboardType="number-pad"
            selectTextOnFocus
            value={value.text}
            onChangeText={changeText}
            onBlur={onBlur}
            style={styles.minutes}
            trailing={
              <ControlText color="textMuted" style={styles.unit}>
                {translate('alarmEditor.minutes')}
              </ControlText>
            }
          />
        </Column>
        <SegmentedControl
          label={translate('alarmEditor.direction')}
          values={OFFSET_DIRECTIONS}
          selectedValue={value.direction}
          getLabel={(direction) => translate(`alarmEditor.directions.${direction}`)}
          onChange={changeDirection}
          style={styles.directions}
        />
      </Row>
      <ErrorNote message={fieldState.error?.message} />
      <Row gap="xs" style={styles.sliderRow}>
        {renderStepper(-STEP_MIN)}
        <Column isFlexible>
          <AppSlider
            label={translate('alarmEditor.offsetSlider')}
            valueText={formatOffset(offsetMin)}
            value={offsetMin}
            min={-MAX_OFFSET_MIN}
            max={MAX_OFFSET_MIN}
            step={STEP_MIN}
            onChange={(sliderOffsetMin) => onChange(toOffsetInput(sliderOffsetMin))}
          />
          <Row aria-hidden style={styles.scale}>
            <ControlText variant="label" color="textMuted">
              {formatOffset(-MAX_OFFSET_MIN)}
            </ControlText>
            <ControlText variant="label" color="textMuted">
              {formatOffset(MAX_OFFSET_MIN)}
            </ControlText>
          </Row>
        </Column>
        {renderStepper(STEP_MIN)}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  minutes: {
    fontFamily: TYPOGRAPHY.headline.fontFamily,
    fontSize: TYPOGRAPHY.headline.fontSize,
    paddingRight: 0,
  },
  unit: { marginRight: SPACING.md },
  directions: { width: '56%' },
  sliderRow: { alignItems: 'flex-start' },
  stepper: { borderRadius: RADII.pill },
  scale: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    marginTop: -SPACING.sm,
    pointerEvents: 'none',
  },
});
