import { useEffect, useState } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  constrainViewport,
  isPointVisible,
  type MapPoint,
  type Size,
  type Viewport,
  WORLD_SIZE,
  zoomViewport,
} from '@/domain/map';

const WORLD_VIEWPORT: Viewport = { x: WORLD_SIZE / 2, y: WORLD_SIZE * 0.45, scale: 0 };
/** About 25° of longitude across a phone. */
const REGION_SCALE = 0.16;
/** Below the distance at which the enclosing scroll view starts to scroll. */
const PAN_ACTIVATION_DISTANCE = 4;

interface MapViewport {
  /** Changes when a gesture ends. */
  viewport: Viewport;
  /** Follows a gesture on the UI thread, without rendering. */
  liveViewport: SharedValue<Viewport>;
  panAndPinch: SimultaneousGesture;
  zoomBy: (factor: number) => void;
}

export function useMapViewport(size: Size, pinPoint: MapPoint | null): MapViewport {
  const centerOnPin = (scale: number): Viewport =>
    constrainViewport(pinPoint ? { ...pinPoint, scale } : WORLD_VIEWPORT, size);
  const [viewport, setViewport] = useState(() => centerOnPin(REGION_SCALE));
  const liveViewport = useSharedValue(viewport);
  useEffect(() => liveViewport.set(viewport), [liveViewport, viewport]);

  const isPinVisible = pinPoint !== null && isPointVisible(pinPoint, viewport, size);
  const [revealedPoint, setRevealedPoint] = useState(pinPoint);
  if (pinPoint && pinPoint !== revealedPoint) {
    setRevealedPoint(pinPoint);
    if (!isPinVisible) setViewport(centerOnPin(viewport.scale));
  }

  function commitViewport(): void {
    'worklet';
    scheduleOnRN(setViewport, liveViewport.get());
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = liveViewport.get();
      liveViewport.set(
        constrainViewport({ x: x - changeX / scale, y: y - changeY / scale, scale }, size),
      );
    })
    .onEnd(commitViewport);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveViewport.set(
        zoomViewport(liveViewport.get(), size, scaleChange, { x: focalX, y: focalY }),
      );
    })
    .onEnd(commitViewport);

  return {
    viewport,
    liveViewport,
    panAndPinch: Gesture.Simultaneous(pan, pinch),
    zoomBy(factor) {
      const scale = viewport.scale * factor;
      setViewport(
        isPinVisible ? centerOnPin(scale) : constrainViewport({ ...viewport, scale }, size),
      );
    },
  };
}
