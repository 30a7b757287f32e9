import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { Column, ControlText, playSelectionHaptic, TextField, Touchable } from '@/components';
import type { Axis } from '@/domain/places';
import { useIsCompact } from '@/hooks';
import { type CompassPoint, translate } from '@/locales';
import { createStyleHook, TOUCH_SIZE } from '@/theme';

import { applyTypedText, findTypedPair, toggleHemisphere } from './coordinateInput';
import { AXES, type PlaceFormValues } from './placeForm';
import type { PositionActions } from './usePositionActions';

const HEMISPHERES: Record<Axis, [positive: CompassPoint, negative: CompassPoint]> = {
  latitude: ['n', 's'],
  longitude: ['e', 'w'],
};

interface CoordinateFieldsProps {
  actions: PositionActions;
}

function CoordinateField({ axis, actions }: CoordinateFieldsProps & { axis: Axis }): ReactElement {
  const styles = useStyles();
  const { getValues } = useFormContext<PlaceFormValues>();
  const {
    field: { ref, value, onBlur },
    fieldState,
  } = useController<PlaceFormValues, Axis>({ name: axis });
  const label = translate(`placeEditor.${axis}`);
  const hemisphere = HEMISPHERES[axis][value.isNegative ? 1 : 0];

  function distributePair(): void {
    const pair = findTypedPair(getValues());
    if (pair) actions.setPosition(pair);
  }

  function changeText(text: string): void {
    actions.setCoordinate(axis, applyTypedText(value, text));
    // A pair that is typed by hand stays in its field until the user leaves it.
    const isPasted = text.length > value.text.length + 1;
    if (isPasted) distributePair();
  }

  return (
    <TextField
      ref={ref}
      label={label}
      value={value.text}
      error={fieldState.error?.message}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      autoCorrect={false}
      selectTextOnFocus
      style={styles.input}
      onChangeText={changeText}
      onBlur={() => {
        distributePair();
        onBlur();
      }}
      trailing={
        <Touchable
          aria-label={translate('placeEditor.hemisphere', {
            direction: translate(`compass.${hemisphere}.name`),
          })}
          style={styles.toggle}
          onPress={() => {
            playSelectionHaptic();
            actions.setCoordinate(axis, toggleHemisphere(value, axis));
          }}
        >
          <View style={styles.toggleFace}>
            <ControlText variant="bodyStrong" color="accent" align="center">
              {translate(`compass.${hemisphere}.letters`)}
            </ControlText>
          </View>
        </Touchable>
      }
    />
  );
}

export function CoordinateFields({ actions }: CoordinateFieldsProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();

  return (
    <Column gap="sm" style={!isCompact && styles.columns}>
      {AXES.map((axis) => (
        <Column key={axis} isFlexible={!isCompact}>
          <CoordinateField axis={axis} actions={actions} />
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  columns: { flexDirection: 'row' },
  input: { paddingRight: 0 },
  toggle: { width: TOUCH_SIZE, alignItems: 'center' },
  toggleFace: {
    width: 36,
    height: 36,
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
}));
