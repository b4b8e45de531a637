export const artworkStrings = {
  byline: ({ artist, year }: { artist: string; year: string }) =>
    [artist, year].filter(Boolean).join(', '),
  indexUnavailable: {
    title: 'The collection couldn’t be loaded',
    message: 'Connect for a moment to fetch it again. After that it works offline.',
  },
};

export const unlockStrings = {
  title: 'Unlocked Works',
  count: (unlockedCount: number, totalCount: number) => `${unlockedCount} of ${totalCount}`,
};
