import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, DIAL_COLORS } from '@/theme';

const SIZE = 20;

/** The sun on a chart. It is a separate view, so moving it does not redraw the chart. */
export function SunMarker({ x, y }: { x: number; y: number }): ReactElement {
  return <View style={[useStyles().sun, { left: x - SIZE / 2, top: y - SIZE / 2 }]} />;
}

const useStyles = createStyleHook((colors) => ({
  sun: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 2.5,
    borderColor: colors.onSky,
    backgroundColor: colors.primary,
    boxShadow: `0 0 10px 1px ${DIAL_COLORS.sunGlow}`,
  },
}));
