export const commonStrings = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  loading: 'Loading',
  seeAll: 'See all',
  tryAgain: 'Try again',
  goHome: 'Go to Home',
  tabs: { home: 'Home', tours: 'Tours', scan: 'Scan', map: 'Map', you: 'You' },
  // A no-break space keeps each number and letter on the line of its noun.
  floor: (level: number) => `Floor\u00a0${level}`,
  wing: (wing: string) => `Wing\u00a0${wing}`,
  floorAndWing: (level: number, wing: string) => `Floor\u00a0${level}, Wing\u00a0${wing}`,
  crash: {
    title: 'Something went wrong',
    message: 'Sorry about that. Your downloads and your place in the tour are safe.',
  },
  launchFailure: {
    title: 'Sotto couldn’t start',
    message: 'It couldn’t open its storage. If your phone is full, free some space and try again.',
  },
  notFound: {
    title: 'This isn’t available',
    message: 'It may have ended, or the museum may have removed it.',
  },
};

export const syncStrings = {
  firstLaunch: {
    connection: {
      title: 'Connect to get started',
      message:
        'Sotto needs a connection once, to fetch the tours and the map. After that it works offline.',
    },
    storage: {
      title: 'Your phone is full',
      message: 'Sotto needs a little space for the tours and the map. Free some up and try again.',
    },
  },
  updated: (when: string) => `Last updated ${when}`,
  offline: (when: string) => `Offline · last updated ${when}`,
  failed: (when: string) => `Couldn’t refresh · last updated ${when}`,
  outOfSpace: (when: string) => `No space to refresh · last updated ${when}`,
  today: (time: string) => `today, ${time}`,
};
