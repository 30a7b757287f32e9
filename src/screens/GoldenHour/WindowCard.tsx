import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Column,
  ControlText,
  Divider,
  Note,
  Row,
  SplitRow,
  TermLink,
} from '@/components';
import {
  findAdjacentBlueHours,
  type GoldenMarker,
  lastsOverADay,
  listGoldenMarkers,
} from '@/domain/solar';
import { getIntervalFraction } from '@/domain/time';
import { useCardContentWidth } from '@/hooks';
import { formatDate, formatTime, formatTimeRange, getDisplayedDate, translate } from '@/locales';
import { PHASE_COLORS, RADII, SPACING } from '@/theme';

import type { GoldenWindowProps } from './goldenProps';
import { WindowChart } from './WindowChart';
import { getChartInterval, layOutLabels } from './windowLayout';

const MAX_LABEL_WIDTH = 76;

function MarkerLabels({
  selection: { day, clockFormat },
  goldenWindow,
  markers,
}: GoldenWindowProps & { markers: GoldenMarker[] }): ReactElement {
  const width = useCardContentWidth();
  const interval = getChartInterval(goldenWindow);
  const labelWidth = Math.min(MAX_LABEL_WIDTH, width / markers.length);
  const centers = markers.map(({ instant }) => width * getIntervalFraction(interval, instant));
  const leftEdges = layOutLabels(centers, labelWidth, width);
  const timeVariant = clockFormat.use24h ? 'subheadStrong' : 'captionStrong';

  return (
    <Row style={styles.labels}>
      {markers.map(({ kind, instant }, index) => {
        const date = getDisplayedDate(clockFormat.timeZoneId, instant);
        return (
          <Column
            key={index}
            accessible
            style={[
              styles.label,
              { width: labelWidth, left: leftEdges[index] - index * labelWidth },
            ]}
          >
            <ControlText variant={timeVariant} adjustsFontSizeToFit>
              {formatTime(instant, clockFormat)}
            </ControlText>
            <ControlText variant="caption" color="textMuted">
              {translate(`golden.markers.${kind}`)}
            </ControlText>
            {date !== day.date && (
              <ControlText variant="label" color="accent">
                {formatDate(date, lastsOverADay(goldenWindow) ? 'dayMonth' : 'weekday')}
              </ControlText>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

export function WindowCard({ selection, goldenWindow }: GoldenWindowProps): ReactElement {
  const { place, day, clockFormat } = selection;
  const markers = listGoldenMarkers(place, day, goldenWindow);
  const blueHours = findAdjacentBlueHours(place, day, goldenWindow).map((interval) =>
    formatTimeRange(interval, clockFormat),
  );

  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <WindowChart
          selection={selection}
          interval={getChartInterval(goldenWindow)}
          markers={markers}
        />
        <MarkerLabels selection={selection} goldenWindow={goldenWindow} markers={markers} />
      </Column>
      {goldenWindow.shape !== 'regular' && (
        <Note
          icon="information-circle-outline"
          text={translate(`golden.shapes.${goldenWindow.shape}`)}
        />
      )}
      <Column>
        <Divider />
        <SplitRow>
          <Row gap="sm">
            <View style={styles.blueDot} />
            <TermLink term="blueHour" />
          </Row>
          <AppText variant="subheadStrong" align="right" isTabular style={styles.blueHours}>
            {blueHours.join('\n') || translate('golden.noBlueHour')}
          </AppText>
        </SplitRow>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  labels: { alignItems: 'flex-start' },
  label: { alignItems: 'center' },
  blueHours: { marginVertical: SPACING.sm },
  blueDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: PHASE_COLORS.blue },
});
