import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventType, LightPhase } from '@/domain/solar';
import { PHASE_COLORS, PHASE_TEXT_COLORS, RADII, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

export const BADGE_SIZE = 36;

export const EVENT_BADGES: Record<EventType, { icon: IconName; phase: LightPhase }> = {
  astroDawn: { icon: 'sparkles', phase: 'astronomical' },
  nauticalDawn: { icon: 'boat', phase: 'nautical' },
  civilDawn: { icon: 'walk', phase: 'blue' },
  goldenMorningStart: { icon: 'camera', phase: 'golden' },
  sunrise: { icon: 'arrow-up', phase: 'golden' },
  goldenMorningEnd: { icon: 'camera-outline', phase: 'golden' },
  solarNoon: { icon: 'sunny', phase: 'day' },
  goldenEveningStart: { icon: 'camera', phase: 'golden' },
  sunset: { icon: 'arrow-down', phase: 'golden' },
  goldenEveningEnd: { icon: 'camera-outline', phase: 'golden' },
  civilDusk: { icon: 'walk', phase: 'blue' },
  nauticalDusk: { icon: 'boat', phase: 'nautical' },
  astroDusk: { icon: 'sparkles', phase: 'astronomical' },
  solarMidnight: { icon: 'moon', phase: 'night' },
};

interface IconBadgeProps {
  icon: IconName;
  /** Takes the colour of a light phase instead of the accent tint. */
  phase?: LightPhase;
}

export function IconBadge({ icon, phase }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = phase ? PHASE_COLORS[phase] : colors.accentSurface;
  // The night colour is almost that of a dark card.
  const borderColor = phase === 'night' ? PHASE_COLORS.nautical : backgroundColor;

  return (
    <View style={[styles.badge, { backgroundColor, borderColor }]}>
      <Icon name={icon} size={18} color={phase ? PHASE_TEXT_COLORS[phase] : 'accent'} />
    </View>
  );
}

export function EventBadge({ eventType }: { eventType: EventType }): ReactElement {
  return <IconBadge {...EVENT_BADGES[eventType]} />;
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
