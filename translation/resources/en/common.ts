export const common = {
  appName: 'Glassoff',
  tagline: 'Every surf, remembered.',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  clear: 'Clear',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  retry: 'Retry',
  today: 'Today',
  yesterday: 'Yesterday',
  openSettings: 'Open settings',
  logSession: 'Log a session',
  rating: 'Rating',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  sessions_one: '{{count, number}} session',
  sessions_other: '{{count, number}} sessions',
  noConnection: 'No connection',
  saveFailed:
    'That didn’t save. Check that your phone has free space, then try again.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const tabs = {
  journal: 'Journal',
  calendar: 'Calendar',
  gallery: 'Gallery',
  map: 'Map',
  settings: 'Settings',
};

export const units = {
  ft: 'ft',
  m: 'm',
  kn: 'kn',
  mph: 'mph',
  mi: 'mi',
  km: 'km',
  seconds: 's',
  minutes: 'min',
  hours: 'h',
};

export const compass = {
  N: 'N',
  NNE: 'NNE',
  NE: 'NE',
  ENE: 'ENE',
  E: 'E',
  ESE: 'ESE',
  SE: 'SE',
  SSE: 'SSE',
  S: 'S',
  SSW: 'SSW',
  SW: 'SW',
  WSW: 'WSW',
  W: 'W',
  WNW: 'WNW',
  NW: 'NW',
  NNW: 'NNW',
};

export const recovery = {
  crashTitle: 'That was a wipeout',
  crashMessage:
    'Something went wrong on this screen. Your journal is safe on this phone.',
  migrationTitle: 'Your journal didn’t open',
  migrationMessage:
    'Nothing was changed or lost. Check that your phone has free space and that the app is up to date, then try again.',
  tryAgain: 'Try again',
};
