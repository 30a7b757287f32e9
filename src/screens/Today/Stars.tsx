import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme';

/** `x` and `y` are percentages of the dial's row, chosen to avoid the dial and the text. */
const STARS = [
  { x: 3, y: 8, radius: 1.4 },
  { x: 14, y: 2, radius: 0.9 },
  { x: 11, y: 17, radius: 1.1 },
  { x: 22, y: 6, radius: 0.7 },
  { x: 4, y: 31, radius: 0.8 },
  { x: 1, y: 47, radius: 1.2 },
  { x: 5, y: 67, radius: 1 },
  { x: 79, y: 2, radius: 0.8 },
  { x: 88, y: 7, radius: 1.5 },
  { x: 97, y: 14, radius: 1 },
  { x: 93, y: 27, radius: 0.8 },
  { x: 99, y: 40, radius: 1.3 },
  { x: 95, y: 62, radius: 0.9 },
];

export function Stars(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STARS.map(({ x, y, radius }) => (
          <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.onSky} opacity={0.75} />
        ))}
      </Svg>
    </View>
  );
}
