import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { type ColorName, TYPOGRAPHY, useTheme } from '@/theme';

/** Small text inside an SVG chart, centred on `x` by default. */
export function ChartLabel({
  color = 'textMuted',
  ...textProps
}: Omit<TextProps, 'color'> & { color?: ColorName }): ReactElement {
  const { fontFamily, fontSize } = TYPOGRAPHY.label;
  return (
    <Text
      fill={useTheme().colors[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
      {...textProps}
    />
  );
}
