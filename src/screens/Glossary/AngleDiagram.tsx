import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  AppText,
  Card,
  ChartLabel,
  createRaysPath,
  createSectorPath,
  getPolarPoint,
} from '@/components';
import { clamp } from '@/domain/math';
import { LIGHT_PHASES, type LightPhase, PHASE_RANGES } from '@/domain/solar';
import { useCardContentWidth } from '@/hooks';
import { formatThreshold, translate } from '@/locales';
import { DIAL_COLORS, PHASE_COLORS, PHASE_TEXT_COLORS, useTheme } from '@/theme';

const VIEW_BOX = { x: -8, y: -122, width: 326, height: 350 };
const RADIUS = 266;
const EXAGGERATION = 2.4;
const MIN_ELEVATION_DEG = -23;
const MAX_ELEVATION_DEG = 11;
const THRESHOLDS_DEG = LIGHT_PHASES.slice(1).map((phase) => PHASE_RANGES[phase].minDeg);

/** The horizon points right. */
function getDiagramAngle(elevationDeg: number): number {
  return 90 - clamp(elevationDeg, MIN_ELEVATION_DEG, MAX_ELEVATION_DEG) * EXAGGERATION;
}

function PhaseSector({ phase }: { phase: LightPhase }): ReactElement {
  const startDeg = getDiagramAngle(PHASE_RANGES[phase].maxDeg);
  const endDeg = getDiagramAngle(PHASE_RANGES[phase].minDeg);
  // The golden label sits above the horizon line that crosses its sector.
  const labelDeg = (startDeg + (phase === 'golden' ? 90 : endDeg)) / 2;

  return (
    <>
      <Path
        d={createSectorPath(startDeg, endDeg, [0, RADIUS])}
        fill={PHASE_COLORS[phase]}
        stroke={useTheme().colors.skyOutline}
        strokeWidth={0.6}
      />
      <ChartLabel
        x={RADIUS - 12}
        y={4.5}
        transform={`rotate(${labelDeg - 90})`}
        textAnchor="end"
        fontSize={13}
        color={phase === 'blue' ? 'onBlueHour' : PHASE_TEXT_COLORS[phase]}
      >
        {translate(`phases.${phase}`)}
      </ChartLabel>
    </>
  );
}

/** The light phases as a fan of angles, seen from an observer at its tip. */
export const AngleDiagram = memo(function AngleDiagram(): ReactElement {
  const { colors } = useTheme();
  const width = useCardContentWidth();
  const [sunX, sunY] = getPolarPoint(getDiagramAngle(2.8), RADIUS * 0.52);

  return (
    <Card>
      <AppText role="heading" variant="time">
        {translate('glossary.diagramTitle')}
      </AppText>
      <View accessible role="img" aria-label={translate('glossary.diagramSummary')}>
        <Svg
          width={width}
          height={(width * VIEW_BOX.height) / VIEW_BOX.width}
          viewBox={Object.values(VIEW_BOX).join(' ')}
        >
          {LIGHT_PHASES.map((phase) => (
            <PhaseSector key={phase} phase={phase} />
          ))}
          <Path
            d={createRaysPath([90], [0, RADIUS])}
            stroke={DIAL_COLORS.horizon}
            strokeWidth={1.2}
            strokeDasharray="4 3"
          />
          <ChartLabel x={RADIUS + 6} y={4} textAnchor="start" fontSize={12} color="text">
            {translate('common.horizon')}
          </ChartLabel>
          {THRESHOLDS_DEG.map((elevationDeg) => {
            const [x, y] = getPolarPoint(getDiagramAngle(elevationDeg), RADIUS + 7);
            return (
              <ChartLabel key={elevationDeg} x={x} y={y + 5} textAnchor="start" fontSize={13}>
                {formatThreshold(elevationDeg)}
              </ChartLabel>
            );
          })}
          <Circle
            cx={sunX}
            cy={sunY}
            r={9}
            fill={DIAL_COLORS.sun}
            stroke={DIAL_COLORS.sunGlow}
            strokeWidth={3}
          />
          <Circle r={5} fill={colors.text} />
        </Svg>
      </View>
      <AppText variant="caption" color="textMuted">
        {translate('glossary.diagramNote')}
      </AppText>
    </Card>
  );
});
