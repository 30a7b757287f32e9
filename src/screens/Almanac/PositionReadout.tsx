import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ControlText, Row, TermLink, TimeText } from '@/components';
import { computeSunPosition } from '@/domain/solar';
import { type SelectionProps, useAppState, useIsCompact } from '@/hooks';
import {
  formatAdjacentWeekday,
  formatAngle,
  formatTime,
  getCompassPoint,
  joinDetails,
  translate,
} from '@/locales';
import { MAX_FONT_SCALE, TOUCH_SIZE } from '@/theme';

const LABEL_PROPS = {
  variant: 'caption',
  color: 'textMuted',
  maxFontSizeMultiplier: MAX_FONT_SCALE.control,
} as const;

export function PositionReadout({
  selection: { place, day, clockFormat },
  instant,
}: SelectionProps & { instant: Date }): ReactElement {
  const angleUnit = useAppState((state) => state.settings.angleUnit);
  const valueStyle = useIsCompact() && styles.compactValue;
  const { elevationDeg, azimuthDeg } = computeSunPosition(place, instant);
  const weekday = formatAdjacentWeekday(place.timeZoneId, instant, day.date, 'shortWeekday');
  const direction = translate(`compass.${getCompassPoint(azimuthDeg)}.letters`);

  return (
    <Row style={styles.readout}>
      <Column isFlexible accessible testID="almanac-time" style={styles.time}>
        <ControlText {...LABEL_PROPS}>
          {joinDetails(translate('almanac.time'), weekday)}
        </ControlText>
        <TimeText style={valueStyle}>{formatTime(instant, clockFormat)}</TimeText>
      </Column>
      <Column isFlexible>
        <TermLink term="elevation" {...LABEL_PROPS}>
          <TimeText style={valueStyle}>{formatAngle(elevationDeg, angleUnit)}</TimeText>
        </TermLink>
      </Column>
      <Column style={styles.azimuth}>
        <TermLink term="azimuth" {...LABEL_PROPS}>
          <TimeText
            style={valueStyle}
          >{`${formatAngle(azimuthDeg, angleUnit)}\u00a0${direction}`}</TimeText>
        </TermLink>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'flex-start' },
  time: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  azimuth: { flex: 1.15 },
  compactValue: { fontSize: 17 },
});
