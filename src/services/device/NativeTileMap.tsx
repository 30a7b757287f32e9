import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { Coordinates } from '@/domain/places';
import { useTheme } from '@/theme';

import type { PinMapProps } from '../TileMap';

const WORLD_REGION: Region = {
  latitude: 25,
  longitude: 0,
  latitudeDelta: 120,
  longitudeDelta: 120,
};
const PIN_SPAN_DEG = 4;

function createPinRegion({ latitude, longitude }: Coordinates): Region {
  return { latitude, longitude, latitudeDelta: PIN_SPAN_DEG, longitudeDelta: PIN_SPAN_DEG };
}

function isInRegion(pin: Coordinates, region: Region): boolean {
  return (
    Math.abs(pin.latitude - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(pin.longitude - region.longitude) < region.longitudeDelta / 2
  );
}

export function NativeTileMap({ pin, onPinChange }: PinMapProps): ReactElement {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const initialRegion = pin ? createPinRegion(pin) : WORLD_REGION;
  const regionRef = useRef(initialRegion);

  useEffect(() => {
    if (pin && !isInRegion(pin, regionRef.current)) mapRef.current?.animateCamera({ center: pin });
  }, [pin]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={theme.scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={(region) => {
        regionRef.current = region;
      }}
      // Dragging the marker needs a long press, so a tap moves it too.
      onPress={({ nativeEvent }) => onPinChange(nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) => onPinChange(nativeEvent.coordinate)}
    >
      {pin && (
        <Marker
          draggable
          coordinate={pin}
          pinColor={theme.colors.accent}
          onDragEnd={({ nativeEvent }) => onPinChange(nativeEvent.coordinate)}
        />
      )}
    </MapView>
  );
}
