import { formatCount } from '@/lib/format/format-quantities';

export const playerStrings = {
  minimise: 'Minimise player',
  close: 'Close player',
  open: (stopTitle: string, details: string) => `Open player, ${stopTitle}, ${details}`,
  stopList: 'Stop list',
  stopPosition: (stopNumber: number, total: number) => `Stop ${stopNumber} of ${total}`,
  labelNumber: (labelNumber: number) => `No. ${labelNumber}`,
  aboutArtwork: 'About this artwork',
  play: 'Play',
  pause: 'Pause',
  replay: 'Play again',
  previous: 'Previous stop',
  next: 'Next stop',
  skipBack: 'Back 10 seconds',
  skipForward: 'Forward 10 seconds',
  position: 'Position',
  positionValue: (position: string, duration: string) => `${position} of ${duration}`,
  buffering: 'Loading…',
  failed: 'This stop didn’t load. Check your connection, or read the transcript below.',
  failedBriefly: 'Couldn’t load this stop',
  withdrawn: 'That stop is no longer available',
  raiseToEar: 'Raise to ear',
  earpiece: 'Earpiece',
  autoAdvance: 'Auto-play',
  speed: 'Speed',
  speedValue: (rate: number) => `${rate}×`,
  locate: 'Locate',
  transcript: 'Transcript',
  upNext: 'Up next',
  finishTour: 'Finish tour',
  earphonesNotice: 'Please use earphones for this video. It won’t play through the earpiece.',
  atEar: { title: 'Playing at your ear', message: 'Lower your phone to use the speaker.' },
  leaveEarMode: 'Hold to use the speaker',
  empty: {
    title: 'Nothing is playing',
    message: 'Choose a tour to start listening.',
    action: 'Browse tours',
  },
};

export const kidsStrings = {
  stampCount: (count: number, total: number) => `${count} of ${formatCount(total, 'stamp')}`,
  lookClosely: 'Look closely',
  hintPrefix: 'Good try! Here’s a hint',
  correct: 'That’s right! You’ve earned a stamp.',
};

export const buildingStrings = {
  today: 'Today',
  then: 'Then',
  comparison: 'Compare then and now',
  comparisonValue: (percent: number) => `${percent}% of the historic picture`,
  goToYear: (year: number) => `Go to ${year}`,
};
