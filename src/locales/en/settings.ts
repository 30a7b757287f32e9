export const settings = {
  time: 'Time',
  clock12h: '12 h',
  clock24h: '24 h',
  angles: 'Angles',
  theme: 'Theme',
  themes: { auto: 'Auto', light: 'Light', dark: 'Dark' },
  defaultPlaceHint: 'Used for new alarms, and when location is off.',
  noDefaultPlace: 'Add one',
  alarmsAndLocation: 'Alarms and location',
  testAlarm: {
    title: 'Send a test alarm',
    idle: 'Rings in %{seconds} seconds',
    scheduled: 'Sent, with a delay of %{seconds} seconds',
    denied: 'Not sent: notifications are off.',
    refused: 'Not sent: your phone refused it. Try again.',
  },
  learnMore: 'Learn more',
};

export const permissions = {
  title: 'Manage permissions',
  sheetTitle: 'Permissions',
  summary: {
    notificationsOn: 'Notifications on',
    notificationsMuted: 'Notifications partly off',
    notificationsOff: 'Notifications off',
    locationAlways: 'Location always',
    locationInUse: 'Location while in use',
    locationOff: 'Location off',
  },
  notifications: { title: 'Notifications', purpose: 'Lets your alarms ring' },
  foreground: { title: 'Location', purpose: 'Shows the sun where you are' },
  background: { title: 'Location all the time', purpose: 'Only for alarms that follow you' },
  states: {
    undetermined: 'Not allowed yet',
    granted: 'Allowed',
    channelBlocked: 'Partly off',
    denied: 'Off',
    blocked: 'Off',
  },
  allow: 'Allow',
  allowLabel: 'Allow: %{permission}',
  openSystem: 'Open phone settings',
};

export const about = {
  title: 'About Sunchime',
  version: 'Version %{version}',
  tagline: 'Sun times anywhere,\nand alarms that follow the sun.',
  method: {
    title: 'How times are worked out',
    body: 'Your phone calculates the sun’s position for the place and date, from 1900 to 2100. Sunrise and sunset are when the sun’s centre is 0.833° below a level horizon. Times are rounded to the nearest minute, in the place’s own time zone.',
  },
  limits: {
    title: 'What they leave out',
    body: 'Terrain, buildings, your altitude and the weather. Unusual air can shift a sunrise by a minute or two, and by far more near the poles.',
  },
  privacy: {
    title: 'Privacy',
    body: 'There is no account, no tracking and no server of ours. Your places, alarms and last position are stored on your phone, and in its backups if you make them. The online map loads from Apple or Google, who then see the area you look at.',
  },
  creditsTitle: 'Credits',
  credits: {
    astronomy: { title: 'Sun and seasons', source: 'Astronomy Engine by Don Cross, MIT licence' },
    cities: { title: 'Cities', source: 'An extract of GeoNames (geonames.org), CC BY 4.0' },
    zones: {
      title: 'Time zone boundaries',
      source: 'tz-lookup, from Timezone Boundary Builder; © OpenStreetMap contributors, ODbL',
    },
    map: { title: 'Outline map', source: 'Natural Earth, public domain' },
    fonts: {
      title: 'Fonts',
      source: 'Fraunces and Inter by their project authors, SIL Open Font License 1.1',
    },
    icons: { title: 'Icons', source: 'Ionicons by Ionic, MIT licence' },
  },
};
