export const favouriteStrings = {
  title: 'Favourites',
  add: 'Add to Favourites',
  remove: 'Remove from Favourites',
  removeArtwork: (title: string) => `Remove ${title} from Favourites`,
  added: 'Added to Favourites',
  removed: 'Removed from Favourites',
  undo: 'Undo',
  empty: {
    title: 'Tap the heart on any artwork',
    message: 'The works you save appear here, even when you’re offline.',
  },
  loadFailed: {
    title: 'Your favourites didn’t load',
    message: 'They’re safe in your account. Check your connection and try again.',
  },
  explore: 'Explore the collection',
  signedOut: {
    title: 'Keep the works you love',
    message: 'Sign in to save favourites and see them on any phone.',
  },
};
