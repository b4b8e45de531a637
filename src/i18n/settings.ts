export const settingsStrings = {
  title: 'Settings',
  appearance: 'Appearance',
  appearances: { dark: 'Dark', light: 'Light', system: 'System' },
  playback: 'Playback',
  raiseToEarDetail: 'Hold your phone like a call to listen privately.',
  autoAdvanceDetail: 'Start the next stop when one ends.',
  about: 'About',
  version: (version: string) => `Sotto ${version}`,
  contactMessage: 'Questions, or something in the comments that worries you? Get in touch.',
  linkFailed: 'Couldn’t open that on this phone',
  privacy: 'Privacy',
  privacyNotes: {
    guest: {
      label: 'Without an account',
      detail: 'Your searches and unlocked works stay on this phone.',
    },
    account: {
      label: 'With an account',
      detail:
        'The museum keeps your email, name, favourites, comments, searches and unlocked works until you delete them.',
    },
    sentData: {
      label: 'What else is sent',
      detail: 'Your questions for the assistant, and crash reports that help us fix faults.',
    },
    mlKit: {
      label: 'Scanning codes',
      detail:
        'Google’s ML Kit reads them on this phone. It may send Google usage data, but no pictures.',
    },
  },
  privacyPolicy: 'Privacy policy',
};
