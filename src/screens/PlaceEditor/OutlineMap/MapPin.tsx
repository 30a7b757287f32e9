import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { type MapPoint, type Size, toScreenPoint, type Viewport } from '@/domain/map';
import { useTheme } from '@/theme';

const WIDTH = 48;
const HEIGHT = 56;
const TIP_Y = 48;
const PIN_PATH = 'M24 48c-3.5 -8.5 -15 -16 -15 -27a15 15 0 0 1 30 0c0 11 -11.5 18.5 -15 27z';

interface MapPinProps {
  point: MapPoint;
  liveViewport: SharedValue<Viewport>;
  size: Size;
  onDrop: (point: MapPoint) => void;
}

export function MapPin({ point, liveViewport, size, onDrop }: MapPinProps): ReactElement {
  const { colors } = useTheme();
  const livePoint = useSharedValue(point);
  useEffect(() => livePoint.set(point), [livePoint, point]);

  const drag = Gesture.Pan()
    .withTestId('pin-drag')
    .minDistance(1)
    .onUpdate(({ translationX, translationY }) => {
      const { scale } = liveViewport.get();
      livePoint.set({ x: point.x + translationX / scale, y: point.y + translationY / scale });
    })
    .onEnd(() => scheduleOnRN(onDrop, livePoint.get()));

  const position = useAnimatedStyle(() => {
    const viewport = liveViewport.get();
    // Near the North Pole the pin would lie wholly above the map's top edge.
    const visiblePoint = {
      x: livePoint.get().x,
      y: Math.max(livePoint.get().y, TIP_Y / viewport.scale),
    };
    const { x, y } = toScreenPoint(visiblePoint, viewport, size);
    return { transform: [{ translateX: x - WIDTH / 2 }, { translateY: y - TIP_Y }] };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View testID="map-pin" style={[styles.pin, position]}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Ellipse cx={WIDTH / 2} cy={TIP_Y} rx={6} ry={2.5} fill={colors.skyShade} />
          <Path d={PIN_PATH} fill={colors.accent} stroke={colors.surface} strokeWidth={1.5} />
          <Circle cx={WIDTH / 2} cy={21} r={5.5} fill={colors.surface} />
        </Svg>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute', width: WIDTH, height: HEIGHT } });
