export const common = {
  appName: 'Sunchime',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'OK',
  retry: 'Retry',
  checkFields: 'Not saved yet. Check the marked fields.',
  horizon: 'Horizon',
  changePlace: 'Change place, %{place}',
  saving: 'Saving…',
  clearSearch: 'Clear search',
  currentLocation: 'Current location',
  near: 'Near %{city}',
};

export const tabs = {
  Today: 'Today',
  Almanac: 'Almanac',
  Alarms: 'Alarms',
  Places: 'Places',
  Settings: 'Settings',
};

export const discard = {
  title: 'Discard changes?',
  message: 'What you entered here will not be saved.',
  confirm: 'Discard',
  cancel: 'Keep editing',
};

export const editErrors = {
  storageUnreadable: 'Changes are on hold until Sunchime can open your saved data.',
  alarmLimit: 'You have 50 alarms, the most Sunchime can keep. Delete one to add another.',
  placeLimit: 'You have 200 places, the most Sunchime can keep. Delete one to add another.',
  noFix: 'Your location is not known yet. Choose a saved place instead.',
};

export const storage = {
  unreadable: {
    title: 'Your saved data could not be opened',
    message: 'Nothing is lost and your alarms stay set. Changes are on hold.',
  },
  writeFailed: {
    title: 'Your last change is not saved',
    message: 'Free up some space and retry before you close Sunchime.',
  },
  recovered: {
    title: 'Some saved data was damaged',
    message: 'Sunchime kept all it could read. Please check your alarms and places.',
  },
};

export const crash = {
  title: 'Something went wrong',
  message: 'Your places and alarms are safe.',
  restart: 'Start again',
};
