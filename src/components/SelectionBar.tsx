import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, isSelectableDate } from '@/domain/time';
import { type SelectionProps, useActions, useIsCompact, useNearestCityName } from '@/hooks';
import { formatDate, formatDay, joinDetails, translate } from '@/locales';
import { RADII, SPACING, useTheme } from '@/theme';

import { ControlText } from './AppText';
import { Chip } from './Chip';
import { CONTROL_TONES, type ControlTone } from './controlTones';
import { DateSheet } from './DateSheet/DateSheet';
import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface SelectionBarProps extends SelectionProps {
  tone: ControlTone;
  /** The tab to return to after the user has chosen a place. */
  tab: 'Today' | 'Almanac';
}

function PlaceChip({ selection: { place }, tone, tab }: SelectionBarProps): ReactElement {
  const navigation = useNavigation();
  const cityName = useNearestCityName(place);
  const isCompact = useIsCompact();

  return (
    <Chip
      label={cityName ?? place.name}
      aria-label={translate('common.changePlace', { place: joinDetails(place.name, cityName) })}
      icon={place.isCurrent ? 'navigate' : 'location'}
      trailingIcon={isCompact ? undefined : 'chevron-down'}
      tone={tone}
      onPress={() => navigation.navigate('Tabs', { screen: 'Places', params: { returnTab: tab } })}
    />
  );
}

function DateStepper({ selection: { date, today }, tone }: SelectionBarProps): ReactElement {
  const { colors } = useTheme();
  const { setSelectedDate } = useActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { foreground, background } = CONTROL_TONES[tone];

  function renderArrow(dayCount: 1 | -1): ReactElement {
    const adjacentDate = addDays(date, dayCount);
    return (
      <IconButton
        icon={dayCount < 0 ? 'chevron-back' : 'chevron-forward'}
        label={translate(dayCount < 0 ? 'datePicker.previousDay' : 'datePicker.nextDay')}
        tone="plain"
        color={foreground}
        disabled={!isSelectableDate(adjacentDate)}
        style={styles.arrow}
        onPress={() => {
          playSelectionHaptic();
          setSelectedDate(adjacentDate);
        }}
      />
    );
  }

  return (
    <Row style={[styles.stepper, { backgroundColor: colors[background] }]}>
      {renderArrow(-1)}
      <Touchable
        aria-label={translate('datePicker.open', { date: formatDate(date, 'full') })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.date}
      >
        <ControlText variant="subheadStrong" color={foreground} align="center">
          {formatDay(date, today)}
        </ControlText>
      </Touchable>
      {renderArrow(1)}
      {isSheetOpen && (
        <DateSheet
          date={date}
          today={today}
          onSelect={setSelectedDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

/** The controls for the selected place and date. */
export function SelectionBar(props: SelectionBarProps): ReactElement {
  return (
    <Row gap="sm" style={styles.bar}>
      <PlaceChip {...props} />
      <DateStepper {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  stepper: { borderRadius: RADII.pill },
  arrow: { zIndex: 1 },
  // The minimum width keeps the left arrow under the thumb while the date changes.
  date: { minWidth: 88, marginHorizontal: -SPACING.sm },
});
