export const today = {
  daylightLeft: 'of daylight left',
  untilSunrise: 'until sunrise',
  untilEventOn: 'until %{event} on %{date}',
  dayLength: 'of daylight',
  noDaylight: 'No daylight',
  next: 'Next: %{event} at %{time}',
  comingDays: 'Coming days',
  remoteClock: 'Now %{time}',
  dialSummary:
    'Sundial. Sunrise %{sunrise}, solar noon %{noon}, sunset %{sunset}, %{duration} of daylight.',
  dialAlarms: { one: '1 alarm', other: '%{count} alarms' },
  dialHint: 'Opens the Almanac',
  daySummary: '%{date}, sunrise %{sunrise}, sunset %{sunset}',
  addAlarm: 'Set an alarm: %{event}',
  editAlarm: 'Edit the alarm: %{event}',
};

export const location = {
  chooseOnMap: 'Choose on map',
  undetermined: {
    title: 'Where is your sun?',
    message: 'Sunchime works out sun times on your phone. No account, no connection needed.',
    action: 'Allow location',
    notice: 'Use my location',
  },
  denied: {
    title: 'Location is off',
    message: 'Allow it to see the sun where you are, or choose any place on Earth.',
    action: 'Allow location',
    notice: 'Location is off. Allow it',
  },
  locating: {
    title: 'Finding your sun',
    message: 'Without a connection, the first position can take a moment.',
    action: 'Finding your location…',
    notice: 'Updating…',
  },
  timedOut: {
    title: 'Still looking for you',
    message: 'An open sky helps. Without a connection, precise location must be on.',
    action: 'Try again',
    notice: 'No signal. Retry',
  },
  failed: {
    title: 'Could not find you',
    message: 'Check that location is switched on for your phone, or choose a place instead.',
    action: 'Try again',
    notice: 'Locate again',
  },
  fixAge: 'Located %{age}',
};
