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
  privacySummary:
    'Without an account, your searches and unlocked works stay on this phone. With one, the museum also keeps your email, name, favourites, comments, searches and unlocked works until you delete it. Questions for the assistant go to the museum, and crash reports help us fix faults. On Android, Google’s ML Kit reads codes on the phone and may send Google usage data, but no pictures.',
  privacyPolicy: 'Privacy policy',
};
