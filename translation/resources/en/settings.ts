export const settings = {
  theme: 'Theme',
  themes: {
    dawn: 'Dawn',
    day: 'Day',
    dusk: 'Dusk',
    ocean: 'Ocean',
    oled: 'Black',
  },
  height: 'Height',
  wind: 'Wind',
  signOut: 'Sign out',
};

export const account = {
  title: 'Account',
  backup: 'Backup',
  signingIn: 'Signing in',
  confirmed: 'Confirmed',
  unconfirmed: 'Not confirmed yet',
  codeHint: 'A code by e-mail always works too',
  since: 'With Glassoff since {{month}}',
  unconfirmedTitle: 'Confirm your e-mail',
  fixAddress: 'Fix address',
  unconfirmedMessage: 'We sent a code to {{email}}.',
  enterCode: 'Enter code',
  forgotPasswordTitle: 'Forgot your password?',
  noPasswordTitle: 'Your account has no password',
  passwordOfferMessage: 'Choose a new one, or keep signing in with a code.',
  notNow: 'Not now',
};

export const sync = {
  backedUpTitle: 'Everything is backed up',
  backedUpMessage: 'Sign in on another phone and your journal is there.',
  waitingTitle_one: 'Backing up {{count, number}} change',
  waitingTitle_other: 'Backing up {{count, number}} changes',
  waitingMessage: 'You can keep using the app meanwhile.',
  offlineTitle_one: '{{count, number}} change is waiting for a connection',
  offlineTitle_other: '{{count, number}} changes are waiting for a connection',
  offlineMessage:
    'No connection to Glassoff. Keep logging: backup continues by itself once it’s back.',
  retryingMessage: 'Our server isn’t answering. We’ll keep trying.',
  storageFailedMessage:
    'Your journal couldn’t be updated. Check that your phone has free space.',
  attentionTitle_one: '{{count, number}} change needs your attention',
  attentionTitle_other: '{{count, number}} changes need your attention',
  attentionMessage: 'What isn’t backed up is still safe on this phone.',
  signInTitle: 'Sign in to keep backing up',
  signInMessage: 'Your sign-in has ended. Nothing on this phone is lost.',
  downloadingTitle: 'Bringing in your journal',
  downloadingMessage:
    'Your sessions appear as they arrive. You can log a new one meanwhile.',
  downloadOfflineMessage:
    'Waiting for a connection. You can log a new session meanwhile.',
  failedUploadsTitle_one: '{{count, number}} photo or video didn’t upload',
  failedUploadsTitle_other: '{{count, number}} photos or videos didn’t upload',
  failedUploadsMessage: 'Look for Retry in your gallery.',
  openGallery: 'Open Gallery',
  review: 'Review',
  syncNow: 'Try now',
};

export const rejectedWrites = {
  reasons: {
    spot: 'The spot wasn’t accepted. Choose another one.',
    start: 'The date and time weren’t accepted. Check them and save again.',
    duration: 'The duration wasn’t accepted. Check it and save again.',
    rating: 'The rating wasn’t accepted. Check it and save again.',
    waveHeight: 'The wave height wasn’t accepted. Check it and save again.',
    board: 'The board wasn’t accepted. Choose another one.',
    notes: 'The notes weren’t accepted. Check them and save again.',
    name: 'The name wasn’t accepted. Change it and save again.',
    length: 'The length wasn’t accepted. Check it and save again.',
    location: 'The location wasn’t accepted. Move the pin and save again.',
    other:
      'This wasn’t accepted. Check it and save again, or update the app and retry.',
  },
  deletionTitle: 'Something that you deleted',
  deletionMessage: 'It’s gone from this phone, but still in your backup.',
  discardTitle: 'Discard this change?',
  discardMessage:
    'It goes back to how it was last backed up. If it never was, it’s deleted.',
  inUse: 'Some sessions still use it. Edit it instead.',
};

export const signOut = {
  title: 'Sign out?',
  message:
    'Your journal is backed up and will be removed from this phone. Sign in as {{email}} to get it back.',
  keptMessage:
    'Your journal stays on this phone, and opens the next time you sign in here as {{email}}.',
  unsentTitle_one: '{{count, number}} change isn’t backed up yet',
  unsentTitle_other: '{{count, number}} changes aren’t backed up yet',
  unsentMessage_one:
    'It stays on this phone, and is backed up the next time you sign in here as {{email}}.',
  unsentMessage_other:
    'They stay on this phone, and are backed up the next time you sign in here as {{email}}.',
  confirmUnsent: 'Sign out anyway',
};

export const deleteAccount = {
  title: 'Delete account',
  heading: 'This can’t be undone',
  message: 'Deleting {{email}} removes, right away:',
  journal: 'Your sessions, boards and spots',
  media: 'Your photos and videos in Glassoff',
  devices:
    'The copy on this phone, and on your other devices when they next connect',
  prompt: 'Type {{word}} to confirm',
  confirm: 'Delete my account',
  offline: 'You need a connection to delete your account.',
};

export const about = {
  title: 'About',
  version: 'Version {{version}}',
  privacy: 'Privacy',
  privateTitle: 'Your journal is yours',
  privateMessage:
    'It lives on your phone and is backed up to your account. Other surfers see only what you share.',
  trackersTitle: 'No ads, no trackers',
  trackersMessage:
    'The app talks only to our server. A map, once shown, loads its tiles from Apple or Google.',
  locationTitle: 'Your location stays with you',
  locationMessage:
    'It finds the spots near you, and is stored only when you save it as a spot. Photos lose their GPS tags.',
  data: 'Where the data comes from',
  credits: {
    tideStations: 'Tide stations',
    tideConstants: 'Tides worldwide',
    norwegianTides: 'Tides in Norway',
    usTides: 'Tides in the US',
    forecast: 'Wind and swell',
    spots: 'Surf spots',
  },
  ccByLicense: 'The CC BY 4.0 license',
  disclaimer: 'Conditions are predictions. Not for navigation.',
  linkFailed: 'Couldn’t open {{url}}',
  licenses: 'Licenses',
  fonts: 'Fonts',
  libraries: 'Libraries',
  licensedUnder: 'Used under the {{license}} license.',
};
