import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type DaySolar, getPhaseIntervals } from '@/domain/solar';
import { getIntervalFraction } from '@/domain/time';
import { createStyleHook, PHASE_COLORS } from '@/theme';

const HEIGHT = 10;

/** The light phases of one solar day, left to right. */
export function LightBar({ day }: { day: DaySolar }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.bar}>
      {getPhaseIntervals(day).map(({ phase, start, end }, index) => (
        <View
          key={index}
          style={{
            flex: 100 * (getIntervalFraction(day, end) - getIntervalFraction(day, start)),
            backgroundColor: PHASE_COLORS[phase],
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    height: HEIGHT,
    borderRadius: HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.skyOutline,
    overflow: 'hidden',
  },
}));
