export const notifications = {
  event: {
    before: '%{event} in %{duration}',
    at: '%{event} now',
    after: '%{event} was %{duration} ago',
  },
  start: {
    before: 'Golden hour in %{duration}',
    at: 'Golden hour begins now',
    after: 'Golden hour began %{duration} ago',
  },
  end: {
    before: 'Golden hour ends in %{duration}',
    at: 'Golden hour ends now',
    after: 'Golden hour ended %{duration} ago',
  },
  goldenContinues: 'Golden hour continues',
  inPlace: '%{time} in %{place}',
  atLocation: '%{time} at your location',
  expiry: {
    title: 'Open Sunchime to keep your alarms going',
    body: 'Your phone holds only so many alarms ahead. One tap sets the next ones.',
  },
  test: { title: 'Test alarm', body: 'This is how your Sunchime alarms will sound.' },
  channels: { alarm: 'Alarms', reminder: 'Silent reminders' },
};
