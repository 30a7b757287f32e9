import { memo, type ReactElement, useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { ControlText } from '@/components';
import { clamp } from '@/domain/math';
import type { Coordinates } from '@/domain/places';
import { useAppState, useServices } from '@/hooks';
import { translate } from '@/locales';
import type { PinMapProps } from '@/services';
import { createStyleHook, RADII, SPACING } from '@/theme';

import { parsePosition } from './coordinateInput';
import { OutlineMap } from './OutlineMap/OutlineMap';
import { roundPin } from './placeForm';

/** Height of everything else on the screen. */
const FORM_HEIGHT = 556;

export const MapField = memo(function MapField({
  onPinChange,
}: Pick<PinMapProps, 'onPinChange'>): ReactElement {
  const styles = useStyles();
  const { TileMap } = useServices();
  const isOnline = useAppState((state) => state.isOnline);
  const pin = useWatch({ compute: parsePosition });
  const screenSize = useWindowDimensions();
  const size = {
    width: screenSize.width - 2 * SPACING.lg,
    height: clamp(screenSize.height - FORM_HEIGHT, 220, 400),
  };
  const movePin = useCallback(
    (position: Coordinates) => onPinChange(roundPin(position)),
    [onPinChange],
  );

  return (
    <View style={[styles.map, size]}>
      {TileMap && isOnline ? (
        <TileMap pin={pin} onPinChange={movePin} />
      ) : (
        <OutlineMap pin={pin} onPinChange={movePin} {...size} />
      )}
      {!pin && (
        <View style={styles.hint}>
          <ControlText variant="captionMedium">{translate('placeEditor.mapHint')}</ControlText>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  map: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.mapWater },
  hint: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
