export const downloadStrings = {
  title: 'Downloads',
  download: (tourTitle: string, size: string) => `Download ${tourTitle}, ${size}`,
  cancel: (tourTitle: string) => `Cancel download of ${tourTitle}`,
  retry: (tourTitle: string) => `Retry download of ${tourTitle}`,
  remove: (tourTitle: string) => `Remove download of ${tourTitle}`,
  queued: 'Waiting to download',
  progress: (received: string, total: string) => `${received} of ${total}`,
  done: 'Downloaded',
  failed: 'Download failed',
  updateFailed: 'Update failed',
  notOnShow: 'No longer on show',
  total: (size: string) => `${size} on this phone. Downloaded tours play without a connection.`,
  moreHeading: 'More to download',
  empty: {
    title: 'No downloads yet',
    message: 'Download a tour before you visit, and it plays without a connection.',
    action: 'Browse tours',
  },
  spaceDialog: {
    title: 'Not enough space',
    message: (required: string, free: string) =>
      `This tour needs ${required} of free space, and your phone has ${free}. Free some up, or listen online.`,
    manage: 'Manage downloads',
    listenOnline: 'Listen online',
  },
  removeDialog: {
    title: 'Remove this download?',
    message: (tourTitle: string) => `You can still listen to ${tourTitle} with a connection.`,
    action: 'Remove',
  },
};
