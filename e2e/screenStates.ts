import type { Page } from '@playwright/test';

import { dragElement, fillField, openTab, scrollDown, swipeRow, tapControl } from './userActions';
import type { ScenarioName } from '../dev/scenarios';

type Step =
  | { tab: string }
  | { button: string | RegExp }
  | { radio: string | RegExp }
  | { link: RegExp }
  | { field: string; text: string }
  | { swipe: RegExp }
  | { slide: number }
  | { scroll: number }
  | { waitFor: string };

export type ScreenState = [ScenarioName, ...Step[]];

export async function runStep(page: Page, step: Step) {
  if ('tab' in step) await openTab(page, step.tab);
  if ('button' in step) await tapControl(page, step.button);
  if ('radio' in step) await tapControl(page, step.radio, 'radio');
  if ('link' in step) await tapControl(page, step.link, 'link');
  if ('field' in step) await fillField(page, step.field, step.text);
  if ('swipe' in step) await swipeRow(page, step.swipe);
  if ('slide' in step) await dragElement(page.getByTestId('slider'), step.slide);
  if ('scroll' in step) await scrollDown(page, step.scroll);
  if ('waitFor' in step) await page.getByText(step.waitFor).waitFor();
}

const ALMANAC = { tab: 'Almanac' };
const ALARMS = { tab: 'Alarms' };
const PLACES = { tab: 'Places' };
const SETTINGS = { tab: 'Settings' };
const GOLDEN_HOUR = { button: /^Golden hour/ };
const DATE_SHEET = { button: /^Choose a date/ };
const YEAR_JUMP = { button: /^Choose month and year/ };
const PERMISSIONS = [SETTINGS, { button: /^Manage permissions/ }];
const NEW_ALARM = [ALARMS, { button: /^(New|Create an) alarm$/ }];
const NEW_PLACE = [PLACES, { button: 'Add a place' }];
const SYDNEY_ACTIONS = [PLACES, { swipe: /^Sydney/ }];
const GLOSSARY = [SETTINGS, { button: 'Glossary' }];
const BOTTOM = { scroll: 9000 };

/** The states that `npm run screenshots` captures: a scenario, then the steps that reach the state. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'today-day': ['day'],
  'today-golden': ['golden'],
  'today-twilight': ['twilight'],
  'today-night': ['night'],
  'today-events': ['golden', { scroll: 1150 }],
  'today-coming-days': ['golden', BOTTOM],
  'today-another-date': ['sample', { button: 'Next day' }],
  'today-date-sheet': ['sample', DATE_SHEET],
  'today-year-jump': ['sample', DATE_SHEET, YEAR_JUMP],
  'today-month-jump': ['sample', DATE_SHEET, YEAR_JUMP, { button: '2030' }],
  'today-polar-day': ['polar-day'],
  'today-polar-night': ['polar-night'],
  'today-late-sunset': ['sunset-after-midnight'],
  'today-missing-twilight': ['missing-twilight', { scroll: 560 }],
  'today-first-launch': ['first-launch'],
  'today-finding-location': ['finding-location'],
  'today-fix-timed-out': ['finding-location', { waitFor: 'Still looking for you' }],
  'today-fix-failed': ['fix-failed'],
  'today-stale-fix': ['stale-fix'],
  'today-denied': ['location-denied'],
  'today-denied-with-place': ['location-denied-with-place'],
  'today-remote-zone': ['remote-zone'],

  'golden-upcoming': ['empty', GOLDEN_HOUR],
  'golden-next-days': ['sample', GOLDEN_HOUR, BOTTOM],
  'golden-in-progress': ['golden', GOLDEN_HOUR],
  'golden-over': ['twilight', GOLDEN_HOUR],
  'golden-across-noon': ['golden-across-noon', GOLDEN_HOUR],
  'golden-across-midnight': ['golden-across-midnight', GOLDEN_HOUR],
  'golden-all-day': ['golden-all-day', GOLDEN_HOUR],
  'golden-none': ['polar-night', GOLDEN_HOUR],
  'golden-reminder-set': ['empty', GOLDEN_HOUR, { button: /^Today at/ }],
  'golden-reminder-denied': ['notifications-denied', GOLDEN_HOUR, { scroll: 300 }],
  'golden-reminder-passed': ['reminder-time-passed', GOLDEN_HOUR, { scroll: 450 }],

  'almanac-now': ['day', ALMANAC],
  'almanac-lists': ['day', ALMANAC, { scroll: 650 }],
  'almanac-seasons': ['day', ALMANAC, BOTTOM],
  'almanac-slider-moved': ['day', ALMANAC, { slide: 90 }],
  'almanac-another-date': ['day', ALMANAC, { button: 'Next day' }],
  'almanac-polar-night': ['polar-night', ALMANAC],
  'almanac-polar-lists': ['polar-night', ALMANAC, { scroll: 650 }],
  'almanac-sydney': ['southern-summer', ALMANAC],
  'almanac-tromso': ['golden-across-midnight', ALMANAC],
  'almanac-south-pole': ['golden-all-day', ALMANAC],

  'alarms-empty': ['empty', ALARMS],
  'alarms-list': ['sample', ALARMS],
  'alarms-paused-and-remote': ['sample', ALARMS, BOTTOM],
  'alarms-permission-blocked': ['background-denied', ALARMS],
  'alarms-without-location': ['alarms-without-location', ALARMS],
  'alarms-notifications-denied': ['notifications-denied', ALARMS],
  'alarms-channel-blocked': ['channel-blocked', ALARMS],
  'alarms-refused': ['scheduling-refused', ALARMS],
  'alarms-delete': ['sample', ALARMS, { swipe: /^Morning run/ }, { button: 'Delete' }],

  'editor-new': ['sample', ...NEW_ALARM, { field: 'Offset in minutes', text: '30' }],
  'editor-edit': ['sample', ALARMS, { button: /^Morning run/ }, BOTTOM],
  'editor-event-sheet': ['sample', ...NEW_ALARM, { button: /^Event/ }],
  'editor-place-sheet': ['sample', ...NEW_ALARM, { button: /^Place/ }],
  'editor-once': ['remote-zone', { button: 'Next day' }, { button: 'Set an alarm: Sunset' }],
  'editor-battery-warning': ['background-denied', ALARMS, { button: /^Morning run/ }],
  'editor-errors': [
    'sample',
    ...NEW_ALARM,
    { field: 'Offset in minutes', text: '200' },
    { field: 'Label (optional)', text: 'Walk down to the river before the light is gone' },
    BOTTOM,
  ],
  'editor-busy': ['slow-scheduler', ...NEW_ALARM, { button: 'Save alarm' }],
  'editor-no-event-soon': ['polar-night', ...NEW_ALARM],
  'editor-discard': ['sample', ...NEW_ALARM, { radio: 'After' }, { button: 'Cancel' }],

  'places-none-saved': ['empty', PLACES],
  'places-list': ['sample', PLACES],
  'places-location-off': ['location-denied-with-place', PLACES],
  'places-swipe': ['sample', ...SYDNEY_ACTIONS],
  'places-rename': ['sample', ...SYDNEY_ACTIONS, { button: 'Rename' }],
  'places-guarded-delete': ['sample', ...SYDNEY_ACTIONS, { button: 'Delete' }],
  'places-reassign': ['sample', ...SYDNEY_ACTIONS, { button: 'Delete' }, { button: /^Move alarm/ }],

  'map-results': ['sample', ...NEW_PLACE, { field: 'Search for a city', text: 'springfield' }],
  'map-no-results': ['sample', ...NEW_PLACE, { field: 'Search for a city', text: 'qqqq' }],
  'map-offline': ['offline', ...NEW_PLACE],
  'map-no-pin': ['location-denied', { button: 'Choose on map' }],
  'map-errors': [
    'sample',
    ...NEW_PLACE,
    { field: 'Latitude', text: '95' },
    { field: 'Longitude', text: '2.35.2' },
    { field: 'Name', text: '' },
    { button: 'Save place' },
    BOTTOM,
  ],
  'map-zone-sheet': ['sample', ...NEW_PLACE, { button: /^Paris time/ }],

  'glossary-list': ['sample', ...GLOSSARY],
  'glossary-entry': ['sample', ALMANAC, { link: /^Nautical twilight/ }],
  'glossary-no-results': ['sample', ...GLOSSARY, { field: 'Search terms', text: 'moonrise' }],

  'settings-list': ['sample', SETTINGS],
  'settings-default-place': ['sample', SETTINGS, { button: /^Default place/ }],
  'settings-test-denied': ['notifications-denied', SETTINGS, { button: /^Send a test alarm/ }],
  'settings-permissions-granted': ['sample', ...PERMISSIONS],
  'settings-permissions-undetermined': ['first-launch', ...PERMISSIONS],
  'settings-permissions-denied': ['location-denied', ...PERMISSIONS],
  'settings-permissions-muted': ['channel-blocked', ...PERMISSIONS],
  'settings-about': ['sample', SETTINGS, { button: 'About Sunchime' }],
  'settings-credits': ['sample', SETTINGS, { button: 'About Sunchime' }, BOTTOM],

  'app-storage-unreadable': ['storage-unreadable'],
  'app-storage-damaged': ['storage-damaged', ALARMS],
  'app-write-failed': ['write-failed', ALARMS],
  'app-error-boundary': ['map-crash', ...NEW_PLACE],
};
