export const time = {
  am: 'AM',
  pm: 'PM',
  missing: '—',
  today: 'Today',
  allDay: 'All day',
  from: 'From %{time}',
  until: 'Until %{time}',
  tomorrow: 'Tomorrow',
  seconds: '%{seconds}\u00a0s',
  minutes: '%{minutes}\u00a0min',
  minutesAndSeconds: '%{minutes}\u00a0min %{seconds}\u00a0s',
  hours: '%{hours}\u00a0h',
  hoursAndMinutes: '%{hours}\u00a0h\u00a0%{minutes}\u00a0min',
  days: { one: '1\u00a0day', other: '%{count}\u00a0days' },
  in: 'in %{duration}',
  ago: '%{duration} ago',
  justNow: 'just now',
  dayAtTime: '%{day} at %{time}',
  zone: '%{city} time',
  fixedZone: 'Fixed offset',
};

/** date-fns patterns. */
export const datePatterns = {
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  narrowWeekday: 'EEEEE',
  weekdayDay: 'EEE\u00a0d',
  weekdayDayMonth: 'EEE\u00a0d\u00a0MMM',
  dayMonth: 'd\u00a0MMM',
  dayMonthYear: 'd\u00a0MMM\u00a0yyyy',
  full: 'EEEE d MMMM yyyy',
  monthYear: 'MMMM yyyy',
  shortMonth: 'MMM',
  narrowMonth: 'MMMMM',
};

export const datePicker = {
  titles: { days: 'Choose a date', years: 'Choose a year', months: 'Choose a month' },
  open: 'Choose a date, %{date}',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  jump: 'Choose month and year, %{month}',
  backToToday: 'Back to today',
};
