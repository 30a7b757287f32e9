import * as alarms from './alarms';
import * as almanac from './almanac';
import * as common from './common';
import * as glossary from './glossary';
import * as golden from './golden';
import * as notifications from './notifications';
import * as places from './places';
import * as settings from './settings';
import * as sun from './sun';
import * as time from './time';
import * as today from './today';

/** All text that users see. Each exported group is the first part of a translation key. */
export const en = {
  ...alarms,
  ...almanac,
  ...common,
  ...glossary,
  ...golden,
  ...notifications,
  ...places,
  ...settings,
  ...sun,
  ...time,
  ...today,
};
