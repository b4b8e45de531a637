export const scannerStrings = {
  title: 'Scan',
  instruction: 'Point at the code beside an artwork',
  worksOffline: 'Works without a connection',
  checking: 'Checking this code…',
  checkingDetail: 'A new code can take a moment',
  torch: 'Torch',
  enterCode: 'Enter code manually',
  openSettings: 'Open settings',
  allowCamera: 'Allow camera',
  permission: {
    undetermined: {
      title: 'Scan the code beside an artwork',
      message: 'Sotto uses the camera only to read those codes. It takes no pictures.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Sotto needs the camera to read the codes beside artworks. It takes no pictures.',
    },
  },
  cameraFailed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. You can also type the code from the label.',
  },
  foreignCode: { title: 'Not a gallery code', detail: 'Look for the code on an artwork’s label.' },
  failures: {
    notFound: {
      title: 'Code not found',
      detail: 'Check it against the label, or ask a member of staff.',
    },
    unverified: {
      title: 'Code not found',
      detail: 'It may be new. Check your connection and try again.',
    },
  },
};

export const codeEntryStrings = {
  title: 'Enter code',
  instruction: 'Type the code printed on the artwork’s label, next to the QR code.',
  label: 'Artwork code',
  hint: 'Capitals, spaces and hyphens don’t matter.',
  invalid: (minLength: number, maxLength: number) =>
    `A code has ${minLength} to ${maxLength} letters and numbers.`,
  submit: 'Open artwork',
};
