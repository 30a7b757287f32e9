import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Column, IconButton } from '@/components';
import {
  type MapPoint,
  projectCoordinates,
  type Size,
  toMapPoint,
  unprojectPoint,
  type Viewport,
} from '@/domain/map';
import { translate } from '@/locales';
import type { PinMapProps } from '@/services';
import { createStyleHook, RADII, SPACING } from '@/theme';

import { LandLayer } from './LandLayer';
import { MapPin } from './MapPin';
import { useMapViewport } from './useMapViewport';

const ZOOM_STEP = 2;

/** The map that needs no network and no key. */
export const OutlineMap = memo(function OutlineMap({
  pin,
  onPinChange,
  width,
  height,
}: PinMapProps & Size): ReactElement {
  const styles = useStyles();
  const size = useMemo(() => ({ width, height }), [width, height]);
  const pinPoint = useMemo(() => pin && projectCoordinates(pin), [pin]);
  const { viewport, liveViewport, panAndPinch, zoomBy } = useMapViewport(size, pinPoint);
  // The land is the slow part, so it follows the pin and the form.
  const drawnViewport = useDeferredValue<Viewport | null>(viewport, null);

  const movePin = (point: MapPoint): void => onPinChange(unprojectPoint(point));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .onStart((event) => movePin(toMapPoint(event, viewport, size)));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(panAndPinch, tap)}>
        <View
          accessible
          role="img"
          aria-label={translate('placeEditor.map')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {/* The key swaps the drawing and its transform in one commit. */}
          {drawnViewport && (
            <LandLayer
              key={JSON.stringify(drawnViewport)}
              viewport={drawnViewport}
              liveViewport={liveViewport}
              size={size}
            />
          )}
        </View>
      </GestureDetector>
      {pinPoint && (
        <MapPin point={pinPoint} liveViewport={liveViewport} size={size} onDrop={movePin} />
      )}
      <Column style={styles.zoom}>
        <IconButton
          icon="add"
          tone="plain"
          color="text"
          label={translate('placeEditor.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon="remove"
          tone="plain"
          color="text"
          label={translate('placeEditor.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
      </Column>
    </>
  );
});

const useStyles = createStyleHook((colors) => ({
  zoom: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.skyShade}`,
  },
}));
