export const glossary = {
  title: 'Glossary',
  search: 'Search terms',
  linkHint: 'Opens the Glossary',
  diagramTitle: 'The sun’s angles',
  diagramSummary:
    'Golden hour runs from 6 degrees above the horizon to 4 below, and blue hour from there to 6 below. Civil twilight ends at 6 below, nautical at 12 and astronomical at 18.',
  diagramNote: 'Angles are drawn wider than they are. Civil twilight runs from the horizon to −6°.',
  noResults: { title: 'No term found', message: 'Try a shorter word, such as “dusk” or “noon”.' },
};

/** In alphabetical order of their titles. */
export const glossaryEntries = {
  astronomicalTwilight: {
    title: 'Astronomical twilight',
    body: 'The sun is 12° to 18° below the horizon. The sky looks dark, but a faint glow still hides the dimmest stars. It starts at astronomical dawn in the morning and ends at astronomical dusk in the evening.',
  },
  azimuth: {
    title: 'Azimuth',
    body: 'The sun’s direction, counted clockwise from true north: 90° is east, 180° south and 270° west. A magnetic compass can read several degrees differently.',
  },
  blueHour: {
    title: 'Blue hour',
    body: 'The sun is 4° to 6° below the horizon and the sky turns deep blue. It comes just before the morning golden hour and just after the evening one, and often lasts only ten to twenty minutes.',
  },
  civilTwilight: {
    title: 'Civil twilight',
    body: 'The sun is down, but less than 6° below the horizon, so you can still walk or run without a lamp. It lasts from civil dawn to sunrise, and from sunset to civil dusk.',
  },
  dawnAndDusk: {
    title: 'Dawn and dusk',
    body: 'Dawn is the moment a morning twilight begins, and dusk the moment an evening twilight ends. Each has a civil, a nautical and an astronomical kind.',
  },
  dayLength: {
    title: 'Day length',
    body: 'How long the sun is above the horizon, usually from sunrise to sunset. It changes fastest around the equinoxes and barely at all around the solstices.',
  },
  daylight: {
    title: 'Daylight',
    body: 'The time when the sun is up. On the dial and the charts, pale blue marks full daylight, with the sun more than 6° high.',
  },
  decemberSolstice: {
    title: 'December solstice',
    body: 'The moment, around 21 December, when the sun is furthest south. It brings the shortest day to the northern hemisphere and the longest to the southern.',
  },
  elevation: {
    title: 'Elevation',
    body: 'The angle of the sun’s centre above a level horizon: 90° is overhead, and a negative angle is below the horizon. Sunchime shows the true angle, before the air bends the light, so it reads −0.8° at sunrise.',
  },
  goldenHour: {
    title: 'Golden hour',
    body: 'The sun is between 4° below and 6° above the horizon. The light is warm and soft, and shadows are long. Also called magic hour, it lasts about 40 minutes at the equator and can fill the day near the poles.',
  },
  horizon: {
    title: 'Horizon',
    body: 'The line where the sky would meet a calm sea. Hills and buildings hide the sun earlier, and from high ground you see it longer.',
  },
  juneSolstice: {
    title: 'June solstice',
    body: 'The moment, around 21 June, when the sun is furthest north. It brings the longest day to the northern hemisphere and the shortest to the southern.',
  },
  coordinates: {
    title: 'Latitude and longitude',
    body: 'The two coordinates of a place. Latitude runs from the equator to 90° north or south and shapes the seasons. Longitude runs from Greenwich to 180° east or west and shifts the times.',
  },
  marchEquinox: {
    title: 'March equinox',
    body: 'The moment, around 20 March, when the sun crosses the equator heading north. Day and night are nearly equal. Spring begins in the north and autumn in the south.',
  },
  nauticalTwilight: {
    title: 'Nautical twilight',
    body: 'The sun is 6° to 12° below the horizon. Bright stars are out, while the horizon at sea can still be seen. It starts at nautical dawn in the morning and ends at nautical dusk in the evening.',
  },
  night: {
    title: 'Night',
    body: 'The sun is more than 18° below the horizon and adds no light to the sky. Beyond about 48½° of latitude, midsummer nights never get this dark.',
  },
  offset: {
    title: 'Offset',
    body: 'How long before or after its event an alarm rings, up to three hours either way. The offset stays the same while the event moves through the year.',
  },
  polarDay: {
    title: 'Polar day',
    body: 'A day on which the sun stays above the horizon, with no sunrise and no sunset. Also called the midnight sun.',
  },
  polarNight: {
    title: 'Polar night',
    body: 'A day on which the sun stays below the horizon. There can still be hours of twilight around noon.',
  },
  septemberEquinox: {
    title: 'September equinox',
    body: 'The moment, around 22 September, when the sun crosses the equator heading south. Day and night are nearly equal. Autumn begins in the north and spring in the south.',
  },
  solarMidnight: {
    title: 'Solar midnight',
    body: 'Twelve hours after solar noon, when the sun is at its lowest. It is the outlined diamond at the bottom of the dial, and often falls on the next date.',
  },
  solarNoon: {
    title: 'Solar noon',
    body: 'The moment the sun stands due south or due north, at its highest. It is the filled diamond at the top of the dial. Time zones and summer time move it away from 12 o’clock.',
  },
  sunrise: {
    title: 'Sunrise',
    body: 'The moment the sun’s upper edge appears on the horizon. Its centre is then 0.833° below it, because the sun is a disc and the air bends its light.',
  },
  sunset: {
    title: 'Sunset',
    body: 'The moment the sun’s upper edge drops out of sight behind a level horizon. Twilight follows.',
  },
  timeZone: {
    title: 'Time zone',
    body: 'A region that shares one clock. UTC+1 means one hour ahead of Coordinated Universal Time. Sunchime shows each place in its own zone, summer time included.',
  },
  twilight: {
    title: 'Twilight',
    body: 'The light in the sky while the sun is less than 18° below the horizon. From brightest to darkest, its stages are civil, nautical and astronomical.',
  },
};
