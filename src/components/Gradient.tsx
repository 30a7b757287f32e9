import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

interface GradientFillProps {
  colors: LinearGradientProps['colors'];
  borderRadius?: number;
  isDiagonal?: boolean;
}

const DIAGONAL = { start: { x: 0.2, y: 0 }, end: { x: 0.8, y: 1 } };

/** Fills its parent, behind its later siblings. */
export function GradientFill({
  colors,
  borderRadius,
  isDiagonal,
}: GradientFillProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
      {...(isDiagonal && DIAGONAL)}
    />
  );
}

export function PrimaryFill({ borderRadius }: { borderRadius: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <GradientFill colors={[colors.primaryHighlight, colors.primary]} borderRadius={borderRadius} />
  );
}
