import { formatCount } from '@/lib/format/format-quantities';

export const tourStrings = {
  title: 'Tours',
  allFilter: 'All',
  filterLabel: 'Kind of tour',
  groups: {
    display: 'Displays',
    special: 'Special Exhibitions',
    building: 'Building History',
    kids: 'Kids',
  },
  categories: {
    display: 'Display',
    special: 'Special exhibition',
    building: 'Building history',
    kids: 'Kids tour',
  },
  audiences: { adult: 'Adults', child: 'Kids' },
  duration: (durationMin: number) => `${durationMin} min`,
  stopCount: (count: number) => formatCount(count, 'stop'),
  empty: { title: 'No tours yet', message: 'New tours appear here as soon as they are ready.' },
  emptyFilter: {
    title: 'None of these on show',
    message: 'There are no tours of this kind at the moment.',
    action: 'Show all tours',
  },
  start: 'Start tour',
  continueAt: (stopNumber: number) => `Continue at stop ${stopNumber}`,
  continueEyebrow: 'Continue',
  showOnMap: 'Show stops on the map',
  offlineNotice:
    'You’re offline, and this tour isn’t downloaded. You can still read every stop’s transcript.',
  stopsHeading: 'Stops',
  heardCount: (count: number, total: number) => `${count} of ${total} heard`,
  heard: 'Heard',
  current: 'Current stop',
  video: 'Video',
  restart: 'Start again',
  restartDialog: {
    title: 'Start this tour again?',
    message: 'You’ll go back to the first stop, and every stop will be marked as not heard.',
    kidsMessage: 'The stamps will be cleared, ready for the next explorer.',
  },
  end: 'End tour',
};

export const keypadStrings = {
  open: 'Type a stop number',
  title: 'Stop number',
  hint: 'Type the number on the label',
  noMatch: (labelNumber: string) => `No stop has the number ${labelNumber}`,
  deleteDigit: 'Delete digit',
  play: 'Play stop',
};

export const finishStrings = {
  eyebrow: 'Tour complete',
  partialEyebrow: 'End of the tour',
  missedHeading: 'Still to hear',
  summary: (count: number, total: number) => `You heard ${count} of ${formatCount(total, 'stop')}.`,
  nextHeading: 'Where next?',
  kidsTitle: 'You did it!',
  kidsPartialTitle: 'Well explored!',
  kidsSummary: (count: number, total: number, tourTitle: string) =>
    `You collected ${count} of ${formatCount(total, 'stamp')} on ${tourTitle}.`,
  kidsFindStamp: 'Find a missing stamp',
  kidsRestartHint: 'Someone else’s turn? Start with a fresh card.',
};
