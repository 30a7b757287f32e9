import { memo, type ReactElement } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { DIAL_COLORS } from '@/theme';

type GradientName = 'brass' | 'dayFace' | 'nightFace' | 'ringShade' | 'dropShadow';

export function getGradientUrl(dialId: string, name: GradientName): string {
  return `url(#${dialId}${name})`;
}

function renderStops(colors: readonly string[]): ReactElement[] {
  return colors.map((color, index) => (
    <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
  ));
}

export const DialGradients = memo(function DialGradients({
  dialId,
}: {
  dialId: string;
}): ReactElement {
  return (
    <Defs>
      <LinearGradient id={`${dialId}brass`} x1="0" y1="0" x2="1" y2="1">
        {renderStops(DIAL_COLORS.brass)}
      </LinearGradient>
      <RadialGradient id={`${dialId}dayFace`}>{renderStops(DIAL_COLORS.dayFace)}</RadialGradient>
      <RadialGradient id={`${dialId}nightFace`}>
        {renderStops(DIAL_COLORS.nightFace)}
      </RadialGradient>
      <RadialGradient id={`${dialId}ringShade`}>
        <Stop offset={0.68} stopColor={DIAL_COLORS.sun} stopOpacity={0.07} />
        <Stop offset={0.85} stopColor={DIAL_COLORS.sun} stopOpacity={0} />
        <Stop offset={0.94} stopColor={DIAL_COLORS.shadow} stopOpacity={0} />
        <Stop offset={1} stopColor={DIAL_COLORS.shadow} stopOpacity={0.32} />
      </RadialGradient>
      <RadialGradient id={`${dialId}dropShadow`}>
        <Stop offset={0.86} stopColor={DIAL_COLORS.shadow} stopOpacity={0.34} />
        <Stop offset={0.94} stopColor={DIAL_COLORS.shadow} stopOpacity={0.09} />
        <Stop offset={1} stopColor={DIAL_COLORS.shadow} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
});
