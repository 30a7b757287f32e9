import { memo, type ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ChartLabel } from '@/components';
import {
  getVisibleLandPath,
  selectCityLabels,
  type Size,
  toScreenPoint,
  type Viewport,
} from '@/domain/map';
import { useTheme } from '@/theme';

/** The layer is larger than the view, so that a pan uncovers land that is already drawn. */
const OVERSCAN_FACTOR = 2;

interface LandLayerProps {
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  size: Size;
}

/** Drawn once for `viewport`. A gesture only moves and scales the finished drawing. */
export const LandLayer = memo(function LandLayer({
  viewport,
  liveViewport,
  size,
}: LandLayerProps): ReactElement {
  const { colors } = useTheme();
  const layerSize = { width: size.width * OVERSCAN_FACTOR, height: size.height * OVERSCAN_FACTOR };
  const origin = toScreenPoint({ x: 0, y: 0 }, viewport, layerSize);

  const transform = useAnimatedStyle(() => {
    const center = toScreenPoint(viewport, liveViewport.get(), size);
    return {
      transform: [
        { translateX: center.x - layerSize.width / 2 },
        { translateY: center.y - layerSize.height / 2 },
        { scale: liveViewport.get().scale / viewport.scale },
      ],
    };
  });

  return (
    <Animated.View
      style={[{ position: 'absolute', pointerEvents: 'none', ...layerSize }, transform]}
    >
      <Svg {...layerSize}>
        <Path
          d={getVisibleLandPath(viewport, layerSize)}
          transform={`translate(${origin.x.toFixed(2)} ${origin.y.toFixed(2)}) scale(${viewport.scale})`}
          fill={colors.mapLand}
          stroke={colors.mapBorder}
          strokeWidth={0.7 / viewport.scale}
          strokeLinejoin="round"
        />
        {selectCityLabels(viewport, layerSize).map(({ rowIndex, name, x, y }) => (
          <G key={rowIndex}>
            <Circle cx={x} cy={y} r={2} fill={colors.textMuted} />
            <ChartLabel x={x} y={y + 14} color="text">
              {name}
            </ChartLabel>
          </G>
        ))}
      </Svg>
    </Animated.View>
  );
});
