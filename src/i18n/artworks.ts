import { formatCount } from '@/lib/format/format-quantities';

export const artworkStrings = {
  byline: ({ artist, year }: { artist: string; year: string }) =>
    [artist, year].filter(Boolean).join(', '),
  exclusive: 'App-only work',
  noImage: 'No picture of this work yet',
  openZoom: 'Look closer',
  listen: 'Listen',
  watch: 'Watch',
  showTranscript: 'Show transcript',
  hideTranscript: 'Hide transcript',
  partOf: 'Part of',
  accessionNumber: (number: string) => `Accession number ${number}`,
  indexUnavailable: {
    title: 'The collection couldn’t be loaded',
    message: 'Connect for a moment to fetch it again. After that it works offline.',
  },
};

export const unlockStrings = {
  title: 'Unlocked Works',
  count: (unlockedCount: number, totalCount: number) => `${unlockedCount} of ${totalCount}`,
  progress: (unlockedCount: number, totalCount: number) =>
    `${unlockedCount} of ${formatCount(totalCount, 'app-only work')} found`,
  introduction: 'These works can only be seen in the app. Scan a work’s code to reveal it.',
  complete: 'You’ve found every one. They’re yours to open at any time.',
  unlocked: 'Unlocked',
  locked: 'Locked',
  silhouette: 'Silhouette of a locked work',
  lockedTitle: 'This work is locked',
  lockedMessage: 'It can only be seen in the app, once you’ve scanned its code in the museum.',
  hint: 'Find the code in the galleries',
  scan: 'Scan a code',
  empty: {
    title: 'No app-only works just now',
    message: 'When the museum hides one in the galleries, it will appear here.',
  },
};
