export const timing = {
  at: 'At %{event}',
  before: '%{duration} before',
  after: '%{duration} after',
  offsetFromEvent: '%{offset} %{event}',
};

export const repeat = {
  once: 'Once',
  everyDay: 'Every day',
  weekdays: 'Weekdays',
  weekends: 'Weekends',
};

export const alarms = {
  add: 'New alarm',
  empty: {
    title: 'No alarms yet',
    message: 'Set one for sunrise, sunset or golden hour. It moves with the sun, day by day.',
    create: 'Create an alarm',
    golden: 'Remind me of golden hour',
  },
  followsMe: 'Follows me',
  silent: 'Silent',
  paused: 'Paused',
  edit: 'Edit',
  noEventUntil: 'No %{event} until %{date}',
  noEventOnDaysUntil: 'No %{event} on these days until %{date}',
  noEventAhead: 'No %{event} on these days in the next three years',
  noLocation: 'Not set: your location is not known yet',
  noPlace: 'Not set: its place is missing. Tap to choose one.',
  bothClocks: '%{placeTime} in %{place} · %{deviceTime} your time',
  lastLocation: 'your last location',
  usesFix: 'Cannot follow you. Using your location from %{age}.',
  usesDefaultPlace: 'Your location is not known yet. Using %{place}.',
  allowBackground: 'Allow location all the time',
  setUntil: 'Set until %{date}. Opening Sunchime extends this.',
  allSet: 'All your alarms are set.',
  delete: {
    title: 'Delete this alarm?',
    message: '“%{title}” will not ring again.',
    confirm: 'Delete alarm',
  },
};

export const delivery = {
  undetermined: {
    title: 'Notifications are off',
    message: 'Your alarms are saved, but cannot ring until you allow notifications.',
    action: 'Allow notifications',
  },
  denied: {
    title: 'Notifications are off',
    message: 'Your alarms are saved, but cannot ring until you allow notifications in Settings.',
    action: 'Open Settings',
  },
  channelBlocked: {
    title: 'Some alarms are muted',
    message: 'Sunchime’s sounds, or one kind of its notifications, are switched off in Settings.',
    action: 'Open Settings',
  },
  schedulingRefused: {
    title: 'Your phone did not set the alarms',
    message: 'They are saved, but may not ring until this succeeds.',
    action: 'Try again',
  },
  locationRefused: {
    title: 'Alarms cannot follow you',
    message: 'Your phone refused location updates. They ring for your last known location.',
    action: 'Try again',
  },
};

export const placeOptions = {
  currentHint: 'Saves where you are now as a place',
  follow: 'Follow my location',
  followHint: 'Uses your location even when Sunchime is closed, and more battery',
};

export const alarmEditor = {
  newTitle: 'New alarm',
  editTitle: 'Edit alarm',
  save: 'Save alarm',
  event: 'Event',
  eventSheet: 'Choose an event',
  place: 'Place',
  placeSheet: 'Choose a place',
  preview: { next: 'Next three in %{place}', once: 'Once in %{place}' },
  previewHere: { next: 'Next three where you are', once: 'Once where you are' },
  noPreview: 'Times appear here once the place is known.',
  previewPassed: 'Already passed on this date',
  offset: 'Offset in minutes',
  offsetSlider: 'Offset',
  minutes: 'min',
  earlier: 'Five minutes earlier',
  later: 'Five minutes later',
  direction: 'Before or after',
  directions: { before: 'Before', after: 'After' },
  repeat: 'Repeat',
  schedules: { repeating: 'Repeat', once: 'Once' },
  date: 'Date',
  nextTime: 'Next time',
  mode: 'Sound',
  modes: { alarm: 'Alarm sound', reminder: 'Silent reminder' },
  soundLimit: {
    ios: 'The chime sounds once. A silenced iPhone mutes it.',
    android: 'The chime sounds once, at your alarm volume.',
  },
  label: 'Label (optional)',
  battery: {
    title: 'Uses more battery',
    message:
      'Sunchime checks your location in the background while this alarm is on, and adjusts it when you move 25 km.',
  },
  errors: {
    empty: 'Enter the minutes, or 0 for the event itself.',
    invalidFormat: 'Enter the minutes as a number, such as 30.',
    notWhole: 'Use whole minutes, such as 30.',
    outOfRange: 'Enter at most 180 minutes (3 hours).',
    labelTooLong: 'A label can have at most 40 characters.',
    timePassed: 'This time has already passed. Choose a later date.',
    noPlace: 'Choose a place for this alarm.',
  },
};
