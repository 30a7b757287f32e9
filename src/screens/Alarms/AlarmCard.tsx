import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  BADGE_SIZE,
  Button,
  Card,
  Column,
  EventBadge,
  Row,
  type SwipeAction,
  SwipeRow,
  Toggle,
  Touchable,
} from '@/components';
import type { Alarm } from '@/domain/alarms';
import { useActions, useAppState, useHasLargeText, useIsCompact, useServices } from '@/hooks';
import {
  formatAlarmTiming,
  formatAlarmTitle,
  formatEventPeriod,
  formatRepeatDays,
  joinDetails,
  translate,
} from '@/locales';
import { selectPlace } from '@/store';
import { SPACING } from '@/theme';

import { AlarmStatus } from './AlarmStatus';

const TOGGLE_CLEARANCE = 56;

interface AlarmCardProps {
  alarm: Alarm;
  onDelete: (alarm: Alarm) => void;
}

export const AlarmCard = memo(function AlarmCard({
  alarm,
  onDelete,
}: AlarmCardProps): ReactElement {
  const navigation = useNavigation();
  const { setAlarmEnabled, allowBackgroundLocation } = useActions();
  const firstWeekday = useServices().systemSettings.getFirstWeekday();
  const place = useAppState((state) => selectPlace(state, alarm.placeId));
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const title = formatAlarmTitle(alarm);
  const details = joinDetails(
    formatEventPeriod(alarm.eventType),
    alarm.placeId === null ? translate('alarms.followsMe') : place?.name,
    formatRepeatDays(alarm.repeatDays, firstWeekday),
    alarm.mode === 'reminder' && translate('alarms.silent'),
  );

  const openEditor = (): void => navigation.navigate('AlarmEditor', { alarmId: alarm.id });
  const actions: SwipeAction[] = [
    { label: translate('alarms.edit'), icon: 'pencil', onPress: openEditor },
    {
      label: translate('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => onDelete(alarm),
    },
  ];

  return (
    <SwipeRow actions={actions} onPress={openEditor}>
      {(pressProps) => (
        <Card testID="alarm-card">
          <Touchable {...pressProps}>
            <Row gap="md" style={styles.content}>
              {!hasLargeText && <EventBadge eventType={alarm.eventType} />}
              <Column isFlexible gap="xs">
                <Column style={!isCompact && styles.besideToggle}>
                  <Row style={isCompact && styles.besideToggle}>
                    <AppText variant="bodyStrong" style={styles.title}>
                      {title}
                    </AppText>
                  </Row>
                  {alarm.label !== '' && (
                    <AppText variant="caption" color="textMuted">
                      {formatAlarmTiming(alarm)}
                    </AppText>
                  )}
                  <AppText variant="caption" color="textMuted">
                    {details}
                  </AppText>
                </Column>
                <AlarmStatus alarm={alarm} />
              </Column>
            </Row>
          </Touchable>
          {/* A sibling of the row, because a screen reader cannot reach a control inside a button. */}
          <Column style={styles.toggle}>
            <Toggle
              label={title}
              isOn={alarm.enabled}
              onChange={(isOn) => setAlarmEnabled(alarm.id, isOn)}
            />
          </Column>
          {alarm.state === 'permissionBlocked' && (
            <Button
              variant="secondary"
              label={translate('alarms.allowBackground')}
              onPress={allowBackgroundLocation}
            />
          )}
        </Card>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  besideToggle: { minHeight: BADGE_SIZE, marginRight: TOGGLE_CLEARANCE },
  title: { flexShrink: 1 },
  toggle: { position: 'absolute', top: SPACING.md, right: SPACING.lg },
});
